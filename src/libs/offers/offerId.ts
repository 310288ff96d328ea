import type { Listing } from '../../types/offer';

/**
 * A new name, position or end date keeps the id; a new amount or start date
 * changes it. Alert logs and backups store ids, so the format must not change.
 */
export function createOfferId(listing: Listing): string {
  const { itemNumber, name, validFrom, offerPrice, discount } = listing;
  const product = itemNumber ?? `"${name}"`;
  return [product, validFrom, offerPrice ?? '', discount ?? ''].join(':');
}
