import { compact, groupBy, keyBy, uniq } from 'es-toolkit';
import type { Offer } from '../../types/offer';
import type { ItemNumber, LocalDate } from '../../types/primitives';
import type { SavedProduct } from '../../types/saved';
import type { PurchaseSummary, SearchProduct } from '../../types/search';
import { sortOffersBestFirst } from '../offers/bestOffer';

/** Already limited to what the current tier may see. */
export interface ProductSources {
  purchases: PurchaseSummary[];
  offers: Offer[];
  /** Oldest first. */
  offerNames: { itemNumber: ItemNumber; name: string }[];
  savedProducts: SavedProduct[];
}

function getProductId(offer: Offer): string {
  return offer.itemNumber ?? `offer:${offer.id}`;
}

/** Merges `sources` into one product per item number. */
export function mergeProducts(
  { purchases, offers, offerNames, savedProducts }: ProductSources,
  today: LocalDate,
): SearchProduct[] {
  const purchasesById = keyBy(purchases, purchase => purchase.itemNumber);
  const savedById = keyBy(savedProducts, saved => saved.itemNumber);
  const offersById = groupBy(offers, getProductId);
  const offerNamesById = groupBy(offerNames, ({ itemNumber }) => itemNumber);

  function createProduct(id: string): SearchProduct {
    const purchase = purchasesById[id] ?? null;
    const saved = savedById[id] ?? null;
    const sortedOffers = sortOffersBestFirst(offersById[id] ?? [], today);
    const names = uniq(
      compact([
        saved?.customName,
        purchase?.name,
        ...sortedOffers.map(offer => offer.name),
        ...(offerNamesById[id] ?? []).map(({ name }) => name).reverse(),
        saved?.name,
      ]),
    );
    const [title = `Item ${id}`] = names;
    return {
      id,
      itemNumber: (purchase ?? saved ?? sortedOffers[0])?.itemNumber ?? null,
      title,
      subtitle:
        names.find(name => name.toLowerCase() !== title.toLowerCase()) ?? null,
      names,
      purchaseCount: purchase?.purchaseCount ?? 0,
      purchase,
      offers: sortedOffers,
      saved,
    };
  }

  return uniq([
    ...purchases.map(purchase => purchase.itemNumber),
    ...savedProducts.map(saved => saved.itemNumber),
    ...offers.map(getProductId),
  ]).map(createProduct);
}
