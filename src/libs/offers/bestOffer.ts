import { sortBy } from 'es-toolkit';
import type { Offer } from '../../types/offer';
import type { Cents, LocalDate } from '../../types/primitives';
import { getDealPrice, isOfferValid, isOnlineOnly } from './terms';

/**
 * Orders one item's offers: valid `today`, then usable in any warehouse, then
 * cheapest. `shelfPrice` makes a discount comparable with an offer price.
 */
export function sortOffersBestFirst(
  offers: readonly Offer[],
  today: LocalDate,
  shelfPrice: Cents | null = null,
): Offer[] {
  return sortBy(offers, [
    offer => !isOfferValid(offer, today),
    offer => isOnlineOnly(offer) || offer.region !== null,
    offer => getDealPrice(offer, shelfPrice) ?? Infinity,
    offer => -(offer.discount ?? 0),
  ]);
}

/** The best of one item's offers that is valid `today`. */
export function pickBestOffer(
  offers: readonly Offer[],
  today: LocalDate,
  shelfPrice: Cents | null = null,
): Offer | null {
  const [best] = sortOffersBestFirst(offers, today, shelfPrice);
  return best && isOfferValid(best, today) ? best : null;
}
