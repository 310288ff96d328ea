import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, FeGaussianBlur, Filter, G, Rect } from 'react-native-svg';
import { useLayoutWidth } from '../hooks/useLayoutWidth';
import { useTheme } from '../hooks/useTheme';
import { categoryStyles } from '../libs/theme/categories';
import { radius, sizes, spacing } from '../libs/theme/layout';
import type { Category } from '../types/category';

const ROW_HEIGHT = 72;
const TILE_SIZE = sizes.touchTarget;
const TEXT_X = spacing.lg + TILE_SIZE + spacing.md;
const PRICE_WIDTH = 52;

const placeholders: { category: Category; titleFraction: number }[] = [
  { category: 'produce', titleFraction: 0.42 },
  { category: 'pantry', titleFraction: 0.32 },
  { category: 'household', titleFraction: 0.46 },
  { category: 'health', titleFraction: 0.36 },
  { category: 'dairy', titleFraction: 0.4 },
];

export const BLURRED_ROWS_HEIGHT = placeholders.length * ROW_HEIGHT;

/**
 * Shapes that suggest product rows and hold no data. The blur is an SVG filter
 * because iOS ignores the `filter` style. Includes the screen margins.
 */
export function BlurredRows() {
  const { colors, scheme } = useTheme();
  const filterId = useId();
  const { width, onLayout } = useLayoutWidth();
  return (
    <View aria-hidden onLayout={onLayout}>
      <Svg width={width} height={BLURRED_ROWS_HEIGHT}>
        <Defs>
          <Filter id={filterId}>
            <FeGaussianBlur stdDeviation={4} />
          </Filter>
        </Defs>
        <G filter={`url(#${filterId})`} opacity={0.3}>
          {placeholders.map(({ category, titleFraction }, index) => (
            <G key={category} transform={`translate(0 ${index * ROW_HEIGHT})`}>
              <Rect
                x={spacing.lg}
                y={14}
                width={TILE_SIZE}
                height={TILE_SIZE}
                rx={radius.card}
                fill={categoryStyles[category][scheme]}
              />
              <Rect
                x={TEXT_X}
                y={20}
                width={width * titleFraction}
                height={12}
                fill={colors.ink}
              />
              <Rect
                x={TEXT_X}
                y={42}
                width={width * 0.28}
                height={8}
                fill={colors.secondaryText}
              />
              <Rect
                x={width - spacing.lg - PRICE_WIDTH}
                y={20}
                width={PRICE_WIDTH}
                height={12}
                fill={colors.saving}
              />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}
