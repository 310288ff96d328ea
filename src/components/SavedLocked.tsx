import { LockedFeature } from './LockedFeature';

const FEATURES = [
  'One alert when a saved product goes on offer',
  'Watch any item number, even one you never bought',
  'Barcodes ready to show at full brightness',
];

/** The body of Saved and its subscreens without Plus. */
export function SavedLocked() {
  return (
    <LockedFeature
      icon="heart-outline"
      title="Saved is part of Plus"
      message="Keep an eye on the products you care about. Anything you saved before is kept, and stays in your backups."
      features={FEATURES}
    />
  );
}
