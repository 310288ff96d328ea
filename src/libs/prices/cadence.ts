import { median, uniq, zipWith } from 'es-toolkit';
import type { Cadence } from '../../types/item';
import type { LocalDate } from '../../types/primitives';
import { addLocalDays, countDaysBetween } from '../dates';

/** Only this many recent purchase dates count, so that a changed habit shows. */
export const CADENCE_DATE_COUNT = 9;

const MAX_OVERDUE_INTERVAL_COUNT = 2;
const MIN_DUE_DAY_COUNT = 30;

function getStatus(
  overdueDays: number,
  intervalDays: number,
): Cadence['status'] {
  if (overdueDays < 0) {
    return 'upcoming';
  }
  const maxOverdueDays = Math.max(
    MAX_OVERDUE_INTERVAL_COUNT * intervalDays,
    MIN_DUE_DAY_COUNT,
  );
  return overdueDays <= maxOverdueDays ? 'due' : 'lapsed';
}

/**
 * `purchaseDates` are newest first. The interval is a median, which months
 * missing from the archive do not distort. Null for fewer than two dates.
 */
export function getCadence(
  purchaseDates: LocalDate[],
  today: LocalDate,
): Cadence | null {
  const dates = uniq(purchaseDates).slice(0, CADENCE_DATE_COUNT);
  const [lastDate, ...earlierDates] = dates;
  if (lastDate === undefined || earlierDates.length === 0) {
    return null;
  }
  const intervals = zipWith(earlierDates, dates.slice(0, -1), countDaysBetween);
  const intervalDays = Math.round(median(intervals));
  const dueDate = addLocalDays(lastDate, intervalDays);
  const status = getStatus(countDaysBetween(dueDate, today), intervalDays);
  return { intervalDays, dueDate, status };
}
