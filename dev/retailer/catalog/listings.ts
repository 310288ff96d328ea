import { addLocalDays, countDaysBetween } from '../../../src/libs/dates';
import type { Listing } from '../../../src/types/offer';
import type { LocalDate } from '../../../src/types/primitives';
import { deals } from './deals';

/** A Monday on which a book and a week start. */
const EPOCH = '2026-12-21';
const BOOK_DAY_COUNT = 42;
const WEEK_DAY_COUNT = 7;

/** Periods are fixed on the calendar, so an offer keeps its id until it ends. */
function getPeriod(date: LocalDate, dayCount: number) {
  const periodIndex = Math.floor(countDaysBetween(EPOCH, date) / dayCount);
  const validFrom = addLocalDays(EPOCH, periodIndex * dayCount);
  return { validFrom, validTo: addLocalDays(validFrom, dayCount - 1) };
}

/** The default catalog on `today`. */
export function createListings(today: LocalDate): Listing[] {
  const book = getPeriod(today, BOOK_DAY_COUNT);
  const week = getPeriod(today, WEEK_DAY_COUNT);
  const nextWeek = getPeriod(addLocalDays(week.validTo, 1), WEEK_DAY_COUNT);

  return deals.map(([itemNumber, name, offerPrice, discount, terms = {}]) => {
    const { channels = ['warehouse'], limit = null, region = null } = terms;
    const currentPeriod = channels.includes('weekly') ? week : book;
    return {
      itemNumber,
      name,
      channels,
      offerPrice,
      discount,
      dealText: null,
      limit,
      region,
      ...(terms.isUpcoming ? nextWeek : currentPeriod),
    };
  });
}
