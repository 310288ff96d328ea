import type { RepeatBuy } from '../../types/item';
import type { Offer } from '../../types/offer';
import type { LocalDate } from '../../types/primitives';
import { pickBestOffer } from '../offers/bestOffer';
import { getCadence } from './cadence';

/** An item on two or more receipts, as the archive stores it. */
export interface RepeatItem
  extends Omit<RepeatBuy, 'cadence' | 'offer' | 'isDueAndOnOffer'> {
  /** Distinct purchase dates, newest first. */
  recentDates: LocalDate[];
}

export function isDue({ recentDates }: RepeatItem, today: LocalDate): boolean {
  return getCadence(recentDates, today)?.status === 'due';
}

/** `offers` may include those of other items. */
export function createRepeatBuy(
  { recentDates, ...item }: RepeatItem,
  offers: Offer[],
  today: LocalDate,
): RepeatBuy {
  const cadence = getCadence(recentDates, today);
  const offer = pickBestOffer(
    offers.filter(({ itemNumber }) => itemNumber === item.itemNumber),
    today,
  );
  const isDueAndOnOffer = cadence?.status === 'due' && offer !== null;
  return { ...item, cadence, offer, isDueAndOnOffer };
}
