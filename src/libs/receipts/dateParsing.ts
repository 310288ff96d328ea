import {
  localDateSchema,
  localTimeSchema,
  type LocalDate,
  type LocalTime,
} from '../../types/primitives';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?!\d)/;
const COMPACT = /^(20\d\d)(\d\d)(\d\d)(?!\d)/;
const YEAR_LAST = /^(\d{1,2})([-/.])(\d{1,2})\2(\d{4}|\d\d(?!\d))/;
const MONTH_NAME_FIRST =
  /^([a-z]{3,9})\.?[ -](\d{1,2})(?:st|nd|rd|th)?(?:, ?|[ -])'?(\d{4}|\d\d)(?![\d:])/i;
const DAY_FIRST =
  /^(\d{1,2})(?:st|nd|rd|th)?[ -]?([a-z]{3,9})\.?,?[ -]?(\d{4}|\d\d)(?![\d:])/i;
const TIME =
  /^(\d{1,2}):(\d\d)(?::\d\d(?:\.\d+)?)?(?: ?([ap])\.?m\b\.?)?(?:Z|[+-]\d\d:?\d\d)?/i;
const PLAUSIBLE_YEAR = /^(?:19|20)?\d\d$/;
const DATE_TIME_SEPARATOR = /^(?:T|,? (?:at |- )?)/i;

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

/** Null unless the parts name a date from 1900 to 2099. A two-digit `year` means 20YY. */
export function createLocalDate(
  year: string,
  month: number | string,
  day: string,
): LocalDate | null {
  if (!PLAUSIBLE_YEAR.test(year)) {
    return null;
  }
  const date = [year.padStart(4, '20'), padNumber(month), padNumber(day)];
  return localDateSchema.safeParse(date.join('-')).data ?? null;
}

export function createLocalTime(
  hour: number | string,
  minute: string,
): LocalTime | null {
  return localTimeSchema.safeParse(`${padNumber(hour)}:${minute}`).data ?? null;
}

function getMonthNumber(name: string): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3).toLowerCase()) + 1;
}

/** Month first, as in the U.S. Dots suggest day first, so `03.04.2026` is ambiguous. */
function resolveYearLast([
  first = '',
  separator,
  second = '',
  year = '',
]: string[]) {
  const monthFirst = createLocalDate(year, first, second);
  const dayFirst = createLocalDate(year, second, first);
  const isAmbiguous =
    separator === '.' && monthFirst && dayFirst && monthFirst !== dayFirst;
  return isAmbiguous ? null : monthFirst ?? dayFirst;
}

function resolveYearFirst([year = '', month = '', day = '']: string[]) {
  return createLocalDate(year, month, day);
}

function resolveMonthNameFirst([month = '', day = '', year = '']: string[]) {
  return createLocalDate(year, getMonthNumber(month), day);
}

function resolveDayFirst([day = '', month = '', year = '']: string[]) {
  return createLocalDate(year, getMonthNumber(month), day);
}

const dateFormats = [
  { pattern: YEAR_FIRST, resolveDate: resolveYearFirst },
  { pattern: COMPACT, resolveDate: resolveYearFirst },
  { pattern: YEAR_LAST, resolveDate: resolveYearLast },
  { pattern: MONTH_NAME_FIRST, resolveDate: resolveMonthNameFirst },
  { pattern: DAY_FIRST, resolveDate: resolveDayFirst },
];

/** Parses the time that starts `text`. A zone is ignored: receipts state local time. */
export function parseLeadingTime(text: string) {
  const [matched = '', hour = '', minute = '', meridiem] =
    TIME.exec(text) ?? [];
  const hourOfDay = meridiem
    ? (Number(hour) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : hour;
  return {
    time: matched ? createLocalTime(hourOfDay, minute) : null,
    remainder: text.slice(matched.length),
  };
}

interface LeadingDateTime {
  date: LocalDate;
  time: LocalTime | null;
  remainder: string;
}

/** Parses the U.S. or ISO date, and the optional time, that start `text`. */
export function parseLeadingDateTime(text: string): LeadingDateTime | null {
  const dateText = text.replace(WEEKDAY, '');
  for (const { pattern, resolveDate } of dateFormats) {
    const match = pattern.exec(dateText);
    const date = match && resolveDate(match.slice(1));
    if (date) {
      const timeText = dateText
        .slice(match[0].length)
        .replace(DATE_TIME_SEPARATOR, '');
      return { date, ...parseLeadingTime(timeText) };
    }
  }
  return null;
}
