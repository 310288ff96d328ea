import { classifyStorageError } from '../../../src/database/errors';
import { createTestApp, restartServices } from '../../support/testApp';

async function createDatabaseWithTable() {
  const { services } = await createTestApp();
  await services.database.execute('CREATE TABLE numbers (value INTEGER)');
  return services.database;
}

test('a failed transaction is rolled back', async () => {
  const database = await createDatabaseWithTable();

  const result = database.runTransaction(async transaction => {
    await transaction.execute('INSERT INTO numbers VALUES (1)');
    throw new Error('injected failure');
  });

  await expect(result).rejects.toThrow('injected failure');
  expect(await database.selectAll('SELECT * FROM numbers')).toEqual([]);
});

test('a concurrent statement does not join an open transaction', async () => {
  const database = await createDatabaseWithTable();

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await transaction.execute('INSERT INTO numbers VALUES (1)');
      throw new Error('injected failure');
    }),
    database.execute('INSERT INTO numbers VALUES (2)'),
  ]);

  expect(await database.selectAll('SELECT * FROM numbers')).toEqual([
    { value: 2 },
  ]);
});

test('a database from a newer release is refused and left unchanged', async () => {
  const { device, services } = await createTestApp();
  await services.database.execute('PRAGMA user_version = 999');

  const failure = await restartServices(device).catch(classifyStorageError);

  expect(failure).toBe('schemaTooNew');
  expect(await services.database.selectOne('PRAGMA user_version')).toEqual({
    user_version: 999,
  });
});

test('SQLITE_FULL is classified as a full disk', async () => {
  const database = await createDatabaseWithTable();
  await database.execute('PRAGMA max_page_count = 1');

  const failure = await database
    .execute('INSERT INTO numbers VALUES (zeroblob(1000000))')
    .catch(classifyStorageError);

  expect(failure).toBe('diskFull');
});

test.each([
  ['foreign_keys', 1],
  ['synchronous', 2],
  ['temp_store', 2],
])('PRAGMA %s is %d', async (name, expectedValue) => {
  const { services } = await createTestApp();

  const row = await services.database.selectOne(`PRAGMA ${name}`);

  expect(row).toEqual({ [name]: expectedValue });
});
