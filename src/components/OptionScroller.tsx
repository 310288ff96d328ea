import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../libs/theme/layout';
import { Row, type StackProps } from './Stack';
import { Touchable } from './Touchable';

/** Leaves the end of the previous option in view. */
const SELECTED_OPTION_INSET = 64;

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

/** A single-choice row that scrolls its selected option into view. */
export function OptionScroller<Value extends string>({
  options,
  value,
  onChange,
  gap,
  renderOption,
  style,
}: Props<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_OPTION_INSET),
    });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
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
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets(current => ({ ...current, [option.value]: layout.x }))
            }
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
