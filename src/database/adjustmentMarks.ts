import type { AdjustmentMark, CandidateKey } from '../types/adjustment';
import type { SqlExecutor } from '../types/sql';
import { mergeRows } from './bulkInsert';

export function selectMarks(sql: SqlExecutor): Promise<AdjustmentMark[]> {
  return sql.selectAll(
    `SELECT receipt_key AS receiptKey, item_number AS itemNumber,
       purchase_index AS purchaseIndex, offer_id AS offerId, status, price, units
     FROM adjustment_marks
     ORDER BY item_number, receipt_key, purchase_index, offer_id`,
  );
}

/** Keeps any existing mark of the same candidate. Returns the number added. */
export function insertMarks(
  sql: SqlExecutor,
  marks: AdjustmentMark[],
): Promise<number> {
  return mergeRows(sql, 'adjustment_marks', marks, {
    receipt_key: mark => mark.receiptKey,
    item_number: mark => mark.itemNumber,
    purchase_index: mark => mark.purchaseIndex,
    offer_id: mark => mark.offerId,
    status: mark => mark.status,
    price: mark => mark.price,
    units: mark => mark.units,
  });
}

export function deleteMark(sql: SqlExecutor, key: CandidateKey): Promise<void> {
  return sql.execute(
    `DELETE FROM adjustment_marks
     WHERE item_number = ? AND receipt_key = ? AND purchase_index = ? AND offer_id = ?`,
    [key.itemNumber, key.receiptKey, key.purchaseIndex, key.offerId],
  );
}
