import { sumBy } from 'es-toolkit';
import { formatMoney } from '../../src/libs/money';
import { formatReceiptBarcode } from '../../src/libs/receipts/formatReceiptBarcode';
import type { Cents, LocalDate, LocalTime } from '../../src/types/primitives';
import type { ParsedLine } from '../../src/types/receipt';

export interface SampleLine {
  kind: ParsedLine['kind'];
  /** As printed: a coupon has a number of its own. */
  number: string;
  name: string;
  quantity: number;
  lineTotal: Cents;
  department: number;
  isTaxed: boolean;
  pricePerPound?: Cents;
}

/** A fictional receipt, independent of the layout that it is rendered in. */
export interface SampleReceipt {
  warehouseId: number;
  warehouseName: string;
  date: LocalDate;
  time: LocalTime;
  register: number;
  transaction: number;
  tax: Cents;
  lines: SampleLine[];
}

/** Fictional details that every layout prints and that must never be stored. */
export const personalDetails = {
  memberNumber: '111000000042',
  card: 'XXXXXXXXXXXXX9876',
  approvalCode: '04417D',
  cashier: 'Jordan Q',
  street: '10450 EXAMPLE RD',
  city: 'ANYTOWN, OH 40000',
};

export function computeTotals({ lines, tax }: SampleReceipt) {
  const subtotal = sumBy(lines, line => line.lineTotal);
  const itemsSoldCount = sumBy(
    lines.filter(line => line.kind === 'product'),
    line => Math.sign(line.lineTotal) * line.quantity,
  );
  return { subtotal, tax, total: subtotal + tax, itemsSoldCount };
}

/** -123456 → "1,234.56-" */
export function formatPrintedAmount(amount: Cents): string {
  return `${formatMoney(Math.abs(amount)).slice(1)}${amount < 0 ? '-' : ''}`;
}

export function formatBarcode(receipt: SampleReceipt): string {
  return formatReceiptBarcode({
    warehouseId: String(receipt.warehouseId),
    registerNumber: receipt.register,
    transactionNumber: String(receipt.transaction),
    purchaseDate: receipt.date,
    purchaseTime: receipt.time,
  });
}

/** Date, time, warehouse, register, transaction and operator. */
export function listFooterFields(receipt: SampleReceipt): (string | number)[] {
  const [year, month, day] = receipt.date.split('-');
  const { time, warehouseId, register, transaction } = receipt;
  return [
    `${month}/${day}/${year}`,
    time,
    warehouseId,
    register,
    transaction,
    20,
  ];
}
