import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate, LocalMonth, Timestamp } from '../types/primitives';

/** The calendar date of `time` in the device's time zone. */
export function toLocalDate(time: Timestamp | Date): LocalDate {
  return formatISO(time, { representation: 'date' });
}

export function toLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function addLocalMonths(
  month: LocalMonth,
  monthCount: number,
): LocalMonth {
  return toLocalMonth(toLocalDate(addMonths(parseISO(month), monthCount)));
}

/** Calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}
