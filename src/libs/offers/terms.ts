import type { Offer } from '../../types/offer';
import type { Cents, LocalDate } from '../../types/primitives';

/** The savings page marks nothing as weekly, so short offers count as such. */
export const MAX_WEEKLY_DAY_COUNT = 10;

export function isOfferValid(
  offer: Pick<Offer, 'validFrom' | 'validTo'>,
  date: LocalDate,
): boolean {
  return offer.validFrom <= date && date <= offer.validTo;
}

/** `weekly` describes an offer's duration; alone, it means the warehouse. */
export function isOnlineOnly({ channels }: Pick<Offer, 'channels'>): boolean {
  return channels.includes('online') && !channels.includes('warehouse');
}

/** What one unit costs under `offer`, or null if the amounts do not say. */
export function getDealPrice(
  { offerPrice, discount }: Offer,
  shelfPrice: Cents | null,
): Cents | null {
  if (offerPrice !== null) {
    return offerPrice;
  }
  return discount !== null && shelfPrice !== null && discount < shelfPrice
    ? shelfPrice - discount
    : null;
}
