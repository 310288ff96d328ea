import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** List props that return a remounted list to its previous scroll offset. */
export function useScrollRestoration<Item>() {
  const ref = useRef<FlashListRef<Item>>(null);
  const offsetRef = useRef(0);
  return {
    ref,
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
      offsetRef.current = event.nativeEvent.contentOffset.y;
    },
    onLoad() {
      ref.current?.scrollToOffset({
        offset: offsetRef.current,
        animated: false,
      });
    },
  };
}
