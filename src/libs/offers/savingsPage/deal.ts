import type { Listing } from '../../../types/offer';
import type { Cents } from '../../../types/primitives';
import { convertDollarsToCents } from '../../money';
import type { PriceLabel } from './cardSchema';

type Amounts = Pick<Listing, 'offerPrice' | 'discount'>;

const DOLLARS = /^(?:\d{1,3}(?:[, ]\d{3})?|\d{1,6})(?:\.\d{1,2})?$/;
const INCLUDED_DISCOUNT = /^After \$(.+) OFF$/i;

function parseDollars(text: string): Cents | null {
  const number = text.replace(/ ?([,.]) ?/g, '$1').trim();
  return DOLLARS.test(number)
    ? convertDollarsToCents(Number(number.replace(/[, ]/, ''))) || null
    : null;
}

/** Returns null for a range, a percentage or any wording that is not known. */
function parseAmounts(label: PriceLabel): Amounts | null {
  const [value = '', ...otherValues] = label.value;
  const amount = parseDollars(value);
  if (amount === null || otherValues.length > 0 || !label.add_currency) {
    return null;
  }
  const prefix = label.prepend_text.toLowerCase();
  const suffix = label.append_text;
  if (prefix === 'save' || (prefix === '' && label.has_off)) {
    return suffix === '' ? { offerPrice: null, discount: amount } : null;
  }
  const discount = parseDollars(INCLUDED_DISCOUNT.exec(suffix)?.[1] ?? '');
  return prefix === '' && (suffix === '' || discount !== null)
    ? { offerPrice: amount, discount }
    : null;
}

/** A number without `add_currency` is a percentage. */
function formatValue(value: string, label: PriceLabel): string {
  if (parseDollars(value) === null || label.append_text.startsWith('%')) {
    return value;
  }
  return label.add_currency ? `$${value}` : `${value}%`;
}

function formatLabel(label: PriceLabel): string {
  const values = label.value.map(value => formatValue(value, label));
  return [
    label.prepend_text,
    values.join(' – '),
    label.has_off && 'off',
    label.append_text,
  ]
    .filter(Boolean)
    .join(' ');
}

/** A deal that is not one known amount keeps its wording and gets no amount. */
export function parseDeal(
  labels: PriceLabel[],
): Amounts & Pick<Listing, 'dealText'> {
  const [label] = labels;
  const amounts = label && labels.length === 1 ? parseAmounts(label) : null;
  if (amounts) {
    return { ...amounts, dealText: null };
  }
  const dealText = labels.map(formatLabel).join(', ') || null;
  return { offerPrice: null, discount: null, dealText };
}
