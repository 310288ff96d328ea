import { z } from 'zod';
import type { Category } from './category';
import { centsSchema, itemNumberSchema, localDateSchema } from './primitives';

export const channelSchema = z.enum(['warehouse', 'online', 'weekly']);
export type Channel = z.infer<typeof channelSchema>;

export const offerSchema = z.object({
  /** Stable across refreshes; an offer in several channels has one id. */
  id: z.string(),
  /** Null for an offer that can be browsed but never matched. */
  itemNumber: itemNumberSchema.nullable(),
  name: z.string(),
  channels: z.array(channelSchema).min(1),
  /** The final price, with any discount already subtracted. */
  offerPrice: centsSchema.nullable(),
  discount: centsSchema.nullable(),
  /** The retailer's wording for a deal with no single amount, such as a range. */
  dealText: z.string().nullable(),
  /** Units per member. */
  limit: z.int().positive().nullable(),
  validFrom: localDateSchema,
  validTo: localDateSchema,
  region: z.string().nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

/** One row or card of a catalog. Listings with the same id form one offer. */
export type Listing = Omit<Offer, 'id'>;

export interface OfferListEntry {
  offer: Offer;
  category: Category;
  /** False wherever it would reveal a locked match. */
  isPurchased: boolean;
}

export interface OfferList {
  /** Limited to what the tier may see. */
  entries: OfferListEntry[];
  lockedCount: number;
}
