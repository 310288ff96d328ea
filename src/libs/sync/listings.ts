import type { NewReceipt } from '../../types/receipt';
import type { ReceiptListing } from '../../types/sync';
import { retailerReceiptSchema } from '../receipts/retailer/schema';
import { parseRetailerReceipt } from '../receipts/retailerParser';

export interface ListEntry {
  listing: ReceiptListing;
  /** The receipt without its lines, or null if the entry lacks a key field. */
  header: NewReceipt | null;
}

function parseReceipt(json: unknown): NewReceipt | null {
  const result = parseRetailerReceipt(json, 'sync');
  return result.status === 'ok' ? result.receipt : null;
}

export function parseListEntry(json: unknown): ListEntry {
  const { data: fields } = retailerReceiptSchema.safeParse(json);
  const header = parseReceipt(json);
  return {
    header,
    listing: {
      barcode: fields?.transactionBarcode ?? null,
      isFuel: /fuel/i.test(fields?.documentType ?? ''),
      purchaseDate: header?.purchaseDate ?? null,
      total: header?.total ?? null,
    },
  };
}

/**
 * Returns null for an unreadable detail. That includes one whose lines are
 * missing, because an archived receipt can never be completed later.
 */
export function parseDetail(
  json: unknown,
  listing: ReceiptListing,
): NewReceipt | null {
  const receipt = parseReceipt(json);
  if (!receipt || receipt.lines.length > 0) {
    return receipt;
  }
  const hasNoPurchases =
    receipt.subtotal === 0 && receipt.total === listing.total;
  return hasNoPurchases ? receipt : null;
}
