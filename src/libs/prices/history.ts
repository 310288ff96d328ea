import { groupBy, sumBy } from 'es-toolkit';
import type { PriceEntry, PriceHistory, PurchaseEntry } from '../../types/item';
import type { Offer } from '../../types/offer';
import type { LocalDate } from '../../types/primitives';
import type {
  ItemRecord,
  Purchase,
  ReceiptReference,
} from '../../types/purchase';
import type { ParsedLine } from '../../types/receipt';
import { getPaidPerUnit } from '../receipts/paid';
import { getCadence } from './cadence';
import {
  getPaidAfterRefunds,
  listPurchases,
  sortOldestFirst,
  sumLineTotals,
} from './purchases';
import { createPriceSeries } from './series';

/** Packages of different weights on one receipt give their mean price. */
function createPurchaseEntry(
  receipt: ReceiptReference,
  purchases: Purchase[],
): PurchaseEntry {
  const rate = purchases[0]?.rate ?? null;
  const isGas = rate?.unit === 'gal';
  const quantity = isGas ? 1 : sumBy(purchases, purchase => purchase.quantity);
  const getMean = (getTotal: (purchase: Purchase) => number) =>
    getPaidPerUnit({ paidTotal: sumBy(purchases, getTotal), quantity });

  const shelfPrice = getMean(purchase => purchase.lineTotal);
  const afterCoupons = getMean(purchase => purchase.paidTotal);
  const refund = getMean(
    purchase =>
      (getPaidPerUnit(purchase) - getPaidAfterRefunds(purchase)) *
      purchase.quantity,
  );
  return {
    kind: 'purchase',
    receipt,
    paid: afterCoupons - refund,
    coupon: shelfPrice - afterCoupons,
    refund,
    quantity,
    isQuantityKnown: purchases.every(purchase => purchase.isQuantityKnown),
    returnedQuantity: sumBy(purchases, purchase => purchase.returnedQuantity),
    rate,
  };
}

function getNonPurchaseKind(lines: ParsedLine[]) {
  if (lines.every(line => line.kind === 'fee')) {
    return 'fee';
  }
  if (sumLineTotals(lines) === 0) {
    return 'cancellation';
  }
  const products = lines.filter(line => line.kind === 'product');
  return sumLineTotals(products) === 0 ? 'adjustment' : 'return';
}

function listPriceEntries(record: ItemRecord, offers: Offer[]): PriceEntry[] {
  const purchasesByReceiptId = groupBy(
    listPurchases(record, offers),
    purchase => purchase.receipt.id,
  );
  return sortOldestFirst(record.receipts)
    .reverse()
    .map(({ receipt, lines }) => {
      const purchases = purchasesByReceiptId[receipt.id];
      return purchases
        ? createPurchaseEntry(receipt, purchases)
        : {
            kind: getNonPurchaseKind(lines),
            receipt,
            total: sumLineTotals(lines),
          };
    });
}

export function createPriceHistory(
  record: ItemRecord,
  offers: Offer[],
  today: LocalDate,
): PriceHistory {
  const entries = listPriceEntries(record, offers);
  const purchases = entries.filter(entry => entry.kind === 'purchase');
  return {
    entries,
    series: createPriceSeries(purchases, record.item.isWeighed),
    cadence: getCadence(
      purchases.map(entry => entry.receipt.purchaseDate),
      today,
    ),
  };
}
