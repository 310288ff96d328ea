import { useEffect, useState } from 'react';
import { useDevice } from './useDevice';

/** True until the device reports otherwise, so that no offline notice flashes. */
export function useIsOnline(): boolean {
  const { connectivity } = useDevice();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    connectivity.isOnline().then(setIsOnline);
    return connectivity.onChange(setIsOnline);
  }, [connectivity]);

  return isOnline;
}
