import { getReceiptFigures } from '../../../src/libs/receipts/figures';
import {
  isGiftOrMembership,
  isWeighed,
} from '../../../src/libs/receipts/lineTraits';
import { getPaidPerUnit, listPaidLines } from '../../../src/libs/receipts/paid';
import { hasHiddenQuantities } from '../../../src/libs/receipts/quantities';
import { describeWarning } from '../../../src/libs/receipts/warningText';
import { buildCoupon, buildLine, buildReceipt } from '../../support/builders';

const product = buildLine();
const returned = buildLine({ lineTotal: -1499 });
const coupon = buildCoupon('123456', 300);
const reversedCoupon = { ...coupon, lineTotal: 300 };
const fee = buildLine({ kind: 'fee', itemNumber: '4469', unitPrice: 200 });

describe('listPaidLines', () => {
  const listPaidTotals = lines =>
    listPaidLines(lines).map(row => row.paidTotal);

  test.each([
    ['one row', [buildLine({ quantity: 2 }), buildCoupon('123456', 600)]],
    ['a coupon after each row', [product, coupon, product, coupon]],
    ['coupons after both rows', [product, product, coupon, coupon]],
    ['the coupon first', [buildCoupon('123456', 600), product, product]],
  ])('gives one paid price for two units printed with %s', (_, lines) => {
    const rows = listPaidLines(lines);

    expect(rows).toMatchObject([{ quantity: 2, lineTotal: 2998 }]);
    expect(getPaidPerUnit(rows[0])).toBe(1199);
  });

  test('keeps each weighed package with its own coupon', () => {
    const lines = [
      buildLine({ unitPrice: 4918 }),
      buildCoupon('123456', 700),
      buildLine({ unitPrice: 3000 }),
      buildCoupon('123456', 400),
    ];

    expect(listPaidTotals(lines)).toEqual([4218, 2600]);
  });

  test('splits a shared coupon without losing a cent', () => {
    const packages = [1000, 2000, 3000].map(unitPrice =>
      buildLine({ unitPrice }),
    );

    expect(listPaidTotals([...packages, buildCoupon('123456', 100)])).toEqual([
      967, 1967, 2966,
    ]);
  });

  test('applies a reversed coupon to the returned unit of an exchange', () => {
    expect(listPaidTotals([returned, product, reversedCoupon])).toEqual([
      1499, -1199,
    ]);
  });

  test('omits fees, and coupons without a product', () => {
    expect(listPaidLines([fee, coupon, coupon])).toEqual([]);
  });
});

describe('hasHiddenQuantities', () => {
  test.each([
    [true, 'the count exceeds the units', { itemsSoldCount: 2 }],
    [
      true,
      'a return counts more units',
      { itemsSoldCount: -2, lines: [returned] },
    ],
    [
      true,
      'only a fee and a coupon make up the count',
      { itemsSoldCount: 3, lines: [product, coupon, fee] },
    ],
    [false, 'the count equals the units', { itemsSoldCount: 1 }],
    [false, 'no count is printed', { itemsSoldCount: null }],
    [false, 'the source is JSON', { itemsSoldCount: 2, source: 'json' }],
  ])('is %s when %s', (expected, _, overrides) => {
    expect(hasHiddenQuantities(buildReceipt(overrides))).toBe(expected);
  });
});

describe('isWeighed', () => {
  const steak = buildLine({ itemNumber: '29001', name: 'BEEF STEAK' });

  test.each([
    [true, 'a printed short meat number', steak],
    [
      true,
      'a rate per pound',
      { ...product, rate: { mills: 8990, unit: 'lb' } },
    ],
    [false, 'a long meat number', { ...steak, itemNumber: '290011' }],
    [false, 'a stated department without a rate', { ...steak, department: 61 }],
    [false, 'a short dairy number', { ...steak, name: 'WHOLE MILK' }],
  ])('is %s for %s', (expected, _, line) => {
    expect(isWeighed(line)).toBe(expected);
  });
});

test.each([
  ['SHOP CARD', true],
  ['GIFT OF MBR', true],
  ['EXGS RENEW', true],
  ['gld str ren', true],
  ['OLAY RENEW', false],
  ['GIFT WRAP', false],
])('isGiftOrMembership of "%s" is %s', (name, expected) => {
  expect(isGiftOrMembership({ name, department: null })).toBe(expected);
});

test.each([
  [true, 'only coupons', [coupon]],
  [false, 'a returned product', [returned, reversedCoupon]],
  [false, 'no lines', []],
])('isPriceAdjustment is %s for a refund with %s', (expected, _, lines) => {
  const receipt = buildReceipt({ lines, total: -300 });

  expect(getReceiptFigures(receipt).isPriceAdjustment).toBe(expected);
});

test.each([
  [
    { type: 'subtotalMismatch', lineSum: 900 },
    'The lines add up to $9.00, but the subtotal says $10.00.',
  ],
  [
    { type: 'totalMismatch' },
    'Subtotal plus tax comes to $10.50, but the total says $12.00.',
  ],
  [{ type: 'unparsedRows', rowCount: 2 }, "2 rows couldn't be read."],
])('describeWarning explains %j', (warning, expected) => {
  const amounts = { subtotal: 1000, tax: 50, total: 1200 };

  expect(describeWarning(warning, amounts)).toBe(expected);
});
