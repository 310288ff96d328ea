import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that receives `onLayout`; 0 until its first layout. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  return {
    width,
    onLayout: (event: LayoutChangeEvent) =>
      setWidth(event.nativeEvent.layout.width),
  };
}
