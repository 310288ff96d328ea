import fc from 'fast-check';
import { addLocalDays } from '../../../src/libs/dates';

const NAMES = [
  'PAPER TOWEL',
  'ORG CUCUMBER',
  '55 QLED 4K',
  '***WTR40PK',
  'B/S TOTAL 2%',
  'AO 8.8 -2.50',
  'TOTAL',
  'SUBTOTAL',
  'TURBO TAX',
  'CASHEWS',
  'KS COFFEE',
  'SHRIMP 50/70',

  'VITAMIN D',
  'DR PEPPER',
  'HI-CHEW WWWW',
  'MEDJOOL DATE',
  'CLUB SODA 35',
  'OMEGA 3',
];

const purchaseArbitrary = fc.record({
  number: fc
    .oneof(
      fc.integer({ min: 1, max: 999 }),
      fc.integer({ min: 1000, max: 99_999_999 }),
    )
    .map(String),
  name: fc.constantFrom(...NAMES),
  unitPrice: fc.integer({ min: 300, max: 250_000 }),
  quantity: fc.integer({ min: 1, max: 3 }),
  isTaxed: fc.boolean(),
  couponPrefix: fc.constantFrom(null, null, '/', '/ ', 'TPD/', '#'),
  hasFee: fc.boolean(),
});

function createLines(purchase, sign) {
  const { number, name, unitPrice, quantity, isTaxed, couponPrefix } = purchase;
  const product = {
    kind: 'product',
    number,
    name,
    quantity,
    isTaxed,
    department: 13,
    lineTotal: sign * quantity * unitPrice,
  };
  const coupon = {
    ...product,
    kind: 'coupon',
    number: '390011',
    name: `${couponPrefix}${number}`,
    quantity: 1,
    lineTotal: sign * -150,
  };
  const fee = {
    kind: 'fee',
    number: '4469',
    name: `CA REDEMP VAL N EE/${number}`,
    quantity: 1,
    isTaxed: false,
    department: 0,
    lineTotal: sign * 120,
  };
  return [product, couponPrefix && coupon, purchase.hasFee && fee].filter(
    Boolean,
  );
}

/** A SampleReceipt: a sale or a return, with coupons, fees and awkward names. */
export const receiptArbitrary = fc
  .record({
    warehouseId: fc.integer({ min: 1, max: 9999 }),
    warehouseName: fc.constantFrom(
      'SAMPLETOWN',
      'S.E. MAPLE FALLS',
      "ST. JOHN'S",
    ),
    date: fc.nat(3650).map(dayCount => addLocalDays('2020-01-01', dayCount)),
    time: fc.constantFrom('00:05', '09:58', '12:00', '20:31'),
    register: fc.integer({ min: 1, max: 999 }),
    transaction: fc.integer({ min: 1, max: 9999 }),
    tax: fc.integer({ min: 1, max: 20_000 }),
    purchases: fc.array(purchaseArbitrary, {
      minLength: 1,
      maxLength: 20,
      size: 'max',
    }),
    sign: fc.constantFrom(1, 1, -1),
  })
  .map(({ purchases, sign, tax, ...receipt }) => ({
    ...receipt,
    tax: sign * tax,
    lines: purchases.flatMap(purchase => createLines(purchase, sign)),
  }));
