import { sumBy } from 'es-toolkit';

/** The date for which the sample files' expected values hold. */
export const DEFAULT_NOW = '2027-01-07T12:00';

export function buildLine(overrides = {}) {
  const { quantity = 1, unitPrice = 1499 } = overrides;
  return {
    kind: 'product',
    itemNumber: '123456',
    name: 'PAPER TOWEL',
    quantity,
    unitPrice,
    lineTotal: quantity * unitPrice,
    department: null,
    rate: null,
    ...overrides,
  };
}

export function buildCoupon(itemNumber, amount) {
  return buildLine({
    kind: 'coupon',
    itemNumber,
    name: `/${itemNumber}`,
    unitPrice: amount,
    lineTotal: -amount,
  });
}

let nextTransactionNumber = 1;

/** A valid NewReceipt whose totals follow from its lines, with a unique key. */
export function buildReceipt(overrides = {}) {
  const { lines = [buildLine()], tax = 0 } = overrides;
  const subtotal = overrides.subtotal ?? sumBy(lines, line => line.lineTotal);
  return {
    source: 'text',
    warehouseId: '901',
    warehouseName: 'SAMPLETOWN',
    purchaseDate: '2026-12-28',
    purchaseTime: '17:45',
    transactionNumber: String(nextTransactionNumber++),
    barcode: null,
    subtotal,
    tax,
    total: subtotal + tax,
    itemsSoldCount: null,
    lines,
    warnings: [],
    sourceText: '',
    ...overrides,
  };
}

export function buildOffer(overrides = {}) {
  const { itemNumber = '123456' } = overrides;
  return {
    id: `offer-${itemNumber}`,
    itemNumber,
    name: 'Paper Towels, 12 rolls',
    channels: ['warehouse'],
    offerPrice: 1199,
    discount: null,
    dealText: null,
    limit: null,
    validFrom: '2026-12-21',
    validTo: '2027-01-31',
    region: null,
    ...overrides,
  };
}
