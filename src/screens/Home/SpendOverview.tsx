import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { HeadlineAmount } from '../../components/HeadlineAmount';
import { Column, Row } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePeriod } from '../../hooks/useSettings';
import { periodOptions, periodPhrases } from '../../libs/spending/periods';
import { formatSummaryDetail } from '../../libs/spending/summaryText';
import type { SpendSummary } from '../../types/spending';

export function SpendOverview({ summary }: { summary: SpendSummary }) {
  const navigation = useAppNavigation();
  const [period, setPeriod] = usePeriod();
  return (
    <Column gap="sm">
      <Chips options={periodOptions} value={period} onChange={setPeriod} />
      <Row wrap gap="sm" justify="space-between">
        <HeadlineAmount
          label={`Spent ${periodPhrases[period]}`}
          amount={summary.total}
          detail={formatSummaryDetail(summary)}
        />
        <Button
          isCompact
          icon="add"
          label="Import"
          onPress={() => navigation.navigate('Import')}
        />
      </Row>
    </Column>
  );
}
