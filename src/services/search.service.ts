import { Mutex } from 'async-mutex';
import { compact, difference, noop, partition, union } from 'es-toolkit';
import { selectOffers } from '../database/offers';
import {
  deleteRecentSearches,
  selectRecentSearches,
  upsertRecentSearch,
} from '../database/recentSearches';
import { selectSavedProducts } from '../database/savedProducts';
import {
  selectOfferNames,
  selectPurchaseSummaries,
  selectReceiptsByBarcode,
} from '../database/search';
import { createNameIndex } from '../libs/search/nameIndex';
import {
  findByBarcode,
  findByNumberPrefix,
  parseNumberQuery,
} from '../libs/search/numbers';
import { mergeProducts, type ProductSources } from '../libs/search/products';
import { countResults } from '../libs/search/sections';
import { normalizeNumber } from '../libs/text';
import type { EventBus } from '../types/events';
import type { ItemNumber } from '../types/primitives';
import type { SearchProduct, SearchResults } from '../types/search';
import type { Database } from '../types/sql';
import type { CalendarService } from './calendar.service';
import type { EntitlementService } from './entitlement.service';
import type { OffersService } from './offers.service';
import type { UsageService } from './usage.service';

interface Dependencies {
  calendar: CalendarService;
  database: Database;
  entitlement: EntitlementService;
  events: EventBus;
  offers: OffersService;
  usage: UsageService;
}

const MAX_RECENT_SEARCH_COUNT = 8;

export function createSearchService({
  calendar,
  database,
  entitlement,
  events,
  offers,
  usage,
}: Dependencies) {
  const nameIndex = createNameIndex<SearchProduct>();
  const indexMutex = new Mutex();
  let products: SearchProduct[] = [];
  let changeCount = 0;
  let indexedVersion: string | null = null;

  events.subscribe(['archive', 'catalog', 'saved'], () => {
    changeCount += 1;
  });

  async function loadSources(hasPlus: boolean): Promise<ProductSources> {
    const [purchases, allOffers, offerNames, savedProducts, visibleOfferIds] =
      await Promise.all([
        selectPurchaseSummaries(database),
        selectOffers(database, calendar.getToday()),
        selectOfferNames(database),
        hasPlus ? selectSavedProducts(database) : [],
        offers.getVisibleOfferIds(),
      ]);
    const [visibleOffers, lockedOffers] = partition(
      allOffers,
      offer => visibleOfferIds?.has(offer.id) ?? true,
    );
    const lockedItemNumbers = new Set(
      lockedOffers.map(offer => offer.itemNumber),
    );
    return {
      purchases,
      offers: visibleOffers,
      offerNames: offerNames.filter(
        ({ itemNumber }) => !lockedItemNumbers.has(itemNumber),
      ),
      savedProducts,
    };
  }

  /** Builds the index on first use, and applies any change since the last call. */
  function updateIndex(): Promise<void> {
    return indexMutex.runExclusive(async () => {
      const { hasPlus } = await entitlement.getAccess();
      const today = calendar.getToday();
      const version = [changeCount, today, hasPlus].join();
      if (version !== indexedVersion) {
        products = mergeProducts(await loadSources(hasPlus), today);
        await nameIndex.setDocuments(products);
        indexedVersion = version;
      }
    });
  }

  async function searchByNumber(query: string): Promise<SearchResults> {
    const digits = parseNumberQuery(query);
    const number = digits && normalizeNumber(digits);
    const [exactProducts, prefixProducts] = partition(
      number ? findByNumberPrefix(products, number) : [],
      product => product.itemNumber === number,
    );
    const barcodeProducts = findByBarcode(products, digits ?? query);
    return {
      query,
      products: union(exactProducts, barcodeProducts),
      number,
      prefixProducts: difference(prefixProducts, barcodeProducts),
      receipts: digits ? await selectReceiptsByBarcode(database, digits) : [],
      matchedKeys: new Set(),
      fallbackQuery: null,
    };
  }

  /** Reads `query` as an item number or a barcode, and failing that as a name. */
  async function searchAll(query: string): Promise<SearchResults> {
    await updateIndex();
    const results = await searchByNumber(query);
    if (countResults(results, 'all') > 0) {
      return results;
    }
    const { documents, ...details } = await indexMutex.runExclusive(() =>
      nameIndex.searchNames(query),
    );
    return { ...results, ...details, products: documents };
  }

  async function searchProducts(query: string): Promise<SearchProduct[]> {
    const results = await searchAll(query);
    return [...results.products, ...results.prefixProducts];
  }

  /** Best first. */
  async function searchItemNumbers(query: string): Promise<ItemNumber[]> {
    const matches = await searchProducts(query);
    return compact(matches.map(product => product.itemNumber));
  }

  /** Best first, and only those that the current tier may see. */
  async function searchOfferIds(query: string): Promise<string[]> {
    const matches = await searchProducts(query);
    return matches.flatMap(product => product.offers.map(offer => offer.id));
  }

  /** Never rejects: a full disk must not interrupt opening a result. */
  async function recordSearch(query: string): Promise<void> {
    const text = query.trim().replace(/\s+/g, ' ');
    if (text === '') {
      return;
    }
    await database
      .runTransaction(transaction =>
        upsertRecentSearch(transaction, text, MAX_RECENT_SEARCH_COUNT),
      )
      .then(() => events.publish('recentSearches'), noop);
    await usage.incrementCounter('searches');
  }

  function listRecentSearches(): Promise<string[]> {
    return selectRecentSearches(database);
  }

  async function clearRecentSearches(): Promise<void> {
    await deleteRecentSearches(database);
    events.publish('recentSearches');
  }

  return {
    updateIndex,
    searchAll,
    searchItemNumbers,
    searchOfferIds,
    recordSearch,
    listRecentSearches,
    clearRecentSearches,
  };
}
