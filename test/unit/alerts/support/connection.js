import { memoize, zipObject } from 'es-toolkit';
import { openDatabase } from '../../../../src/database/open';

/** Returns a function that runs `sql` with the given parameters. */
function prepareStatement(database, sql) {
  const statement = database.prepare(sql);
  const columnNames = statement.columnCount ? statement.getColumnNames() : [];
  return params => {
    if (params.length > 0) {
      statement.bind(params);
    }
    const rows = [];
    while (statement.step()) {
      rows.push(zipObject(columnNames, statement.get([])));
    }
    statement.reset();
    return rows;
  };
}

/**
 * A migrated in-memory database that, for speed, reuses prepared statements and
 * caches the rows of each SELECT until the next write or rollback.
 */
export async function openCachingConnection() {
  const sqlite = await globalThis.esmLoaders.loadSqlite();
  const database = new sqlite.oo1.DB(':memory:');
  const getStatement = memoize(sql => prepareStatement(database, sql));
  const selectRows = memoize(({ sql, params }) => getStatement(sql)(params), {
    getCacheKey: ({ sql, params }) => sql + JSON.stringify(params),
  });
  // Setting a flag pragma again, as each restart does, would expire every statement.
  const runPragmaOnce = memoize(sql => getStatement(sql)([]));
  const connection = {
    async runStatement(sql, params) {
      if (/^PRAGMA \w+ =/.test(sql)) {
        return runPragmaOnce(sql);
      }
      if (sql.startsWith('SELECT')) {
        return selectRows({ sql, params });
      }
      if (!/^(BEGIN|COMMIT)/.test(sql)) {
        selectRows.cache.clear();
      }
      return getStatement(sql)(params);
    },
    close: async () => database.close(),
  };
  await openDatabase(connection);
  return connection;
}
