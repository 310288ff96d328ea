import type { ReceiptSummary } from '../types/archive';
import type { ItemNumber } from '../types/primitives';
import type { PurchaseSummary } from '../types/search';
import type { SqlExecutor } from '../types/sql';
import { selectReceiptSummaries } from './archive/receipts';

export function selectPurchaseSummaries(
  sql: SqlExecutor,
): Promise<PurchaseSummary[]> {
  return sql.selectAll(
    `SELECT item_number AS itemNumber, name, category,
       purchase_count AS purchaseCount, last_purchase_date AS lastPurchaseDate,
       last_paid AS lastPaid
     FROM items WHERE NOT is_fee
     ORDER BY last_purchase_date DESC, item_number`,
  );
}

/** Every name that an offer has given a purchased or saved item, oldest first. */
export function selectOfferNames(
  sql: SqlExecutor,
): Promise<{ itemNumber: ItemNumber; name: string }[]> {
  return sql.selectAll(
    `SELECT item_number AS itemNumber, name FROM offer_names
     WHERE item_number IN (SELECT item_number FROM items)
        OR item_number IN (SELECT item_number FROM saved_products)
     ORDER BY id`,
  );
}

export function selectReceiptsByBarcode(
  sql: SqlExecutor,
  barcode: string,
): Promise<ReceiptSummary[]> {
  return selectReceiptSummaries(
    sql,
    `WHERE id IN (
       SELECT id FROM receipts WHERE barcode = ?1
       UNION ALL
       SELECT receipt_id FROM receipt_facts WHERE field = 'barcode' AND value = ?1
     )`,
    [barcode],
  );
}
