import type { Category } from '../../types/category';
import type {
  DateRange,
  ItemSpend,
  LineGroupTotal,
} from '../../types/spending';
import type { SqlExecutor } from '../../types/sql';

// In every fragment, ?1 and ?2 are the start and end of the date range.

/** CROSS JOIN makes SQLite filter the receipts before it reads any line. */
const COUNTED_LINES = `receipts
  CROSS JOIN resolved_lines AS lines ON lines.receipt_id = receipts.id
  WHERE receipts.purchase_date BETWEEN ?1 AND ?2 AND NOT hidden_from_totals`;

const RECEIPT_MONTH = 'substr(receipts.purchase_date, 1, 7)';
const LINE_GROUP = "iif(lines.kind = 'fee', 'fee', lines.category)";

/** The range's first and last month may be partial, so the cache skips them. */
const IS_INNER_MONTH = 'month > substr(?1, 1, 7) AND month < substr(?2, 1, 7)';

export function fillCategoryCache(
  sql: SqlExecutor,
  { start, end }: DateRange,
): Promise<void> {
  return sql.execute(
    `INSERT INTO month_category_cache (month, category, total)
     SELECT ${RECEIPT_MONTH} AS month, ${LINE_GROUP} AS line_group, sum(line_total)
     FROM ${COUNTED_LINES} AND ${IS_INNER_MONTH}
       AND month NOT IN (SELECT month FROM month_category_cache)
     GROUP BY month, line_group`,
    [start, end],
  );
}

/** Largest first. Reads the lines of every month that is not cached. */
export function selectLineGroupTotals(
  sql: SqlExecutor,
  { start, end }: DateRange,
): Promise<LineGroupTotal[]> {
  return sql.selectAll(
    `WITH cached AS (SELECT * FROM month_category_cache WHERE ${IS_INNER_MONTH})
     SELECT category, sum(total) AS total FROM (
       SELECT category, total FROM cached
       UNION ALL
       SELECT ${LINE_GROUP}, line_total
       FROM ${COUNTED_LINES} AND ${RECEIPT_MONTH} NOT IN (SELECT month FROM cached))
     GROUP BY category ORDER BY total DESC, category`,
    [start, end],
  );
}

/** Items that may have lines in category ?3. A coupon of an unknown item is 'other'. */
const CANDIDATE_ITEMS = `
  SELECT item_number FROM items WHERE category = ?3 OR former_categories_json IS NOT NULL
  UNION ALL
  SELECT item_number FROM line_items WHERE ?3 = 'other' AND kind = 'coupon'`;

/** Largest first. The totals add up to the category's total. */
export function selectItemTotals(
  sql: SqlExecutor,
  { start, end }: DateRange,
  category: Category,
): Promise<ItemSpend[]> {
  return sql.selectAll(
    `SELECT lines.item_number AS itemNumber,
       coalesce((SELECT name FROM items WHERE item_number = lines.item_number),
         'Item ' || lines.item_number) AS name,
       sum(line_total) AS total, count(DISTINCT receipt_id) AS receiptCount
     FROM resolved_lines AS lines
     WHERE lines.item_number IN (${CANDIDATE_ITEMS})
       AND purchase_date BETWEEN ?1 AND ?2 AND ${LINE_GROUP} = ?3
       AND receipt_id NOT IN (SELECT id FROM receipts WHERE hidden_from_totals)
     GROUP BY itemNumber ORDER BY sum(line_total) DESC, itemNumber`,
    [start, end, category],
  );
}
