import { useFocusEffect } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useCallback } from 'react';
import { useDevice } from './useDevice';

/** Keeps the display at maximum brightness while the screen is focused and in the foreground. */
export function useMaxBrightness(): void {
  const { appLifecycle, brightness } = useDevice();

  useFocusEffect(
    useCallback(() => {
      // A failure leaves the barcode usable at the current brightness.
      function setMaximized(isMaximized: boolean) {
        const change = isMaximized
          ? brightness.maximizeBrightness()
          : brightness.restoreBrightness();
        change.catch(noop);
      }

      setMaximized(true);
      const unsubscribe = appLifecycle.onStateChange(state =>
        setMaximized(state === 'foreground'),
      );
      return () => {
        unsubscribe();
        setMaximized(false);
      };
    }, [appLifecycle, brightness]),
  );
}
