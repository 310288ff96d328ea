import type {
  OfferComparison,
  PriceSeries,
  PurchaseEntry,
} from '../../types/item';
import type { Offer } from '../../types/offer';
import type { Cents } from '../../types/primitives';
import type { Rate } from '../../types/receipt';
import { getDealPrice } from '../offers/terms';

export const MILLS_PER_CENT = 10;

function getShelfPrice({ paid, coupon, refund }: PurchaseEntry): Cents {
  return paid + coupon + refund;
}

/** A coupon on the package lowers its rate in proportion. */
function getPaidMills(entry: PurchaseEntry, rate: Rate): number {
  const shelfPrice = getShelfPrice(entry);
  if (entry.paid === shelfPrice) {
    return rate.mills;
  }
  const cents = (rate.mills * entry.paid) / shelfPrice / MILLS_PER_CENT;
  return Math.round(cents) * MILLS_PER_CENT;
}

function createRateSeries(
  entries: PurchaseEntry[],
  unit: Rate['unit'],
): PriceSeries {
  const points = entries
    .flatMap(entry => {
      const date = entry.receipt.purchaseDate;
      return entry.rate
        ? [{ date, mills: getPaidMills(entry, entry.rate) }]
        : [];
    })
    .reverse();
  const lowestMills = Math.min(...points.map(point => point.mills));
  return { unit, points, lowestMills, lastShelfPrice: null };
}

function createUnitSeries(entries: PurchaseEntry[]): PriceSeries | null {
  const known = entries.filter(entry => entry.isQuantityKnown);
  const [latest] = known;
  if (!latest) {
    return null;
  }
  const points = known
    .map(({ receipt, paid }) => ({
      date: receipt.purchaseDate,
      mills: paid * MILLS_PER_CENT,
    }))
    .reverse();
  // A row of unknown quantity cost at most its total per unit, so it can only lower this.
  const lowestPaid = Math.min(...entries.map(entry => entry.paid));
  return {
    unit: null,
    points,
    lowestMills: lowestPaid * MILLS_PER_CENT,
    lastShelfPrice: getShelfPrice(latest),
  };
}

/**
 * `entries` are newest first. Returns null if none has a comparable price: a
 * package of unknown weight, or a row of unknown quantity, has none.
 */
export function createPriceSeries(
  entries: PurchaseEntry[],
  isWeighed: boolean,
): PriceSeries | null {
  const unit = entries.find(entry => entry.rate)?.rate?.unit;
  if (unit) {
    return createRateSeries(entries, unit);
  }
  return isWeighed ? null : createUnitSeries(entries);
}

export function compareOffer(
  offer: Offer,
  { unit, lowestMills, lastShelfPrice }: PriceSeries,
): OfferComparison | null {
  const price = getDealPrice(offer, lastShelfPrice);
  if (price === null) {
    return null;
  }
  const mills = price * MILLS_PER_CENT;
  return {
    mills,
    unit,
    millsAboveLowest: mills - lowestMills,
    isEstimate: offer.offerPrice === null,
  };
}
