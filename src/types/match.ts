import type { Category } from './category';
import type { Offer } from './offer';
import type { ItemNumber, LocalDate } from './primitives';

/** A product that the member has bought and that can match an offer. */
export interface MatchableItem {
  itemNumber: ItemNumber;
  category: Category;
  /** Distinct receipts on which the item was bought. */
  purchaseCount: number;
  /** The id of the receipt of the most recent purchase. */
  lastPurchaseId: string;
  lastPurchaseDate: LocalDate;
  /** True when every unit bought was returned. */
  isReturned: boolean;
}

export interface Match extends MatchableItem {
  /** Valid today. Its id identifies the match: an item with two offers has two. */
  offer: Offer;
}

export interface MatchList {
  /** In rank order, limited to what the tier may see. */
  matches: Match[];
  lockedCount: number;
  hasPurchases: boolean;
}
