import { compact } from 'es-toolkit';
import { classifyRow, joinRows, type Row } from './rows';

/** The longest printed name, that of a fee, wraps onto three rows. */
const MAX_CONTINUATION_ROW_COUNT = 3;
const BARE_ITEM_NUMBER = /^(?:[a-z] )?\d{4,8}$/i;
const NAME_WITH_LEADING_NUMBER = /^\d{1,3} [a-z]/i;
const FEE_NAME_ENDING = /[a-z]\/\d+$/i;

/** Below a bare item number, `3 BERRY` is a name and not item 3. */
function joinBareItemNumbers(rows: Row[]): Row[] {
  const joined: Row[] = [];
  for (const row of rows) {
    const isName =
      NAME_WITH_LEADING_NUMBER.test(row.text) &&
      BARE_ITEM_NUMBER.test(joined[joined.length - 1]?.text ?? '');
    joined.push(isName ? joinRows([...joined.splice(-1), row]) : row);
  }
  return joined;
}

/** Null unless the outer two of three rows are parts of the middle row's name. */
function joinCenteredName([above, row, below]: Row[]): Row | null {
  if (
    above?.type !== 'text' ||
    row?.type !== 'item' ||
    below?.type !== 'text'
  ) {
    return null;
  }
  const { number, name } = row.cells;
  if (name !== '' && !FEE_NAME_ENDING.test(below.text)) {
    return null;
  }
  const label = compact([number, name]).join(' ');
  const fullLabel = compact([number, above.text, name, below.text]).join(' ');
  return classifyRow(row.text.replace(label, () => fullLabel));
}

/** Text exported from a PDF by position has a wrapped name above and below its row. */
function joinCenteredNames(rows: Row[]): Row[] {
  const joined: Row[] = [];
  for (const row of rows) {
    joined.push(row);
    const itemRow = joinCenteredName(joined.slice(-3));
    if (itemRow) {
      joined.splice(-3, 3, itemRow);
    }
  }
  return joined;
}

/** Joins an item's number with the rows of its wrapped name, if an amount follows them. */
function joinContinuationRows(rows: Row[]): Row[] {
  const joined: Row[] = [];
  let labelIndex: number | null = null;

  for (const row of rows) {
    const wrappedRows =
      labelIndex !== null &&
      joined.length - labelIndex <= MAX_CONTINUATION_ROW_COUNT + 1 &&
      (row.type === 'textWithAmount' || row.type === 'amount')
        ? joined.splice(labelIndex)
        : [];
    if (wrappedRows.length === 0) {
      joined.push(row);
    } else if (row.type === 'amount') {
      joined.push(joinRows(wrappedRows), row);
    } else {
      joined.push(joinRows([...wrappedRows, row]));
    }
    if (row.type !== 'text') {
      labelIndex = row.type === 'itemLabel' ? joined.length - 1 : null;
    }
  }
  return joined;
}

export function joinWrappedNames(rows: Row[]): Row[] {
  return joinContinuationRows(joinCenteredNames(joinBareItemNumbers(rows)));
}
