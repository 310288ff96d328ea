import type { ParsedReceipt, ParseWarning } from '../../types/receipt';
import { formatMoney } from '../money';
import { formatCount } from '../text';

export function describeWarning(
  warning: ParseWarning,
  { subtotal, tax, total }: Pick<ParsedReceipt, 'subtotal' | 'tax' | 'total'>,
): string {
  switch (warning.type) {
    case 'subtotalMismatch': {
      const actual = formatMoney(warning.lineSum);
      const expected = formatMoney(subtotal);
      return `The lines add up to ${actual}, but the subtotal says ${expected}.`;
    }
    case 'totalMismatch': {
      const actual = formatMoney(subtotal + tax);
      const expected = formatMoney(total);
      return `Subtotal plus tax comes to ${actual}, but the total says ${expected}.`;
    }
    case 'unparsedRows':
      return `${formatCount(warning.rowCount, 'row')} couldn't be read.`;
  }
}
