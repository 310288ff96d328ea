import type {
  DocumentParseResult,
  ParseFailureReason,
} from '../../../types/parsing';
import { combineResults } from '../documentResult';
import { joinFragments } from './fragments';
import { splitIntoRows } from './normalize';
import { buildReceipt } from './receipt';
import { classifyRow, type Row } from './rows';
import { splitIntoSegments } from './segments';

/** Too few samples of these layouts exist to parse them safely. */
const unsupportedLayouts: { reason: ParseFailureReason; markers: RegExp[] }[] =
  [
    {
      reason: 'onlineOrder',
      markers: [/\border (?:details|number)\b/i, /\border total\b/i],
    },
    {
      reason: 'gasReceipt',
      markers: [/\b(?:pump|gallons)\b/i, /\btotal sale\b/i],
    },
  ];

function findUnsupportedLayout(rows: Row[]) {
  const textOutsideTable = rows
    .filter(row => row.type !== 'item')
    .map(row => row.text)
    .join(' ');
  return unsupportedLayouts.find(({ markers }) =>
    markers.every(marker => marker.test(textOutsideTable)),
  );
}

function isBareDate(row: Row): boolean {
  return row.type === 'identity' && row.cells.origin === 'bareDate';
}

/** Parses every receipt in `text`, which has one printed row per line. */
export function parseDocument(
  text: string,
  source: 'pdf' | 'text',
): DocumentParseResult {
  const rows = splitIntoRows(text)
    .map(classifyRow)
    // In a PDF, a date on its own is the browser's print date, in any locale.
    .filter(row => source !== 'pdf' || !isBareDate(row));
  const unsupportedLayout = findUnsupportedLayout(rows);
  if (unsupportedLayout) {
    return { status: 'failed', reason: unsupportedLayout.reason };
  }
  return combineResults(
    splitIntoSegments(joinFragments(rows)).map(segment =>
      buildReceipt(segment, source),
    ),
  );
}
