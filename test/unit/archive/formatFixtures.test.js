import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sumBy } from 'es-toolkit';
import { createWasmConnection } from '../../../dev/node/sqlite';
import { selectMarks } from '../../../src/database/adjustmentMarks';
import { alertLogSection } from '../../../src/database/backupSections/alertLog';
import { createReceiptKey } from '../../../src/libs/receipts/key';
import { buildReceipt } from '../../support/builders';
import { createTestApp, createTestDevice } from '../../support/testApp';
import { restoreBackupJson, selectDerivedRows } from './support/archiveApp';

function readFixture(name) {
  return readFileSync(join(__dirname, '../../fixtures/format-1', name));
}

async function openDatabaseFixture() {
  const { capi, oo1, wasm } = await globalThis.esmLoaders.loadSqlite();
  const bytes = readFixture('haulbook.db');
  const pointer = wasm.alloc(bytes.length);
  wasm.heap8u().set(bytes, pointer);
  const database = new oo1.DB(':memory:');
  database.checkRc(
    capi.sqlite3_deserialize(
      database,
      'main',
      pointer,
      bytes.length,
      bytes.length,
      capi.SQLITE_DESERIALIZE_RESIZEABLE,
    ),
  );
  const device = createTestDevice();
  device.sqlite.openPersistent = async () => createWasmConnection(database);
  return createTestApp({ device });
}

async function restoreBackupFixture() {
  const app = await createTestApp();
  await restoreBackupJson(app, JSON.parse(readFixture('backup.json')));
  return app;
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('a %s of format 1', (_, openFixture) => {
  let services, receipts;

  beforeAll(async () => {
    ({ services } = await openFixture());
    receipts = await services.archive.listReceipts();
  });

  test('keeps its receipts', () => {
    expect(receipts).toHaveLength(7);
    expect(sumBy(receipts, receipt => receipt.total)).toBe(145677);
  });

  test('keeps every line', () => {
    expect(
      receipts.map(({ lines }) => sumBy(lines, line => line.lineTotal)),
    ).toEqual(receipts.map(receipt => receipt.subtotal));
  });

  test('has the keys that this version computes', () => {
    expect(receipts.map(createReceiptKey)).toEqual(
      receipts.map(receipt => receipt.key),
    );
  });

  test('keeps hide flags, facts and source texts', async () => {
    const oldest = receipts.at(-1);

    expect(oldest).toMatchObject({
      hiddenFromTotals: true,
      purchaseTime: '10:30',
    });
    expect(await services.archive.getReceiptText(oldest.id)).toMatch(
      /crème brûlée/i,
    );
  });

  test('keeps saved products', async () => {
    expect(await services.saved.getProduct('123456')).toMatchObject({
      customName: 'Kitchen roll',
      barcode: { value: '036000291452' },
    });
  });

  test('keeps the alert log', async () => {
    expect(await alertLogSection.exportRows(services.database)).toMatchObject([
      { itemNumber: '123456', offerId: 'offer-123456' },
    ]);
  });

  test('keeps adjustment marks', async () => {
    expect(await selectMarks(services.database)).toMatchObject([
      { receiptKey: receipts.at(-1).key, status: 'received' },
    ]);
  });

  test('keeps preferences', async () => {
    expect((await services.settings.getSettings()).appearance).toBe('dark');
  });
});

test('a database of format 1 migrates to the schema of a fresh install', async () => {
  const selectSchema = ({ services }) =>
    services.database.selectAll(
      'SELECT name, sql FROM sqlite_schema ORDER BY name',
    );

  expect(await selectSchema(await openDatabaseFixture())).toEqual(
    await selectSchema(await createTestApp()),
  );
});

test('an append to a database of format 1 derives the same rows as one to its backup', async () => {
  const receipt = buildReceipt();
  const [opened, restored] = [
    await openDatabaseFixture(),
    await restoreBackupFixture(),
  ];

  await opened.services.archive.appendReceipts([receipt]);
  await restored.services.archive.appendReceipts([receipt]);

  expect(await selectDerivedRows(opened)).toEqual(
    await selectDerivedRows(restored),
  );
});
