import { uniqBy } from 'es-toolkit';
import {
  originsByTrust,
  type Identity,
  type IdentityCells,
} from './identityRow';

/** Unlabeled dates that disagree are not guessed at: the preview asks instead. */
function dropConflictingDates(rows: IdentityCells[]): IdentityCells[] {
  const bareDates = rows.filter(row => row.origin === 'bareDate');
  return uniqBy(bareDates, row => row.fields.purchaseDate).length > 1
    ? rows.filter(row => row.origin !== 'bareDate')
    : rows;
}

/** Takes each field from the most trusted row that states it. */
export function resolveIdentity(rows: IdentityCells[]): Identity {
  const usableRows = dropConflictingDates(rows);
  const candidates = originsByTrust.flatMap(origin =>
    usableRows.filter(row => row.origin === origin).map(row => row.fields),
  );

  function findField(name: keyof Identity, sources = candidates) {
    return sources.find(fields => fields[name])?.[name] ?? null;
  }

  /** The candidates that do not contradict the chosen value of `name`. */
  function filterConsistent(name: keyof Identity) {
    const value = findField(name);
    return candidates.filter(fields => !fields[name] || fields[name] === value);
  }

  return {
    warehouseId: findField('warehouseId'),
    warehouseName:
      findField('warehouseName', filterConsistent('warehouseId')) ?? '',
    purchaseDate: findField('purchaseDate'),
    purchaseTime: findField('purchaseTime', filterConsistent('purchaseDate')),
    transactionNumber: findField('transactionNumber'),
    barcode: findField('barcode'),
  };
}
