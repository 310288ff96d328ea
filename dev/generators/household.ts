import { sumBy } from 'es-toolkit';
import { addLocalDays } from '../../src/libs/dates';
import type { Offer } from '../../src/types/offer';
import type { LocalDate } from '../../src/types/primitives';
import type { NewReceipt, ParsedLine } from '../../src/types/receipt';
import { generateProducts, type GeneratedProduct } from './products';
import { createRandomInt, pickRandom, type RandomInt } from './random';

const LINES_PER_RECEIPT = 20;
const COUPON_AMOUNT = 200;
const MAX_HISTORY_DAYS = 3650;

const WAREHOUSES = [
  { warehouseId: '901', warehouseName: 'SAMPLETOWN' },
  { warehouseId: '1902', warehouseName: 'MAPLE FALLS' },
  { warehouseId: '903', warehouseName: 'CEDAR POINT' },
];

/** Product lines skewed towards popular products, and a coupon on the last one. */
function generateLines(
  products: GeneratedProduct[],
  randomInt: RandomInt,
): ParsedLine[] {
  const randomSkewedInt: RandomInt = bound => randomInt(1 + randomInt(bound));
  const basket = new Set<GeneratedProduct>();
  while (basket.size < LINES_PER_RECEIPT - 1) {
    basket.add(pickRandom(products, randomSkewedInt));
  }
  const productLines = [...basket].map(({ price, ...product }): ParsedLine => {
    const quantity = randomInt(8) === 0 ? 2 : 1;
    return {
      ...product,
      kind: 'product',
      quantity,
      unitPrice: price,
      lineTotal: quantity * price,
      rate: null,
    };
  });
  const couponLines = productLines.slice(-1).map(
    (line): ParsedLine => ({
      ...line,
      kind: 'coupon',
      name: `/${line.itemNumber}`,
      quantity: 1,
      unitPrice: COUPON_AMOUNT,
      lineTotal: -COUPON_AMOUNT,
    }),
  );
  return [...productLines, ...couponLines];
}

interface HouseholdOptions {
  receiptCount: number;
  today: LocalDate;
  seed?: number;
}

/** Weekly receipts of 20 lines, newest first; closer together once they span ten years. */
export function generateReceipts({
  receiptCount,
  today,
  seed = 1,
}: HouseholdOptions): NewReceipt[] {
  const randomInt = createRandomInt(seed);
  // The number of distinct products grows with the square root of the purchases.
  const products = generateProducts(Math.ceil(80 * Math.sqrt(receiptCount)));
  const intervalDays = Math.min(7, MAX_HISTORY_DAYS / receiptCount);

  return Array.from({ length: receiptCount }, (_, index) => {
    const lines = generateLines(products, randomInt);
    const subtotal = sumBy(lines, line => line.lineTotal);
    const tax = Math.round(subtotal * 0.03);
    return {
      ...pickRandom(WAREHOUSES, randomInt),
      source: 'json',
      purchaseDate: addLocalDays(today, -1 - Math.floor(index * intervalDays)),
      purchaseTime: `${10 + (index % 10)}:${10 + randomInt(50)}`,
      transactionNumber: String(1 + (index % 999)),
      barcode: null,
      subtotal,
      tax,
      total: subtotal + tax,
      itemsSoldCount: null,
      lines,
      warnings: [],
      sourceText: lines
        .map(line => `${line.itemNumber} ${line.name} ${line.lineTotal / 100}`)
        .join('\n'),
    };
  });
}

/** Offers valid on `today` for every seventh product, so that some match and some do not. */
export function generateOffers(offerCount: number, today: LocalDate): Offer[] {
  const validFrom = addLocalDays(today, -5);
  const validTo = addLocalDays(today, 20);
  return generateProducts(offerCount * 7)
    .filter((_, index) => index % 7 === 0)
    .map(({ itemNumber, name, price }, index) => ({
      id: `offer-${itemNumber}`,
      itemNumber,
      name,
      channels: index % 5 === 0 ? ['online'] : ['warehouse', 'online'],
      offerPrice: index % 3 === 0 ? price - 150 : null,
      discount: 150,
      dealText: null,
      limit: index % 4 === 0 ? 5 : null,
      validFrom,
      validTo,
      region: null,
    }));
}
