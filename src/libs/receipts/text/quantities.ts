import type { Cents } from '../../../types/primitives';

/** `2 @ 5.49`, or `5.47 lb @ 8.99`. */
export interface PrintedQuantity {
  count: number;
  priceMills: number;
  isWeight: boolean;
}

const QUANTITY = String.raw`-?(\d{1,4}(?:\.\d{1,3})?)-? ?(lbs?)? ?[@x×] ?\$?(\d{1,3}(?:,?\d{3})?\.\d{2,3})-?( ?\/ ?lb)?(?: ea(?:ch)?)?`;
const QUANTITY_ROW = new RegExp(`^${QUANTITY}$`, 'i');
const QUANTITY_IN_NAME = new RegExp(
  `(?:^| )\\(?${QUANTITY}\\)?(?: =)?(?= |$)`,
  'i',
);
const QUANTITY_COLUMNS = /[ ,;]+(\d{1,3})[ ,;]+(\$?\d+\.\d\d)$/;
const COUNT_IN_NAME =
  /^([1-9]\d?) x |(?:^| )(?:qty|quantity):? ?([1-9]\d{0,2})\b/i;

function createQuantity(match: RegExpExecArray): PrintedQuantity {
  const [, count = '', weightUnit, price = '', rateUnit] = match;
  return {
    count: Number(count),
    priceMills: Math.round(Number(price.replace(',', '')) * 1000),
    isWeight:
      Boolean(weightUnit ?? rateUnit) || !Number.isInteger(Number(count)),
  };
}

export function parseQuantityRow(text: string): PrintedQuantity | null {
  const match = QUANTITY_ROW.exec(text);
  return match && createQuantity(match);
}

export function isExactQuantity(
  { count, priceMills }: PrintedQuantity,
  lineTotal: Cents,
): boolean {
  return Math.abs((count * priceMills) / 10 - Math.abs(lineTotal)) < 1;
}

/** Splits a typed `2 @ 5.49`, `2 5.49` or `qty 2` from an item's name. */
export function extractQuantity(
  name: string,
  lineTotal: Cents,
): { name: string; quantity: PrintedQuantity | null } {
  const text = name.replace(QUANTITY_COLUMNS, ' $1 @ $2');
  const priced = QUANTITY_IN_NAME.exec(text);
  const quantity = priced && createQuantity(priced);
  // A package size such as `2X1.89` has the same form, but not the line's total.
  if (quantity && isExactQuantity(quantity, lineTotal)) {
    return { name: text.replace(QUANTITY_IN_NAME, '').trim(), quantity };
  }
  const counted = COUNT_IN_NAME.exec(name);
  if (!counted) {
    return { name, quantity: null };
  }
  const count = Number(counted[1] ?? counted[2]);
  const priceMills = (Math.abs(lineTotal) * 10) / count;
  return {
    name: name.replace(COUNT_IN_NAME, '').trim(),
    quantity: { count, priceMills, isWeight: false },
  };
}
