import { uniqBy } from 'es-toolkit';
import { selectOffersForItems } from '../database/offers';
import {
  countRepeatItems,
  selectRepeatItems,
  selectRepeatItemsOnOffer,
} from '../database/repeatItems';
import { createRepeatBuy, isDue } from '../libs/prices/repeatBuys';
import type { Gated } from '../types/entitlement';
import type { RepeatBuyList } from '../types/item';
import type { Database } from '../types/sql';
import type { CalendarService } from './calendar.service';
import type { EntitlementService } from './entitlement.service';

/** Only the most bought items on offer can move to the top, which bounds the work. */
const MAX_PROMOTED_COUNT = 40;

interface Dependencies {
  calendar: CalendarService;
  database: Database;
  entitlement: EntitlementService;
}

export function createRepeatBuysService({
  calendar,
  database,
  entitlement,
}: Dependencies) {
  async function loadRepeatBuys(limit: number): Promise<RepeatBuyList> {
    const today = calendar.getToday();
    const [itemsOnOffer, mostBoughtItems, totalCount] = await Promise.all([
      selectRepeatItemsOnOffer(database, today, MAX_PROMOTED_COUNT),
      selectRepeatItems(database, limit),
      countRepeatItems(database),
    ]);
    const promotedItems = itemsOnOffer.filter(item => isDue(item, today));
    const items = uniqBy(
      [...promotedItems, ...mostBoughtItems],
      item => item.itemNumber,
    ).slice(0, limit);
    const offers = await selectOffersForItems(
      database,
      items.map(item => item.itemNumber),
      today,
    );
    return {
      repeatBuys: items.map(item => createRepeatBuy(item, offers, today)),
      totalCount,
    };
  }

  /** The first `limit` repeat buys: those due and on offer, then the most often bought. */
  function listRepeatBuys(limit: number): Promise<Gated<RepeatBuyList>> {
    return entitlement.loadIfPlus(() => loadRepeatBuys(limit));
  }

  return { listRepeatBuys };
}
