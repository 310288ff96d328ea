import { groupBy, orderBy, uniq } from 'es-toolkit';
import { channelSchema, type Listing, type Offer } from '../../types/offer';
import type { LocalDate } from '../../types/primitives';
import { createOfferId } from './offerId';
import { isOnlineOnly } from './terms';

/**
 * Listings with one id can differ in end date, limit and region. The offer
 * takes them from the listing that is most usable in a warehouse today, so that
 * an online or regional listing never extends the terms of another.
 */
function mergeGroup(id: string, group: Listing[], today: LocalDate): Offer {
  const hasEnded = (listing: Listing) => listing.validTo < today;
  const [primary] = orderBy(
    group,
    [
      hasEnded,
      isOnlineOnly,
      listing => listing.region !== null,
      listing => listing.validTo,
    ],
    ['asc', 'asc', 'asc', 'desc'],
  ) as [Listing];
  const listings = group.filter(
    listing => hasEnded(listing) === hasEnded(primary),
  );
  const regions = listings
    .filter(listing => isOnlineOnly(listing) === isOnlineOnly(primary))
    .map(listing => listing.region);
  return {
    ...primary,
    id,
    channels: channelSchema.options.filter(channel =>
      listings.some(listing => listing.channels.includes(channel)),
    ),
    region: primary.region && uniq(regions).join(', '),
  };
}

/** Returns one offer per id, in order of first appearance. */
export function mergeListings(listings: Listing[], today: LocalDate): Offer[] {
  return Object.entries(groupBy(listings, createOfferId)).map(([id, group]) =>
    mergeGroup(id, group, today),
  );
}
