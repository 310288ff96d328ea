import { z } from 'zod';

/** The payload writes an absent value as "$undefined", and a leading "$" as "$$". */
function decodeValue(value: unknown): unknown {
  if (value === '$undefined' || value === null) {
    return undefined;
  }
  return typeof value === 'string'
    ? value.replace(/^\$\$/, '$').replace(/\s+/g, ' ').trim()
    : value;
}

const textSchema = z.preprocess(decodeValue, z.string().default(''));

function createListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z.preprocess(decodeValue, z.array(itemSchema).default([]));
}

const priceLabelSchema = z.object({
  prepend_text: textSchema,
  value: createListSchema(textSchema).transform(values =>
    values.filter(Boolean),
  ),
  add_currency: z.preprocess(decodeValue, z.boolean().default(true)),
  has_off: z.preprocess(decodeValue, z.boolean().default(false)),
  append_text: textSchema,
});
export type PriceLabel = z.infer<typeof priceLabelSchema>;

export const cardSchema = z.object({
  cardDescription: textSchema.pipe(z.string().min(1)),
  offerDetails: textSchema,
  itemNumber: textSchema,
  applicability: z.enum(['warehouse_online', 'warehouse_only', 'online_only']),
  validDatesOverride: textSchema,
  pricesOffCSObject: createListSchema(priceLabelSchema),
});
export type Card = z.infer<typeof cardSchema>;
