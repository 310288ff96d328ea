import { memoize } from 'es-toolkit';
import { openDatabase } from '../../../../src/database/open';

/** A migrated in-memory database that reuses prepared statements, for speed. */
export async function openCachingConnection() {
  const sqlite = await globalThis.esmLoaders.loadSqlite();
  const database = new sqlite.oo1.DB(':memory:');
  const prepareStatement = memoize(sql => database.prepare(sql));
  const connection = {
    async runStatement(sql, params) {
      const statement = prepareStatement(sql);
      if (params.length > 0) {
        statement.bind(params);
      }
      const rows = [];
      while (statement.step()) {
        rows.push(statement.get({}));
      }
      statement.reset();
      return rows;
    },
    close: async () => database.close(),
  };
  await openDatabase(connection);
  return connection;
}
