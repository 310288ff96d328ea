import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import type { Timestamp } from '../types/primitives';
import { useDevice } from './useDevice';
import { useServices } from './useServices';

/** The time, updated each minute and on return to the app. */
export function useNow(): Timestamp {
  const { clock } = useDevice();
  const { events } = useServices();
  const [now, setNow] = useState(() => clock.getTime());

  useEffect(() => {
    const updateNow = () => setNow(clock.getTime());
    const timer = setInterval(updateNow, millisecondsInMinute);
    const unsubscribe = events.subscribe(['foreground'], updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, events]);

  return now;
}
