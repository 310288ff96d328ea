import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../libs/theme/colors';
import { radius, spacing } from '../libs/theme/layout';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  color?: ColorName;
  /** Makes the whole card one button; it must then contain no other control. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, color = 'card', onPress, style }: Props) {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors[color] }, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
