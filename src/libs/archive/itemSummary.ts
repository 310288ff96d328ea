import { orderBy } from 'es-toolkit';
import type { Category } from '../../types/category';
import type { Cents } from '../../types/primitives';
import { resolveCategory } from '../categories';
import {
  FEE_DEPARTMENT,
  isGas,
  isGiftOrMembership,
  isWeighed,
} from '../receipts/lineTraits';
import { getPaidPerUnit } from '../receipts/paid';
import { inferQuantity } from '../receipts/quantities';
import type { ItemAggregate } from './itemAggregates';

interface ItemSummary {
  department: number | null;
  category: Category;
  /** By department, for the departments that the item has left. */
  formerCategories: Record<number, Category> | null;
  lastPaid: Cents | null;
  isReturned: boolean;
  isMatchable: boolean;
  isWeighed: boolean;
  isFee: boolean;
}

function listDepartmentsNewestFirst({ departments }: ItemAggregate): number[] {
  return orderBy(
    departments,
    [([, date]) => date, ([department]) => department],
    ['desc', 'asc'],
  ).map(([department]) => department);
}

/** The last shelf price is also the one nearest in date to the last purchase. */
function getLastPaid(
  { lastPurchase, lastShelfPrice }: ItemAggregate,
  isSoldByWeight: boolean,
): Cents | null {
  if (!lastPurchase) {
    return null;
  }
  const inferredQuantity =
    lastShelfPrice && !isSoldByWeight
      ? inferQuantity(lastPurchase.lineTotal, lastShelfPrice.unitPrice)
      : null;
  return getPaidPerUnit({
    paidTotal: lastPurchase.paidTotal,
    quantity: lastPurchase.quantity ?? inferredQuantity ?? 1,
  });
}

export function summarizeItem(aggregate: ItemAggregate): ItemSummary {
  const { itemNumber, name, rate } = aggregate;
  const [department = null, ...formerDepartments] =
    listDepartmentsNewestFirst(aggregate);
  const traits = { itemNumber, name, department, rate };
  const isFee = aggregate.hasFeeLine || department === FEE_DEPARTMENT;
  const isSoldByWeight = isWeighed(traits);
  const formerCategories = formerDepartments.map(
    former => [former, resolveCategory(name, former)] as const,
  );
  return {
    department,
    category: isFee ? 'other' : resolveCategory(name, department),
    formerCategories:
      formerCategories.length > 0 ? Object.fromEntries(formerCategories) : null,
    lastPaid: getLastPaid(aggregate, isSoldByWeight),
    // Amounts are compared because a printed row may hide its quantity.
    isReturned:
      aggregate.hasReturn &&
      aggregate.netAmount < (aggregate.lowestUnitPrice ?? 1),
    isMatchable:
      aggregate.purchaseCount > 0 &&
      !isFee &&
      !isGas(traits) &&
      !isGiftOrMembership(traits),
    isWeighed: isSoldByWeight,
    isFee,
  };
}
