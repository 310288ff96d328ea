import { useCallback, useSyncExternalStore } from 'react';
import type { LocalDate } from '../types/primitives';
import { useServices } from './useServices';

/** Re-renders at midnight and when the app returns on a later day. */
export function useToday(): LocalDate {
  const { calendar, events } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => events.subscribe(['date'], listener),
    [events],
  );
  return useSyncExternalStore(subscribe, calendar.getToday);
}
