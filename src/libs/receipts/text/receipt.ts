import type { ReceiptParseResult } from '../../../types/parsing';
import type { ParsedReceipt } from '../../../types/receipt';
import { findWarnings } from '../warnings';
import { resolveIdentity } from './identity';
import { buildLines } from './lines';
import { hasStreetAddress } from './personalDetails';
import { isTotalRow, type Row } from './rows';
import { buildSourceText, isItemFragment } from './sourceText';
import { resolveTotals } from './totals';

/** Drops a title above the header, which may look like an item: `Dec 2026 $104.07`. */
function dropTitleRows(rows: Row[]): Row[] {
  const headerIndex = rows.findIndex(
    row =>
      row.type === 'identity' ||
      row.type === 'member' ||
      (row.type === 'item' && row.cells.isTableRow),
  );
  const rowsFromHeader = rows.slice(Math.max(headerIndex, 0));
  const hasHeaderAboveItems =
    rowsFromHeader.findIndex(row => row.type === 'item') > 0;
  return hasHeaderAboveItems ? rowsFromHeader : rows;
}

function canStartTable(row: Row): boolean {
  return row.type === 'itemLabel'
    ? isItemFragment(row.text)
    : ['item', 'quantity', 'textWithAmount'].includes(row.type);
}

/** The item table runs from the first row that looks like an item to the total below it. */
function splitAtTable(rows: Row[]) {
  const startIndex = rows.findIndex(canStartTable);
  if (startIndex === -1) {
    return { tableRows: [], trailingRows: [] };
  }
  const body = rows.slice(startIndex);
  const endIndex =
    [
      body.findIndex(row => isTotalRow(row, 'total')),
      body.findIndex(row => isTotalRow(row, 'tax')),
    ].find(index => index !== -1) ?? body.length;
  return {
    tableRows: body.slice(0, endIndex),
    trailingRows: body.slice(endIndex),
  };
}

function countUnparsedRows(tableRows: Row[], trailingRows: Row[]): number {
  const fragments = tableRows.filter(
    row =>
      row.type === 'amount' ||
      row.type === 'textWithAmount' ||
      (row.type === 'itemLabel' && !hasStreetAddress(row.text)),
  );
  const itemsBelowTotal = trailingRows.filter(
    row => row.type === 'item' && row.cells.isTableRow,
  );
  return fragments.length + itemsBelowTotal.length;
}

/** Builds one receipt from the rows of its segment. */
export function buildReceipt(
  rows: Row[],
  source: 'pdf' | 'text',
): ReceiptParseResult<ParsedReceipt> {
  const { tableRows, trailingRows } = splitAtTable(dropTitleRows(rows));
  const identity = resolveIdentity(
    rows.flatMap(row => (row.type === 'identity' ? [row.cells] : [])),
  );
  const totals = resolveTotals(
    rows.flatMap(row => (row.type === 'total' ? [row.cells] : [])),
  );
  if (
    !tableRows.some(row => row.type === 'item') &&
    !(identity.warehouseId && identity.transactionNumber)
  ) {
    return { status: 'failed', reason: 'notReceipt' };
  }
  if (!totals) {
    return { status: 'failed', reason: 'noTotal' };
  }

  const amounts = { ...totals, lines: buildLines(tableRows, totals.total < 0) };
  return {
    status: 'ok',
    receipt: {
      source,
      ...identity,
      ...amounts,
      itemsSoldCount:
        rows.filter(row => row.type === 'itemsSold').pop()?.count ?? null,
      warnings: findWarnings(
        amounts,
        countUnparsedRows(tableRows, trailingRows),
      ),
      sourceText: buildSourceText(rows, tableRows),
    },
  };
}
