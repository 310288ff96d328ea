import type { AdjustmentMark, CandidateKey } from '../types/adjustment';
import type { SqlExecutor } from '../types/sql';

export function selectMarks(sql: SqlExecutor): Promise<AdjustmentMark[]> {
  return sql.selectAll(
    `SELECT receipt_key AS receiptKey, item_number AS itemNumber,
       purchase_index AS purchaseIndex, offer_id AS offerId, status, price, units
     FROM adjustment_marks
     ORDER BY item_number, receipt_key, purchase_index, offer_id`,
  );
}

/** Keeps any existing mark of the same candidate. Returns the number added. */
export async function insertMarks(
  sql: SqlExecutor,
  marks: AdjustmentMark[],
): Promise<number> {
  const inserted = await sql.selectAll(
    `INSERT OR IGNORE INTO adjustment_marks
       (receipt_key, item_number, purchase_index, offer_id, status, price, units)
     SELECT value ->> 'receiptKey', value ->> 'itemNumber',
       value ->> 'purchaseIndex', value ->> 'offerId', value ->> 'status',
       value ->> 'price', value ->> 'units'
     FROM json_each(?)
     RETURNING offer_id`,
    [JSON.stringify(marks)],
  );
  return inserted.length;
}

export function deleteMark(sql: SqlExecutor, key: CandidateKey): Promise<void> {
  return sql.execute(
    `DELETE FROM adjustment_marks
     WHERE item_number = ? AND receipt_key = ? AND purchase_index = ? AND offer_id = ?`,
    [key.itemNumber, key.receiptKey, key.purchaseIndex, key.offerId],
  );
}
