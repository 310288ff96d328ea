import {
  computeTotals,
  formatPrintedAmount,
  listFooterFields,
  personalDetails,
  type SampleLine,
  type SampleReceipt,
} from '../sampleReceipt';

/** One `[label, amount]` pair per unit. */
function createUnitRows(line: SampleLine): string[][] {
  const number =
    line.kind === 'coupon' ? line.number.padStart(10, '0') : line.number;
  const letter = line.kind === 'product' && !line.isTaxed ? 'E' : ' ';
  const amount = formatPrintedAmount(line.lineTotal / line.quantity);
  const flag = line.lineTotal < 0 ? 'A' : ' A';
  return Array.from({ length: line.quantity }, () => [
    `${letter} ${number.padStart(8)} ${line.name}`,
    line.isTaxed ? amount + flag : amount,
  ]);
}

/** A paper receipt after text recognition, which may put amounts on the next line. */
export function renderPaperText(
  receipt: SampleReceipt,
  amountSeparator: ' ' | '\n' = ' ',
): string {
  const { subtotal, tax, total, itemsSoldCount } = computeTotals(receipt);
  const tableRows = [
    ...receipt.lines.flatMap(createUnitRows),
    ['SUBTOTAL', formatPrintedAmount(subtotal)],
    ['TAX', formatPrintedAmount(tax)],
    ['**** TOTAL', formatPrintedAmount(total)],
  ].map(cells => cells.join(amountSeparator));
  return [
    `${receipt.warehouseName} #${receipt.warehouseId}`,
    personalDetails.street,
    personalDetails.city,
    `Member ${personalDetails.memberNumber}`,
    '***********Bottom of Basket***********',
    ...tableRows.slice(0, 1),
    '***********BOB Count 1***********',
    ...tableRows.slice(1),
    `${personalDetails.card} CHIP Read`,
    `Seq# 12044 App#: ${personalDetails.approvalCode}`,
    'Tran ID#: 334100012044',
    `VISA${amountSeparator}${formatPrintedAmount(total)}`,
    `TOTAL NUMBER OF ITEMS SOLD = ${itemsSoldCount}`,
    listFooterFields(receipt).join(' '),
    `OP#: 20 Name: ${personalDetails.cashier}`,
  ].join('\n');
}
