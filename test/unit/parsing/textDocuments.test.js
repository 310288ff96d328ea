import { omit } from 'es-toolkit';
import { parseReceiptText } from '../../../src/libs/receipts/textParser';
import { readSample } from '../../support/samples';
import { parseRows } from './support';

const ITEM_AND_TOTAL = ['123456 TOWELS 14.99', 'Total: 14.99'];
const SAMPLE_NAMES = [
  'weekly-shop-pasted.txt',
  'weekly-shop-pasted-without-header.txt',
  'paper-layout.txt',
  'typed.txt',
];
const readText = name => readSample(name).toString();

describe('the purchase date', () => {
  test.each([
    '2026-08-05',
    '2026/8/5',
    '20260805',
    '08/05/2026',
    '8/5/26',
    '08-05-2026',
    'Aug 5, 2026',
    'aug. 5th 2026',
    'Wednesday, August 5, 2026',
    '5 August 2026',
    '05-AUG-26',
  ])('is read from "Date: %s"', spelling => {
    const receipt = parseRows(`Date: ${spelling}`, ...ITEM_AND_TOTAL);

    expect(receipt.purchaseDate).toBe('2026-08-05');
  });

  test.each([
    ['Date: 2026-08-05T23:45:10-07:00', '23:45'],
    ['Date: 8/5/2026 12:05 AM', '00:05'],
    ['Aug 5, 2026 at 5:45 pm', '17:45'],
    ['Date: 8/5/2026 Time: 12:30 PM', '12:30'],
    ['08/05/202617:20999203227703', '17:20'],
  ])('of "%s" has the printed time %s', (row, purchaseTime) => {
    expect(parseRows(row, ...ITEM_AND_TOTAL)).toMatchObject({
      purchaseDate: '2026-08-05',
      purchaseTime,
    });
  });

  test.each([
    'Date: 02/30/2026',
    'Date: 03.04.2026',
    'Exported on 01/05/2027',
    'Print date: 01/05/2027',
    '1/5/27, 9:14 PM',
    'P7 12/28/2026 05:45',
    '01/05/2027\n12/28/2026',
  ])('stays unknown for %j', row => {
    expect(parseRows(row, ...ITEM_AND_TOTAL).purchaseDate).toBeNull();
  });
});

describe('the warehouse', () => {
  test.each([
    ['MAPLE FALLS #1902', 'MAPLE FALLS'],
    ['warehouse: Maple Falls #01902', 'Maple Falls'],
    ['Warehouse: Maple Falls (1902)', 'Maple Falls'],
    ['Warehouse: 1902 Maple Falls', 'Maple Falls'],
    ['Warehouse: Maple Falls\nWarehouse number: 1902', 'Maple Falls'],
    ['Store #1902', ''],
  ])('is read from %j', (row, warehouseName) => {
    expect(parseRows(row, ...ITEM_AND_TOTAL)).toMatchObject({
      warehouseId: '1902',
      warehouseName,
    });
  });

  test.each([
    'Receipt #12',
    'Seq# 1204',
    'App# 4417',
    'Store: 2200 Orchard Way',
  ])('is not read from "%s"', row => {
    expect(parseRows(row, ...ITEM_AND_TOTAL).warehouseId).toBeNull();
  });
});

test.each(['Seq# 12044', 'Tran ID#: 3341', '08/05/202617:20999203227703'])(
  'the transaction number is not read from "%s"',
  row => {
    expect(parseRows(...ITEM_AND_TOTAL, row).transactionNumber).toBeNull();
  },
);

test('the barcode decides where a footer disagrees with it', () => {
  const receipt = parseRows(
    '21090100503032612281745',
    ...ITEM_AND_TOTAL,
    '12/23/2026 17:45 907 5 808 20',
  );

  expect(receipt).toMatchObject({
    warehouseId: '901',
    purchaseDate: '2026-12-28',
    transactionNumber: '303',
  });
});

test('an items-sold count on its own row is not an unparsed item', () => {
  const receipt = parseRows(
    '123456 TOWELS 14.99',
    'TOTAL NUMBER OF ITEMS SOLD =',
    '3',
    'TOTAL 14.99',
  );

  expect(receipt).toMatchObject({ itemsSoldCount: 3, warnings: [] });
});

test.each(['1/2', 'Page 1 of 2', '1 of 2 1/5/27, 9:14 PM'])(
  'the browser line "%s" inside the table is ignored',
  row => {
    expect(parseRows(...ITEM_AND_TOTAL.toSpliced(1, 0, row)).warnings).toEqual(
      [],
    );
  },
);

