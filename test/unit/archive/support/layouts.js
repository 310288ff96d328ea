import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { buildLine, buildReceipt } from '../../../support/builders';

const PRODUCTS = [
  { itemNumber: '2', name: 'WHOLE MILK 2 GAL', department: 17 },
  { itemNumber: '123456', name: 'PAPER TOWEL 12CT', department: 14 },
  { itemNumber: '1900400', name: 'OLIVE OIL EXTRA VIRGIN', department: 13 },
  { itemNumber: '87745', name: 'ROTISSERIE CHICKEN', department: 63 },
  {
    itemNumber: '29001',
    name: 'TOP SIRLOIN STEAK',
    department: 61,
    rate: { mills: 8990, unit: 'lb' },
  },
];

const purchaseArbitrary = fc.record({
  product: fc.constantFrom(...PRODUCTS),
  unitCount: fc.integer({ min: 1, max: 3 }),
  unitPrice: fc.constantFrom(499, 998, 1599),
  discount: fc.constantFrom(0, 0, 150),
});

const visitArbitrary = fc.record({
  warehouseId: fc.constantFrom('901', '1902'),
  purchaseDate: fc.constantFrom('2026-12-01', '2026-12-19', '2026-12-28'),
  sign: fc.constantFrom(1, 1, 1, -1),
  purchases: fc.uniqueArray(purchaseArbitrary, {
    minLength: 1,
    maxLength: 3,
    selector: purchase => purchase.product,
  }),
});

function buildPurchaseLines({ product, unitCount, unitPrice, discount }, sign) {
  const quantity = product.rate ? 1 : unitCount;
  const lineTotal = sign * quantity * unitPrice;
  const line = buildLine({ ...product, quantity, unitPrice, lineTotal });
  const coupon = {
    ...line,
    kind: 'coupon',
    unitPrice: discount,
    lineTotal: -sign * quantity * discount,
    rate: null,
  };
  return discount > 0 ? [line, coupon] : [line];
}

function buildJsonLayout({ purchases, sign, ...header }, index) {
  const lines = purchases.flatMap(purchase =>
    buildPurchaseLines(purchase, sign),
  );
  const products = lines.filter(line => line.kind === 'product');
  return buildReceipt({
    ...header,
    source: 'json',
    purchaseTime: `12:${10 + index}`,
    transactionNumber: String(100 + index),
    barcode: `210${index}`,
    itemsSoldCount: sign * sumBy(products, line => line.quantity),
    lines,
  });
}

function convertToPrint(receipt, convertLine, overrides) {
  const lines = receipt.lines.flatMap(line =>
    convertLine({
      ...line,
      name: line.name.slice(0, 12),
      department: null,
      rate: null,
    }),
  );
  return { ...receipt, source: 'pdf', lines, ...overrides };
}

const keepQuantity = line => line;

const hideQuantity = line => ({
  ...line,
  quantity: 1,
  unitPrice: Math.abs(line.lineTotal),
});

const splitIntoUnits = line =>
  range(line.quantity).map(() => ({
    ...line,
    quantity: 1,
    lineTotal: line.lineTotal / line.quantity,
  }));

/** One receipt as JSON, a recent PDF, an older PDF, paper, and text without a header. */
function listLayouts(receipt) {
  const text = { source: 'text', barcode: null };
  return [
    receipt,
    convertToPrint(receipt, keepQuantity),
    convertToPrint(receipt, hideQuantity),
    convertToPrint(receipt, splitIntoUnits, text),
    convertToPrint(receipt, hideQuantity, {
      ...text,
      warehouseName: '',
      transactionNumber: null,
    }),
  ];
}

/** A list of distinct receipts, each as a shuffled selection of its layouts. */
export const layoutGroupsArbitrary = fc
  .array(visitArbitrary, { minLength: 1, maxLength: 6 })
  .chain(visits =>
    fc.tuple(
      ...visits
        .map(buildJsonLayout)
        .map(receipt =>
          fc.shuffledSubarray(listLayouts(receipt), { minLength: 1 }),
        ),
    ),
  );
