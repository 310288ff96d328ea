import { localDateSchema, type LocalDate } from '../../types/primitives';

/** The pattern of `M/D/YY` and `M/D/YYYY`, without capture groups. */
export const US_DATE = String.raw`\d{1,2}/\d{1,2}/(?:\d{4}|\d{2})`;

/** Converts a match of `US_DATE`. Returns null for a day that does not exist. */
export function parseUsDate(text: string): LocalDate | null {
  const [month = '', day = '', year = ''] = text.split('/');
  const date = [
    year.padStart(4, '20'),
    month.padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return localDateSchema.safeParse(date).data ?? null;
}
