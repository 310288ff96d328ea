import type { PdfTextItem } from '../../types/device/pdfText';
import type { DocumentParseResult } from '../../types/parsing';
import { parseDocument } from './text/document';

// Distances are in font heights, because scale and paper size vary.
const BASELINE_TOLERANCE = 0.4;
const MAX_CELL_RISE = 2.5;
const MAX_GAP_WITHIN_WORD = 0.02;

interface PdfRow {
  text: string;
  firstItem: PdfTextItem;
  lastItem: PdfTextItem;
  /** How far the row's highest item lies above the baseline of `firstItem`. */
  rise: number;
}

/**
 * Cells are centered vertically, so a wrapped name starts above the row's
 * baseline and ends equally far below it.
 */
function isInRow(item: PdfTextItem, { firstItem, rise }: PdfRow): boolean {
  const offset = item.y - firstItem.y;
  return (
    item.x > firstItem.x &&
    offset <= MAX_CELL_RISE * firstItem.height &&
    offset >= -rise - BASELINE_TOLERANCE * firstItem.height
  );
}

function isSameWord(previous: PdfTextItem, item: PdfTextItem): boolean {
  const gap = item.x - (previous.x + previous.width);
  const isWrapped = item.y < previous.y && item.x <= previous.x;
  return isWrapped
    ? /\w-$/.test(previous.text)
    : item.y === previous.y &&
        Math.abs(gap) < MAX_GAP_WITHIN_WORD * item.height;
}

/** Groups a page's items in stream order; sorting by `y` would split wrapped rows. */
function groupIntoRows(items: PdfTextItem[]): string[] {
  const rows: PdfRow[] = [];
  for (const item of items.filter(({ text }) => text.trim() !== '')) {
    const row = rows[rows.length - 1];
    if (row && isInRow(item, row)) {
      row.text += isSameWord(row.lastItem, item) ? item.text : ` ${item.text}`;
      row.lastItem = item;
      row.rise = Math.max(row.rise, item.y - row.firstItem.y);
    } else {
      rows.push({ text: item.text, firstItem: item, lastItem: item, rise: 0 });
    }
  }
  return rows.map(row => row.text);
}

/** Parses a PDF printed from the website's order history. */
export function parseReceiptPdf(pages: PdfTextItem[][]): DocumentParseResult {
  const rows = pages.flatMap(groupIntoRows);
  return rows.length === 0
    ? { status: 'failed', reason: 'noText' }
    : parseDocument(rows.join('\n'), 'pdf');
}
