import { openAsync } from '@op-engineering/op-sqlite';
import { createConnection } from '../../src/device/sqlite';
import type { SqliteDriver } from '../../src/types/device/sqlite';

/** Long enough for the previous page to release the lock during a reload. */
const LOCK_TIMEOUT_MS = 3000;

let hasTabLock = false;

/** OPFS lets one tab open the file. The lock is held until this tab closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS);
    navigator.locks
      .request('haulbook.db', { signal }, () => {
        hasTabLock = true;
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new Error('The database is locked by another tab')));
  });
}

/** op-sqlite's web build: SQLite compiled to WebAssembly, stored in OPFS. */
export const browserSqlite: SqliteDriver = {
  async openPersistent() {
    if (!hasTabLock) {
      await acquireTabLock();
    }
    const database = await openAsync({ name: 'haulbook.db' });
    // The OPFS VFS always reports a reserved lock, so SQLite never rolls back a
    // hot journal after a crash. WAL needs no such check, but exclusive locking.
    await database.execute('PRAGMA locking_mode = EXCLUSIVE');
    await database.execute('PRAGMA journal_mode = WAL');
    return createConnection(database);
  },
  openInMemory: () => openAsync({ name: ':memory:' }).then(createConnection),
};
