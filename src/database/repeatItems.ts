import { CADENCE_DATE_COUNT } from '../libs/prices/cadence';
import type { RepeatItem } from '../libs/prices/repeatBuys';
import type { LocalDate } from '../types/primitives';
import type { SqlExecutor, SqlValue } from '../types/sql';
import { selectJson } from './archive/records';
import { createOfferNameQuery } from './itemRecords';

/** Must equal the condition of the partial index `repeat_items_by_rank`. */
const IS_REPEAT_ITEM = 'is_matchable AND purchase_count >= 2';

const RANK_ORDER = `ORDER BY purchase_count DESC, last_purchase_date DESC,
  CAST(item_number AS INTEGER)`;

/** `params` are those of `condition`, then the row limit. */
function selectRanked(sql: SqlExecutor, condition: string, params: SqlValue[]) {
  return selectJson<RepeatItem>(
    sql,
    `SELECT json_object('itemNumber', item_number,
       'name', coalesce(${createOfferNameQuery('ranked.item_number')}, name),
       'category', category, 'purchaseCount', purchase_count,
       'lastPurchaseDate', last_purchase_date, 'lastPaid', last_paid,
       'recentDates', json((
         SELECT json_group_array(purchase_date ORDER BY purchase_date DESC) FROM (
           SELECT DISTINCT purchase_date FROM line_items
           WHERE item_number = ranked.item_number AND kind = 'product' AND line_total >= 0
           ORDER BY purchase_date DESC LIMIT ${CADENCE_DATE_COUNT})))) AS json
     FROM (
       SELECT item_number, name, category, purchase_count, last_purchase_date, last_paid
       FROM items WHERE ${IS_REPEAT_ITEM} AND ${condition} ${RANK_ORDER} LIMIT ?
     ) AS ranked ${RANK_ORDER}`,
    params,
  );
}

/** Most often bought first. */
export function selectRepeatItems(
  sql: SqlExecutor,
  limit: number,
): Promise<RepeatItem[]> {
  return selectRanked(sql, 'true', [limit]);
}

/** `selectRepeatItems` for the items with an offer valid `today`. */
export function selectRepeatItemsOnOffer(
  sql: SqlExecutor,
  today: LocalDate,
  limit: number,
): Promise<RepeatItem[]> {
  return selectRanked(
    sql,
    `EXISTS (SELECT 1 FROM offers
       WHERE offers.item_number = items.item_number AND ? BETWEEN valid_from AND valid_to)`,
    [today, limit],
  );
}

export async function countRepeatItems(sql: SqlExecutor): Promise<number> {
  const row = await sql.selectOne<{ count: number }>(
    `SELECT count(*) AS count FROM items WHERE ${IS_REPEAT_ITEM}`,
  );
  return row?.count ?? 0;
}
