import { zip } from 'es-toolkit';
import { joinRows, type Row } from './rows';
import { findTotalField } from './totals';

/** Row indexes of a label and of the amount that belongs to it. */
type Pair = [labelIndex: number, amountIndex: number];

/** Paper prints the total white on black, so it is the amount most often lost. */
function dropTotalLabel(rows: Row[], labelIndexes: number[]): number[] {
  const lastIndex = labelIndexes[labelIndexes.length - 1] ?? -1;
  const getField = (index: number) => findTotalField(rows[index]?.text ?? '');
  return getField(lastIndex - 1) === 'tax' && getField(lastIndex) === 'total'
    ? labelIndexes.slice(0, -1)
    : labelIndexes;
}

/**
 * Equal counts pair in order. Otherwise a cell was lost: a single amount pairs
 * with the label above it, and a column of amounts stays unparsed.
 */
function pairIndexes(labelIndexes: number[], amountIndexes: number[]): Pair[] {
  if (labelIndexes.length === amountIndexes.length) {
    return zip(labelIndexes, amountIndexes);
  }
  const labels = new Set(labelIndexes);
  const amounts = new Set(amountIndexes);
  return amountIndexes
    .filter(index => labels.has(index - 1) && !amounts.has(index + 1))
    .map(index => [index - 1, index]);
}

function findPairs(rows: Row[]): Pair[] {
  const pairGroups: Pair[][] = [];
  const labelIndexes: number[] = [];
  const amountIndexes: number[] = [];

  function closeGroup() {
    const labels = labelIndexes.splice(0);
    const amounts = amountIndexes.splice(0);
    const hasLostAmount = amounts.length < labels.length;
    pairGroups.push(
      pairIndexes(
        hasLostAmount ? dropTotalLabel(rows, labels) : labels,
        amounts,
      ),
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
export function joinDetachedAmounts(rows: Row[]): Row[] {
  const amountIndexByLabelIndex = new Map(findPairs(rows));
  const pairedAmountIndexes = new Set(amountIndexByLabelIndex.values());
  return rows
    .map((row, index) => {
      const amountRow = rows[amountIndexByLabelIndex.get(index) ?? -1];
      return amountRow ? joinRows([row, amountRow]) : row;
    })
    .filter((_, index) => !pairedAmountIndexes.has(index));
}
