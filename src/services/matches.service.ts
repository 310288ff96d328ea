import { groupBy } from 'es-toolkit';
import { hasPurchasedItems, selectOfferedItems } from '../database/matches';
import { selectOffersForItems } from '../database/offers';
import { sortOffersBestFirst } from '../libs/offers/bestOffer';
import { isOfferValid } from '../libs/offers/terms';
import type { Match, MatchList } from '../types/match';
import type { Database } from '../types/sql';
import type { CalendarService } from './calendar.service';
import type { EntitlementService } from './entitlement.service';

interface Dependencies {
  calendar: CalendarService;
  database: Database;
  entitlement: EntitlementService;
}

export type MatchesService = ReturnType<typeof createMatchesService>;

export function createMatchesService({
  calendar,
  database,
  entitlement,
}: Dependencies) {
  async function findMatches(): Promise<Match[]> {
    const today = calendar.getToday();
    const items = await selectOfferedItems(database);
    const itemNumbers = items.map(item => item.itemNumber);
    const offers = await selectOffersForItems(database, itemNumbers, today);
    const offersByItem = groupBy(
      offers.filter(offer => isOfferValid(offer, today)),
      offer => String(offer.itemNumber),
    );
    return items.flatMap(item =>
      sortOffersBestFirst(offersByItem[item.itemNumber] ?? [], today).map(
        offer => ({ ...item, offer }),
      ),
    );
  }

  async function listMatches(): Promise<MatchList> {
    const [{ matchLimit }, allMatches, hasPurchases] = await Promise.all([
      entitlement.getAccess(),
      findMatches(),
      hasPurchasedItems(database),
    ]);
    const matches = allMatches.slice(0, matchLimit);
    const lockedCount = allMatches.length - matches.length;
    return { matches, lockedCount, hasPurchases };
  }

  return { listMatches };
}
