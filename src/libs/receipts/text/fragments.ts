import { joinDetachedAmounts } from './detachedAmounts';
import { joinRows, type Row } from './rows';
import { joinWrappedNames } from './wrappedNames';

/** On a row of its own, the items-sold count would be taken for an item number. */
function joinItemsSoldCount(rows: Row[]): Row[] {
  return rows.map((row, index) => {
    const previous = rows[index - 1];
    return previous?.type === 'itemsSoldLabel' && /^-?\d+$/.test(row.text)
      ? joinRows([previous, row])
      : row;
  });
}

/** Restores item and total rows whose cells are spread over several rows. */
export function joinFragments(rows: Row[]): Row[] {
  const contentRows = rows.filter(row => row.type !== 'decoration');
  return joinDetachedAmounts(joinWrappedNames(joinItemsSoldCount(contentRows)));
}
