import { groupBy, orderBy } from 'es-toolkit';
import type { ItemNumber, LocalDate } from '../types/primitives';
import type { ItemRecord, ShelfPrice } from '../types/purchase';
import type { SqlExecutor } from '../types/sql';
import {
  LINE_FIELDS,
  RATE_JSON,
  selectJson,
  toJsonBoolean,
} from './archive/records';

const MIN_DATE: LocalDate = '0000-01-01';

const ITEM_JSON = `json_object('itemNumber', item_number, 'name', name,
  'category', category, 'purchaseCount', purchase_count,
  'isWeighed', ${toJsonBoolean('is_weighed')},
  'isMatchable', ${toJsonBoolean('is_matchable')})`;

const RECEIPT_JSON = `json_object('id', id, 'key', key,
  'purchaseDate', purchase_date, 'purchaseTime', purchase_time,
  'warehouseId', warehouse_id, 'warehouseName', warehouse_name,
  'hasHiddenQuantities', ${toJsonBoolean('has_hidden_quantities')},
  'hasSubtotalMismatch', ${toJsonBoolean('has_subtotal_mismatch')})`;

/** A scalar subquery for the name that an offer most recently gave `itemNumberSql`. */
export function createOfferNameQuery(itemNumberSql: string): string {
  return `(SELECT name FROM offer_names WHERE item_number = ${itemNumberSql}
           ORDER BY id DESC LIMIT 1)`;
}

export async function selectOfferName(
  sql: SqlExecutor,
  itemNumber: ItemNumber,
): Promise<string | null> {
  const row = await sql.selectOne<{ name: string | null }>(
    `SELECT ${createOfferNameQuery('?')} AS name`,
    [itemNumber],
  );
  return row?.name ?? null;
}

export async function selectItemNumbersSince(
  sql: SqlExecutor,
  startDate: LocalDate,
): Promise<ItemNumber[]> {
  const [itemNumbers = []] = await selectJson<ItemNumber[]>(
    sql,
    `SELECT json_group_array(DISTINCT item_number) AS json FROM line_items
     WHERE receipt_id IN (SELECT id FROM receipts WHERE purchase_date >= ?)`,
    [startDate],
  );
  return itemNumbers;
}

async function selectShelfPrices(sql: SqlExecutor, itemNumbers: ItemNumber[]) {
  const prices = await selectJson<ShelfPrice & { itemNumber: ItemNumber }>(
    sql,
    `SELECT json_object('itemNumber', item_number, 'receiptId', receipt_id,
       'date', purchase_date, 'unitPrice', unit_price, 'rate', ${RATE_JSON}) AS json
     FROM shelf_prices WHERE item_number IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(itemNumbers)],
  );
  return groupBy(
    orderBy(prices, ['date', 'unitPrice'], ['asc', 'desc']),
    price => price.itemNumber,
  );
}

type PartialRecord = Omit<ItemRecord, 'shelfPrices'>;

function hasIncompleteLines({ item, receipts }: PartialRecord): boolean {
  return (
    item.isWeighed ||
    receipts.some(({ receipt }) => receipt.hasHiddenQuantities)
  );
}

/** The records of those of `itemNumbers` that the archive knows, with receipts from `startDate` on. */
export async function selectItemRecords(
  sql: SqlExecutor,
  itemNumbers: ItemNumber[],
  startDate = MIN_DATE,
): Promise<ItemRecord[]> {
  const records = await selectJson<PartialRecord>(
    sql,
    `SELECT json_object('item', ${ITEM_JSON}, 'receipts', json((
       SELECT json_group_array(json_object('receipt', ${RECEIPT_JSON}, 'lines', json((
         SELECT json_group_array(json_object(${LINE_FIELDS}) ORDER BY position)
         FROM line_items
         WHERE item_number = items.item_number
           AND purchase_date = resolved_receipts.purchase_date
           AND receipt_id = resolved_receipts.id))))
       FROM resolved_receipts
       WHERE id IN (
         SELECT receipt_id FROM line_items
         WHERE item_number = items.item_number AND purchase_date >= ?2)))) AS json
     FROM items WHERE item_number IN (SELECT value FROM json_each(?1))`,
    [JSON.stringify(itemNumbers), startDate],
  );
  const shelfPricesByItem = await selectShelfPrices(
    sql,
    records.filter(hasIncompleteLines).map(({ item }) => item.itemNumber),
  );
  return records.map(record => ({
    ...record,
    shelfPrices: shelfPricesByItem[record.item.itemNumber] ?? [],
  }));
}
