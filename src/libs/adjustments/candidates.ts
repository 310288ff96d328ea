import { compact, groupBy, partition, sortBy, sumBy } from 'es-toolkit';
import type {
  AdjustmentCandidate,
  AdjustmentDetails,
  AdjustmentMark,
} from '../../types/adjustment';
import type { Offer } from '../../types/offer';
import type { Cents, LocalDate } from '../../types/primitives';
import type { ItemRecord } from '../../types/purchase';
import { addLocalDays, countDaysBetween } from '../dates';
import { isOfferValid } from '../offers/terms';
import { countKeptUnits, listPurchases } from '../prices/purchases';
import { countUsedUnits, createQuote, type Quote } from './quotes';
import { ADJUSTMENT_WINDOW_DAYS, getWindowStart } from './window';

/** A quote and the number of units that the offer's limit leaves for it. */
interface Claim {
  quote: Quote;
  allowedUnits: number;
}

/** For each purchase, newest first, its quotes under the offers valid `today`. */
function listQuotesByPurchase(
  record: ItemRecord,
  offers: Offer[],
  marks: AdjustmentMark[],
  today: LocalDate,
): Quote[][] {
  const validOffers = offers.filter(offer => isOfferValid(offer, today));
  return listPurchases(record, offers).map(purchase => {
    const purchaseMarks = marks.filter(
      mark =>
        mark.receiptKey === purchase.receipt.key &&
        mark.purchaseIndex === purchase.index,
    );
    return compact(
      validOffers.map(offer =>
        createQuote({ item: record.item, purchase, offer }, purchaseMarks),
      ),
    );
  });
}

function pickBestQuote(quotes: Quote[]): Quote | undefined {
  const [best] = sortBy(quotes, [
    quote => quote.checkReasons.length > 0,
    quote => quote.now ?? Infinity,
    quote => quote.mark === undefined,
    quote => quote.offer.id,
  ]);
  return best;
}

/**
 * Gives each adjustable purchase its best offer, newest purchase first, while
 * the offer's limit lasts. Marked quotes are kept so that they can be undone.
 */
function allocateClaims(
  quotesByPurchase: Quote[][],
  isAdjustable: (quote: Quote) => boolean,
): Claim[] {
  const usedUnits = new Map<Offer, number>();
  const addUsedUnits = ({ offer }: Quote, units: number) =>
    usedUnits.set(offer, (usedUnits.get(offer) ?? 0) + units);
  const countAllowedUnits = ({ offer, claimableUnits }: Quote) =>
    Math.min(
      claimableUnits,
      (offer.limit ?? Infinity) - (usedUnits.get(offer) ?? 0),
    );
  for (const quote of quotesByPurchase.flat()) {
    addUsedUnits(quote, countUsedUnits(quote));
  }

  return quotesByPurchase.flatMap(purchaseQuotes => {
    const quotes = purchaseQuotes.filter(isAdjustable);
    const claims = quotes.flatMap(quote =>
      quote.mark ? [{ quote, allowedUnits: quote.mark.units }] : [],
    );
    const best = pickBestQuote(
      quotes.filter(quote => quote.mark || countAllowedUnits(quote) > 0),
    );
    if (best && !best.mark) {
      const allowedUnits = countAllowedUnits(best);
      addUsedUnits(best, allowedUnits);
      claims.push({ quote: best, allowedUnits });
    }
    return claims;
  });
}

/**
 * `quote.paid` is a mean over all units kept. If some of them already got the
 * offer and the limit excludes others, the claim is for units at the shelf price.
 */
function getClaimedAmounts({ quote, allowedUnits }: Claim) {
  const { purchase, paid, discountedUnits, claimableUnits } = quote;
  if (allowedUnits >= claimableUnits) {
    return { paid, units: countKeptUnits(purchase) };
  }
  return {
    paid: discountedUnits > 0 ? purchase.unitPrice : paid,
    units: allowedUnits,
  };
}

function createCandidate(claim: Claim, today: LocalDate): AdjustmentCandidate {
  const { item, purchase, offer, now, checkReasons, mark } = claim.quote;
  const { itemNumber, category } = item;
  const { receipt, index: purchaseIndex } = purchase;
  const { paid, units } = getClaimedAmounts(claim);
  const windowEnd = addLocalDays(receipt.purchaseDate, ADJUSTMENT_WINDOW_DAYS);
  const isOfferEndingFirst = offer.validTo < windowEnd;
  return {
    id: [receipt.key, itemNumber, purchaseIndex, offer.id].join(':'),
    key: {
      receiptKey: receipt.key,
      itemNumber,
      purchaseIndex,
      offerId: offer.id,
    },
    itemNumber,
    category,
    receipt,
    offer,
    paid,
    now,
    difference: now === null ? null : paid - now,
    units,
    daysLeft: countDaysBetween(today, windowEnd),
    deadline: isOfferEndingFirst ? offer.validTo : windowEnd,
    isOfferEndingFirst,
    standing: checkReasons.length > 0 ? 'check' : 'possible',
    checkReasons,
    markStatus: mark?.status ?? null,
  };
}

/** The difference on all units; zero where it is unknown. */
function getTotalDifference({ difference, units }: AdjustmentCandidate): Cents {
  return Math.round((difference ?? 0) * units);
}

/** Marked and unmarked candidates, earliest deadline first. */
export function findCandidates(
  records: ItemRecord[],
  offers: Offer[],
  marks: AdjustmentMark[],
  today: LocalDate,
): AdjustmentCandidate[] {
  const offersByItem = groupBy(offers, offer => offer.itemNumber ?? '');
  const marksByItem = groupBy(marks, mark => mark.itemNumber);
  const windowStart = getWindowStart(today);
  const isAdjustable = ({ claimableUnits, purchase: { receipt } }: Quote) =>
    claimableUnits > 0 &&
    receipt.purchaseDate >= windowStart &&
    receipt.purchaseDate <= today;

  const claims = records
    .filter(record => record.item.isMatchable)
    .flatMap(record => {
      const quotesByPurchase = listQuotesByPurchase(
        record,
        offersByItem[record.item.itemNumber] ?? [],
        marksByItem[record.item.itemNumber] ?? [],
        today,
      );
      return allocateClaims(quotesByPurchase, isAdjustable);
    });
  return sortBy(
    claims.map(claim => createCandidate(claim, today)),
    [
      candidate => candidate.deadline,
      candidate => -getTotalDifference(candidate),
      candidate => Number(candidate.itemNumber),
      candidate => candidate.id,
    ],
  );
}

/** `check` rows and marked rows are in neither the count nor the headline amount. */
export function summarizeCandidates(allCandidates: AdjustmentCandidate[]): {
  count: number;
  details: AdjustmentDetails;
} {
  const [candidates, markedCandidates] = partition(
    allCandidates,
    candidate => candidate.markStatus === null,
  );
  const possible = candidates.filter(({ standing }) => standing === 'possible');
  return {
    count: possible.length,
    details: {
      candidates,
      markedCandidates,
      totalAmount: sumBy(possible, getTotalDifference),
      firstDeadline: possible[0]?.deadline ?? null,
    },
  };
}
