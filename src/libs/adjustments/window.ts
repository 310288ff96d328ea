import type { Offer } from '../../types/offer';
import type { LocalDate } from '../../types/primitives';
import { addLocalDays } from '../dates';

export const ADJUSTMENT_WINDOW_DAYS = 30;

/** The earliest purchase date that can still be adjusted on `date`. */
export function getWindowStart(date: LocalDate): LocalDate {
  return addLocalDays(date, -ADJUSTMENT_WINDOW_DAYS);
}

/**
 * The earliest receipt date that can affect today's candidates. A limit may have
 * been used by any purchase that was adjustable on the offer's first day.
 */
export function getLookbackStart(offers: Offer[], today: LocalDate): LocalDate {
  const earliestDate = offers
    .filter(offer => offer.limit !== null)
    .reduce(
      (date, { validFrom }) => (validFrom < date ? validFrom : date),
      today,
    );
  return getWindowStart(earliestDate);
}
