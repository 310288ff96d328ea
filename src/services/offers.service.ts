import { selectOfferedItems } from '../database/matches';
import { selectOffers } from '../database/offers';
import { getCategoryByName } from '../libs/categories/byName';
import { preloadGlossary } from '../libs/glossary';
import type { MatchableItem } from '../types/match';
import {
  channelSchema,
  type Channel,
  type Offer,
  type OfferList,
} from '../types/offer';
import type { Database } from '../types/sql';
import type { CalendarService } from './calendar.service';
import type { EntitlementService } from './entitlement.service';
import type { MatchesService } from './matches.service';

interface Dependencies {
  calendar: CalendarService;
  database: Database;
  entitlement: EntitlementService;
  matches: MatchesService;
}

function filterByChannel(offers: Offer[], channel: Channel): Offer[] {
  return offers.filter(offer => offer.channels.includes(channel));
}

export type OffersService = ReturnType<typeof createOffersService>;

export function createOffersService({
  calendar,
  database,
  entitlement,
  matches,
}: Dependencies) {
  /** Without Plus, marking any other item would reveal a locked match. */
  async function listVisibleItems(hasPlus: boolean): Promise<MatchableItem[]> {
    return hasPlus
      ? selectOfferedItems(database)
      : (await matches.listMatches()).matches;
  }

  /** The offers of one tab: those valid today in catalog order, then upcoming ones. */
  async function listOffers(channel: Channel): Promise<OfferList> {
    const { hasPlus, offerLimit } = await entitlement.getAccess();
    const [allOffers, items] = await Promise.all([
      selectOffers(database, calendar.getToday()),
      listVisibleItems(hasPlus),
      preloadGlossary(),
    ]);
    const itemsByNumber = new Map<string | null, MatchableItem>(
      items.map(item => [item.itemNumber, item]),
    );
    const offers = filterByChannel(allOffers, channel);
    const entries = offers.slice(0, offerLimit).map(offer => {
      const item = itemsByNumber.get(offer.itemNumber);
      return {
        offer,
        category: item?.category ?? getCategoryByName(offer.name),
        isPurchased: item !== undefined && !item.isReturned,
      };
    });
    return { entries, lockedCount: offers.length - entries.length };
  }

  /** The offers that Offers and Matches show to a free user. Null with Plus: all. */
  async function getVisibleOfferIds(): Promise<Set<string> | null> {
    const { hasPlus, offerLimit } = await entitlement.getAccess();
    if (hasPlus) {
      return null;
    }
    const [allOffers, matchList] = await Promise.all([
      selectOffers(database, calendar.getToday()),
      matches.listMatches(),
    ]);
    const visibleOffers = [
      ...channelSchema.options.flatMap(channel =>
        filterByChannel(allOffers, channel).slice(0, offerLimit),
      ),
      ...matchList.matches.map(match => match.offer),
    ];
    return new Set(visibleOffers.map(offer => offer.id));
  }

  return { listOffers, getVisibleOfferIds };
}
