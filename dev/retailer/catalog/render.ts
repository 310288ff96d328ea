import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { chunk } from 'es-toolkit';
import { isOnlineOnly } from '../../../src/libs/offers/terms';
import type { Listing } from '../../../src/types/offer';
import type { Cents } from '../../../src/types/primitives';

const CARDS_PER_SET = 12;
const CHUNK = /[^]{1,2048}/g;

/** One row per channel, as the JSON list format specifies. */
export function renderJsonList(listings: Listing[]): string {
  const offers = listings.flatMap(({ channels, ...fields }) =>
    channels.map(channel => ({ ...fields, channel })),
  );
  return JSON.stringify({ offers }, null, 2);
}

function formatDollars(amount: Cents): string {
  return (amount / 100).toLocaleString('en-US', {
    minimumFractionDigits: amount % 100 === 0 ? 0 : 2,
  });
}

function formatValidity({ validFrom, validTo }: Listing): string {
  const dates = [validFrom, validTo].map(date =>
    format(parseISO(date), 'M/d/yy'),
  );
  return `Valid ${dates.join(' - ')}.`;
}

function createPriceLabel({ offerPrice, discount }: Listing) {
  const amount = offerPrice ?? discount;
  return {
    prepend_text: offerPrice === null ? 'Save' : '$undefined',
    add_currency: true,
    value: amount === null ? [] : [formatDollars(amount)],
    append_text:
      offerPrice !== null && discount !== null
        ? `After $${formatDollars(discount)} OFF`
        : '',
  };
}

function getApplicability(listing: Listing): string {
  if (isOnlineOnly(listing)) {
    return 'online_only';
  }
  return listing.channels.includes('online')
    ? 'warehouse_online'
    : 'warehouse_only';
}

function createCard(listing: Listing, pageValidity: string) {
  const validity = formatValidity(listing);
  const terms = [
    listing.limit !== null && `Limit ${listing.limit}.`,
    validity !== pageValidity && validity,
  ];
  return {
    cardDescription: listing.name,
    itemNumber: listing.itemNumber ?? '',
    applicability: getApplicability(listing),
    validDatesOverride: terms.filter(Boolean).join(' '),
    pricesOffCSObject: [createPriceLabel(listing)],
  };
}

/** Wraps payload rows in the page's scripts, in chunks that end mid-object. */
export function renderPayloadPage(rows: unknown[]): string {
  const payload = rows
    .map((row, index) => `${index.toString(16)}:${JSON.stringify(row)}\n`)
    .join('');
  const scripts = (payload.match(CHUNK) ?? []).map(text => {
    const json = JSON.stringify([1, text]).replaceAll('<', '\\u003c');
    return `<script>self.__next_f.push(${json})</script>`;
  });
  return `<!DOCTYPE html><html><body><h1>Warehouse Savings</h1><script>(self.__next_f=self.__next_f||[]).push([0])</script>${scripts.join(
    '',
  )}</body></html>`;
}

/** The page takes the first listing's dates. Its format has no field for a region. */
export function createSavingsPageRows(listings: Listing[]): unknown[] {
  const pageValidity = listings[0] ? formatValidity(listings[0]) : '';
  const cards = listings.map(listing => createCard(listing, pageValidity));
  return [
    { text: 'Valid 10/23/24 - 11/17/24', enabled: false },
    { text: pageValidity },
    ...chunk(cards, CARDS_PER_SET).map((couponCards, index) => ({
      couponSetId: `set-${index}`,
      couponCards,
    })),
  ];
}
