import type { Cents } from '../types/primitives';
import type { Rate } from '../types/receipt';
import { formatInteger } from './text';

/** U+2212, which has the width of a tabular digit. */
const MINUS_SIGN = '−';

/** 123456 → "$1,234.56" */
export function formatMoney(amount: Cents): string {
  const sign = amount < 0 ? MINUS_SIGN : '';
  const dollars = Math.trunc(Math.abs(amount) / 100);
  const cents = String(Math.abs(amount) % 100).padStart(2, '0');
  return `${sign}$${formatInteger(dollars)}.${cents}`;
}

/** 123456 → "$1,235" */
export function formatWholeDollars(amount: Cents): string {
  const dollars = Math.round(Math.abs(amount) / 100);
  const sign = amount < 0 && dollars > 0 ? MINUS_SIGN : '';
  return `${sign}$${formatInteger(dollars)}`;
}

/** "$8.99/lb" or "$4.099/gal" */
export function formatRate({ mills, unit }: Rate): string {
  const decimalCount = mills % 10 === 0 ? 2 : 3;
  return `$${(mills / 1000).toFixed(decimalCount)}/${unit}`;
}

export function convertDollarsToCents(dollars: number): Cents {
  // Adding zero turns -0 into 0.
  return Math.round(dollars * 100) + 0;
}
