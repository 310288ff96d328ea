import type { ArchiveEntry, ArchiveRecord } from '../../types/archive';
import type { ItemNumber } from '../../types/primitives';
import type { ParsedReceipt } from '../../types/receipt';
import type { SqlExecutor, SqlValue } from '../../types/sql';

// Receipts are assembled as JSON in SQLite: one string per receipt crosses the
// native boundary much faster than one row object per line. A subquery yields
// plain text, so each is wrapped in json().

export function toJsonBoolean(column: string): string {
  return `json(iif(${column}, 'true', 'false'))`;
}

export const RATE_JSON = `iif(rate_mills IS NULL, NULL,
  json_object('mills', rate_mills, 'unit', rate_unit))`;

/** `json_object` arguments for a ParsedLine. */
export const LINE_FIELDS = `'kind', kind, 'itemNumber', item_number, 'name', name,
  'quantity', quantity, 'unitPrice', unit_price, 'lineTotal', line_total,
  'department', department, 'rate', ${RATE_JSON}`;

/** `json_object` arguments for the key and the scalar fields of a NewReceipt. */
export const RECEIPT_FIELDS = `'key', key, 'source', source,
  'warehouseId', warehouse_id, 'warehouseName', warehouse_name,
  'purchaseDate', purchase_date, 'purchaseTime', purchase_time,
  'transactionNumber', transaction_number, 'barcode', barcode,
  'subtotal', subtotal, 'tax', tax, 'total', total,
  'itemsSoldCount', items_sold_count, 'warnings', json(warnings_json),
  'hiddenFromTotals', ${toJsonBoolean('hidden_from_totals')},
  'importedAt', imported_at`;

/** `itemCondition` limits the lines and item facts. */
function createEntryFields(itemCondition = 'true'): string {
  return `${RECEIPT_FIELDS},
    'lines', json((
      SELECT json_group_array(json_object(${LINE_FIELDS}) ORDER BY position)
      FROM line_items WHERE receipt_id = receipts.id AND ${itemCondition})),
    'receiptFacts', json((
      SELECT json_group_array(json_object('field', field, 'value', value) ORDER BY field, value)
      FROM receipt_facts WHERE receipt_id = receipts.id)),
    'itemFacts', json((
      SELECT json_group_array(json_object('itemNumber', item_number, 'name', name,
        'department', department, 'unitPrice', unit_price, 'rate', ${RATE_JSON},
        'isReturn', ${toJsonBoolean('is_return')}) ORDER BY position)
      FROM item_facts WHERE receipt_id = receipts.id AND ${itemCondition}))`;
}

function createRecordFields(itemCondition?: string): string {
  return `'id', id, ${createEntryFields(itemCondition)},
    'hasHiddenQuantities', ${toJsonBoolean('has_hidden_quantities')}`;
}

/** Runs a query whose only column is named `json`. */
export async function selectJson<Value>(
  sql: SqlExecutor,
  query: string,
  params: SqlValue[],
): Promise<Value[]> {
  const rows = await sql.selectAll<{ json: string }>(query, params);
  return rows.map(row => JSON.parse(row.json));
}

/** The stored receipts that share a date and total with one of `receipts`. */
export function selectDuplicateCandidates(
  sql: SqlExecutor,
  receipts: Pick<ParsedReceipt, 'purchaseDate' | 'total'>[],
): Promise<ArchiveRecord[]> {
  const pairs = receipts.map(receipt => [receipt.purchaseDate, receipt.total]);
  return selectJson(
    sql,
    `SELECT json_object(${createRecordFields()}) AS json FROM receipts
     WHERE id IN (
       SELECT receipts.id FROM json_each(?) AS pair CROSS JOIN receipts
       ON purchase_date = pair.value ->> 0 AND total = pair.value ->> 1)
     ORDER BY purchase_time, key`,
    [JSON.stringify(pairs)],
  );
}

/** Every receipt that holds one of `itemNumbers`, with only those items' lines and facts. */
export function selectRecordsOfItems(
  sql: SqlExecutor,
  itemNumbers: ItemNumber[],
): Promise<ArchiveRecord[]> {
  // The unary plus keeps the subqueries on the primary key.
  const fields = createRecordFields('+item_number IN requested');
  return selectJson(
    sql,
    `WITH requested AS (SELECT value FROM json_each(?))
     SELECT json_object(${fields}) AS json FROM receipts
     WHERE id IN (SELECT receipt_id FROM line_items WHERE item_number IN requested)`,
    [JSON.stringify(itemNumbers)],
  );
}

type PageCursor = Pick<ArchiveRecord, 'purchaseDate' | 'key'>;

/** Selects up to `limit` receipts, oldest first, starting after `previous`. */
export function createPageFilter(
  previous: PageCursor | undefined,
  limit: number,
) {
  return {
    // The inner query sorts keys only, so that no skipped receipt is assembled.
    clauses: `WHERE id IN (SELECT id FROM receipts WHERE (purchase_date, key) > (?, ?)
                           ORDER BY purchase_date, key LIMIT ?)
              ORDER BY purchase_date, key`,
    params: [previous?.purchaseDate ?? '', previous?.key ?? '', limit],
  };
}

export function selectEntriesAfter(
  sql: SqlExecutor,
  previous: ArchiveEntry | undefined,
  limit: number,
): Promise<ArchiveEntry[]> {
  const { clauses, params } = createPageFilter(previous, limit);
  return selectJson(
    sql,
    `SELECT json_object(${createEntryFields()},
       'sourceText', (SELECT text FROM receipt_texts WHERE receipt_id = receipts.id)) AS json
     FROM receipts ${clauses}`,
    params,
  );
}
