import type { LocalDate } from '../../types/primitives';
import type { SpendSummary } from '../../types/spending';
import { formatMonth, formatShortDate } from '../dateFormat';
import { toLocalMonth } from '../dates';
import { formatMoney } from '../money';
import { formatCount, joinDetails } from '../text';

/** "11 receipts · $97.41 returned" */
export function formatSummaryDetail({
  receiptCount,
  returnedTotal,
}: SpendSummary): string {
  return joinDetails(
    formatCount(receiptCount, 'receipt'),
    returnedTotal > 0 && `${formatMoney(returnedTotal)} returned`,
  );
}

/** "in October 2026", or "from Oct 10 to the end of the month" for a partial month. */
export function formatMonthPhrase(startDate: LocalDate): string {
  return startDate.endsWith('-01')
    ? `in ${formatMonth(toLocalMonth(startDate))}`
    : `from ${formatShortDate(startDate)} to the end of the month`;
}
