import { maxBy, partition, sortBy, sumBy } from 'es-toolkit';
import type { Offer } from '../../types/offer';
import type { Cents, LocalDate } from '../../types/primitives';
import type { ItemReceipt, ItemRecord, Purchase } from '../../types/purchase';
import type { ParsedLine } from '../../types/receipt';
import { getPaidPerUnit, listPaidLines, type PaidLine } from '../receipts/paid';
import { resolveLines } from './lines';

/** The purchases of each receipt, newest receipt first. */
type PurchasesByReceipt = Purchase[][];

export function countKeptUnits(purchase: Purchase): number {
  return purchase.quantity - purchase.returnedQuantity;
}

/** The price of one unit after coupons and adjustment slips. */
export function getPaidAfterRefunds({
  paidTotal,
  quantity,
  refunds,
}: Purchase): Cents {
  const refundPerUnit = sumBy(
    refunds,
    refund => refund.amount / refund.quantity,
  );
  return getPaidPerUnit({
    paidTotal: Math.max(0, paidTotal - refundPerUnit * quantity),
    quantity,
  });
}

export function sumLineTotals(lines: ParsedLine[]): Cents {
  return sumBy(lines, line => line.lineTotal);
}

function countCoupons(lines: ParsedLine[]): number {
  const coupons = lines.filter(line => line.kind === 'coupon');
  return sumBy(coupons, line => -Math.sign(line.lineTotal) * line.quantity);
}

/** Without a printed time, a purchase is first on its day and a return last. */
export function sortOldestFirst(receipts: ItemReceipt[]): ItemReceipt[] {
  return sortBy(receipts, [
    ({ receipt }) => receipt.purchaseDate,
    ({ receipt, lines }) =>
      receipt.purchaseTime ?? (sumLineTotals(lines) > 0 ? '00:00' : '24:00'),
    ({ lines }) => -sumLineTotals(lines),
    ({ receipt }) => receipt.key,
  ]);
}

/** Units beyond those of the most recent purchase count against earlier ones. */
function applyReturn(earlier: PurchasesByReceipt, returned: PaidLine): void {
  const reversalPerUnit =
    (returned.paidTotal - returned.lineTotal) / returned.quantity;
  let remainingQuantity = returned.quantity;
  const samePriceFirst = earlier.flatMap(purchases =>
    sortBy(purchases, [
      ({ unitPrice }) => unitPrice !== returned.line.unitPrice,
    ]),
  );
  for (const purchase of samePriceFirst) {
    const quantity = Math.min(remainingQuantity, countKeptUnits(purchase));
    purchase.returnedQuantity += quantity;
    purchase.reversedCouponTotal += Math.round(reversalPerUnit * quantity);
    remainingQuantity -= quantity;
  }
}

/** Spreads `amount` over the units kept from the most recent receipt that has any. */
function applySlip(
  earlier: PurchasesByReceipt,
  amount: Cents,
  date: LocalDate,
): void {
  const isKept = (purchase: Purchase) => countKeptUnits(purchase) > 0;
  const kept =
    earlier.find(purchases => purchases.some(isKept))?.filter(isKept) ?? [];
  const totalQuantity = sumBy(kept, countKeptUnits);
  for (const purchase of kept) {
    const quantity = countKeptUnits(purchase);
    purchase.refunds.push({
      date,
      quantity,
      amount: (amount * quantity) / totalQuantity,
    });
  }
}

/**
 * An item's purchases, newest first, with its returns and adjustment slips
 * applied. `offers` are the item's, and help to resolve hidden quantities.
 */
export function listPurchases(record: ItemRecord, offers: Offer[]): Purchase[] {
  const purchasesByReceipt: PurchasesByReceipt = [];
  for (const itemReceipt of sortOldestFirst(record.receipts)) {
    const { receipt } = itemReceipt;
    const lines = resolveLines(itemReceipt, record, offers);
    const [returned, bought] = partition(
      listPaidLines(lines),
      paidLine => paidLine.lineTotal < 0,
    );
    const total = sumLineTotals(lines);
    if (total < 0 && lines.every(line => line.kind === 'coupon')) {
      applySlip(purchasesByReceipt, -total, receipt.purchaseDate);
    }
    returned.forEach(paidLine => applyReturn(purchasesByReceipt, paidLine));
    purchasesByReceipt.unshift(
      bought.map(({ line, ...amounts }, index) => ({
        ...amounts,
        receipt,
        index,
        isQuantityKnown: line.isQuantityKnown,
        unitPrice: line.unitPrice,
        rate: line.rate,
        couponCount: countCoupons(lines),
        returnedQuantity: 0,
        reversedCouponTotal: 0,
        refunds: [],
      })),
    );
  }
  return purchasesByReceipt.flat();
}

/** Null unless a slip lowered the last purchase. Of several packages, the largest counts. */
export function findLastPaidAfterRefunds(record: ItemRecord): Cents | null {
  const purchases = listPurchases(record, []);
  const lastPurchase = maxBy(
    purchases.filter(({ receipt }) => receipt === purchases[0]?.receipt),
    purchase => purchase.lineTotal,
  );
  return lastPurchase?.refunds.length
    ? getPaidAfterRefunds(lastPurchase)
    : null;
}
