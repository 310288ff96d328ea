import type { ZodType } from 'zod';
import type { SqlExecutor } from './sql';

/** The stored receipt for each key in a backup. Its own key may differ. */
export type ReceiptIdsByKey = ReadonlyMap<string, string>;

/** A named list of rows in the backup file, beside the receipts. */
export interface BackupSection<Row = unknown> {
  /** The property name in the backup file. Part of the released format. */
  name: string;
  rowSchema: ZodType<Row>;
  /** Returns rows in a deterministic order. */
  exportRows(sql: SqlExecutor): Promise<Row[]>;
  /** Idempotent; existing rows win. Returns the number of rows added. */
  mergeRows(
    transaction: SqlExecutor,
    rows: Row[],
    receiptIdsByKey: ReceiptIdsByKey,
  ): Promise<number>;
}
