import type { Category } from './category';
import type { Gated } from './entitlement';
import type { Offer } from './offer';
import type { Cents, ItemNumber, LocalDate } from './primitives';
import type { ReceiptReference } from './purchase';
import type { Rate } from './receipt';

/** A receipt that holds an item. It has no amounts, so every tier may see it. */
export interface ReceiptEntry {
  receipt: ReceiptReference;
  kind: 'purchase' | 'return' | 'adjustment' | 'cancellation' | 'fee';
}

export interface PurchaseEntry extends ReceiptEntry {
  kind: 'purchase';
  /** Per unit or package, as are `coupon` and `refund`, and after both. */
  paid: Cents;
  coupon: Cents;
  refund: Cents;
  quantity: number;
  isQuantityKnown: boolean;
  returnedQuantity: number;
  rate: Rate | null;
}

interface NonPurchaseEntry extends ReceiptEntry {
  kind: Exclude<ReceiptEntry['kind'], 'purchase'>;
  /** The signed sum of the item's lines. */
  total: Cents;
}

export type PriceEntry = PurchaseEntry | NonPurchaseEntry;

/** `mills` is thousandths of a dollar per unit of the series. */
export interface PricePoint {
  date: LocalDate;
  mills: number;
}

/** The prices paid that can be compared with each other. */
export interface PriceSeries {
  /** Null for goods that are sold by the unit. */
  unit: Rate['unit'] | null;
  /** Oldest first; never empty. */
  points: PricePoint[];
  lowestMills: number;
  /** The shelf price of the most recent point; null for a series of rates. */
  lastShelfPrice: Cents | null;
}

export interface PriceHistory {
  /** One per receipt, newest first. */
  entries: PriceEntry[];
  series: PriceSeries | null;
  cadence: Cadence | null;
}

/** How often an item is bought. */
export interface Cadence {
  intervalDays: number;
  dueDate: LocalDate;
  /** `lapsed` is so far past `dueDate` that the member may have stopped buying it. */
  status: 'upcoming' | 'due' | 'lapsed';
}

export interface OfferComparison {
  /** The offer's price in the unit of the item's series. */
  mills: number;
  unit: PriceSeries['unit'];
  /** Negative when the offer is below the lowest price paid. */
  millsAboveLowest: number;
  /** True when `mills` is the last shelf price less a discount. */
  isEstimate: boolean;
}

export interface ItemOffer {
  offer: Offer;
  /** Null without Plus, or without prices to compare. */
  comparison: OfferComparison | null;
}

export interface ItemDetail {
  itemNumber: ItemNumber;
  /** The fullest name that the tier may see; null for an unknown item. */
  name: string | null;
  /** The name that receipts print. */
  receiptName: string | null;
  category: Category;
  purchaseCount: number;
  /** Current and upcoming offers that the tier may see, best first. */
  offers: ItemOffer[];
  /** Newest first. */
  receipts: ReceiptEntry[];
  history: Gated<PriceHistory>;
}

export interface RepeatBuy {
  itemNumber: ItemNumber;
  name: string;
  category: Category;
  purchaseCount: number;
  lastPurchaseDate: LocalDate;
  /** Per unit or package at the register, after coupons. */
  lastPaid: Cents;
  /** Null when every purchase was on one day. */
  cadence: Cadence | null;
  offer: Offer | null;
  isDueAndOnOffer: boolean;
}

export interface RepeatBuyList {
  repeatBuys: RepeatBuy[];
  totalCount: number;
}
