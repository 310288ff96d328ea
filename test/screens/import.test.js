import { act, fireEvent, screen } from '@testing-library/react-native';
import { enterDemo } from '../../src/hooks/appStore';
import { readSample } from '../support/samples';
import { createTestApp } from '../support/testApp';
import { pressButton, renderHome, selectOption } from './support/renderApp';

const UNDATED_TEXT = '123456 PAPER TOWEL 14.99 Y\nTOTAL 14.99';

let device;
let services;

beforeEach(async () => {
  ({ device, services } = await createTestApp());
});

const addFile = (name, content = readSample(name)) =>
  device.files.addFile(name, content);

function sendFiles(...files) {
  return act(async () => files.forEach(device.incomingFiles.emitFile));
}

async function openImportWith(...files) {
  await renderHome({ device, services });
  await sendFiles(...files);
}

async function openStartStep() {
  await openImportWith(addFile('empty.txt', ''));
  await pressButton('Other ways to import');
}

async function storeSample(name) {
  await services.imports.confirmReview(
    await services.imports.reviewFiles([addFile(name)]),
  );
}

async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function pasteText(text) {
  await openStartStep();
  await pressButton('Paste text');
  await enterText('Receipt text', text);
}

const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

test('a chosen file is previewed with its warehouse, date, lines and total', async () => {
  await openStartStep();
  device.files.setNextSelection([addFile('typed.txt')]);

  await pressButton('Choose files');

  for (const text of [
    'Sampletown #901',
    /Aug 15, 2026/,
    'Paper towels',
    '$23.18',
    'No warnings',
  ]) {
    await expectText(text);
  }
});

test('Confirm opens the Receipts tab', async () => {
  await openImportWith(addFile('typed.txt'));

  await pressButton('Confirm');

  expect(
    await screen.findByRole('tab', { name: 'Spending' }),
  ).toBeOnTheScreen();
});

test('a warning is explained in plain words', async () => {
  await openImportWith(addFile('a.txt', '123456 TOWEL 14.99\nTOTAL 20.00'));

  await expectText('1 warning');
  await expectText(/lines add up to \$14.99, but the subtotal says \$20.00/);
});

test('a duplicate opens the stored receipt', async () => {
  await storeSample('typed.txt');
  await openImportWith(addFile('typed.txt'));
  await expectText('Already in archive');

  await pressButton('Open');

  await expectText('Hide from totals');
});

test('an unreadable file shows its cause', async () => {
  await openImportWith(addFile('a.json', '[{"total":'));

  await expectText("Couldn't read this file");
  await expectText('The file is damaged or incomplete.');
});

test('a failed save keeps the typed details for another try', async () => {
  await openImportWith(addFile('a.txt', UNDATED_TEXT));
  await enterText('Purchase date', '1/4/27');
  await enterText('Warehouse number', '0901');
  jest
    .spyOn(services.database, 'runTransaction')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  await pressButton('Confirm');
  await expectText(/out of space/);

  await pressButton('Try again');

  await expectText('Added 1 receipt');
  expect(await services.archive.listReceipts()).toMatchObject([
    { purchaseDate: '2027-01-04', warehouseId: '901' },
  ]);
});

test('a date in the future is refused beside its field', async () => {
  await pasteText(UNDATED_TEXT);
  await pressButton('Preview');
  await enterText('Purchase date', '1/8/2027');

  await pressButton('Confirm');

  await expectText("That date hasn't come yet.");
});

test('pasted text that is no receipt stays in the field with an explanation', async () => {
  await pasteText('Shopping list');

  await pressButton('Preview');

  await expectText(/Couldn't find a receipt/);
  expect(screen.getByDisplayValue('Shopping list')).toBeOnTheScreen();
});

test('going back asks before discarding pasted text', async () => {
  await pasteText(UNDATED_TEXT);

  await pressButton('Back');

  await expectText('Discard what you entered?');
});

test('Cancel leaves a PDF that is still being read', async () => {
  jest
    .spyOn(device.pdfText, 'extractText')
    .mockReturnValue(new Promise(() => {}));
  await openImportWith(addFile('return.pdf'), addFile('typed.txt'));
  await expectText('Reading file 1 of 2');

  await pressButton('Cancel');

  await expectText('Choose files');
});

test('a file that arrives during a preview joins the review', async () => {
  await openImportWith(addFile('typed.txt'));
  await expectText('No warnings');

  await sendFiles(addFile('paper-layout.txt'));
  await expectText('Review');
  await pressButton('Confirm');

  await expectText('Added 2 receipts');
});

test('a batch asks for missing details before it is saved', async () => {
  await storeSample('typed.txt');
  await openImportWith(addFile('typed.txt'), addFile('a.txt', UNDATED_TEXT));

  await pressButton('Confirm');
  await pressButton('Add details');
  await enterText('Purchase date', 'Jan 4, 2027');
  await selectOption('Sampletown #901');
  await pressButton('Add details');
  await pressButton('Confirm');

  await expectText('Added 1 receipt · 1 already in archive');
});

test('a backup is previewed and restored with its counts', async () => {
  await storeSample('retailer-export.json');
  await services.backup.exportBackup();
  const [{ name, blob }] = device.shareSheet.store.getState().sharedFiles;
  ({ device, services } = await createTestApp());
  await storeSample('weekly-shop-pasted.txt');
  await openImportWith(addFile(name, blob));
  await expectText('Backup of Jan 7, 2027');

  await pressButton('Confirm');

  await expectText('Added 4 receipts · 1 already in archive');
});

test('a file opened in the demo is previewed after leaving it', async () => {
  enterDemo();
  await openImportWith(addFile('typed.txt'));

  await pressButton('Leave demo');

  await expectText('Paper towels');
});
