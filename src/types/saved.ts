import { z } from 'zod';
import { barcodeSchema } from './barcode';
import type { Category } from './category';
import type { Offer } from './offer';
import {
  itemNumberSchema,
  timestampSchema,
  type Cents,
  type Timestamp,
} from './primitives';

export const savedProductSchema = z.object({
  itemNumber: itemNumberSchema,
  /** The name that the product had when it was saved. */
  name: z.string(),
  /** The member's own name for it, which takes precedence over any other. */
  customName: z.string().min(1).nullable(),
  barcode: barcodeSchema.nullable(),
  alertsOn: z.boolean(),
  createdAt: timestampSchema,
});
export type SavedProduct = z.infer<typeof savedProductSchema>;

/** What the archive, the catalog and the alert log hold for one item number. */
export interface ItemLookup {
  knownName: string | null;
  /** Null if the item was never bought. */
  category: Category | null;
  lastPaid: Cents | null;
  lastAlertAt: Timestamp | null;
}

/** A saved product for display. Its `name` is the best one known now. */
export interface SavedEntry extends SavedProduct {
  displayName: string;
  category: Category;
  lastPaid: Cents | null;
  lastAlertAt: Timestamp | null;
  /** The best offer valid today, or else the best upcoming one. */
  offer: Offer | null;
}

export interface SavedList {
  /** Ending soonest first. */
  onOffer: SavedEntry[];
  /** Most recently saved first. */
  watching: SavedEntry[];
}
