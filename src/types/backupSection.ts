import type { ZodType } from 'zod';
import type { SqlExecutor } from './sql';

/** A named list of rows in the backup file, beside the receipts. */
export interface BackupSection<Row = unknown> {
  /** The property name in the backup file. Part of the released format. */
  name: string;
  rowSchema: ZodType<Row>;
  /** Returns rows in a deterministic order. */
  exportRows(sql: SqlExecutor): Promise<Row[]>;
  /** Idempotent; existing rows win. Returns the number of rows added. */
  mergeRows(transaction: SqlExecutor, rows: Row[]): Promise<number>;
}
