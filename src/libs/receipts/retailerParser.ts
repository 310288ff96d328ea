import type {
  DocumentParseResult,
  ReceiptParseResult,
} from '../../types/parsing';
import type { NewReceipt } from '../../types/receipt';
import { convertDollarsToCents } from '../money';
import { parseValidRows } from '../validRows';
import { parseBarcodeFields } from './barcodeFields';
import { parseLeadingDateTime } from './dateParsing';
import { combineResults } from './documentResult';
import {
  appendMissingCoupons,
  buildItemLines,
  GAS_DEPARTMENT,
} from './retailer/lines';
import {
  retailerCouponSchema,
  retailerExportSchema,
  retailerItemSchema,
  retailerReceiptSchema,
  type RetailerHeader,
} from './retailer/schema';
import { buildSourceText } from './retailer/sourceText';
import { findWarnings } from './warnings';

/** Null if neither the fields nor the barcode state the warehouse and the date. */
function resolveIdentity(header: RetailerHeader, isGas: boolean) {
  const barcode = parseBarcodeFields(header.transactionBarcode ?? '');
  const dateTime =
    parseLeadingDateTime(header.transactionDateTime ?? '') ??
    parseLeadingDateTime(header.transactionDate ?? '');
  const warehouseId = header.warehouseNumber ?? barcode?.warehouseId;
  const purchaseDate = barcode?.purchaseDate ?? dateTime?.date;
  if (!warehouseId || !purchaseDate) {
    return null;
  }
  const transactionNumber = isGas
    ? header.invoiceNumber ?? barcode?.invoiceNumber
    : barcode?.transactionNumber ?? header.transactionNumber;
  return {
    warehouseId,
    warehouseName: header.warehouseName ?? '',
    purchaseDate,
    purchaseTime: barcode?.purchaseTime ?? dateTime?.time ?? null,
    transactionNumber: transactionNumber ?? null,
    barcode: header.transactionBarcode,
  };
}

/** Derives a missing amount from the other two. Null if the total stays unknown. */
function resolveTotals({ subTotal, taxes, total }: RetailerHeader) {
  const totalDollars =
    total ?? (subTotal === null || taxes === null ? null : subTotal + taxes);
  if (totalDollars === null) {
    return null;
  }
  const subtotalDollars = subTotal ?? totalDollars - (taxes ?? 0);
  return {
    subtotal: convertDollarsToCents(subtotalDollars),
    tax: convertDollarsToCents(taxes ?? totalDollars - subtotalDollars),
    total: convertDollarsToCents(totalDollars),
  };
}

/** Parses one receipt of the retailer's JSON. A malformed line becomes a warning. */
export function parseRetailerReceipt(
  json: unknown,
  source: 'json' | 'sync',
): ReceiptParseResult {
  const { data } = retailerReceiptSchema.safeParse(json);
  if (!data) {
    return { status: 'failed', reason: 'notReceipt' };
  }
  const { itemArray, couponArray, ...header } = data;
  const items = parseValidRows(itemArray ?? [], retailerItemSchema);
  const coupons = parseValidRows(couponArray ?? [], retailerCouponSchema);
  const isGas = header.documentType
    ? /fuel/i.test(header.documentType)
    : items.some(item => item.itemDepartmentNumber === GAS_DEPARTMENT);
  const identity = resolveIdentity(header, isGas);
  const totals = resolveTotals(header);
  if (!identity || !totals) {
    return { status: 'failed', reason: identity ? 'noTotal' : 'notReceipt' };
  }

  const itemLines = buildItemLines(items, {
    isGas,
    isReturn: totals.total < 0,
  });
  const lines = appendMissingCoupons(itemLines, coupons, totals.subtotal);
  const unparsedRowCount = (itemArray?.length ?? 0) - items.length;
  return {
    status: 'ok',
    receipt: {
      source,
      ...identity,
      ...totals,
      itemsSoldCount: header.totalItemCount,
      lines,
      warnings: findWarnings({ ...totals, lines }, unparsedRowCount),
      sourceText: buildSourceText(header, items, coupons),
    },
  };
}

/** The unvalidated receipts of an export; empty if `json` has no known wrapper. */
export function unwrapRetailerExport(json: unknown): unknown[] {
  return retailerExportSchema.safeParse(json).data ?? [];
}

export function parseRetailerExport(
  json: unknown,
): DocumentParseResult<NewReceipt> {
  return combineResults(
    unwrapRetailerExport(json).map(receipt =>
      parseRetailerReceipt(receipt, 'json'),
    ),
  );
}
