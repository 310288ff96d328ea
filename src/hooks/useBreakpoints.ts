import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;
const MIN_NARROW_WIDTH = 280;

/** Widths are relative to the text size, so larger text counts as a narrower screen. */
export function useBreakpoints() {
  const { width, fontScale } = useWindowDimensions();
  const relativeWidth = width / fontScale;
  return {
    isNarrow: relativeWidth < MIN_REGULAR_WIDTH,
    isVeryNarrow: relativeWidth < MIN_NARROW_WIDTH,
  };
}
