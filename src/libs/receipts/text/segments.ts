import type { IdentityCells } from './identityRow';
import { isTotalRow, type Row } from './rows';

interface Segment {
  statedFields: Set<string>;
  hasFooter: boolean;
  hasItems: boolean;
  hasTotals: boolean;
  /** True once a total has followed the items. */
  isClosed: boolean;
}

function listStatedFields({ fields }: IdentityCells): string[] {
  return Object.entries(fields).flatMap(([name, value]) =>
    value ? [name] : [],
  );
}

/** Whether a row below the totals heads the next receipt or ends this one. */
function isNextHeader(cells: IdentityCells, segment: Segment): boolean {
  switch (cells.origin) {
    case 'heading':
      return true;
    case 'footer':
      return false;
    case 'barcode':
      return segment.statedFields.has('barcode');
    default:
      return (
        segment.hasFooter ||
        listStatedFields(cells).some(name => segment.statedFields.has(name))
      );
  }
}

function isReceiptTotal(row: Row): boolean {
  return isTotalRow(row, 'subtotal', 'total');
}

/** The index of the first row of the receipt after the one at `startIndex`. */
function findSegmentEnd(
  rows: Row[],
  startIndex: number,
  lastTotalIndex: number,
): number {
  const segment: Segment = {
    statedFields: new Set(),
    hasFooter: false,
    hasItems: false,
    hasTotals: false,
    isClosed: false,
  };
  let headerIndex: number | null = null;

  for (let index = startIndex, row; (row = rows[index]); index += 1) {
    if (row.type === 'identity') {
      if (segment.hasTotals && isNextHeader(row.cells, segment)) {
        headerIndex ??= index;
      }
      listStatedFields(row.cells).forEach(name =>
        segment.statedFields.add(name),
      );
      segment.hasFooter ||= row.cells.origin === 'footer';
    } else if (row.type === 'item' || isReceiptTotal(row)) {
      if (headerIndex !== null) {
        return headerIndex;
      }
      if (row.type === 'item' && segment.isClosed && index < lastTotalIndex) {
        return rows[index - 1]?.type === 'quantity' ? index - 1 : index;
      }
      segment.hasItems ||= row.type === 'item';
      segment.hasTotals ||= isReceiptTotal(row);
      segment.isClosed ||= segment.hasItems && isTotalRow(row, 'total');
    }
  }
  return rows.length;
}

/** Splits the rows of a document into one segment per receipt. */
export function splitIntoSegments(rows: Row[]): Row[][] {
  const lastTotalIndex = rows.map(isReceiptTotal).lastIndexOf(true);
  const segments: Row[][] = [];
  let startIndex = 0;
  while (startIndex < rows.length) {
    const endIndex = findSegmentEnd(rows, startIndex, lastTotalIndex);
    segments.push(rows.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return segments;
}
