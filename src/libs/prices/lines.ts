import { minBy } from 'es-toolkit';
import type { Offer } from '../../types/offer';
import type { Cents, LocalDate } from '../../types/primitives';
import type {
  ItemReceipt,
  ItemRecord,
  ReceiptReference,
  ShelfPrice,
} from '../../types/purchase';
import type { ParsedLine, Rate } from '../../types/receipt';
import { countDaysBetween } from '../dates';
import { inferQuantity } from '../receipts/quantities';
import { removeVoidedUnits } from '../receipts/voids';

interface ResolvedLine extends ParsedLine {
  isQuantityKnown: boolean;
}

/** `shelfPrices` must be oldest first. A tie goes to the earlier date. */
function findNearestShelfPrice(
  shelfPrices: ShelfPrice[],
  date: LocalDate,
): ShelfPrice | undefined {
  const laterIndex = shelfPrices.findIndex(price => price.date > date);
  const neighbors =
    laterIndex === -1
      ? shelfPrices.slice(-1)
      : shelfPrices.slice(Math.max(0, laterIndex - 1), laterIndex + 1);
  return minBy(neighbors, price =>
    Math.abs(countDaysBetween(price.date, date)),
  );
}

/** The prices that one unit may have had on `receipt`, most reliable first. */
function listRegularPrices(
  receipt: ReceiptReference,
  shelfPrices: ShelfPrice[],
  offers: Offer[],
): Cents[] {
  const duplicatePrices = shelfPrices
    .filter(price => price.receiptId === receipt.id)
    .map(price => price.unitPrice);
  const offerPrices = offers.flatMap(({ offerPrice, discount }) =>
    offerPrice === null || discount === null ? [] : [offerPrice + discount],
  );
  const nearest = findNearestShelfPrice(shelfPrices, receipt.purchaseDate);
  return [
    ...duplicatePrices,
    ...offerPrices,
    ...(nearest ? [nearest.unitPrice] : []),
  ];
}

function resolveQuantity(
  line: ParsedLine,
  regularPrices: Cents[],
): ResolvedLine {
  for (const unitPrice of regularPrices) {
    const quantity = inferQuantity(line.lineTotal, unitPrice);
    if (quantity !== null) {
      return { ...line, quantity, unitPrice, isQuantityKnown: true };
    }
  }
  return { ...line, isQuantityKnown: false };
}

/** Rates change from week to week, so only one from the same day is used. */
function findRate(
  line: ParsedLine,
  date: LocalDate,
  shelfPrices: ShelfPrice[],
): Rate | null {
  const rated = shelfPrices.filter(price => price.date === date && price.rate);
  const samePackage = rated.find(price => price.unitPrice === line.unitPrice);
  return (samePackage ?? rated[0])?.rate ?? null;
}

/** Completes a receipt's lines with the quantities and rates that print omits. */
export function resolveLines(
  { receipt, lines }: ItemReceipt,
  { item, shelfPrices }: ItemRecord,
  offers: Offer[],
): ResolvedLine[] {
  function resolveLine(line: ParsedLine): ResolvedLine {
    const isProduct = line.kind === 'product';
    if (isProduct && item.isWeighed) {
      const rate =
        line.rate ?? findRate(line, receipt.purchaseDate, shelfPrices);
      return { ...line, rate, isQuantityKnown: true };
    }
    if (isProduct && receipt.hasHiddenQuantities && line.quantity === 1) {
      return resolveQuantity(
        line,
        listRegularPrices(receipt, shelfPrices, offers),
      );
    }
    return { ...line, isQuantityKnown: true };
  }

  return removeVoidedUnits(lines.map(resolveLine));
}
