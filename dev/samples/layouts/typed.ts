import { formatFullDate } from '../../../src/libs/dateFormat';
import { formatMoney } from '../../../src/libs/money';
import {
  computeTotals,
  type SampleLine,
  type SampleReceipt,
} from '../sampleReceipt';

function formatLine({ number, name, quantity, lineTotal }: SampleLine): string {
  const count = quantity > 1 ? ` qty ${quantity}` : '';
  return `${number} ${name}${count} ${formatMoney(lineTotal)}`;
}

export function renderTypedText(receipt: SampleReceipt): string {
  const { subtotal, tax, total } = computeTotals(receipt);
  return [
    `Warehouse: ${receipt.warehouseName} #${receipt.warehouseId}`,
    `Date: ${formatFullDate(receipt.date)}`,
    `Transaction: ${receipt.transaction}`,
    '',
    ...receipt.lines.map(formatLine),
    '',
    `Subtotal: ${formatMoney(subtotal)}`,
    `Tax: ${formatMoney(tax)}`,
    `Total: ${formatMoney(total)}`,
  ].join('\n');
}
