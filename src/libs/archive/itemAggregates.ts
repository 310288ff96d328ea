import { compact, identity, minBy } from 'es-toolkit';
import type { ArchiveRecord, ItemFact } from '../../types/archive';
import type {
  Cents,
  ItemNumber,
  LocalDate,
  LocalTime,
} from '../../types/primitives';
import type { Rate } from '../../types/receipt';
import { listPaidLines, type PaidLine } from '../receipts/paid';
import { inferQuantity } from '../receipts/quantities';
import { removeVoidedUnits } from '../receipts/voids';
import {
  hasUncertainQuantities,
  isBetterName,
  listKnownItemFacts,
  resolveField,
} from './facts';

interface Purchase {
  receiptId: string;
  date: LocalDate;
  time: LocalTime | null;
  receiptTotal: Cents;
  /** Null where the quantity is hidden and no fact states it. */
  quantity: number | null;
  lineTotal: Cents;
  paidTotal: Cents;
}

/** The running state behind one `items` row. Every update is commutative. */
export interface ItemAggregate {
  itemNumber: ItemNumber;
  name: string;
  /** Each department that the item was in, with the last date it was seen there. */
  departments: [number, LocalDate][];
  /** Any one of the item's rates. */
  rate: Rate | null;
  hasFeeLine: boolean;
  hasReturn: boolean;
  purchaseCount: number;
  firstPurchaseDate: LocalDate | null;
  lastPurchase: Purchase | null;
  lastShelfPrice: { date: LocalDate; unitPrice: Cents } | null;
  lowestUnitPrice: Cents | null;
  /** Purchases less returns, before coupons. */
  netAmount: Cents;
}

export type ItemAggregates = Map<ItemNumber, ItemAggregate>;

function getOrCreateAggregate(
  aggregates: ItemAggregates,
  itemNumber: ItemNumber,
): ItemAggregate {
  let aggregate = aggregates.get(itemNumber);
  if (!aggregate) {
    aggregate = {
      itemNumber,
      name: '',
      departments: [],
      rate: null,
      hasFeeLine: false,
      hasReturn: false,
      purchaseCount: 0,
      firstPurchaseDate: null,
      lastPurchase: null,
      lastShelfPrice: null,
      lowestUnitPrice: null,
      netAmount: 0,
    };
    aggregates.set(itemNumber, aggregate);
  }
  return aggregate;
}

function addUnitPrice(item: ItemAggregate, unitPrice: Cents): void {
  if (unitPrice > 0) {
    item.lowestUnitPrice = Math.min(
      item.lowestUnitPrice ?? Infinity,
      unitPrice,
    );
  }
}

function addShelfPrice(item: ItemAggregate, unitPrice: Cents, date: LocalDate) {
  const last = item.lastShelfPrice;
  if (
    !last ||
    date > last.date ||
    (date === last.date && unitPrice < last.unitPrice)
  ) {
    item.lastShelfPrice = { date, unitPrice };
  }
}

function addDepartment(
  item: ItemAggregate,
  department: number,
  date: LocalDate,
): void {
  const known = item.departments.find(entry => entry[0] === department);
  if (!known) {
    item.departments.push([department, date]);
  } else if (date > known[1]) {
    known[1] = date;
  }
}

function addFact(item: ItemAggregate, fact: ItemFact, date: LocalDate): void {
  if (isBetterName(fact.name, item.name)) {
    item.name = fact.name;
  }
  item.rate ??= fact.rate;
  if (fact.department !== null) {
    addDepartment(item, fact.department, date);
  }
  if (fact.unitPrice !== null) {
    addUnitPrice(item, fact.unitPrice);
    if (!fact.isReturn) {
      addShelfPrice(item, fact.unitPrice, date);
    }
  }
}

/** Amounts break ties, since ids and keys depend on the import order. */
function isLaterPurchase(purchase: Purchase, other: Purchase): boolean {
  if (purchase.date !== other.date) {
    return purchase.date > other.date;
  }
  if (purchase.time !== other.time) {
    return (purchase.time ?? '') > (other.time ?? '');
  }
  const difference =
    purchase.receiptTotal - other.receiptTotal ||
    purchase.lineTotal - other.lineTotal ||
    purchase.paidTotal - other.paidTotal;
  return difference > 0;
}

function addPurchase(item: ItemAggregate, purchase: Purchase): void {
  if (!item.firstPurchaseDate || purchase.date < item.firstPurchaseDate) {
    item.firstPurchaseDate = purchase.date;
  }
  if (!item.lastPurchase || isLaterPurchase(purchase, item.lastPurchase)) {
    item.lastPurchase = purchase;
  }
}

/** On a receipt that hides quantities, a duplicate may have stated the unit price. */
function resolveQuantity(record: ArchiveRecord, paid: PaidLine): number | null {
  if (paid.quantity !== 1) {
    return paid.quantity;
  }
  const quantities = record.itemFacts
    .filter(fact => fact.itemNumber === paid.line.itemNumber)
    .map(
      fact => fact.unitPrice && inferQuantity(paid.lineTotal, fact.unitPrice),
    );
  return minBy(compact(quantities), identity) ?? null;
}

/** Updates `aggregates` in place. Each record must be added exactly once. */
export function aggregateRecord(
  aggregates: ItemAggregates,
  record: ArchiveRecord,
): void {
  const getItem = (source: { itemNumber: ItemNumber }) =>
    getOrCreateAggregate(aggregates, source.itemNumber);
  const date = record.purchaseDate;
  const time = resolveField(record, 'purchaseTime');
  const isUncertain = hasUncertainQuantities(record);

  for (const fact of listKnownItemFacts(record)) {
    addFact(getItem(fact), fact, date);
  }
  for (const fee of record.lines.filter(line => line.kind === 'fee')) {
    getItem(fee).hasFeeLine = true;
  }

  const purchasedItems = new Set<ItemAggregate>();
  for (const paid of listPaidLines(removeVoidedUnits(record.lines))) {
    const item = getItem(paid.line);
    item.netAmount += paid.lineTotal;
    addUnitPrice(item, paid.line.unitPrice);
    if (paid.lineTotal < 0) {
      item.hasReturn = true;
    } else {
      purchasedItems.add(item);
      addPurchase(item, {
        receiptId: record.id,
        date,
        time,
        receiptTotal: record.total,
        quantity: isUncertain ? resolveQuantity(record, paid) : paid.quantity,
        lineTotal: paid.lineTotal,
        paidTotal: paid.paidTotal,
      });
    }
  }
  for (const item of purchasedItems) {
    item.purchaseCount += 1;
  }
}
