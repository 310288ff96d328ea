import { isEqual } from 'es-toolkit';
import type {
  ArchiveRecord,
  Facts,
  ItemFact,
  ReceiptFact,
} from '../../types/archive';
import type { ParsedLine, ParsedReceipt } from '../../types/receipt';
import {
  countNetUnits,
  hasHiddenQuantities,
  hasStatedQuantities,
} from '../receipts/quantities';

export type ReceiptWithFacts = Omit<ParsedReceipt, 'sourceText'> &
  Facts &
  Pick<ArchiveRecord, 'hasHiddenQuantities'>;

const OPTIONAL_FIELDS = [
  'purchaseTime',
  'transactionNumber',
  'barcode',
] as const;

/** The receipt's own value of `field`, or else the one that a duplicate stated. */
export function resolveField(
  receipt: ReceiptWithFacts,
  field: (typeof OPTIONAL_FIELDS)[number],
): string | null {
  return (
    receipt[field] ??
    receipt.receiptFacts.find(fact => fact.field === field)?.value ??
    null
  );
}

export function hasUncertainQuantities(receipt: ReceiptWithFacts): boolean {
  return (
    receipt.hasHiddenQuantities ||
    receipt.receiptFacts.some(fact => fact.field === 'hasHiddenQuantities')
  );
}

/** A total order, so that the best name is independent of import order. */
export function isBetterName(name: string, other: string): boolean {
  return name.length === other.length
    ? name < other
    : name.length > other.length;
}

function convertLinesToFacts(
  lines: ParsedLine[],
  hasCertainPrices: boolean,
): ItemFact[] {
  return lines
    .filter(line => line.kind !== 'coupon')
    .map(line => ({
      itemNumber: line.itemNumber,
      name: line.name,
      department: line.department,
      unitPrice:
        hasCertainPrices && line.kind === 'product' ? line.unitPrice : null,
      rate: line.rate,
      isReturn: line.lineTotal < 0,
    }));
}

/** What the receipt's own lines and its duplicates state about its items. */
export function listKnownItemFacts(receipt: ReceiptWithFacts): ItemFact[] {
  return convertLinesToFacts(
    receipt.lines,
    !hasUncertainQuantities(receipt),
  ).concat(receipt.itemFacts);
}

function isInformative(fact: ItemFact, knownFacts: ItemFact[]): boolean {
  const known = knownFacts.filter(
    other => other.itemNumber === fact.itemNumber,
  );
  const hasSamePrice = (other: ItemFact) =>
    other.unitPrice === fact.unitPrice &&
    other.isReturn === fact.isReturn &&
    (fact.rate === null || isEqual(other.rate, fact.rate));
  return (
    known.length > 0 &&
    (known.every(other => isBetterName(fact.name, other.name)) ||
      (fact.department !== null &&
        known.every(other => other.department === null)) ||
      (fact.unitPrice !== null && !known.some(hasSamePrice)))
  );
}

export function findNewItemFacts(
  stored: ArchiveRecord,
  duplicate: ReceiptWithFacts,
): ItemFact[] {
  // Text without an items-sold count cannot reveal its own hidden quantities.
  const hasCertainPrices =
    !hasUncertainQuantities(duplicate) &&
    (hasStatedQuantities(duplicate) ||
      duplicate.itemsSoldCount !== null ||
      !revealsHiddenQuantities(stored, duplicate));
  const knownFacts = listKnownItemFacts(stored);
  const knownCount = knownFacts.length;
  for (const fact of [
    ...duplicate.itemFacts,
    ...convertLinesToFacts(duplicate.lines, hasCertainPrices),
  ]) {
    if (isInformative(fact, knownFacts)) {
      knownFacts.push(fact);
    }
  }
  return knownFacts.slice(knownCount);
}

/** Whether `source` counts more units than the rows of `target` state. */
function revealsHiddenQuantities(
  source: ReceiptWithFacts,
  target: ReceiptWithFacts,
): boolean {
  const minUnitCount =
    Math.abs(countNetUnits(source.lines)) +
    Number(hasUncertainQuantities(source));
  return hasHiddenQuantities({
    ...target,
    itemsSoldCount: source.itemsSoldCount ?? minUnitCount,
  });
}

export function findNewReceiptFacts(
  stored: ReceiptWithFacts,
  duplicate: ReceiptWithFacts,
): ReceiptFact[] {
  const facts: ReceiptFact[] = [];
  for (const field of OPTIONAL_FIELDS) {
    const value = resolveField(duplicate, field);
    if (value !== null && resolveField(stored, field) === null) {
      facts.push({ field, value });
    }
  }
  const warehouseName = resolveWarehouseName(duplicate);
  if (isBetterName(warehouseName, resolveWarehouseName(stored))) {
    facts.push({ field: 'warehouseName', value: warehouseName });
  }
  if (
    !hasUncertainQuantities(stored) &&
    revealsHiddenQuantities(duplicate, stored)
  ) {
    facts.push({ field: 'hasHiddenQuantities', value: 'true' });
  }
  return facts;
}

export function resolveWarehouseName(receipt: ReceiptWithFacts): string {
  return receipt.receiptFacts.reduce(
    (best, { field, value }) =>
      field === 'warehouseName' && isBetterName(value, best) ? value : best,
    receipt.warehouseName,
  );
}
