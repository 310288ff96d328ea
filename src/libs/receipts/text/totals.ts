import { sumBy, uniqBy } from 'es-toolkit';
import type { Cents } from '../../../types/primitives';
import { LABELED_AMOUNT, parseAmount } from './amounts';

const labelPatterns = [
  ['subtotal', /^sub[ -]?total$/i],
  [
    'tax',
    /^(?:(?:sales|state|county|city|local) )?(?:tax(?:es)?|[ghpq]st)(?: \(?[\d.]+ ?%\)?)?$/i,
  ],
  ['total', /^(?:(?:grand|receipt) )?total(?: paid| due| amount)?$/i],
  ['totalTax', /^total tax$/i],
  ['savings', /^(?:instant|total) savings$/i],
] as const;

type TotalField = (typeof labelPatterns)[number][0];

export interface TotalCells {
  field: TotalField;
  label: string;
  amount: Cents;
}

const DECORATION = /^[*\-= ]+|[:=.,; ]+$| -$/g;
const TOTAL_ROW = new RegExp(`^(.*?[ :=,;])(${LABELED_AMOUNT})$`);
/** Text recognition reads `95.97` as `95197`, so a bare integer needs a colon. */
const UNLABELED_INTEGER = /[a-z] [1-9]\d*$/i;
const MAX_TAX_RATE = 0.2;

export function findTotalField(label: string): TotalField | undefined {
  const words = label.trim().replace(DECORATION, '');
  return labelPatterns.find(([, pattern]) => pattern.test(words))?.[0];
}

export function parseTotalRow(text: string): TotalCells | null {
  const [, label = '', amount] = TOTAL_ROW.exec(text) ?? [];
  const field = findTotalField(label);
  return field && amount && !UNLABELED_INTEGER.test(text)
    ? { field, label, amount: parseAmount(amount) }
    : null;
}

/** Sums distinct taxes. Rows after the total only repeat or itemize them. */
function findTax(rows: TotalCells[]): Cents | undefined {
  const totalIndex = rows.findIndex(row => row.field === 'total');
  const taxRows = rows.filter(row => row.field === 'tax');
  const rowsAboveTotal = rows
    .slice(0, Math.max(totalIndex, 0))
    .filter(row => row.field === 'tax');
  if (rowsAboveTotal.length > 0) {
    const latestRows = uniqBy(rowsAboveTotal.reverse(), row => row.label);
    return sumBy(latestRows, row => row.amount);
  }
  return (taxRows[0] ?? rows.find(row => row.field === 'totalTax'))?.amount;
}

function isPlausibleTax(tax: Cents, subtotal: Cents): boolean {
  const rate = tax / subtotal;
  return tax === 0 || (rate > 0 && rate <= MAX_TAX_RATE);
}

function inferTax(subtotal: Cents, total: Cents): Cents {
  return isPlausibleTax(total - subtotal, subtotal) ? total - subtotal : 0;
}

/** Derives a missing amount from the other two. Null if the total stays unknown. */
export function resolveTotals(rows: TotalCells[]) {
  // A cashier can ring up more items after a first subtotal.
  const subtotal = rows.filter(row => row.field === 'subtotal').pop()?.amount;
  const total = rows.find(row => row.field === 'total')?.amount;
  const tax = findTax(rows);

  if (total === undefined) {
    // No warning can reveal a misplaced amount in a derived total.
    return subtotal === undefined ||
      tax === undefined ||
      !isPlausibleTax(tax, subtotal)
      ? null
      : { subtotal, tax, total: subtotal + tax };
  }
  return subtotal === undefined
    ? { subtotal: total - (tax ?? 0), tax: tax ?? 0, total }
    : { subtotal, tax: tax ?? inferTax(subtotal, total), total };
}
