import { z } from 'zod';
import type { Category } from './category';
import type { Gated } from './entitlement';
import type { Offer } from './offer';
import {
  centsSchema,
  itemNumberSchema,
  type Cents,
  type ItemNumber,
  type LocalDate,
} from './primitives';
import type { ReceiptReference } from './purchase';

const markStatusSchema = z.enum(['received', 'dismissed']);
export type MarkStatus = z.infer<typeof markStatusSchema>;

/** Holds no database id, so that it identifies the same candidate on any phone. */
const candidateKeySchema = z.object({
  receiptKey: z.string().min(1),
  itemNumber: itemNumberSchema,
  purchaseIndex: z.int().nonnegative(),
  offerId: z.string().min(1),
});
export type CandidateKey = z.infer<typeof candidateKeySchema>;

export const adjustmentMarkSchema = candidateKeySchema.extend({
  status: markStatusSchema,
  /** The candidate's `now` and `units` when it was marked. */
  price: centsSchema.nullable(),
  units: z.number().positive(),
});
export type AdjustmentMark = z.infer<typeof adjustmentMarkSchema>;

export type CheckReason =
  | 'onlineOnly'
  | 'regional'
  | 'weighed'
  | 'subtotalMismatch'
  | 'unknownQuantity';

export interface AdjustmentCandidate {
  id: string;
  key: CandidateKey;
  itemNumber: ItemNumber;
  category: Category;
  receipt: ReceiptReference;
  offer: Offer;
  /** Per unit, after coupons and adjustments already received. */
  paid: Cents;
  /** Null, as is `difference`, for weighed goods whose rate is unknown. */
  now: Cents | null;
  difference: Cents | null;
  units: number;
  daysLeft: number;
  /** The last day of the adjustment window or of the offer, whichever is first. */
  deadline: LocalDate;
  isOfferEndingFirst: boolean;
  standing: 'possible' | 'check';
  checkReasons: CheckReason[];
  markStatus: MarkStatus | null;
}

export interface AdjustmentDetails {
  /** Unmarked candidates of both standings, earliest deadline first. */
  candidates: AdjustmentCandidate[];
  markedCandidates: AdjustmentCandidate[];
  /** The headline amount: all units of the unmarked `possible` candidates. */
  totalAmount: Cents;
  firstDeadline: LocalDate | null;
}

export interface Adjustments {
  /** The number of unmarked `possible` candidates, which every tier sees. */
  count: number;
  details: Gated<AdjustmentDetails>;
}
