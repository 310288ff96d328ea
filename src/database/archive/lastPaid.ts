import { findLastPaidAfterRefunds } from '../../libs/prices/purchases';
import type { ItemNumber } from '../../types/primitives';
import type { SqlExecutor } from '../../types/sql';
import { selectItemRecords } from '../itemRecords';

/** Those of `itemNumbers` with a coupon on a receipt after their last purchase. */
async function selectAdjustedItemNumbers(
  sql: SqlExecutor,
  itemNumbers: ItemNumber[],
): Promise<ItemNumber[]> {
  const rows = await sql.selectAll<{ itemNumber: ItemNumber }>(
    `SELECT item_number AS itemNumber FROM items
     WHERE item_number IN (SELECT value FROM json_each(?))
       AND EXISTS (
         SELECT 1 FROM line_items
         WHERE item_number = items.item_number
           AND purchase_date >= items.last_purchase_date
           AND receipt_id <> items.last_receipt_id
           AND kind = 'coupon' AND line_total < 0)`,
    [JSON.stringify(itemNumbers)],
  );
  return rows.map(row => row.itemNumber);
}

/** The effect of a slip depends on the order of receipts, so no aggregate holds it. */
export async function applySlipsToLastPaid(
  transaction: SqlExecutor,
  itemNumbers: ItemNumber[],
): Promise<void> {
  const adjustedNumbers = await selectAdjustedItemNumbers(
    transaction,
    itemNumbers,
  );
  if (adjustedNumbers.length === 0) {
    return;
  }
  for (const record of await selectItemRecords(transaction, adjustedNumbers)) {
    await transaction.execute(
      'UPDATE items SET last_paid = coalesce(?, last_paid) WHERE item_number = ?',
      [findLastPaidAfterRefunds(record), record.item.itemNumber],
    );
  }
}