describe('totals', () => {
  test.each([
    ['the subtotal is missing', ['Tax: 1.20', 'Total: 16.19']],
    ['the tax is missing', ['Subtotal: 14.99', 'Total: 16.19']],
    [
      'the total is misrecognized',
      ['SUBTOTAL 14.99', 'TAX 1.20', '**** TOTAL 16119'],
    ],
    [
      'a column of amounts lacks the total',
      ['SUBTOTAL', 'TAX', '**** TOTAL', '14.99', '1.20'],
    ],
    [
      'there are two taxes',
      ['State tax 1.00', 'City tax (1.5%): 0.2', 'TOTAL 16.19'],
    ],
    [
      'later rows repeat them',
      ['TAX 1.20', 'TOTAL 16.19', 'GST 1.20', 'TOTAL TAX 1.20'],
    ],
  ])('are complete when %s', (_, rows) => {
    expect(parseRows('123456 TOWELS 14.99', ...rows)).toMatchObject({
      subtotal: 1499,
      tax: 120,
      total: 1619,
      warnings: [],
    });
  });

  test('include items rung up after a first subtotal', () => {
    const receipt = parseRows(
      ...'111111 RICE 1.00;SUBTOTAL 1.00;222222 TEA 2.00;SUBTOTAL 3.00;TOTAL 3.00'.split(
        ';',
      ),
    );

    expect(receipt).toMatchObject({ subtotal: 300, warnings: [] });
  });

  test('may stand above the items', () => {
    const receipt = parseRows('Total: $3', '111111 Rice $1', '222222 Tea $2');

    expect(receipt).toMatchObject({ total: 300, warnings: [] });
  });
});

describe('warnings', () => {
  test.each([
    [
      'none for a difference of one cent',
      ['SUBTOTAL 15.00', 'TOTAL 15.00'],
      [],
    ],
    [
      'lines against the subtotal',
      ['SUBTOTAL 15.01', 'TOTAL 15.01'],
      [{ type: 'subtotalMismatch', lineSum: 1499 }],
    ],
    [
      'subtotal plus tax against the total',
      ['SUBTOTAL 14.99', 'TAX 1.00', 'TOTAL 17.00'],
      [{ type: 'totalMismatch' }],
    ],
    [
      'rows that were not parsed',
      ['Milk 3.99', '222222 TEA 2.9g', 'TOTAL 14.99'],
      [{ type: 'unparsedRows', rowCount: 2 }],
    ],
  ])('report %s', (_, rows, expectedWarnings) => {
    expect(parseRows('123456 TOWELS 14.99', ...rows).warnings).toEqual(
      expectedWarnings,
    );
  });
});

test.each([
  ['notReceipt', ''],
  ['notReceipt', 'Dear member,\nyour renewal is due.\nTotal: $65.00'],
  ['noTotal', '123456 TOWELS 14.99\nSUBTOTAL 14.99\nTAX\n16.19\n**** TOTAL'],
  ['noTotal', '123456 TOWELS 14.99\n222222 TEA 2.00'],
  [
    'onlineOrder',
    'Order Details\nOrder Number 1000000001\nItem 123456 $14.99\nOrder Total $16.19',
  ],
  [
    'gasReceipt',
    'SAMPLETOWN #901\nPump Gallons Price\n8 11.069 $4.099\nTotal Sale $45.37',
  ],
])('the failure is %s for %j', (reason, text) => {
  expect(parseReceiptText(text)).toEqual({ status: 'failed', reason });
});

describe('text with several receipts', () => {
  const pairs = SAMPLE_NAMES.flatMap(first =>
    SAMPLE_NAMES.map(second => [first, second]),
  );

  test.each(pairs)('gives %s and %s as if each stood alone', (...names) => {
    const texts = names.map(readText);

    expect(parseReceiptText(texts.join('\n')).receipts).toEqual(
      texts.map(text => parseRows(text)),
    );
  });

  test('counts a truncated receipt and keeps the others', () => {
    const text = readText('typed.txt');
    const [truncated] = readText('weekly-shop-pasted.txt').split('SUBTOTAL');

    expect(parseReceiptText(text + truncated + text + truncated)).toMatchObject(
      {
        receipts: [{ warnings: [] }, { warnings: [] }],
        failedCount: 2,
      },
    );
  });
});

describe.each(SAMPLE_NAMES)('%s is unchanged by', name => {
  const serializeReceipt = text =>
    JSON.stringify(omit(parseRows(text), ['sourceText'])).toLowerCase();

  test.each([
    ['CRLF', text => text.replaceAll('\n', '\r\n')],
    ['CR', text => text.replaceAll('\n', '\r')],
    ['a byte-order mark', text => `\ufeff${text}`],
    ['blank lines', text => text.replaceAll('\n', '\n \n\n')],
    ['a title', text => `My 2026 receipts, part #2\nSaved 01/05/2027\n${text}`],
    ['a title with an amount', text => `Club run Dec 2026 - $104.07\n${text}`],
    ['tabs', text => text.replaceAll(' ', '\t')],
    ['no-break spaces', text => text.replace(/[ \t]/g, '\u00a0\u202f')],
    ['typographic minus signs', text => text.replaceAll('-', '\u2212')],
    ['decomposed accents', text => text.normalize('NFD')],
    ['lower case', text => text.toLowerCase()],
    ['upper case', text => text.toUpperCase()],
  ])('%s', (_, createVariant) => {
    const text = readText(name);

    expect(serializeReceipt(createVariant(text))).toBe(serializeReceipt(text));
  });
});

test.each([
  '12/28/2026 17:45:09 901 5 303 20',
  '12/28/2026 17:45 901 5 303 20 14.99',
])('the footer "%s" gives the date and time', footer => {
  expect(parseRows('123456 TOWELS 14.99', 'TOTAL 14.99', footer)).toMatchObject(
    {
      purchaseDate: '2026-12-28',
      purchaseTime: '17:45',
    },
  );
});

test('a date with a mistyped century stays unknown', () => {
  const receipt = parseRows(
    'Date: 1/3/2207',
    '123456 TOWELS 14.99',
    'TOTAL 14.99',
  );

  expect(receipt.purchaseDate).toBeNull();
});
