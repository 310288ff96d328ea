import { useSetAlertsOn } from '../hooks/useSaved';
import type { SavedEntry } from '../types/saved';
import { Toggle } from './Toggle';

export function AlertToggle({ entry }: { entry: SavedEntry }) {
  const { mutate: setAlertsOn } = useSetAlertsOn(entry.itemNumber);
  return (
    <Toggle
      label={`Deal alerts for ${entry.displayName}`}
      value={entry.alertsOn}
      onChange={setAlertsOn}
    />
  );
}
