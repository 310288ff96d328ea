import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../libs/theme/colors';
import { textStyles, type TextVariant } from '../libs/theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  /** Defaults to `secondaryText` for captions and `ink` otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
  /** Tabular figures, for money. */
  isNumeric?: boolean;
}

/** Large variants grow less, as in the system's own Dynamic Type scale. */
const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  headline: 1.4,
  title: 1.6,
};

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'secondaryText' : 'ink',
  align,
  isNumeric = false,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant] ?? 2}
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
