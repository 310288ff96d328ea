import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import type {
  LocalDate,
  LocalMonth,
  LocalTime,
  Timestamp,
} from '../types/primitives';
import { countDaysBetween } from './dates';

/** "Dec 28" */
export function formatShortDate(date: LocalDate): string {
  return format(parseISO(date), 'MMM d');
}

/** "Dec 28, 2026" */
export function formatFullDate(date: LocalDate): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

const MAX_DAYS_WITHOUT_YEAR = 180;

/** "Dec 28" within half a year of `today`, otherwise "Dec 28, 2025". */
export function formatDate(date: LocalDate, today: LocalDate): string {
  return Math.abs(countDaysBetween(date, today)) <= MAX_DAYS_WITHOUT_YEAR
    ? formatShortDate(date)
    : formatFullDate(date);
}

/** "December 2026" */
export function formatMonth(month: LocalMonth): string {
  return format(parseISO(month), 'MMMM yyyy');
}

/** "Dec" */
export function formatShortMonth(month: LocalMonth): string {
  return format(parseISO(month), 'MMM');
}

/** "17:45" → "5:45 PM" */
export function formatTime(time: LocalTime): string {
  // The date is arbitrary, and has no daylight saving transition.
  return format(parseISO(`2000-01-01T${time}`), 'h:mm a');
}

/** "just now", "2 hours ago" */
export function formatAge(time: Timestamp, now: Timestamp): string {
  if (now - time < millisecondsInMinute) {
    return 'just now';
  }
  return `${formatDistanceStrict(time, now, { roundingMethod: 'floor' })} ago`;
}
