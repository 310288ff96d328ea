import { z } from 'zod';
import type { Category } from './category';
import {
  centsSchema,
  itemNumberSchema,
  localDateSchema,
  localTimeSchema,
  type LocalDate,
  type Timestamp,
} from './primitives';

export const receiptSourceSchema = z.enum([
  'pdf',
  'text',
  'json',
  'backup',
  'sync',
]);
export type ReceiptSource = z.infer<typeof receiptSourceSchema>;

export type ReceiptKind = 'sale' | 'return';

/** The price per pound or gallon. `mills` is thousandths of a dollar. */
export const rateSchema = z.object({
  mills: z.int().positive(),
  unit: z.enum(['lb', 'gal']),
});
export type Rate = z.infer<typeof rateSchema>;

export const parsedLineSchema = z.object({
  kind: z.enum(['product', 'coupon', 'fee']),
  /** For a coupon, the number of the product that it reduces. */
  itemNumber: itemNumberSchema,
  name: z.string(),
  /** Units, or gallons for gas. Positive: `lineTotal` carries the sign. */
  quantity: z.number().positive(),
  /** The shelf price of one unit or package before coupons. Never negative. */
  unitPrice: centsSchema.nonnegative(),
  /** Negative for coupons and returned products. */
  lineTotal: centsSchema,
  department: z.int().nullable(),
  rate: rateSchema.nullable(),
});
export type ParsedLine = z.infer<typeof parsedLineSchema>;

export const parseWarningSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subtotalMismatch'), lineSum: centsSchema }),
  z.object({ type: z.literal('totalMismatch') }),
  z.object({ type: z.literal('unparsedRows'), rowCount: z.int().positive() }),
]);
export type ParseWarning = z.infer<typeof parseWarningSchema>;

/** A receipt with every field that the archive requires. */
export const newReceiptSchema = z.object({
  source: receiptSourceSchema,
  /** The warehouse number without leading zeros. */
  warehouseId: z.string().regex(/^\d+$/),
  /** Empty when the source states only the number. */
  warehouseName: z.string(),
  purchaseDate: localDateSchema,
  purchaseTime: localTimeSchema.nullable(),
  /** Without leading zeros. For gas, the invoice number. */
  transactionNumber: z.string().regex(/^\d+$/).nullable(),
  barcode: z.string().regex(/^\d+$/).nullable(),
  subtotal: centsSchema,
  tax: centsSchema,
  total: centsSchema,
  /** The printed items-sold count; above the units read, it means hidden quantities. */
  itemsSoldCount: z.int().nullable(),
  lines: z.array(parsedLineSchema),
  warnings: z.array(parseWarningSchema),
  /** The parser's input without member, card, name and address details. */
  sourceText: z.string(),
});
export type NewReceipt = z.infer<typeof newReceiptSchema>;

/** Parser output. Text receipts may lack the date or the warehouse. */
export interface ParsedReceipt
  extends Omit<NewReceipt, 'warehouseId' | 'purchaseDate'> {
  warehouseId: string | null;
  purchaseDate: LocalDate | null;
}

export interface LineItem extends ParsedLine {
  id: string;
  receiptId: string;
  category: Category;
}

export interface Receipt extends Omit<NewReceipt, 'lines' | 'sourceText'> {
  id: string;
  key: string;
  kind: ReceiptKind;
  hiddenFromTotals: boolean;
  importedAt: Timestamp;
  lines: LineItem[];
}
