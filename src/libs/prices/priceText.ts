import { upperFirst } from 'es-toolkit';
import type {
  OfferComparison,
  PriceEntry,
  PricePoint,
  PriceSeries,
  PurchaseEntry,
  ReceiptEntry,
} from '../../types/item';
import { formatFullDate } from '../dateFormat';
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

function formatPurchaseNotes(entry: PurchaseEntry): string {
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

const kindLabels: Record<ReceiptEntry['kind'], string> = {
  purchase: '',
  return: 'Return',
  adjustment: 'Price adjustment',
  cancellation: 'Voided or exchanged',
  fee: 'Fee',
};

/** "2 bought · After $4.00 off" or "Return"; empty for one unit at its shelf price. */
export function formatEntryNotes(entry: PriceEntry | ReceiptEntry): string {
  return 'paid' in entry ? formatPurchaseNotes(entry) : kindLabels[entry.kind];
}

/** Null for an entry without amounts. */
export function formatEntryAmount(
  entry: PriceEntry | ReceiptEntry,
): string | null {
  if ('paid' in entry) {
    return formatMoney(entry.paid);
  }
  return 'total' in entry ? formatMoney(entry.total) : null;
}

/** The text form of the price chart. */
export function describePriceChart(
  points: PricePoint[],
  unit: PriceSeries['unit'],
  offerMills: number | null,
): string {
  const prices = points.map(
    ({ date, mills }) =>
      `${formatMills(mills, unit)} on ${formatFullDate(date)}`,
  );
  const offer =
    offerMills === null
      ? ''
      : ` The offer is ${formatMills(offerMills, unit)}.`;
  return `Prices paid, oldest first: ${prices.join('; ')}.${offer}`;
}
