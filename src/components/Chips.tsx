import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../libs/theme/layout';
import { OptionScroller, type SelectionProps } from './OptionScroller';
import { Text } from './Text';

/** Single-choice filter pills. Place them inside the 16 pt screen margins. */
export function Chips<Value extends string>(props: SelectionProps<Value>) {
  const { colors } = useTheme();
  return (
    <OptionScroller
      {...props}
      gap="sm"
      style={styles.fullWidth}
      renderOption={(label, isSelected) => (
        <View
          style={[
            styles.chip,
            { backgroundColor: isSelected ? colors.ink : colors.card },
          ]}
        >
          <Text
            variant="captionStrong"
            color={isSelected ? 'background' : 'ink'}
            align="center"
          >
            {label}
          </Text>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
});
