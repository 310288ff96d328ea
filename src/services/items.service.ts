import { selectItemRecords, selectOfferName } from '../database/itemRecords';
import { selectOffersForItems } from '../database/offers';
import { getCategoryByName } from '../libs/categories/byName';
import { sortOffersBestFirst } from '../libs/offers/bestOffer';
import { createPriceHistory } from '../libs/prices/history';
import { compareOffer } from '../libs/prices/series';
import type { ItemDetail, PriceHistory } from '../types/item';
import type { Offer } from '../types/offer';
import type { ItemNumber } from '../types/primitives';
import type { Database } from '../types/sql';
import type { CalendarService } from './calendar.service';
import type { EntitlementService } from './entitlement.service';
import type { OffersService } from './offers.service';

const EMPTY_HISTORY: PriceHistory = {
  entries: [],
  series: null,
  cadence: null,
};

interface Dependencies {
  calendar: CalendarService;
  database: Database;
  entitlement: EntitlementService;
  offers: OffersService;
}

export function createItemsService({
  calendar,
  database,
  entitlement,
  offers,
}: Dependencies) {
  async function filterVisibleOffers(itemOffers: Offer[]): Promise<Offer[]> {
    // For a free user, getVisibleOfferIds reads the whole catalog.
    if (itemOffers.length === 0) {
      return [];
    }
    const visibleIds = await offers.getVisibleOfferIds();
    return itemOffers.filter(offer => visibleIds?.has(offer.id) ?? true);
  }

  /** Accepts any item number, including one that no receipt or offer holds. */
  async function getItemDetail(itemNumber: ItemNumber): Promise<ItemDetail> {
    const today = calendar.getToday();
    const [{ hasPlus }, [record], allOffers] = await Promise.all([
      entitlement.getAccess(),
      selectItemRecords(database, [itemNumber]),
      selectOffersForItems(database, [itemNumber], today),
    ]);
    const item = record?.item;
    const history = record
      ? createPriceHistory(record, allOffers, today)
      : EMPTY_HISTORY;
    const visibleOffers = sortOffersBestFirst(
      await filterVisibleOffers(allOffers),
      today,
      history.series?.lastShelfPrice,
    );
    // An offer that shares its number with gas or a gift card is another product.
    const series = hasPlus && item?.isMatchable ? history.series : null;
    const offerName =
      visibleOffers[0]?.name ??
      (hasPlus ? await selectOfferName(database, itemNumber) : null);

    return {
      itemNumber,
      name: offerName ?? item?.name ?? null,
      receiptName: item?.name ?? null,
      category: item?.category ?? getCategoryByName(offerName ?? ''),
      purchaseCount: item?.purchaseCount ?? 0,
      offers: visibleOffers.map(offer => ({
        offer,
        comparison: series && compareOffer(offer, series),
      })),
      receipts: history.entries.map(({ receipt, kind }) => ({ receipt, kind })),
      history: hasPlus
        ? { isLocked: false, value: history }
        : { isLocked: true },
    };
  }

  return { getItemDetail };
}
