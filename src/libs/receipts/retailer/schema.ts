import { z } from 'zod';
import { normalizeNumber } from '../../text';
import { maskAccountNumbers } from '../text/personalDetails';

const MAX_MAGNITUDE = 10_000_000;

const numberSchema = z
  .union([
    z.number(),
    z
      .string()
      .trim()
      .regex(/^-?\$?(?:\d{1,3}(?:,\d{3})+|\d+|(?=\.))(?:\.\d+)?$/)
      .transform(text => Number(text.replace(/[$,]/g, ''))),
  ])
  .pipe(z.number().gt(-MAX_MAGNITUDE).lt(MAX_MAGNITUDE));

const identifierSchema = z
  .union([z.int().nonnegative(), z.string().trim().regex(/^\d+$/)])
  .transform(value => normalizeNumber(String(value)));

const textSchema = z
  .string()
  .transform(text => maskAccountNumbers(text.replace(/\s+/g, ' ').trim()));

/** An absent, null or malformed value becomes null. */
function makeLenient<Output>(schema: z.ZodType<Output>) {
  return schema.nullable().default(null).catch(null);
}

const lenientNumber = makeLenient(numberSchema);
const lenientIdentifier = makeLenient(identifierSchema);
const lenientText = makeLenient(textSchema);
const lenientArray = makeLenient(z.array(z.unknown()));

// These schemas are allowlists: member, tender and address fields are stripped.

export const retailerItemSchema = z.object({
  itemNumber: identifierSchema,
  itemDescription01: lenientText,
  itemDescription02: lenientText,
  frenchItemDescription1: lenientText,
  itemDepartmentNumber: makeLenient(numberSchema.pipe(z.int())),
  unit: lenientNumber,
  amount: numberSchema,
  itemUnitPriceAmount: lenientNumber,
  taxFlag: lenientText,
  fuelUnitQuantity: lenientNumber,
});
export type RetailerItem = z.infer<typeof retailerItemSchema>;

export const retailerCouponSchema = z.object({
  couponNumber: lenientIdentifier,
  associatedItemNumber: lenientIdentifier,
  unitCoupon: lenientNumber,
  amountCoupon: numberSchema,
});
export type RetailerCoupon = z.infer<typeof retailerCouponSchema>;

export const retailerReceiptSchema = z.object({
  documentType: lenientText,
  transactionBarcode: makeLenient(z.string().trim().regex(/^\d+$/)),
  transactionDateTime: lenientText,
  transactionDate: lenientText,
  warehouseNumber: lenientIdentifier,
  warehouseName: lenientText,
  transactionNumber: lenientIdentifier,
  invoiceNumber: lenientIdentifier,
  subTotal: lenientNumber,
  taxes: lenientNumber,
  total: lenientNumber,
  totalItemCount: makeLenient(numberSchema.pipe(z.int())),
  itemArray: lenientArray,
  couponArray: lenientArray,
});
export type RetailerHeader = Omit<
  z.infer<typeof retailerReceiptSchema>,
  'itemArray' | 'couponArray'
>;

const receiptListSchema = z
  .object({ receipts: z.array(z.unknown()) })
  .transform(({ receipts }) => receipts);

/** Unwraps the receipts of an export without validating them. */
export const retailerExportSchema = z.union([
  z.array(z.unknown()),
  z.object({ data: receiptListSchema }).transform(({ data }) => data),
  z
    .object({ data: z.object({ receiptsWithCounts: receiptListSchema }) })
    .transform(({ data }) => data.receiptsWithCounts),
  z
    .looseObject({ itemArray: z.array(z.unknown()) })
    .transform((receipt): unknown[] => [receipt]),
]);
