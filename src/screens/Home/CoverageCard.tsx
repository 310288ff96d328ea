import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { MonthPager } from '../../components/MonthPager';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { formatMonth, formatShortMonth } from '../../libs/dateFormat';
import { formatCount } from '../../libs/text';
import { radius } from '../../libs/theme/layout';
import type { Coverage } from '../../types/spending';

const MONTHS_PER_PAGE = 12;
/** Up to this many cells are wide enough for "Dec" in place of "D". */
const MAX_WIDE_CELL_COUNT = 7;

function describeGaps(months: Coverage['months']): string {
  const gaps = months.filter(({ hasReceipts }) => !hasReceipts);
  return gaps.length === 0
    ? 'Every month shown has receipts'
    : `No receipts in ${gaps
        .map(({ month }) => formatMonth(month))
        .join(', ')}`;
}

function MonthCells({ months }: Pick<Coverage, 'months'>) {
  const { colors } = useTheme();
  const coveredStyle = { backgroundColor: colors.accent };
  const gapStyle = [styles.gap, { borderColor: colors.secondaryText }];
  const labelLength = months.length <= MAX_WIDE_CELL_COUNT ? 3 : 1;
  return (
    <Row accessible role="img" aria-label={describeGaps(months)} gap="xs">
      {months.map(({ month, hasReceipts }) => (
        <Column key={month} fill gap="xs" style={styles.month}>
          <View style={[styles.cell, hasReceipts ? coveredStyle : gapStyle]} />
          <Text
            variant="label"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {formatShortMonth(month).slice(0, labelLength)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function CoverageCard({ coverage }: { coverage: Coverage }) {
  const { months, coveredMonthCount } = coverage;
  const percent = Math.round((coveredMonthCount / months.length) * 100);
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text role="heading" variant="bodyStrong">
          Coverage
        </Text>
        <Text variant="caption">
          {`${coveredMonthCount} of ${formatCount(
            months.length,
            'month',
          )} · ${percent}%`}
        </Text>
      </Row>
      <MonthPager entries={months} pageSize={MONTHS_PER_PAGE}>
        {page => <MonthCells months={page} />}
      </MonthPager>
    </Card>
  );
}

const styles = StyleSheet.create({
  month: { maxWidth: 48 },
  cell: { height: 24, borderRadius: radius.small },
  gap: { borderWidth: 1, borderStyle: 'dashed' },
});
