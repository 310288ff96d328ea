import { attempt } from 'es-toolkit';
import type { ListingParseResult } from '../../../types/catalog';
import type { Channel, Listing } from '../../../types/offer';
import type { ItemNumber, LocalDate } from '../../../types/primitives';
import { countDaysBetween } from '../../dates';
import { normalizeNumber } from '../../text';
import { MAX_WEEKLY_DAY_COUNT } from '../terms';
import { cardSchema, type Card } from './cardSchema';
import { parseDeal } from './deal';
import { extractPageData } from './pageData';
import { findCardValidity, findPageValidity, type Validity } from './validity';

/** Longer numbers are ids of the web store, which no receipt prints. */
const ITEM_NUMBER = /\b\d{1,8}\b/g;
const LIMIT = /\bLimit ([1-9]\d{0,3})\b/i;
/** A short phrase with a number, such as "12 ct", as opposed to a sentence. */
const PACKAGE_SIZE = /^(?=.*\d)(?:[^.]|\.\d){1,32}$/;

const channelsByApplicability: Record<Card['applicability'], Channel[]> = {
  warehouse_online: ['warehouse', 'online'],
  warehouse_only: ['warehouse'],
  online_only: ['online'],
};

function getChannels(card: Card, { validFrom, validTo }: Validity): Channel[] {
  const channels = channelsByApplicability[card.applicability];
  const dayCount = countDaysBetween(validFrom, validTo) + 1;
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? [...channels, 'weekly'] : channels;
}

function getItemNumbers(card: Card): (ItemNumber | null)[] {
  return card.itemNumber.match(ITEM_NUMBER)?.map(normalizeNumber) ?? [null];
}

/** Returns one listing per item number, or none for an invalid card. */
function parseCard(json: unknown, pageValidity: Validity): Listing[] {
  const card = cardSchema.safeParse(json).data;
  const validity =
    card && findCardValidity(card.validDatesOverride, pageValidity);
  if (!card || !validity) {
    return [];
  }
  const limitText = LIMIT.exec(card.validDatesOverride)?.[1];
  const listing = {
    name: PACKAGE_SIZE.test(card.offerDetails)
      ? `${card.cardDescription}, ${card.offerDetails}`
      : card.cardDescription,
    channels: getChannels(card, validity),
    ...parseDeal(card.pricesOffCSObject),
    limit: limitText ? Number(limitText) : null,
    ...validity,
    region: null,
  };
  return getItemNumbers(card).map(itemNumber => ({ itemNumber, ...listing }));
}

export function parseSavingsPage(
  html: string,
  today: LocalDate,
): ListingParseResult {
  const [, page] = attempt(() => extractPageData(html));
  if (page?.cards.length === 0) {
    return { status: 'failure', failure: 'empty' };
  }
  const validity = page && findPageValidity(page.otherTexts, today);
  if (!page || !validity) {
    return { status: 'failure', failure: 'malformed' };
  }
  const listingsByCard = page.cards.map(card => parseCard(card, validity));
  return {
    status: 'success',
    listings: listingsByCard.flat(),
    droppedCount: listingsByCard.filter(group => group.length === 0).length,
  };
}
