import { range } from 'es-toolkit';
import Papa from 'papaparse';
import { buildCoupon, buildLine, buildReceipt } from '../../support/builders';
import { createAppWithReceipts, getLastSharedFile } from './support/archiveApp';

async function exportRows(receipts) {
  const app = await createAppWithReceipts(receipts);
  await app.services.csvExport.exportCsv();
  const text = await getLastSharedFile(app).blob.text();
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

async function exportName(name) {
  const [row] = await exportRows(
    buildReceipt({ lines: [buildLine({ name })] }),
  );
  return row.name;
}

test('each line is a row with its receipt and category', async () => {
  const lines = [buildLine({ quantity: 2, department: 14 })];

  expect(await exportRows(buildReceipt({ lines, tax: 125 }))).toMatchObject([
    {
      date: '2026-12-28',
      warehouse_number: '901',
      receipt_total: '31.23',
      item_number: '123456',
      category: 'Household',
      quantity: '2',
      unit_price: '14.99',
      line_total: '29.98',
    },
  ]);
});

test('a negative amount stays a number', async () => {
  const [row] = await exportRows(
    buildReceipt({ lines: [buildCoupon('123456', 325)] }),
  );

  expect(row.line_total).toBe('-3.25');
});

test.each([
  '=1+1',
  '+1',
  '-2.50 READER',
  '@SUM(A1)',
  '\t=1',
  '  =1',
  '=1\n+1',
  '＝1',
])('the name %j cannot become a formula', async name => {
  expect(await exportName(name)).toBe(`'${name}`);
});

test('a name keeps its commas, quotes and accents', async () => {
  expect(await exportName('Crème, 12" pie')).toBe('Crème, 12" pie');
});

test('a receipt without lines still has a row', async () => {
  expect(
    await exportRows(buildReceipt({ lines: [], total: 501 })),
  ).toMatchObject([{ receipt_total: '5.01', item_number: '' }]);
});

test('an export of several chunks holds each receipt once, oldest first', async () => {
  const receipts = range(60).map(index =>
    buildReceipt({ purchaseDate: `2026-12-1${index % 3}` }),
  );

  const rows = await exportRows(receipts);

  expect(rows.map(row => row.date)).toEqual(
    receipts.map(receipt => receipt.purchaseDate).sort(),
  );
  expect(new Set(rows.map(row => row.receipt_key)).size).toBe(60);
});
