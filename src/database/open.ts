import type { SqliteConnection } from '../types/device/sqlite';
import type { Database } from '../types/sql';
import { createDatabase } from './connection';
import { SchemaTooNewError } from './errors';
import { migrations } from './migrations';

const PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA synchronous = FULL',
  // REPLACE fires delete triggers only with this setting.
  'PRAGMA recursive_triggers = ON',
  // Android 12 and earlier give SQLite no temporary directory for large sorts.
  'PRAGMA temp_store = MEMORY',
];

async function applyMigrations(database: Database): Promise<void> {
  const row = await database.selectOne<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new SchemaTooNewError(storedVersion, migrations.length);
  }
  for (const { version, statements } of migrations.slice(storedVersion)) {
    await database.runTransaction(async transaction => {
      for (const statement of statements) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
}

/** On failure, closes `connection` and leaves the file as it was. */
export async function openDatabase(
  connection: SqliteConnection,
): Promise<Database> {
  const database = createDatabase(connection);
  try {
    for (const pragma of PRAGMAS) {
      await database.execute(pragma);
    }
    await applyMigrations(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
