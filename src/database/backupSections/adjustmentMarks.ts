import {
  adjustmentMarkSchema,
  type AdjustmentMark,
} from '../../types/adjustment';
import type { BackupSection, ReceiptIdsByKey } from '../../types/backupSection';
import type { SqlExecutor } from '../../types/sql';
import { insertMarks, selectMarks } from '../adjustmentMarks';

/** A receipt that one phone stored without its transaction number has two keys. */
async function mergeMarks(
  transaction: SqlExecutor,
  marks: AdjustmentMark[],
  receiptIdsByKey: ReceiptIdsByKey,
): Promise<number> {
  const localMarks: AdjustmentMark[] = [];
  for (const mark of marks) {
    const receipt = await transaction.selectOne<{ key: string }>(
      'SELECT key FROM receipts WHERE id = ?',
      [receiptIdsByKey.get(mark.receiptKey) ?? null],
    );
    localMarks.push({ ...mark, receiptKey: receipt?.key ?? mark.receiptKey });
  }
  return insertMarks(transaction, localMarks);
}

export const adjustmentMarksSection: BackupSection<AdjustmentMark> = {
  name: 'adjustmentMarks',
  rowSchema: adjustmentMarkSchema,
  exportRows: selectMarks,
  mergeRows: mergeMarks,
};
