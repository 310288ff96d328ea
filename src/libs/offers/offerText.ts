import { compact, upperFirst } from 'es-toolkit';
import type { Offer } from '../../types/offer';
import type { LocalDate } from '../../types/primitives';
import { formatDate } from '../dateFormat';
import { formatMoney } from '../money';
import { isOnlineOnly } from './terms';

/** "$11.99", "$1.50 off", or the retailer's own wording. */
export function formatDeal({
  offerPrice,
  discount,
  dealText,
}: Pick<Offer, 'offerPrice' | 'discount' | 'dealText'>): string {
  if (offerPrice !== null) {
    return formatMoney(offerPrice);
  }
  if (discount !== null) {
    return `${formatMoney(discount)} off`;
  }
  return dealText ?? 'On offer';
}

/** "after $3.00 off", for an offer that states both its price and its discount. */
export function formatIncludedDiscount({
  offerPrice,
  discount,
}: Offer): string | null {
  return offerPrice !== null && discount !== null
    ? `after ${formatMoney(discount)} off`
    : null;
}

/** "was $14.99": the same fact as `formatIncludedDiscount`, for a narrow column. */
export function formatRegularPrice({
  offerPrice,
  discount,
}: Offer): string | null {
  return offerPrice !== null && discount !== null
    ? `was ${formatMoney(offerPrice + discount)}`
    : null;
}

/** "Dec 21 – Jan 31" */
export function formatOfferDates(
  { validFrom, validTo }: Offer,
  today: LocalDate,
): string {
  return validFrom === validTo
    ? `${formatDate(validTo, today)} only`
    : `${formatDate(validFrom, today)} – ${formatDate(validTo, today)}`;
}

/** "to Jan 31", or "ends today" */
export function formatOfferEnd({ validTo }: Offer, today: LocalDate): string {
  return validTo === today ? 'ends today' : `to ${formatDate(validTo, today)}`;
}

/** "Warehouse, online" */
export function formatChannels({ channels }: Offer): string {
  return upperFirst(channels.join(', '));
}

/** "Limit 5", with a no-break space. */
export function formatLimit({ limit }: Offer): string | null {
  return limit === null ? null : `Limit\u00A0${limit}`;
}

/** "Region: Northwest" */
export function formatRegion({ region }: Offer): string | null {
  return region === null ? null : `Region: ${region}`;
}

/** "Online only" and the region, for a row that does not list the channels. */
export function listRestrictions(offer: Offer): string[] {
  return compact([isOnlineOnly(offer) && 'Online only', formatRegion(offer)]);
}
