import { openAsync, type DB } from '@op-engineering/op-sqlite';
import type { SqliteConnection, SqliteDriver } from '../types/device/sqlite';

export function createConnection(database: DB): SqliteConnection {
  return {
    async runStatement(sql, params) {
      return (await database.execute(sql, [...params])).rows;
    },
    close: () => database.closeAsync(),
  };
}

export const sqlite: SqliteDriver = {
  openPersistent: () =>
    openAsync({ name: 'haulbook.db' }).then(createConnection),
  openInMemory: () =>
    openAsync({ name: 'demo', location: ':memory:' }).then(createConnection),
};
