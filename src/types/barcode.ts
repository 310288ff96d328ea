import { z } from 'zod';

export const symbologySchema = z.enum([
  'upcA',
  'upcE',
  'ean8',
  'ean13',
  'code39',
  'code128',
  'itf',
]);
export type Symbology = z.infer<typeof symbologySchema>;

export const barcodeSchema = z.object({
  symbology: symbologySchema,
  /** The encoded characters, with leading zeros and any check digit. */
  value: z.string().min(1),
});
export type Barcode = z.infer<typeof barcodeSchema>;

export interface DisplayedBarcode extends Barcode {
  /** Shown below the bars in place of `value`. */
  caption?: string;
}
