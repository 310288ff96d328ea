import type { ReceiptSummary } from './archive';
import type { Category } from './category';
import type { Offer } from './offer';
import type { Cents, ItemNumber, LocalDate } from './primitives';
import type { SavedProduct } from './saved';

/** An item on the member's receipts. One seen only on a return has no last purchase. */
export interface PurchaseSummary {
  itemNumber: ItemNumber;
  name: string;
  category: Category;
  purchaseCount: number;
  lastPurchaseDate: LocalDate | null;
  lastPaid: Cents | null;
}

/** All that the current tier may see of one item number, or of an offer without one. */
export interface SearchProduct {
  id: string;
  itemNumber: ItemNumber | null;
  /** The member's own name, else the receipt's, else the offer's. */
  title: string;
  /** A second name to show below `title`. */
  subtitle: string | null;
  /** Every name by which the product is found. */
  names: string[];
  purchaseCount: number;
  purchase: PurchaseSummary | null;
  /** Current and upcoming offers, best first. */
  offers: Offer[];
  saved: SavedProduct | null;
}

export interface SearchResults {
  query: string;
  /** Matches by name, exact item number or barcode, best first. */
  products: SearchProduct[];
  /** The digits of a number query without leading zeros, else null. */
  number: string | null;
  /** Products whose item number only starts with `number`. */
  prefixProducts: SearchProduct[];
  /** Receipts whose barcode is `number`. */
  receipts: ReceiptSummary[];
  /** The index keys that the query matched; see `findHighlights`. */
  matchedKeys: ReadonlySet<string>;
  /** The query that was used because the typed one matched nothing. */
  fallbackQuery: string | null;
}
