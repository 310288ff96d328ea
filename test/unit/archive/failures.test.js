import { isEqual, range } from 'es-toolkit';
import { classifyStorageError } from '../../../src/database/errors';
import { buildLine, buildReceipt } from '../../support/builders';
import { createTestApp, createTestDevice } from '../../support/testApp';
import {
  createAppWithReceipts,
  exportBackupJson,
  restoreBackupJson,
  selectDerivedRows,
} from './support/archiveApp';

const confirmed = buildReceipt({ sourceText: 'confirmed' });
const incoming = [
  buildReceipt({ lines: [buildLine(), buildLine({ itemNumber: '2' })] }),
  { ...confirmed, barcode: '2101', lines: [buildLine({ department: 14 })] },
];

/** An app that holds `confirmed`, and whose later statement number `failingIndex` fails. */
async function createFailingApp(failingIndex) {
  const device = createTestDevice();
  const connection = await device.sqlite.openPersistent();
  const runStatement = jest.fn(connection.runStatement);
  device.sqlite.openPersistent = async () => ({ ...connection, runStatement });
  const app = await createTestApp({ device });
  await app.services.archive.appendReceipts([confirmed]);

  runStatement.mockClear().mockImplementation(async (sql, params) => {
    if (runStatement.mock.calls.length - 1 === failingIndex) {
      throw new Error('disk I/O error');
    }
    return connection.runStatement(sql, params);
  });
  return { ...app, countStatements: () => runStatement.mock.calls.length };
}

async function readState(app) {
  const { receipts, sections } = await exportBackupJson(app);
  return { archive: { receipts, ...(await selectDerivedRows(app)) }, sections };
}

/** Fails `operation` at each of its statements in turn, and retries it once. */
async function injectFailures(operation) {
  const before = await readState(await createFailingApp(null));
  const reference = await createFailingApp(null);
  await operation(reference);
  const statementCount = reference.countStatements();
  const after = await readState(reference);

  const outcomes = [];
  for (const failingIndex of range(statementCount)) {
    const app = await createFailingApp(failingIndex);
    const [{ status }] = await Promise.allSettled([operation(app)]);
    const state = await readState(app);
    await operation(app);
    outcomes.push({ status, state, retriedState: await readState(app) });
  }
  return { before, after, outcomes };
}

async function createRestoreOperation() {
  const source = await createAppWithReceipts(incoming);
  await source.services.saved.saveProduct({ itemNumber: '2', name: 'MILK' });
  await source.services.settings.setSetting('period', 'all');
  const json = await exportBackupJson(source);
  return app => restoreBackupJson(app, json);
}

describe.each([
  ['an import', () => app => app.services.archive.appendReceipts(incoming)],
  ['a restore', createRestoreOperation],
])('a failure at each statement of %s', (_, createOperation) => {
  let before, after, outcomes;

  beforeAll(async () => {
    ({ before, after, outcomes } = await injectFailures(
      await createOperation(),
    ));
  });

  test('leaves the archive as it was before or as it is after', () => {
    expect(outcomes.length).toBeGreaterThan(10);
    for (const { state } of outcomes) {
      expect([before.archive, after.archive]).toContainEqual(state.archive);
      expect([before.sections, after.sections]).toContainEqual(state.sections);
    }
  });

  test('is reported unless everything was stored', () => {
    for (const { status, state } of outcomes) {
      expect(status).toBe(isEqual(state, after) ? 'fulfilled' : 'rejected');
    }
  });

  test('is repaired by a retry', () => {
    for (const { retriedState } of outcomes) {
      expect(retriedState).toEqual(after);
    }
  });
});

describe('a full disk', () => {
  const large = buildReceipt({ sourceText: 'x'.repeat(100_000) });

  async function appendOnFullDisk(...stored) {
    const { services } = await createAppWithReceipts(...stored);
    await services.database.execute('PRAGMA max_page_count = 1');
    const [{ reason }] = await Promise.allSettled([
      services.archive.appendReceipts([large]),
    ]);
    return { services, error: reason };
  }

  test('is reported as such', async () => {
    const { error } = await appendOnFullDisk();

    expect(classifyStorageError(error)).toBe('diskFull');
  });

  test('keeps the earlier receipts, and no row of the failed one', async () => {
    const { services } = await appendOnFullDisk(confirmed);

    expect(await services.archive.listReceipts()).toHaveLength(1);
    expect(
      await services.database.selectAll('SELECT * FROM line_items'),
    ).toHaveLength(1);
  });

  test('does not start the Plus preview', async () => {
    const { services } = await appendOnFullDisk();

    expect((await services.entitlement.getEntitlement()).status).toBe('none');
  });
});
