import { z } from 'zod';
import {
  centsSchema,
  itemNumberSchema,
  localTimeSchema,
  type Cents,
  type LocalDate,
  type Progress,
  type Timestamp,
} from './primitives';
import { rateSchema, type NewReceipt, type Receipt } from './receipt';

/** A header value that a duplicate states and the stored receipt lacks. */
export const receiptFactSchema = z.discriminatedUnion('field', [
  z.object({ field: z.literal('warehouseName'), value: z.string() }),
  z.object({ field: z.literal('purchaseTime'), value: localTimeSchema }),
  z.object({
    field: z.enum(['transactionNumber', 'barcode']),
    value: z.string().regex(/^\d+$/),
  }),
  z.object({
    field: z.literal('hasHiddenQuantities'),
    value: z.literal('true'),
  }),
]);
export type ReceiptFact = z.infer<typeof receiptFactSchema>;

/** What one product or fee line states about its item. */
export const itemFactSchema = z.object({
  itemNumber: itemNumberSchema,
  name: z.string(),
  department: z.int().nullable(),
  /** Null for a fee, and where the quantity is uncertain. */
  unitPrice: centsSchema.nonnegative().nullable(),
  rate: rateSchema.nullable(),
  isReturn: z.boolean(),
});
export type ItemFact = z.infer<typeof itemFactSchema>;

/** What duplicates have added to one stored receipt. */
export interface Facts {
  receiptFacts: ReceiptFact[];
  itemFacts: ItemFact[];
}

/** A receipt as it was first stored, with its facts beside it and not applied. */
export interface ArchiveRecord extends Omit<NewReceipt, 'sourceText'>, Facts {
  id: string;
  key: string;
  /** Of the whole receipt, also where `lines` holds only some items. */
  hasHiddenQuantities: boolean;
}

/** Everything that the archive keeps of one receipt, without its local id. */
export interface ArchiveEntry extends NewReceipt, Facts {
  key: string;
  hiddenFromTotals: boolean;
  importedAt: Timestamp;
}

export interface AppendOptions {
  /** Counts processed receipts; only the returned results are known to be committed. */
  onProgress?: (progress: Progress) => void;
  /** Stops before the next batch. The receipts processed so far are stored. */
  signal?: AbortSignal;
}

export interface AppendResult {
  status: 'added' | 'duplicate';
  receiptId: string;
}

export type DuplicateCheck =
  | { status: 'new' }
  | { status: 'stored'; receiptId: string }
  /** `index` is the position of the first occurrence in the checked list. */
  | { status: 'repeated'; index: number };

/** Figures that follow from a receipt's lines. */
export interface ReceiptFigures {
  /** Product units bought or returned; never negative. */
  itemCount: number;
  /** The sum of the coupon lines: negative on a sale. */
  couponTotal: Cents;
  gallons: number | null;
  isPriceAdjustment: boolean;
}

export interface ReceiptSummary
  extends ReceiptFigures,
    Pick<
      Receipt,
      | 'id'
      | 'warehouseId'
      | 'warehouseName'
      | 'purchaseDate'
      | 'purchaseTime'
      | 'kind'
      | 'total'
      | 'hiddenFromTotals'
    > {
  warningCount: number;
}

export interface WarehouseSummary {
  warehouseId: string;
  warehouseName: string;
  receiptCount: number;
  lastPurchaseDate: LocalDate;
}

export interface ReceiptGroup extends WarehouseSummary {
  isFolded: boolean;
  /** Newest first. Empty when folded, and incomplete in the last group of a partial list. */
  receipts: ReceiptSummary[];
}

export interface ReceiptGroupPage {
  groups: ReceiptGroup[];
  hasMore: boolean;
}
