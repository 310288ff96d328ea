import type { ReactNode } from 'react';
import { usePeriod } from '../hooks/useSettings';
import { periodOptions, periodPhrases } from '../libs/spending/periods';
import { formatSummaryDetail } from '../libs/spending/summaryText';
import type { SpendSummary } from '../types/spending';
import { Chips } from './Chips';
import { HeadlineAmount } from './HeadlineAmount';
import { Column, Row } from './Stack';

interface Props {
  summary: SpendSummary;
  /** Shown beside the total. */
  action?: ReactNode;
}

/** The period chips above that period's total. */
export function SpendOverview({ summary, action }: Props) {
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
        {action}
      </Row>
    </Column>
  );
}
