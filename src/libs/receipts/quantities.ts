import { sumBy } from 'es-toolkit';
import type { Cents } from '../../types/primitives';
import type { ParsedLine, ParsedReceipt } from '../../types/receipt';

/** A gas line is one unit, whatever its gallons. */
export function countLineUnits({ kind, quantity, rate }: ParsedLine): number {
  if (kind !== 'product') {
    return 0;
  }
  return rate?.unit === 'gal' || !Number.isInteger(quantity) ? 1 : quantity;
}

/** Units bought less units returned, as the items-sold count is printed. */
export function countNetUnits(lines: readonly ParsedLine[]): number {
  return sumBy(lines, line =>
    line.lineTotal < 0 ? -countLineUnits(line) : countLineUnits(line),
  );
}

/** The retailer's own data states every quantity. */
export function hasStatedQuantities({
  source,
}: Pick<ParsedReceipt, 'source'>): boolean {
  return source === 'json' || source === 'sync';
}

/** Whether some row stands for several units without saying so. */
export function hasHiddenQuantities(
  receipt: Pick<ParsedReceipt, 'source' | 'itemsSoldCount' | 'lines'>,
): boolean {
  return (
    !hasStatedQuantities(receipt) &&
    receipt.itemsSoldCount !== null &&
    Math.abs(receipt.itemsSoldCount) > Math.abs(countNetUnits(receipt.lines))
  );
}

/** The hidden quantity of a row, or null unless `lineTotal` is a whole multiple of `unitPrice`. */
export function inferQuantity(
  lineTotal: Cents,
  unitPrice: Cents,
): number | null {
  const quantity = Math.abs(lineTotal) / unitPrice;
  return Number.isInteger(quantity) && quantity > 0 ? quantity : null;
}
