import {
  computeTotals,
  formatBarcode,
  formatPrintedAmount,
  listFooterFields,
  personalDetails,
  type SampleLine,
  type SampleReceipt,
} from '../sampleReceipt';

type TableRow = [letter: string, number: string, name: string, amount: string];

function createItemRows(line: SampleLine): TableRow[] {
  const amount = formatPrintedAmount(line.lineTotal);
  if (line.kind !== 'product') {
    return [['', line.number, line.name, amount]];
  }
  const itemRow: TableRow = line.isTaxed
    ? ['', line.number, line.name, `${amount} Y`]
    : ['E', line.number, line.name, `${amount} N`];
  if (line.quantity === 1) {
    return [itemRow];
  }
  const price = formatPrintedAmount(Math.abs(line.lineTotal) / line.quantity);
  return [['', '', `${line.quantity} @ ${price}`, ''], itemRow];
}

/** The receipt page of the website. Pasting drops the spaces between footer fields. */
export function createWebsiteLayout(
  receipt: SampleReceipt,
  fieldSeparator: ' ' | '',
) {
  const { subtotal, tax, total, itemsSoldCount } = computeTotals(receipt);
  const tableRows: TableRow[] = [
    ...receipt.lines.flatMap(createItemRows),
    ['', '', 'SUBTOTAL', formatPrintedAmount(subtotal)],
    ['', '', 'TAX', formatPrintedAmount(tax)],
    ['', '****', 'TOTAL', formatPrintedAmount(total)],
  ];
  return {
    headerRows: [
      `${receipt.warehouseName} #${receipt.warehouseId}`,
      personalDetails.street,
      personalDetails.city,
      formatBarcode(receipt),
    ],
    tableRows,
    footerRows: [
      `${personalDetails.card} CHIP read`,
      `APPROVED - ${total < 0 ? 'REFUND' : 'PURCHASE'}`,
      `AMOUNT: $${formatPrintedAmount(total)}`,
      listFooterFields(receipt).join(fieldSeparator),
      `VISA ${formatPrintedAmount(total)}`,
      'CHANGE 0',
      `TOTAL TAX ${formatPrintedAmount(tax)}`,
      `TOTAL NUMBER OF ITEMS SOLD = ${itemsSoldCount}`,
      'Thank You!',
      [
        `Whse: ${receipt.warehouseId}`,
        `Trm: ${receipt.register}`,
        `Trn: ${receipt.transaction}`,
        'OPT: 20',
      ].join(fieldSeparator),
    ],
  };
}

export function renderPastedText(receipt: SampleReceipt): string {
  const { headerRows, tableRows, footerRows } = createWebsiteLayout(
    receipt,
    '',
  );
  return [
    ...headerRows,
    `Member ${personalDetails.memberNumber}`,
    ...tableRows.map(cells => cells.filter(Boolean).join('\t')),
    ...footerRows,
  ].join('\n');
}

/** A paste of the table alone, which states neither warehouse nor date. */
export function renderPastedTable(receipt: SampleReceipt): string {
  const text = renderPastedText(receipt);
  return text.slice(text.indexOf('Member'), text.indexOf(personalDetails.card));
}
