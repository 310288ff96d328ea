import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Stack';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { formatInterval, formatMills } from '../../libs/prices/priceText';
import { formatCount } from '../../libs/text';
import { spacing } from '../../libs/theme/layout';
import type { PriceHistory } from '../../types/item';

interface Props {
  purchaseCount: number;
  history: PriceHistory;
}

export function ItemStats({ purchaseCount, history }: Props) {
  const { isNarrow } = useBreakpoints();
  const { cadence, series } = history;
  const stats = compact([
    {
      label: 'Bought',
      value: purchaseCount === 1 ? 'Once' : formatCount(purchaseCount, 'time'),
    },
    cadence && {
      label: 'About every',
      value: formatInterval(cadence.intervalDays),
    },
    series && {
      label: 'Lowest paid',
      value: formatMills(series.lowestMills, series.unit),
    },
  ]);
  return (
    <Row wrap gap={isNarrow ? 'xs' : 'sm'} align="stretch">
      {stats.map(stat => (
        <Card key={stat.label} style={styles.card}>
          <Figure {...stat} />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: spacing.sm + 2 },
});
