import type { MatchableItem } from '../types/match';
import type { SqlExecutor } from '../types/sql';

/** The matchable items that have a cached offer, in rank order. */
export async function selectOfferedItems(
  sql: SqlExecutor,
): Promise<MatchableItem[]> {
  const rows = await sql.selectAll<
    Omit<MatchableItem, 'isReturned'> & { isReturned: number }
  >(
    `SELECT item_number AS itemNumber, category,
       purchase_count AS purchaseCount, last_receipt_id AS lastPurchaseId,
       last_purchase_date AS lastPurchaseDate, is_returned AS isReturned
     FROM items
     WHERE item_number IN (SELECT item_number FROM offers) AND is_matchable
     ORDER BY purchase_count DESC, last_purchase_date DESC,
       last_purchase_time DESC, CAST(item_number AS INTEGER)`,
  );
  return rows.map(row => ({ ...row, isReturned: row.isReturned === 1 }));
}

export async function hasPurchasedItems(sql: SqlExecutor): Promise<boolean> {
  const row = await sql.selectOne(
    'SELECT 1 FROM items WHERE purchase_count > 0 LIMIT 1',
  );
  return row !== null;
}
