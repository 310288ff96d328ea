import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import type { SqliteConnection } from '../types/device/sqlite';
import type { Database, SqlExecutor, SqlValue } from '../types/sql';

type RunStatement = SqliteConnection['runStatement'];

function createExecutor(runStatement: RunStatement): SqlExecutor {
  async function selectAll<Row>(sql: string, params: readonly SqlValue[] = []) {
    return (await runStatement(sql, params)) as Row[];
  }
  return {
    selectAll,
    async selectOne<Row>(sql: string, params?: readonly SqlValue[]) {
      const [row] = await selectAll<Row>(sql, params);
      return row ?? null;
    },
    async execute(sql, params) {
      await selectAll(sql, params);
    },
  };
}

/** Serializes all access, so that no statement joins another caller's transaction. */
export function createDatabase(connection: SqliteConnection): Database {
  const queue = new Mutex();
  const transaction = createExecutor((sql, params) =>
    connection.runStatement(sql, params),
  );

  return {
    ...createExecutor((sql, params) =>
      queue.runExclusive(() => connection.runStatement(sql, params)),
    ),
    runTransaction: work =>
      queue.runExclusive(async () => {
        try {
          await transaction.execute('BEGIN IMMEDIATE');
          const result = await work(transaction);
          await transaction.execute('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back.
          await transaction.execute('ROLLBACK').catch(noop);
          throw error;
        }
      }),
    close: () => queue.runExclusive(() => connection.close()),
  };
}
