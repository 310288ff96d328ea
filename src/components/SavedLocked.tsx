import { useEntitlement } from '../hooks/useEntitlement';
import { LockedFeature } from './LockedFeature';

const FEATURES = [
  'One alert when a saved product goes on offer',
  'Watch any item number, even one you never bought',
  'Barcodes ready to show at full brightness',
];

/** The body of Saved and its subscreens without Plus. */
export function SavedLocked() {
  const hasExpired = useEntitlement().status === 'expired';
  return (
    <LockedFeature
      icon="heart-outline"
      title="Saved is part of Plus"
      message={
        hasExpired
          ? 'Anything you saved is kept, and stays in your backups.'
          : 'Keep an eye on the products you care about.'
      }
      features={FEATURES}
    />
  );
}
