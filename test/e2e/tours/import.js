import { readSample } from '../../support/samples';

function createFilePayload(name) {
  return {
    name,
    mimeType: 'text/plain',
    buffer: readSample(name),
  };
}

const invalidFile = {
  name: 'shopping list.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('milk, eggs'),
};

export async function tourImport({ app, page, visitState }) {
  await app.openHome();
  await app.pressButton('Import receipt');
  await visitState('start', 'Choose files');
  await app.pickFiles('Choose files', invalidFile);
  await visitState('failure', "Couldn't read this file");
  await app.pickFiles(
    'Choose another file',
    createFilePayload('weekly-shop-pasted-without-header.txt'),
  );
  await visitState('missing-details', 'Warehouse number');
  await app.pressButton('Back');
  await app.pressButton('Paste text');
  await visitState('paste', 'Receipt text');
  await app.pressButton('Back');
  await app.pickFiles('Choose files', createFilePayload('weekly-shop.pdf'));
  await visitState('preview', 'Sampletown #901');
  await app.pressButton('Confirm');
  await visitState('added', 'Added 1 receipt');

  await app.pressButton('Import');
  await app.pickFiles('Choose files', createFilePayload('weekly-shop.pdf'));
  await visitState('duplicate', 'Already in archive');
  await app.pressButton('Back');
  await app.pickFiles('Choose files', [
    createFilePayload('retailer-export.json'),
    invalidFile,
  ]);
  await visitState('review', 'Unreadable');

  await page.reload();
  await app.pressButton('Settings');
  const download = page.waitForEvent('download');
  await app.pressText('Export backup');
  const backupPath = await (await download).path();
  await app.pressText('Import backup');
  await app.pickFiles('Choose files', backupPath);
  await visitState('backup', 'Backup of');
}
