import { buildOffer, buildReceipt } from '../../support/builders';
import { createTestApp } from '../../support/testApp';

const offer = buildOffer({ name: 'Brightleaf Kitchen Rolls' });

async function exportBackupAfterCatalogs(catalogs) {
  const { device, services } = await createTestApp();
  await services.archive.appendReceipts([buildReceipt()]);
  for (const offers of catalogs) {
    await services.catalog.storeOffers(offers);
  }
  await services.backup.exportBackup();
  return device.shareSheet.store.getState().sharedFiles[0].blob.text();
}

test('a restored purchase is found by the name of a past offer', async () => {
  const backupText = await exportBackupAfterCatalogs([[offer], []]);
  const { backup, search } = (await createTestApp()).services;

  const result = await backup.parseBackup(JSON.parse(backupText));
  await backup.restoreBackup(result.backup);

  expect(await search.searchItemNumbers('brightleaf')).toEqual(['123456']);
});

test('a backup holds no name of a current offer', async () => {
  expect(await exportBackupAfterCatalogs([[offer]])).not.toContain(offer.name);
});
