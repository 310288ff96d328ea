import { keyBy, sumBy } from 'es-toolkit';
import type { Cents, LocalMonth } from '../../types/primitives';
import type {
  CategoryTotal,
  Coverage,
  LineGroupTotal,
  MonthTotal,
  SpendSummary,
} from '../../types/spending';
import { listMonths } from './periods';

export function sumMonthTotals(months: readonly MonthTotal[]): SpendSummary {
  return {
    total: sumBy(months, month => month.total),
    receiptCount: sumBy(months, month => month.receiptCount),
    returnCount: sumBy(months, month => month.returnCount),
    returnedTotal: sumBy(months, month => month.returnedTotal),
  };
}

/** Every month from the earliest to the latest of `months`. */
function listSpannedMonths(months: readonly LocalMonth[]): LocalMonth[] {
  const sortedMonths = [...months].sort();
  const [first] = sortedMonths;
  const [last] = sortedMonths.slice(-1);
  return first && last ? listMonths(first, last) : [];
}

/** Adds zero totals, so that the result is contiguous and includes `requiredMonths`. */
export function fillEmptyMonths(
  totals: readonly MonthTotal[],
  requiredMonths: readonly LocalMonth[],
): MonthTotal[] {
  const totalsByMonth = keyBy(totals, total => total.month);
  return listSpannedMonths([
    ...Object.keys(totalsByMonth),
    ...requiredMonths,
  ]).map(month => totalsByMonth[month] ?? { month, ...sumMonthTotals([]) });
}

export function calculateCoverage(
  coveredMonths: readonly LocalMonth[],
): Coverage {
  const covered = new Set(coveredMonths);
  return {
    months: listSpannedMonths(coveredMonths).map(month => ({
      month,
      hasReceipts: covered.has(month),
    })),
    coveredMonthCount: covered.size,
  };
}

/** Splits `spendTotal` into categories, tax and fees, and what no line accounts for. */
export function splitSpendTotal(
  spendTotal: Cents,
  tax: Cents,
  lineGroups: readonly LineGroupTotal[],
) {
  const fees = lineGroups.find(group => group.category === 'fee')?.total ?? 0;
  return {
    categories: lineGroups.filter(
      (group): group is CategoryTotal => group.category !== 'fee',
    ),
    taxAndFees: tax + fees,
    unparsedRemainder:
      spendTotal - tax - sumBy(lineGroups, group => group.total),
  };
}
