import type { Category } from './category';
import type { Offer } from './offer';
import type { ItemNumber, LocalDate } from './primitives';

/** An offer that is valid today for an item that the member has bought. */
export interface Match {
  /** `offer.id` identifies the match: an item with two offers matches twice. */
  offer: Offer;
  itemNumber: ItemNumber;
  category: Category;
  /** Distinct receipts on which the item was bought. */
  purchaseCount: number;
  lastPurchaseDate: LocalDate;
  /** True when every unit bought was returned. */
  isReturned: boolean;
}

export interface MatchList {
  /** In rank order, limited to what the tier may see. */
  matches: Match[];
  lockedCount: number;
  hasPurchases: boolean;
}
