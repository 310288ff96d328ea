import type { Category } from './category';
import type { Cents, ItemNumber, LocalDate } from './primitives';
import type { ParsedLine, Rate, Receipt } from './receipt';

/** The fields of a receipt that the price rules read. */
export interface ReceiptReference
  extends Pick<
    Receipt,
    | 'id'
    | 'key'
    | 'purchaseDate'
    | 'purchaseTime'
    | 'warehouseId'
    | 'warehouseName'
  > {
  /** The items-sold count exceeds the units on the lines. */
  hasHiddenQuantities: boolean;
  hasSubtotalMismatch: boolean;
}

/** The lines of one item on one receipt, in printed order. */
export interface ItemReceipt {
  receipt: ReceiptReference;
  lines: ParsedLine[];
}

/** A price of one unit, from a source with explicit quantities. */
export interface ShelfPrice {
  receiptId: string;
  date: LocalDate;
  unitPrice: Cents;
  rate: Rate | null;
}

export interface PurchasedItem {
  itemNumber: ItemNumber;
  name: string;
  category: Category;
  purchaseCount: number;
  isWeighed: boolean;
  isMatchable: boolean;
}

/** What the archive holds about one item: the input of the price rules. */
export interface ItemRecord {
  item: PurchasedItem;
  receipts: ItemReceipt[];
  /** Oldest first. May be empty if `receipts` state every quantity and rate. */
  shelfPrices: ShelfPrice[];
}

/** An adjustment slip's share of one purchase. */
interface Refund {
  date: LocalDate;
  /** In cents, not rounded. */
  amount: number;
  /** The units that had not been returned by then. */
  quantity: number;
}

/** The units of one item bought at one shelf price on one receipt. */
export interface Purchase {
  receipt: ReceiptReference;
  /** The index among the item's purchases on the receipt. */
  index: number;
  quantity: number;
  /** When false, `quantity` and `unitPrice` are as printed and may cover more units. */
  isQuantityKnown: boolean;
  unitPrice: Cents;
  rate: Rate | null;
  /** All units, before coupons. */
  lineTotal: Cents;
  /** All units, after coupons and before refunds. */
  paidTotal: Cents;
  /** The item's coupons on the receipt. A printed row that covers several units counts once. */
  couponCount: number;
  returnedQuantity: number;
  /** The coupons that were charged back with returned units. */
  reversedCouponTotal: Cents;
  refunds: Refund[];
}
