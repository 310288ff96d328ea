import type { SqlValue } from '../sql';

export interface SqliteConnection {
  /** Runs a single statement and returns its rows, including RETURNING rows. */
  runStatement(sql: string, params: readonly SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  openPersistent(): Promise<SqliteConnection>;
  /** Each call returns a new, empty database. */
  openInMemory(): Promise<SqliteConnection>;
}
