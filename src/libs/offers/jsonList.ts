import { attempt, isNotNil } from 'es-toolkit';
import { z } from 'zod';
import type { ListingParseResult } from '../../types/catalog';
import { channelSchema, type Listing } from '../../types/offer';
import { localDateSchema } from '../../types/primitives';
import { normalizeNumber } from '../text';
import { parseValidRows } from '../validRows';
import { parseUsDate, US_DATE } from './usDate';

/** Reads a missing, null or blank value as null. */
function allowAbsent<Output>(schema: z.ZodType<Output>) {
  const blankSchema = z.string().trim().length(0).nullish();
  return z
    .union([blankSchema.transform(() => null), schema])
    .optional()
    .transform(value => value ?? null);
}

const digitsSchema = z
  .union([z.int().transform(String), z.string()])
  .pipe(z.string().trim().regex(/^\d+$/));

/** Cents or a limit. Exports write 0 for "none", so 0 is never a price. */
const amountSchema = allowAbsent(
  digitsSchema
    .transform(Number)
    .pipe(z.int())
    .transform(amount => amount || null),
);

const textSchema = z.string().trim().min(1);

/** A timestamp counts as the day written in it, whatever its offset. */
const dateSchema = z
  .union([
    textSchema.regex(new RegExp(`^${US_DATE}$`)).transform(parseUsDate),
    textSchema.transform(text => text.replace(/[T ]\d{2}:\d{2}.*$/, '')),
  ])
  .pipe(localDateSchema);

/** "Warehouse", "warehouse_online", "online_only" or ["warehouse", "weekly"]. */
const channelsSchema = z
  .union([z.string(), z.array(z.string()).transform(String)])
  .transform(text => text.toLowerCase().match(/[a-z]+/g) ?? [])
  .transform(words => words.filter(word => word !== 'only' && word !== 'and'))
  .pipe(z.array(channelSchema).min(1));

const rowSchema = z
  .object({
    itemNumber: allowAbsent(digitsSchema.transform(normalizeNumber)),
    name: textSchema,
    channel: channelsSchema,
    offerPrice: amountSchema,
    discount: amountSchema,
    dealText: allowAbsent(textSchema),
    limit: amountSchema,
    validFrom: dateSchema,
    validTo: dateSchema,
    region: allowAbsent(textSchema),
  })
  .refine(row => row.validFrom <= row.validTo)
  .refine(row => [row.offerPrice, row.discount, row.dealText].some(isNotNil))
  .transform(({ channel, ...row }): Listing => ({ ...row, channels: channel }));

const listSchema = z.union([
  z.array(z.unknown()),
  z.object({ offers: z.array(z.unknown()) }).transform(body => body.offers),
]);

const pricedRowSchema = z.object({ offerPrice: z.number() });

/** In a list written in dollars, the whole amounts would pass as cents. */
function isWrittenInDollars(rows: unknown[]): boolean {
  const prices = rows.flatMap(
    row => pricedRowSchema.safeParse(row).data?.offerPrice || [],
  );
  const fractionalPrices = prices.filter(price => !Number.isInteger(price));
  return fractionalPrices.length > prices.length / 2;
}

/** Parses a list of offers, bare or as `{"offers": [...]}`, with money in cents. */
export function parseJsonList(body: string): ListingParseResult {
  const [, json] = attempt((): unknown => JSON.parse(body));
  const rows = listSchema.safeParse(json).data;
  if (!rows || isWrittenInDollars(rows)) {
    return { status: 'failure', failure: 'malformed' };
  }
  const listings = parseValidRows(rows, rowSchema);
  const droppedCount = rows.length - listings.length;
  return { status: 'success', listings, droppedCount };
}
