import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../libs/theme/layout';
import { Divider } from './Divider';
import { OptionScroller, type SelectionProps } from './OptionScroller';
import { Text } from './Text';

/** Switches between the sections of a screen. Place it directly below the header. */
export function UnderlineTabs<Value extends string>(
  props: SelectionProps<Value>,
) {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  return (
    <View>
      <OptionScroller
        {...props}
        gap={isNarrow ? 'lg' : 'xl'}
        renderOption={(label, isSelected) => (
          <View
            style={[styles.tab, isSelected && { borderColor: colors.accent }]}
          >
            <Text
              variant={isNarrow ? 'captionStrong' : 'bodyStrong'}
              color={isSelected ? 'accentText' : 'secondaryText'}
            >
              {label}
            </Text>
          </View>
        )}
      />
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    paddingTop: spacing.md,
    paddingBottom: spacing.md - 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
});
