import type { ReceiptFigures, ReceiptSummary } from '../../types/archive';
import type { ParsedLine, ReceiptSource } from '../../types/receipt';
import { formatMoney, formatRate } from '../money';
import { formatCount, joinDetails } from '../text';

export const sourceLabels: Record<ReceiptSource, string> = {
  pdf: 'from PDF',
  text: 'from text',
  json: 'from history file',
  backup: 'from backup',
  sync: 'synced',
};

function formatGallons(gallons: number): string {
  return `${gallons.toFixed(2)} gal`;
}

/** The badge of a receipt, or null for a sale. */
export function describeKind({
  total,
  isPriceAdjustment,
}: Pick<ReceiptSummary, 'total' | 'isPriceAdjustment'>) {
  if (isPriceAdjustment) {
    return 'Price adjustment';
  }
  return total < 0 ? 'Return' : null;
}

/** "8 items · $11.00 instant savings", "Gas · 11.07 gal" */
export function describeContents(figures: ReceiptFigures): string {
  if (figures.isPriceAdjustment) {
    return 'Paid back to you';
  }
  if (figures.gallons !== null) {
    return joinDetails('Gas', formatGallons(figures.gallons));
  }
  return joinDetails(
    formatCount(figures.itemCount, 'item'),
    figures.couponTotal < 0 &&
      `${formatMoney(-figures.couponTotal)} instant savings`,
  );
}

/** "2 × $5.49", "1 × $49.18 at $8.99/lb", "11.07 gal at $4.099/gal" */
export function describeQuantity({
  quantity,
  unitPrice,
  rate,
}: ParsedLine): string {
  const amount =
    rate?.unit === 'gal'
      ? formatGallons(quantity)
      : `${quantity}\u00A0×\u00A0${formatMoney(unitPrice)}`;
  return rate ? `${amount} at ${formatRate(rate)}` : amount;
}
