import { sumBy } from 'es-toolkit';
import type { ReceiptFigures } from '../../types/archive';
import type { ParsedReceipt } from '../../types/receipt';
import { countLineUnits } from './quantities';

export function getReceiptFigures({
  lines,
  total,
  itemsSoldCount,
}: Pick<ParsedReceipt, 'lines' | 'total' | 'itemsSoldCount'>): ReceiptFigures {
  const coupons = lines.filter(line => line.kind === 'coupon');
  const gasLines = lines.filter(line => line.rate?.unit === 'gal');
  return {
    itemCount: Math.max(
      Math.abs(itemsSoldCount ?? 0),
      sumBy(lines, countLineUnits),
    ),
    couponTotal: sumBy(coupons, line => line.lineTotal),
    gallons:
      gasLines.length > 0 ? sumBy(gasLines, line => line.quantity) : null,
    isPriceAdjustment:
      total < 0 && coupons.length > 0 && coupons.length === lines.length,
  };
}
