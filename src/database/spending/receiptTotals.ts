import type { ReceiptSummary } from '../../types/archive';
import type { Cents, LocalMonth } from '../../types/primitives';
import type { DateRange, MonthTotal } from '../../types/spending';
import type { SqlExecutor } from '../../types/sql';
import { NEWEST_FIRST, selectReceiptSummaries } from '../archive/receipts';

/** Months with any receipt, hidden or not, oldest first. One index seek per month. */
export async function selectCoveredMonths(
  sql: SqlExecutor,
): Promise<LocalMonth[]> {
  const rows = await sql.selectAll<{ month: LocalMonth }>(
    `WITH RECURSIVE covered (month) AS (
       SELECT substr(min(purchase_date), 1, 7) FROM receipts
       UNION ALL
       SELECT (SELECT substr(min(purchase_date), 1, 7) FROM receipts
               WHERE purchase_date > month || '-31')
       FROM covered WHERE month IS NOT NULL)
     SELECT month FROM covered WHERE month IS NOT NULL`,
  );
  return rows.map(row => row.month);
}

/** Oldest first. Omits months in which no receipt counts towards totals. */
export function selectMonthTotals(
  sql: SqlExecutor,
  { start, end }: DateRange,
): Promise<MonthTotal[]> {
  return sql.selectAll(
    `SELECT substr(purchase_date, 1, 7) AS month, sum(total) AS total,
       count(*) AS receiptCount, sum(total < 0) AS returnCount,
       sum(max(0, -total)) AS returnedTotal
     FROM receipts
     WHERE purchase_date BETWEEN ? AND ? AND NOT hidden_from_totals
     GROUP BY month ORDER BY month`,
    [start, end],
  );
}

export async function selectTaxAndSavings(
  sql: SqlExecutor,
  { start, end }: DateRange,
) {
  const row = await sql.selectOne<{
    tax: Cents | null;
    instantSavings: Cents | null;
  }>(
    `SELECT sum(tax) AS tax,
       -sum(coupon_total) FILTER (WHERE NOT is_price_adjustment) AS instantSavings
     FROM receipts
     WHERE purchase_date BETWEEN ? AND ? AND NOT hidden_from_totals`,
    [start, end],
  );
  return { tax: row?.tax ?? 0, instantSavings: row?.instantSavings ?? 0 };
}

export function selectReturns(
  sql: SqlExecutor,
  { start, end }: DateRange,
  limit: number,
): Promise<ReceiptSummary[]> {
  return selectReceiptSummaries(
    sql,
    `WHERE purchase_date BETWEEN ? AND ? AND total < 0 AND NOT hidden_from_totals
     ${NEWEST_FIRST} LIMIT ?`,
    [start, end, limit],
  );
}

export function selectReceiptsInRange(
  sql: SqlExecutor,
  { start, end }: DateRange,
): Promise<ReceiptSummary[]> {
  return selectReceiptSummaries(
    sql,
    `WHERE purchase_date BETWEEN ? AND ? ${NEWEST_FIRST}`,
    [start, end],
  );
}
