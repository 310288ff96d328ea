import type { ReceiptSummary } from '../../types/archive';
import type { Receipt } from '../../types/receipt';
import type { SqlExecutor, SqlValue } from '../../types/sql';
import {
  createPageFilter,
  LINE_FIELDS,
  RECEIPT_FIELDS,
  selectJson,
  toJsonBoolean,
} from './records';

export const NEWEST_FIRST =
  'ORDER BY purchase_date DESC, purchase_time DESC, total DESC, key';

/** `clauses` follow `FROM resolved_receipts`: WHERE, ORDER BY and LIMIT. */
function selectReceipts(
  sql: SqlExecutor,
  clauses: string,
  params: SqlValue[],
): Promise<Receipt[]> {
  return selectJson(
    sql,
    `SELECT json_object('id', id, 'kind', kind, ${RECEIPT_FIELDS},
       'lines', json((
         SELECT json_group_array(json_object('id', id, 'receiptId', receipt_id,
           'category', category, ${LINE_FIELDS}) ORDER BY position)
         FROM resolved_lines WHERE receipt_id = resolved_receipts.id))) AS json
     FROM resolved_receipts ${clauses}`,
    params,
  );
}

/** `clauses` follow `FROM resolved_receipts`: WHERE, ORDER BY and LIMIT. */
export function selectReceiptSummaries(
  sql: SqlExecutor,
  clauses: string,
  params: SqlValue[],
): Promise<ReceiptSummary[]> {
  return selectJson(
    sql,
    `SELECT json_object('id', id, 'kind', kind, 'total', total,
       'warehouseId', warehouse_id, 'warehouseName', warehouse_name,
       'purchaseDate', purchase_date, 'purchaseTime', purchase_time,
       'itemCount', item_count, 'couponTotal', coupon_total, 'gallons', gallons,
       'isPriceAdjustment', ${toJsonBoolean('is_price_adjustment')},
       'hiddenFromTotals', ${toJsonBoolean('hidden_from_totals')},
       'warningCount', json_array_length(warnings_json)) AS json
     FROM resolved_receipts ${clauses}`,
    params,
  );
}

export async function selectReceipt(
  sql: SqlExecutor,
  receiptId: string,
): Promise<Receipt | null> {
  const [receipt] = await selectReceipts(sql, 'WHERE id = ?', [receiptId]);
  return receipt ?? null;
}

export function selectAllReceipts(sql: SqlExecutor): Promise<Receipt[]> {
  return selectReceipts(sql, NEWEST_FIRST, []);
}

export function selectReceiptsAfter(
  sql: SqlExecutor,
  previous: Receipt | undefined,
  limit: number,
): Promise<Receipt[]> {
  const { clauses, params } = createPageFilter(previous, limit);
  return selectReceipts(sql, clauses, params);
}

export function selectWarehouseReceipts(
  sql: SqlExecutor,
  warehouseId: string,
  limit: number,
): Promise<ReceiptSummary[]> {
  return selectReceiptSummaries(
    sql,
    `WHERE warehouse_id = ? ${NEWEST_FIRST} LIMIT ?`,
    [warehouseId, limit],
  );
}

export async function selectReceiptText(
  sql: SqlExecutor,
  receiptId: string,
): Promise<string | null> {
  const row = await sql.selectOne<{ text: string }>(
    'SELECT text FROM receipt_texts WHERE receipt_id = ?',
    [receiptId],
  );
  return row?.text ?? null;
}

export async function selectStoredBarcodes(
  sql: SqlExecutor,
  barcodes: string[],
): Promise<string[]> {
  const rows = await sql.selectAll<{ barcode: string }>(
    `WITH requested AS (SELECT value FROM json_each(?))
     SELECT barcode FROM receipts WHERE barcode IN requested AND barcode IS NOT NULL
     UNION
     SELECT value FROM receipt_facts WHERE field = 'barcode' AND value IN requested`,
    [JSON.stringify(barcodes)],
  );
  return rows.map(row => row.barcode);
}

export function updateHiddenFromTotals(
  sql: SqlExecutor,
  receiptId: string,
  isHidden: boolean,
): Promise<void> {
  return sql.execute(
    'UPDATE receipts SET hidden_from_totals = ? WHERE id = ?',
    [Number(isHidden), receiptId],
  );
}
