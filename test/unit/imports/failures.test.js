import { PDFDocument, PDFHexString } from 'pdf-lib';
import { readSample } from '../../support/samples';
import { createTestApp } from '../../support/testApp';

async function createPdf(editDocument) {
  const pdf = await PDFDocument.create();
  editDocument(pdf);
  return pdf.save({ useObjectStreams: false });
}

function createTextPdf(text) {
  return createPdf(pdf => pdf.addPage().drawText(text, { x: 50, y: 700 }));
}

/** The standard security handler, with hashes that the empty password does not match. */
function requirePassword({ context }) {
  const hash = PDFHexString.of('ab'.repeat(32));
  context.trailerInfo.ID = context.obj([hash, hash]);
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -44 }),
  );
}

function createPdfWithDamagedStream() {
  const bytes = readSample('weekly-shop.pdf');
  const offset = bytes.indexOf('stream\n') + 600;
  return bytes.fill(0xff, offset, offset + 100);
}

test.each([
  ['a scan', 'noText', () => createPdf(pdf => pdf.addPage().drawSquare())],
  ['an encrypted PDF', 'passwordProtected', () => createPdf(requirePassword)],
  [
    'a truncated PDF',
    'corrupt',
    () => readSample('return.pdf').subarray(0, 3000),
  ],
  ['a PDF whose page breaks off', 'noTotal', createPdfWithDamagedStream],
  [
    'a PDF of 101 pages',
    'tooManyPages',
    () => createPdf(pdf => Array.from({ length: 101 }, () => pdf.addPage())),
  ],
  [
    'an online order',
    'onlineOrder',
    () => createTextPdf('Order Details\n1000000001\nOrder Total $16.19'),
  ],
  [
    'a gas PDF',
    'gasReceipt',
    () =>
      createTextPdf('Pump Gallons Price\n8 11.069 $4.099\nTotal Sale $45.37'),
  ],
  ['a letter', 'notReceipt', () => createTextPdf('Dear member')],
  ['an offer catalog', 'notReceipt', () => readSample('catalog.json')],
  [
    'truncated JSON',
    'corrupt',
    () => readSample('retailer-export.json').subarray(0, 900),
  ],
  ['an empty file', 'empty', () => ''],
  [
    'UTF-16 text',
    'notUtf8',
    () => Buffer.from(readSample('typed.txt').toString(), 'utf16le'),
  ],
  [
    'Latin-1 text',
    'notUtf8',
    () => Buffer.from(readSample('typed.txt').toString(), 'latin1'),
  ],
  [
    'a backup of a newer version',
    'newerBackup',
    () => '{"format":"haulbook-backup","version":99}',
  ],
  [
    'a backup with no contents',
    'corrupt',
    () => '{"format":"haulbook-backup","version":1}',
  ],
])('%s fails as %s', async (_, reason, createContent) => {
  const { device, services } = await createTestApp();
  const file = device.files.addFile('file', await createContent());

  expect(await services.imports.reviewFiles([file])).toEqual([
    { name: 'file', type: 'failure', reason },
  ]);
});
