import { sumBy } from 'es-toolkit';
import type { ParsedReceipt, ParseWarning } from '../../types/receipt';

const TOLERANCE_CENTS = 1;

type Amounts = Pick<ParsedReceipt, 'lines' | 'subtotal' | 'tax' | 'total'>;

export function findWarnings(
  { lines, subtotal, tax, total }: Amounts,
  unparsedRowCount: number,
): ParseWarning[] {
  const warnings: ParseWarning[] = [];
  const lineSum = sumBy(lines, line => line.lineTotal);
  if (Math.abs(lineSum - subtotal) > TOLERANCE_CENTS) {
    warnings.push({ type: 'subtotalMismatch', lineSum });
  }
  if (Math.abs(subtotal + tax - total) > TOLERANCE_CENTS) {
    warnings.push({ type: 'totalMismatch' });
  }
  if (unparsedRowCount > 0) {
    warnings.push({ type: 'unparsedRows', rowCount: unparsedRowCount });
  }
  return warnings;
}
