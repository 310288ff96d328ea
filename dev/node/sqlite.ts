import type { Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';
import { once } from 'es-toolkit';
import type {
  SqliteConnection,
  SqliteDriver,
} from '../../src/types/device/sqlite';
import type { EsmLoaders } from './esmLoaders';

export function createWasmConnection(database: WasmDatabase): SqliteConnection {
  return {
    runStatement: async (sql, params) =>
      database.selectObjects(sql, params.length > 0 ? [...params] : undefined),
    close: async () => database.close(),
  };
}

/** The persistent database lasts as long as the driver, across close and reopen. */
export function createNodeSqlite({ loadSqlite }: EsmLoaders): SqliteDriver {
  async function openInMemory() {
    const sqlite = await loadSqlite();
    return createWasmConnection(new sqlite.oo1.DB(':memory:'));
  }
  const getSharedConnection = once(openInMemory);

  return {
    openInMemory,
    openPersistent: async () => ({
      ...(await getSharedConnection()),
      close: async () => {},
    }),
  };
}
