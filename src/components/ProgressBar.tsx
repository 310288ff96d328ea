import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius } from '../libs/theme/layout';
import type { Progress } from '../types/primitives';

interface Props extends Progress {
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ label, completed, total }: Props) {
  const { colors } = useTheme();
  const percent = total > 0 ? Math.min(100, (completed / total) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={completed}
      style={[styles.bar, { backgroundColor: colors.hairline }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, alignSelf: 'stretch', borderRadius: radius.pill },
});
