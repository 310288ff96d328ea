import { zip } from 'es-toolkit';
import { classifyRow, type Row } from './rows';

/** The longest printed name, that of a fee, wraps onto three rows. */
const MAX_CONTINUATION_ROW_COUNT = 3;

function joinRows(rows: Row[]): Row {
  return classifyRow(rows.map(row => row.text).join(' '));
}

/** On a row of its own, the items-sold count would be taken for an item number. */
function joinItemsSoldCount(rows: Row[]): Row[] {
  return rows.map((row, index) => {
    const previous = rows[index - 1];
    return previous?.type === 'itemsSoldLabel' && /^-?\d+$/.test(row.text)
      ? joinRows([previous, row])
      : row;
  });
}

/** Joins an item's number with the rows of its wrapped name, if an amount follows them. */
function joinWrappedNames(rows: Row[]): Row[] {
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

/** Row indexes of a label and of the amount that belongs to it. */
type Pair = [labelIndex: number, amountIndex: number];

/** Equal counts pair in order. Otherwise a cell was lost, and only neighbors pair. */
function pairIndexes(labelIndexes: number[], amountIndexes: number[]): Pair[] {
  if (labelIndexes.length === amountIndexes.length) {
    return zip(labelIndexes, amountIndexes);
  }
  const labels = new Set(labelIndexes);
  return amountIndexes
    .filter(index => labels.has(index - 1))
    .map(index => [index - 1, index]);
}

function findPairs(rows: Row[]): Pair[] {
  const pairGroups: Pair[][] = [];
  const labelIndexes: number[] = [];
  const amountIndexes: number[] = [];

  function closeGroup() {
    pairGroups.push(
      pairIndexes(labelIndexes.splice(0), amountIndexes.splice(0)),
    );
  }

  rows.forEach((row, index) => {
    // The name of such an item only ends like an amount, as in `READER -2.50`.
    const isItemAboveAmount =
      row.type === 'item' &&
      !row.cells.hasTaxFlag &&
      labelIndexes.length === 0 &&
      rows[index + 1]?.type === 'amount';
    if (
      row.type === 'itemLabel' ||
      row.type === 'totalLabel' ||
      isItemAboveAmount
    ) {
      labelIndexes.push(index);
    } else if (row.type === 'amount') {
      amountIndexes.push(index);
      if (amountIndexes.length >= labelIndexes.length) {
        closeGroup();
      }
    } else if (row.type !== 'text' && row.type !== 'quantity') {
      closeGroup();
    }
  });
  closeGroup();
  return pairGroups.flat();
}

/** Text recognition puts an amount on the next row, or a column of them after the names. */
function joinDetachedAmounts(rows: Row[]): Row[] {
  const amountIndexByLabelIndex = new Map(findPairs(rows));
  const pairedAmountIndexes = new Set(amountIndexByLabelIndex.values());
  return rows
    .map((row, index) => {
      const amountRow = rows[amountIndexByLabelIndex.get(index) ?? -1];
      return amountRow ? joinRows([row, amountRow]) : row;
    })
    .filter((_, index) => !pairedAmountIndexes.has(index));
}

/** Restores item and total rows whose cells are spread over several rows. */
export function joinFragments(rows: Row[]): Row[] {
  const contentRows = rows.filter(row => row.type !== 'decoration');
  return joinDetachedAmounts(joinWrappedNames(joinItemsSoldCount(contentRows)));
}
