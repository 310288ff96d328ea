export type SqlValue = string | number | null;

/** Runs one statement per call. Values are always bound, never interpolated. */
export interface SqlExecutor {
  execute(sql: string, params?: readonly SqlValue[]): Promise<void>;
  selectAll<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  selectOne<Row>(
    sql: string,
    params?: readonly SqlValue[],
  ): Promise<Row | null>;
}

/** One connection behind one FIFO queue. */
export interface Database extends SqlExecutor {
  /**
   * Holds the queue until `work` settles. `work` must use its `transaction`
   * argument: calling the Database itself from inside would deadlock.
   */
  runTransaction<T>(work: (transaction: SqlExecutor) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}
