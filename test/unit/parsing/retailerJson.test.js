import {
  parseRetailerExport,
  parseRetailerReceipt,
} from '../../../src/libs/receipts/retailerParser';
import { readSample } from '../../support/samples';

const samples = JSON.parse(readSample('retailer-export.json'));
const [sale, , , , gas] = samples;
const [towels] = sale.itemArray;

function parseReceipt(json) {
  return parseRetailerReceipt(json, 'json').receipt;
}

function parseItems(...itemArray) {
  return parseReceipt({ ...sale, itemArray }).lines;
}

test.each([
  ['a bare array', samples],
  ['data.receipts', { data: { receipts: samples } }],
  [
    'data.receiptsWithCounts',
    { data: { receiptsWithCounts: { receipts: samples } } },
  ],
])('receipts are read from %s', (_, json) => {
  expect(parseRetailerExport(json).receipts).toHaveLength(samples.length);
});

test.each([[null], [{}], [[]], [[1, 'text']], [{ data: { receipts: null } }]])(
  '%j is not a receipt export',
  json => {
    expect(parseRetailerExport(json)).toEqual({
      status: 'failed',
      reason: 'notReceipt',
    });
  },
);

test('a malformed receipt is counted and does not stop the rest', () => {
  expect(parseRetailerExport([null, sale, { total: 5 }, gas])).toMatchObject({
    receipts: [{ total: 10407 }, { total: 4537 }],
    failedCount: 2,
  });
});

test('a malformed line becomes a warning', () => {
  const itemArray = [...sale.itemArray, { itemNumber: '5', amount: 'n/a' }];

  expect(parseReceipt({ ...sale, itemArray }).warnings).toEqual([
    { type: 'unparsedRows', rowCount: 1 },
  ]);
});

test('numbers may be strings', () => {
  const stringified = JSON.parse(JSON.stringify(samples), (_, value) =>
    typeof value === 'number' ? String(value) : value,
  );

  expect(parseRetailerExport(stringified)).toEqual(
    parseRetailerExport(samples),
  );
});

test.each([
  ['the fields', { transactionBarcode: null }],
  [
    'the barcode',
    {
      transactionDateTime: null,
      transactionDate: undefined,
      warehouseNumber: null,
      transactionNumber: '',
    },
  ],
])('%s alone identify a receipt', (_, overrides) => {
  expect(parseReceipt({ ...sale, ...overrides })).toMatchObject({
    warehouseId: '901',
    purchaseDate: '2026-12-28',
    purchaseTime: '17:45',
    transactionNumber: '303',
  });
});

test.each(['subTotal', 'taxes', 'total'])('a null %s is derived', field => {
  expect(parseReceipt({ ...sale, [field]: null })).toMatchObject({
    subtotal: 10161,
    tax: 246,
    total: 10407,
  });
});

test('a receipt may have no lines', () => {
  const empty = { ...sale, itemArray: null, subTotal: 0, taxes: 0, total: 0 };

  expect(parseReceipt(empty)).toMatchObject({ lines: [], warnings: [] });
});

test('a voided line is dropped', () => {
  expect(parseItems({ ...towels, unit: 0, amount: 0 })).toEqual([]);
});

test('a weighed line keeps its package price and its rate', () => {
  const { lines } = parseReceipt(sale);

  expect(lines.filter(line => line.rate)).toMatchObject([
    { itemNumber: '29001', unitPrice: 4918, rate: { mills: 8990, unit: 'lb' } },
  ]);
});

test('a price override outside the food departments is not a rate', () => {
  expect(parseItems({ ...towels, amount: 10 })).toMatchObject([
    { unitPrice: 1000, rate: null },
  ]);
});

test('a coupon named in words takes its product from the French description', () => {
  const coupon = {
    itemNumber: '390012',
    itemDescription01: '/TOWELS',
    frenchItemDescription1: '/123456',
    unit: -1,
    amount: -3,
  };

  expect(parseItems(towels, sale.itemArray[1], coupon)[2]).toMatchObject({
    kind: 'coupon',
    itemNumber: '123456',
  });
});

describe('couponArray', () => {
  const couponArray = [
    {
      couponNumber: '390011',
      associatedItemNumber: '123456',
      amountCoupon: -4,
    },
  ];

  test('is ignored where it repeats coupon lines', () => {
    expect(parseReceipt({ ...sale, couponArray }).lines).toEqual(
      parseReceipt(sale).lines,
    );
  });

  test('supplies coupons that stand nowhere else', () => {
    const json = { ...sale, itemArray: [towels], couponArray, subTotal: 10.99 };

    expect(parseReceipt(json).lines[1]).toMatchObject({
      kind: 'coupon',
      itemNumber: '123456',
      lineTotal: -400,
    });
  });
});

describe('a gas receipt', () => {
  test('has gallons and a three-decimal rate', () => {
    expect(parseReceipt(gas).lines).toMatchObject([
      { quantity: 11.069, lineTotal: 4537, rate: { mills: 4099, unit: 'gal' } },
    ]);
  });

  test.each([
    ['its field', { transactionBarcode: null }],
    ['its barcode', { invoiceNumber: null }],
  ])('takes the invoice number from %s', (_, overrides) => {
    expect(parseReceipt({ ...gas, ...overrides }).transactionNumber).toBe(
      '55120',
    );
  });
});

test('a product exchanged on a sale is not a coupon in an export without unit prices', () => {
  const exchanged = {
    itemNumber: '1900500',
    itemDescription01: 'AIR FRYER',
    unit: -1,
    amount: -8.99,
    taxFlag: 'Y',
  };

  expect(parseItems(towels, exchanged)[1]).toMatchObject({
    kind: 'product',
    itemNumber: '1900500',
  });
});
