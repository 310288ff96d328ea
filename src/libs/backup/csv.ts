import Papa from 'papaparse';
import type { Cents } from '../../types/primitives';
import type { LineItem, Receipt } from '../../types/receipt';
import { categoryLabels } from '../categories/labels';

type Columns<Row> = Record<string, (row: Row) => string | number | null>;

/** Excel reads a file without it as the system code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

/** Papa's default misses leading spaces, full-width signs and multi-line values. */
const FORMULA_PREFIX = /^([\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Papa escapes only strings, so a negative amount must reach it as a number. */
function convertToDollars(amount: Cents): number {
  return amount / 100;
}

const receiptColumns: Columns<Receipt> = {
  date: receipt => receipt.purchaseDate,
  time: receipt => receipt.purchaseTime,
  warehouse_number: receipt => receipt.warehouseId,
  warehouse_name: receipt => receipt.warehouseName,
  transaction_number: receipt => receipt.transactionNumber,
  receipt_key: receipt => receipt.key,
  receipt_type: receipt => receipt.kind,
  receipt_tax: receipt => convertToDollars(receipt.tax),
  receipt_total: receipt => convertToDollars(receipt.total),
  hidden_from_totals: receipt => (receipt.hiddenFromTotals ? 'yes' : 'no'),
};

const lineColumns: Columns<LineItem> = {
  line_type: line => line.kind,
  item_number: line => line.itemNumber,
  name: line => line.name,
  category: line => categoryLabels[line.category],
  quantity: line => line.quantity,
  unit_price: line => convertToDollars(line.unitPrice),
  line_total: line => convertToDollars(line.lineTotal),
  rate: line => line.rate && line.rate.mills / 1000,
  rate_unit: line => line.rate && line.rate.unit,
};

function listCells<Row>(columns: Columns<Row>, row: Row | null) {
  return Object.values(columns).map(getCell => row && getCell(row));
}

function serializeRows(rows: unknown[][]): string {
  const text = Papa.unparse(rows, {
    newline: NEWLINE,
    escapeFormulae: FORMULA_PREFIX,
    quotes: value => typeof value === 'string',
  });
  return text + NEWLINE;
}

export function serializeCsvHeader(): string {
  const names = Object.keys({ ...receiptColumns, ...lineColumns });
  return BYTE_ORDER_MARK + names.join(',') + NEWLINE;
}

/** One row per line. A receipt without lines gets one row with empty line cells. */
export function serializeCsvReceipts(receipts: Receipt[]): string {
  return serializeRows(
    receipts.flatMap(receipt => {
      const receiptCells = listCells(receiptColumns, receipt);
      const lines = receipt.lines.length > 0 ? receipt.lines : [null];
      return lines.map(line => [
        ...receiptCells,
        ...listCells(lineColumns, line),
      ]);
    }),
  );
}
