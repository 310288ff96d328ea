import { range, sumBy } from 'es-toolkit';
import { addLocalDays } from '../../src/libs/dates';
import type { Cents, LocalDate } from '../../src/types/primitives';
import type { SampleLine, SampleReceipt } from './sampleReceipt';

const FOOD_DEPARTMENTS = [13, 17, 61, 62, 65];
const TAX_RATE = 0.0725;

function createProduct(
  number: string,
  name: string,
  department: number,
  unitPrice: Cents,
  quantity = 1,
): SampleLine {
  const isTaxed = !FOOD_DEPARTMENTS.includes(department);
  const lineTotal = quantity * unitPrice;
  return {
    kind: 'product',
    number,
    name,
    department,
    quantity,
    lineTotal,
    isTaxed,
  };
}

// The fake catalog has offers for most of these item numbers, at lower prices.
const towels = createProduct('123456', 'PAPER TOWEL', 14, 1499);
const milk = createProduct('2', 'WHOLE MILK', 17, 649);
const cucumbers = createProduct('568001', 'ORG CUCUMBER', 65, 599);
const detergent = createProduct('1700100', 'DISH PACS', 14, 1899);
const coffee = createProduct('1800200', 'KS COFFEE', 13, 549, 2);
const water = createProduct('1800300', 'KS WATER 40', 14, 399);
const oliveOil = createProduct('1900400', 'OLIVE OIL', 13, 1599, 2);
const airFryer = createProduct('1900500', 'AIR FRYER', 33, 8999);
const headphones = createProduct('1900600', 'HEADPHONES', 24, 5999);
const television = createProduct('1900700', '55 QLED 4K', 24, 42999);
const croissants = createProduct('612500', 'CROISSANTS', 62, 699);
const steak: SampleLine = {
  ...createProduct('29001', 'TOP SIRLOIN', 61, 4918),
  pricePerPound: 899,
};
const detergentCoupon: SampleLine = {
  ...createProduct('390011', '/1700100', 14, -400),
  kind: 'coupon',
};
const waterDeposit: SampleLine = {
  ...createProduct('4469', 'CA REDEMP VAL N EE/1800300', 0, 200),
  kind: 'fee',
  isTaxed: false,
};

const SAMPLETOWN = { warehouseId: 901, warehouseName: 'SAMPLETOWN' };
const MAPLE_FALLS = { warehouseId: 1902, warehouseName: 'MAPLE FALLS' };

const HISTORY_RECEIPT_COUNT = 24;
const HISTORY_PRODUCTS = [
  coffee,
  milk,
  towels,
  cucumbers,
  detergent,
  croissants,
  oliveOil,
  steak,
];

/** The first product is in every basket, the second in every other one, and so on. */
function createHistoryBasket(receiptIndex: number): SampleLine[] {
  return HISTORY_PRODUCTS.filter(
    (_, productIndex) => receiptIndex % (productIndex + 1) === 0,
  );
}

/** Fictional receipts dated back from `today`. */
export function createSampleReceipts(today: LocalDate) {
  function createReceipt(
    ageInDays: number,
    lines: SampleLine[],
    warehouse = SAMPLETOWN,
  ): SampleReceipt {
    const taxedLines = lines.filter(line => line.isTaxed);
    return {
      ...warehouse,
      date: addLocalDays(today, -ageInDays),
      time: `${10 + (ageInDays % 9)}:${10 + (ageInDays % 50)}`,
      register: 5,
      transaction: 1000 + ageInDays,
      tax: Math.round(TAX_RATE * sumBy(taxedLines, line => line.lineTotal)),
      lines,
    };
  }

  const returnedAirFryer = { ...airFryer, lineTotal: -airFryer.lineTotal };
  return {
    weeklyShop: createReceipt(10, [
      towels,
      milk,
      cucumbers,
      detergent,
      detergentCoupon,
      steak,
      coffee,
      water,
      waterDeposit,
    ]),
    electronics: createReceipt(
      19,
      [oliveOil, airFryer, headphones, television, coffee],
      MAPLE_FALLS,
    ),
    refund: createReceipt(5, [returnedAirFryer], MAPLE_FALLS),
    smallShop: createReceipt(3, [milk, croissants, coffee]),
    lastMonth: createReceipt(38, [detergent, detergentCoupon, coffee, milk]),
    history: range(HISTORY_RECEIPT_COUNT).map(index =>
      createReceipt(45 + 14 * index, createHistoryBasket(index)),
    ),
  };
}
