import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import type { LocalDate, LocalMonth } from '../../types/primitives';
import type { Period } from '../../types/settings';
import type { DateRange } from '../../types/spending';
import { addLocalDays, addLocalMonths, toLocalDate } from '../dates';

export const periodOptions = [
  { value: '30days', label: '30 days' },
  { value: '90days', label: '90 days' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
] as const;

/** Each completes a phrase such as "Spent …". */
export const periodPhrases: Record<Period, string> = {
  '30days': 'in the last 30 days',
  '90days': 'in the last 90 days',
  year: 'in the last year',
  all: 'on all receipts',
};

const UNBOUNDED_RANGE: DateRange = {
  start: '0001-01-01',
  end: '9998-12-31',
};

export function getPeriodRange(period: Period, today: LocalDate): DateRange {
  // A receipt printed in a time zone further east can carry tomorrow's date.
  const end = addLocalDays(today, 1);
  switch (period) {
    case '30days':
      return { start: addLocalDays(today, -29), end };
    case '90days':
      return { start: addLocalDays(today, -89), end };
    case 'year':
      return {
        start: addLocalDays(toLocalDate(subYears(parseISO(today), 1)), 1),
        end,
      };
    case 'all':
      return UNBOUNDED_RANGE;
  }
}

export function getMonthRange(month: LocalMonth): DateRange {
  return {
    start: `${month}-01`,
    end: addLocalDays(`${addLocalMonths(month, 1)}-01`, -1),
  };
}

export function intersectRanges(
  first: DateRange,
  second: DateRange,
): DateRange {
  return {
    start: first.start > second.start ? first.start : second.start,
    end: first.end < second.end ? first.end : second.end,
  };
}

/** Every month from `first` to `last`, inclusive. */
export function listMonths(first: LocalMonth, last: LocalMonth): LocalMonth[] {
  const months: LocalMonth[] = [];
  for (let month = first; month <= last; month = addLocalMonths(month, 1)) {
    months.push(month);
  }
  return months;
}
