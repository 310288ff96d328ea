import { useEffect } from 'react';
import { useAppNavigation } from './useAppNavigation';

/** Closes the screen in an effect, so that its DiscardGuard has been released by then. */
export function useCloseOnSuccess({ isSuccess }: { isSuccess: boolean }): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);
}
