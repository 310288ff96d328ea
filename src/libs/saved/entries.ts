import { partition, sortBy } from 'es-toolkit';
import type { Offer } from '../../types/offer';
import type { ItemNumber, LocalDate } from '../../types/primitives';
import type {
  ItemLookup,
  SavedEntry,
  SavedList,
  SavedProduct,
} from '../../types/saved';
import { getCategoryByName } from '../categories/byName';
import { sortOffersBestFirst } from '../offers/bestOffer';
import { isOfferValid } from '../offers/terms';

/** The name of a product added by number, until a receipt or an offer names it. */
export function createGenericName(itemNumber: ItemNumber): string {
  return `Item ${itemNumber}`;
}

/** The longer name wins, because receipts abbreviate. */
function pickName(
  { itemNumber, name }: SavedProduct,
  knownName: string | null,
) {
  if (knownName === null) {
    return name;
  }
  const isGeneric = name === createGenericName(itemNumber);
  return isGeneric || knownName.length > name.length ? knownName : name;
}

/** `offers` are the product's offers that have not ended. */
export function createSavedEntry(
  product: SavedProduct,
  { knownName, category, lastPaid, lastAlertAt }: ItemLookup,
  offers: Offer[],
  today: LocalDate,
): SavedEntry {
  const name = pickName(product, knownName);
  return {
    ...product,
    name,
    displayName: product.customName ?? name,
    category:
      category ?? getCategoryByName(knownName ?? product.customName ?? name),
    lastPaid,
    lastAlertAt,
    offer: sortOffersBestFirst(offers, today, lastPaid)[0] ?? null,
  };
}

export function groupSavedEntries(
  entries: SavedEntry[],
  today: LocalDate,
): SavedList {
  const [onOffer, watching] = partition(
    entries,
    ({ offer }) => offer !== null && isOfferValid(offer, today),
  );
  return {
    onOffer: sortBy(onOffer, [entry => entry.offer?.validTo]),
    watching,
  };
}
