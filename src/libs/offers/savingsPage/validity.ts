import { sortBy } from 'es-toolkit';
import type { Listing } from '../../../types/offer';
import type { LocalDate } from '../../../types/primitives';
import { isOfferValid } from '../terms';
import { parseUsDate, US_DATE } from '../usDate';

export type Validity = Pick<Listing, 'validFrom' | 'validTo'>;

const RANGE = new RegExp(
  String.raw`Valid\s+(${US_DATE})\s*(?:[-–—]|to|through)\s*(${US_DATE})`,
  'g',
);
const END_DATE = new RegExp(String.raw`Valid\s+through\s+(${US_DATE})`, 'i');

function findRanges(text: string): Validity[] {
  return [...text.matchAll(RANGE)].flatMap(([, start = '', end = '']) => {
    const validFrom = parseUsDate(start);
    const validTo = parseUsDate(end);
    return validFrom && validTo && validFrom <= validTo
      ? [{ validFrom, validTo }]
      : [];
  });
}

/** The range that holds `today`, else the one that ends last: pages keep stale ones. */
export function findPageValidity(
  texts: string[],
  today: LocalDate,
): Validity | null {
  const ranges = texts.flatMap(findRanges);
  return (
    ranges.find(range => isOfferValid(range, today)) ??
    sortBy(ranges, ['validTo']).pop() ??
    null
  );
}

/** A card's own range or end date overrides the page's. Null if it is invalid. */
export function findCardValidity(
  terms: string,
  page: Validity,
): Validity | null {
  const [, endText] = END_DATE.exec(terms) ?? [];
  if (!endText) {
    return findRanges(terms)[0] ?? page;
  }
  const validTo = parseUsDate(endText);
  return validTo && page.validFrom <= validTo ? { ...page, validTo } : null;
}
