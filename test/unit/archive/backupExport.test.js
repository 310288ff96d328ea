import { range } from 'es-toolkit';
import { buildReceipt } from '../../support/builders';
import { createTestApp } from '../../support/testApp';
import {
  createAppWithReceipts,
  exportBackupJson,
  getLastSharedFile,
} from './support/archiveApp';

async function getLastBackupAt({ services }) {
  return (await services.settings.getSettings()).lastBackupAt;
}

test('a backup is shared as a dated, versioned JSON file', async () => {
  const app = await createAppWithReceipts();

  const json = await exportBackupJson(app);

  expect(json).toMatchObject({
    format: 'haulbook-backup',
    version: 1,
    receipts: [],
  });
  expect(getLastSharedFile(app)).toMatchObject({
    name: 'haulbook-backup-2027-01-07.json',
    mimeType: 'application/json',
  });
});

test('a backup of several chunks holds each receipt once', async () => {
  const app = await createAppWithReceipts(range(60).map(() => buildReceipt()));

  const { receipts } = await exportBackupJson(app);

  expect(receipts).toHaveLength(60);
  expect(new Set(receipts.map(receipt => receipt.key)).size).toBe(60);
});

test("a subscriber's backup equals a free member's", async () => {
  const subscriber = await createTestApp({ status: 'active' });

  expect(await exportBackupJson(subscriber)).toEqual(
    await exportBackupJson(await createTestApp()),
  );
});

test('a shared backup sets the last backup time', async () => {
  const app = await createAppWithReceipts();

  await app.services.backup.exportBackup();

  expect(await getLastBackupAt(app)).toBe(app.device.clock.getTime());
});

test('a dismissed share sheet leaves the last backup time', async () => {
  const app = await createAppWithReceipts();
  app.device.shareSheet.store.setState({ outcome: 'cancelled' });

  expect(await app.services.backup.exportBackup()).toBe('cancelled');
  expect(await getLastBackupAt(app)).toBeNull();
});

test('a backup succeeds although the database cannot be written', async () => {
  const { services } = await createAppWithReceipts(buildReceipt());
  await services.database.execute('PRAGMA query_only = ON');

  expect(await services.backup.exportBackup()).toBe('shared');
});

test('the temporary file is deleted after sharing', async () => {
  const { device, services } = await createAppWithReceipts();

  await services.backup.exportBackup();

  expect(device.files.countFiles()).toBe(0);
});

test.each([
  ['reads back incomplete', 'readText', async () => '{}', 'differs'],
  [
    'cannot be written',
    'appendText',
    () => Promise.reject(new Error('ENOSPC')),
    'ENOSPC',
  ],
])(
  'a file that %s is deleted and not shared',
  async (_, method, implementation, message) => {
    const app = await createAppWithReceipts(buildReceipt());
    app.device.files[method] = implementation;

    await expect(app.services.backup.exportBackup()).rejects.toThrow(message);

    expect(getLastSharedFile(app)).toBeUndefined();
    expect(app.device.files.countFiles()).toBe(0);
    expect(await getLastBackupAt(app)).toBeNull();
  },
);
