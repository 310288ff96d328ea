import { upperFirst } from 'es-toolkit';
import type {
  OfferComparison,
  PriceSeries,
  PurchaseEntry,
} from '../../types/item';
import { formatMoney, formatRate } from '../money';
import { formatCount, joinDetails } from '../text';
import { MILLS_PER_CENT } from './series';

/** "$14.99" or "$8.99/lb" */
export function formatMills(mills: number, unit: PriceSeries['unit']): string {
  return unit
    ? formatRate({ mills, unit })
    : formatMoney(mills / MILLS_PER_CENT);
}

/** "5 days", "6 weeks", "4 months", "2 years" */
export function formatInterval(dayCount: number): string {
  if (dayCount < 14) {
    return formatCount(dayCount, 'day');
  }
  if (dayCount < 75) {
    return formatCount(Math.round(dayCount / 7), 'week');
  }
  return dayCount < 700
    ? formatCount(Math.round(dayCount / 30.4), 'month')
    : formatCount(Math.round(dayCount / 365), 'year');
}

function describeGap({ millsAboveLowest, unit }: OfferComparison): string {
  if (millsAboveLowest === 0) {
    return 'the same as your lowest price';
  }
  return millsAboveLowest < 0
    ? 'your lowest price yet'
    : `${formatMills(millsAboveLowest, unit)} above your lowest price`;
}

/** "Your lowest price yet", "About $3.99, $0.50 above your lowest price" */
export function formatComparison(comparison: OfferComparison): string {
  const { mills, unit, isEstimate } = comparison;
  return isEstimate
    ? `About ${formatMills(mills, unit)}, ${describeGap(comparison)}`
    : upperFirst(describeGap(comparison));
}

/** "2 bought · $4.00 instant savings"; empty for one unit at its shelf price. */
export function formatPurchaseNotes(entry: PurchaseEntry): string {
  const { quantity, returnedQuantity, coupon, refund, rate } = entry;
  return joinDetails(
    rate && formatRate(rate),
    !entry.isQuantityKnown && 'Quantity not printed',
    entry.isQuantityKnown && quantity > 1 && `${quantity} bought`,
    coupon > 0 && `After ${formatMoney(coupon)} off`,
    refund > 0 && `After ${formatMoney(refund)} adjustment`,
    returnedQuantity > 0 &&
      (returnedQuantity < quantity
        ? `${returnedQuantity} returned`
        : 'Returned'),
  );
}
