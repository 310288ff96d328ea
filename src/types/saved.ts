import { z } from 'zod';
import { barcodeSchema } from './barcode';
import { itemNumberSchema, timestampSchema } from './primitives';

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
