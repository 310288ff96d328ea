import type { IdentityCells } from './identityRow';
import { isTotalRow, type Row } from './rows';

const IDENTIFYING_FIELDS = [
  'warehouseId',
  'purchaseDate',
  'transactionNumber',
  'barcode',
] as const;

/** What the rows of one receipt have shown so far. */
interface Segment {
  fields: IdentityCells['fields'];
  hasConflictingField: boolean;
  hasFooter: boolean;
  hasItems: boolean;
  hasSubtotal: boolean;
  hasTotal: boolean;
  hasTotalBelowItems: boolean;
}

function recordRow(segment: Segment, row: Row): void {
  if (row.type === 'identity') {
    const { origin, fields } = row.cells;
    for (const name of IDENTIFYING_FIELDS.filter(field => fields[field])) {
      segment.fields[name] ??= fields[name];
      segment.hasConflictingField ||=
        segment.hasItems && segment.fields[name] !== fields[name];
    }
    segment.hasFooter ||= origin === 'footer';
  }
  segment.hasItems ||= row.type === 'item';
  segment.hasSubtotal ||= isTotalRow(row, 'subtotal');
  segment.hasTotal ||= isTotalRow(row, 'total');
  segment.hasTotalBelowItems ||= segment.hasItems && isTotalRow(row, 'total');
}

/** Whether a row below the items could head the next receipt rather than end this one. */
function canBeNextHeader({ origin, fields }: IdentityCells, segment: Segment) {
  switch (origin) {
    case 'heading':
      return true;
    case 'footer':
      return false;
    case 'barcode':
      return Boolean(segment.fields.barcode);
    default:
      return (
        segment.hasFooter ||
        IDENTIFYING_FIELDS.some(name => fields[name] && segment.fields[name])
      );
  }
}

/** Whether `row`, which follows a possible header, cannot belong to `segment`. */
function isNextBody(row: Row, segment: Segment): boolean {
  const { hasSubtotal, hasTotal, hasConflictingField } = segment;
  return (
    (row.type === 'item' && (hasSubtotal || hasTotal || hasConflictingField)) ||
    (isTotalRow(row, 'subtotal') && hasSubtotal) ||
    (isTotalRow(row, 'total') && hasTotal)
  );
}

/** The index of the first row of the receipt after the one at `startIndex`. */
function findSegmentEnd(
  rows: Row[],
  startIndex: number,
  lastTotalIndex: number,
): number {
  const segment: Segment = {
    fields: {},
    hasConflictingField: false,
    hasFooter: false,
    hasItems: false,
    hasSubtotal: false,
    hasTotal: false,
    hasTotalBelowItems: false,
  };
  let headerIndex: number | null = null;

  for (let index = startIndex; index < rows.length; index += 1) {
    const row = rows[index] as Row;
    const hasBody = segment.hasItems || segment.hasTotal;
    if (
      row.type === 'identity' &&
      hasBody &&
      canBeNextHeader(row.cells, segment)
    ) {
      headerIndex ??= index;
    }
    if (headerIndex !== null && isNextBody(row, segment)) {
      return headerIndex;
    }
    // A pasted table has no header.
    if (
      row.type === 'item' &&
      segment.hasTotalBelowItems &&
      index < lastTotalIndex
    ) {
      return rows[index - 1]?.type === 'quantity' ? index - 1 : index;
    }
    recordRow(segment, row);
  }
  return rows.length;
}

/** Splits the rows of a document into one segment per receipt. */
export function splitIntoSegments(rows: Row[]): Row[][] {
  const lastTotalIndex = rows
    .map(row => isTotalRow(row, 'subtotal', 'total'))
    .lastIndexOf(true);
  const segments: Row[][] = [];
  let startIndex = 0;
  while (startIndex < rows.length) {
    const endIndex = findSegmentEnd(rows, startIndex, lastTotalIndex);
    segments.push(rows.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return segments;
}
