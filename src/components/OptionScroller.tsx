import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../libs/theme/layout';
import { Row, type StackProps } from './Stack';
import { Touchable } from './Touchable';

export interface SelectionProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

interface Props<Value extends string> extends SelectionProps<Value> {
  gap: StackProps['gap'];
  renderOption(label: string, isSelected: boolean): ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A single-choice row that scrolls when large text makes it overflow. */
export function OptionScroller<Value extends string>({
  options,
  value,
  onChange,
  gap,
  renderOption,
  style,
}: Props<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
    >
      <Row role="tablist" gap={gap} style={styles.options}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
          >
            {renderOption(option.label, option.value === value)}
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  options: { paddingHorizontal: spacing.lg },
});
