import { chunk } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Column, Row } from '../../components/Stack';
import type { ReviewSummary } from '../../libs/imports/review';
import { formatInteger } from '../../libs/text';
import type { ColorName } from '../../libs/theme/colors';
import { spacing } from '../../libs/theme/layout';

const COLUMN_COUNT = 2;

export function BatchSummary({ summary }: { summary: ReviewSummary }) {
  const figures: { label: string; count: number; color: ColorName }[] = [
    { label: 'New', count: summary.newCount, color: 'ink' },
    {
      label: summary.hasRepeats ? 'Duplicates' : 'Already in archive',
      count: summary.duplicateCount,
      color: 'ink',
    },
    {
      label: 'With warnings',
      count: summary.warningCount,
      color: 'accentText',
    },
    { label: 'Unreadable', count: summary.failureCount, color: 'error' },
  ];
  return (
    <Card style={styles.card}>
      {chunk(figures, COLUMN_COUNT).map((rowFigures, rowIndex) => (
        <Row key={rowIndex} gap="md" align="flex-start">
          {rowFigures.map(({ label, count, color }) => (
            <Column key={label} fill>
              <Figure
                label={label}
                value={formatInteger(count)}
                color={count > 0 ? color : 'secondaryText'}
              />
            </Column>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
