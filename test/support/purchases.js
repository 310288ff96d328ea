import { addLocalDays } from '../../src/libs/dates';
import { buildCoupon, buildLine, buildOffer, buildReceipt } from './builders';

export const ITEM_NUMBER = '123456';

export const STEAK = {
  itemNumber: '29001',
  name: 'TOP SIRLOIN',
  unitPrice: 4918,
  department: 61,
  rate: { mills: 8990, unit: 'lb' },
};

/** The steak as a PDF prints it. */
export const PRINTED_STEAK = { ...STEAK, department: null, rate: null };

export const GAS = {
  itemNumber: '800599',
  name: 'REGULAR GAS',
  quantity: 11.07,
  unitPrice: 410,
  lineTotal: 4537,
  department: 53,
  rate: { mills: 4099, unit: 'gal' },
};

/** A receipt with one product line, and a coupon of `coupon` cents if given. */
export function buildPurchase(purchaseDate, { coupon, ...line } = {}) {
  const product = buildLine(line);
  const coupons = coupon ? [buildCoupon(product.itemNumber, coupon)] : [];
  return buildReceipt({ purchaseDate, lines: [product, ...coupons] });
}

/** A purchase whose items-sold count exceeds its one printed unit. */
export function buildHiddenPurchase(purchaseDate, line) {
  return {
    ...buildPurchase(purchaseDate, line),
    source: 'pdf',
    itemsSoldCount: 2,
  };
}

/** `count` purchases, `intervalDays` apart, the last on `lastDate`. */
export function buildPurchaseSeries({
  count,
  intervalDays,
  lastDate,
  ...line
}) {
  return Array.from({ length: count }, (_, index) =>
    buildPurchase(addLocalDays(lastDate, -index * intervalDays), line),
  );
}

export function buildReturnLine(overrides) {
  const line = buildLine(overrides);
  return { ...line, lineTotal: -line.lineTotal };
}

export function buildReturn(purchaseDate, line) {
  return buildReceipt({ purchaseDate, lines: [buildReturnLine(line)] });
}

export function buildSlip(purchaseDate, amount, itemNumber = ITEM_NUMBER) {
  return buildReceipt({
    purchaseDate,
    lines: [buildCoupon(itemNumber, amount)],
  });
}

export function buildDiscount(discount, overrides) {
  return buildOffer({ offerPrice: null, discount, ...overrides });
}
