import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../libs/theme/layout';
import { toneColors, type Tone } from '../libs/theme/tones';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'accent' }: Props) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    // No taller than a line of body text, so that a badge adds no height to its row.
    paddingVertical: 3,
    borderRadius: radius.card,
    maxWidth: '100%',
  },
});
