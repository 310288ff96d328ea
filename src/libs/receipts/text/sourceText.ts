import type { Identity } from './identityRow';
import {
  hasStreetAddress,
  isPaymentOrPersonRow,
  maskAccountNumbers,
} from './personalDetails';
import type { Row } from './rows';

/** Part of an amount, or a leading number too long for a street address. */
const ITEM_EVIDENCE = /\d[.,]\d(?!\d\d)|^(?:[a-z] )?\d{6,8}\b/i;

export function isItemFragment(text: string): boolean {
  return (
    ITEM_EVIDENCE.test(text) &&
    !hasStreetAddress(text) &&
    !isPaymentOrPersonRow(text)
  );
}

/** A labeled row is free text, so only the values parsed from it are kept. */
function formatLabeledFields(fields: Partial<Identity>): string[] {
  const warehouse = [
    fields.warehouseName,
    fields.warehouseId && `#${fields.warehouseId}`,
  ];
  return [
    ['Warehouse', warehouse.filter(Boolean).join(' ')],
    ['Date', fields.purchaseDate],
    ['Time', fields.purchaseTime],
    ['Transaction', fields.transactionNumber],
  ].flatMap(([label, value]) => (value ? [`${label}: ${value}`] : []));
}

function getSafeText(row: Row, tableRows: Set<Row>): string[] {
  switch (row.type) {
    case 'identity':
      return row.cells.origin === 'label'
        ? formatLabeledFields(row.cells.fields)
        : [row.text];
    case 'quantity':
    case 'total':
    case 'itemsSold':
      return [row.text];
    case 'item':
      return tableRows.has(row) ? [maskAccountNumbers(row.text)] : [];
    case 'itemLabel':
    case 'amount':
    case 'textWithAmount':
      return tableRows.has(row) && isItemFragment(row.text)
        ? [maskAccountNumbers(row.text)]
        : [];
    default:
      return [];
  }
}

/**
 * The text to store with a receipt. It is an allowlist: recognized rows, and
 * the rows of `tableRows` that look like an item but could not be parsed.
 */
export function buildSourceText(rows: Row[], tableRows: Row[]): string {
  const tableRowSet = new Set(tableRows);
  return rows.flatMap(row => getSafeText(row, tableRowSet)).join('\n');
}
