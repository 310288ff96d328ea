import assert from 'node:assert';
import { esmLoaders } from '../node/esmLoaders';
import { findCaptures, readTextFile } from './project';

const PHONE_HEADER_PATH =
  'node_modules/@op-engineering/op-sqlite/cpp/sqlite3.h';

/** Releases differ in results: 3.55, unlike 3.50, nests a subquery's JSON as a string. */
export async function checkSqliteVersion(): Promise<void> {
  const [phoneVersion] = findCaptures(
    readTextFile(PHONE_HEADER_PATH),
    /#define SQLITE_VERSION +"(.+)"/g,
  );
  const testVersion = (await esmLoaders.loadSqlite()).version.libVersion;
  assert(
    testVersion === phoneVersion,
    `The tests run SQLite ${testVersion}, but op-sqlite builds ${phoneVersion}`,
  );
}
