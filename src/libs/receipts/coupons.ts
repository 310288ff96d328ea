import type { Cents, ItemNumber } from '../../types/primitives';
import type { ParsedLine } from '../../types/receipt';
import { normalizeNumber } from '../text';

const NUMERIC_COUPON_NAME = /^(?:(?:TPD ?)?\/|#) ?\d+$/i;
const WORD_COUPON_NAME = /^(?:TPD ?)?\//i;
const COUPON_LABEL =
  /^(?:(?:instant|mfr|store) )?(?:coupon|cpn|discount|savings?|rebate|price adj(?:ustment)?)\b/i;
const FEE_WORDS = /\b(?:REDEMP|DEPOSIT|CRV)\b|\bFEE\//i;
const REFERENCE = /[/#] ?(\d{1,10})$/;

/** The product number that ends a coupon's name, as in `TPD/1234567`. */
export function findReference(name: string): ItemNumber | null {
  const digits = REFERENCE.exec(name)?.[1];
  return digits ? normalizeNumber(digits) : null;
}

interface CouponEvidence {
  name: string;
  lineTotal: Cents;
  hasTaxFlag: boolean;
}

export function isCouponLine(
  { name, lineTotal, hasTaxFlag }: CouponEvidence,
  isReturn: boolean,
): boolean {
  if (NUMERIC_COUPON_NAME.test(name)) {
    return true;
  }
  if (WORD_COUPON_NAME.test(name)) {
    return isReturn || lineTotal < 0 || !hasTaxFlag;
  }
  if (COUPON_LABEL.test(name)) {
    return isReturn || lineTotal < 0;
  }
  // A sale can also hold a voided or exchanged product, with its fee.
  return !isReturn && lineTotal < 0 && !hasTaxFlag && !FEE_WORDS.test(name);
}

/** A line whose `itemNumber` is still the printed one: for a coupon, its own. */
export interface UnattributedLine {
  line: ParsedLine;
  reference: ItemNumber | null;
}

/**
 * Gives each coupon the number of the product that it reduces: its reference,
 * else its own number if a product has it, else that of the product above it.
 */
export function attributeCoupons(entries: UnattributedLine[]): ParsedLine[] {
  const productNumbers = new Set(
    entries
      .filter(({ line }) => line.kind === 'product')
      .map(({ line }) => line.itemNumber),
  );
  let productAbove: ItemNumber | null = null;

  return entries.map(({ line, reference }) => {
    if (line.kind === 'product') {
      productAbove = line.itemNumber;
    }
    if (line.kind !== 'coupon') {
      return line;
    }
    const fallback = productNumbers.has(line.itemNumber)
      ? line.itemNumber
      : productAbove ?? line.itemNumber;
    return { ...line, itemNumber: reference ?? fallback };
  });
}
