import type { Cents } from '../../../types/primitives';
import { convertDollarsToCents } from '../../money';

const DOLLARS = String.raw`(?:\d{1,3}(?:,\d{3}){1,2}|\d{1,7})`;
const WITH_CENTS = String.raw`(?:${DOLLARS}?\.\d\d|\d{1,7},\d\d)`;
const OPTIONAL_CENTS = String.raw`${DOLLARS}(?:\.\d\d?)?`;
/** Without a dollar sign, only the cents tell an amount from another number. */
const MAGNITUDE = String.raw`(?:(?:\$ ?-?)?${WITH_CENTS}|\$ ?-?${OPTIONAL_CENTS})`;

/** Pattern source for `1,234.56`, `4.00-`, `-$3` or `(3.00)`. Has no capture group. */
export const AMOUNT = String.raw`(?:\(${MAGNITUDE}\)|[-+]?${MAGNITUDE}(?: ?-)?)`;

/** Like `AMOUNT`, and also a plain `21` or `1.2`, for use after a label. */
export const LABELED_AMOUNT = `(?:${AMOUNT}|-?${OPTIONAL_CENTS})`;

/** `text` must match `LABELED_AMOUNT`. */
export function parseAmount(text: string): Cents {
  const dollars = Number(
    text
      .replace(/[^\d.,]/g, '')
      .replace(/,(?=\d\d$)/, '.')
      .replace(/,/g, ''),
  );
  return convertDollarsToCents(/[-(]/.test(text) ? -dollars : dollars);
}
