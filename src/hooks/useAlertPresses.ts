import { useEffect } from 'react';
import { create } from 'zustand';
import type { ItemNumber } from '../types/primitives';
import { exitDemo, useIsDemo } from './appStore';
import { useAppNavigation } from './useAppNavigation';
import { useDevice } from './useDevice';

/** Outside React, because leaving the demo remounts the navigator. */
const usePressStore = create<{ itemNumber: ItemNumber | null }>(() => ({
  itemNumber: null,
}));

/** Opens Item detail for a pressed notification, leaving the demo first. */
export function useAlertPresses(): void {
  const { notifications } = useDevice();
  const navigation = useAppNavigation();
  const isDemo = useIsDemo();
  const pressedItemNumber = usePressStore(state => state.itemNumber);

  useEffect(
    () =>
      notifications.onPress(itemNumber =>
        usePressStore.setState({ itemNumber }),
      ),
    [notifications],
  );

  useEffect(() => {
    if (pressedItemNumber === null) {
      return;
    }
    if (isDemo) {
      exitDemo();
    } else {
      usePressStore.setState({ itemNumber: null });
      navigation.push('ItemDetail', { itemNumber: pressedItemNumber });
    }
  }, [isDemo, navigation, pressedItemNumber]);
}
