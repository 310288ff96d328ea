import { omit } from 'es-toolkit';
import { createTestApp } from '../../../support/testApp';

/** Appends each of `batches`, a receipt or a list of them, in a call of its own. */
export async function createAppWithReceipts(...batches) {
  const app = await createTestApp();
  for (const batch of batches) {
    await app.services.archive.appendReceipts([batch].flat());
  }
  return app;
}

export function getLastSharedFile({ device }) {
  return device.shareSheet.store.getState().sharedFiles.at(-1);
}

export async function exportBackupJson(app) {
  await app.services.backup.exportBackup();
  return JSON.parse(await getLastSharedFile(app).blob.text());
}

export async function restoreBackupJson({ services }, json, options) {
  const { backup } = await services.backup.parseBackup(json);
  return services.backup.restoreBackup(backup, options);
}

/** The rows of the derived tables and views, without random ids. */
export async function selectDerivedRows({ services: { database } }) {
  const items = await database.selectAll('SELECT * FROM items');
  return {
    items: items.map(item => omit(item, ['last_receipt_id'])),
    warehouses: await database.selectAll('SELECT * FROM warehouses'),
    shelfPrices: await database.selectAll(
      `SELECT DISTINCT item_number, purchase_date, unit_price, rate_mills, is_return
       FROM shelf_prices ORDER BY 1, 2, 3, 4, 5`,
    ),
  };
}
