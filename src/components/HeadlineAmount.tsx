import { StyleSheet } from 'react-native';
import { formatMoney } from '../libs/money';
import type { Cents } from '../types/primitives';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  amount: Cents;
  detail: string;
}

export function HeadlineAmount({ label, amount, detail }: Props) {
  return (
    <Column accessible style={styles.headline}>
      <Text variant="caption">{label}</Text>
      <Text variant="display">{formatMoney(amount)}</Text>
      <Text variant="caption">{detail}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { flexShrink: 1 },
});
