import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../libs/theme/layout';

export interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill = false,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      {...viewProps}
      style={[
        {
          gap: gap && spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  wrap = false,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }) {
  return (
    <Column
      {...stackProps}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
