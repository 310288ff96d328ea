import type { LocalDate } from '../../types/primitives';
import { createLocalDate } from '../receipts/dateParsing';

/** The pattern of `M/D/YY` and `M/D/YYYY`, without capture groups. */
export const US_DATE = String.raw`\d{1,2}/\d{1,2}/(?:\d{4}|\d{2})`;

/** Converts a match of `US_DATE`. Returns null for a day that does not exist. */
export function parseUsDate(text: string): LocalDate | null {
  const [month = '', day = '', year = ''] = text.split('/');
  return createLocalDate(year, month, day);
}
