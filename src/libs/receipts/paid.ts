import { sumBy } from 'es-toolkit';
import type { Cents, ItemNumber } from '../../types/primitives';
import type { ParsedLine } from '../../types/receipt';

type PricedLine = Pick<
  ParsedLine,
  'kind' | 'itemNumber' | 'quantity' | 'unitPrice' | 'lineTotal'
>;

/** The units of one item that were bought, or returned, at one shelf price. */
export interface PaidLine<Line extends PricedLine = ParsedLine> {
  /** The first of the merged rows. */
  line: Line;
  quantity: number;
  /** Before coupons. Negative for returned units. */
  lineTotal: Cents;
  /** After coupons. Negative for returned units. */
  paidTotal: Cents;
}

/** Splits `amount` by quantity; the shares add up to the cent. */
function distributeCoupon(amount: Cents, rows: PaidLine<PricedLine>[]): void {
  let remainingAmount = amount;
  let remainingQuantity = sumBy(rows, row => row.quantity);
  for (const row of rows) {
    const share = Math.round(
      (remainingAmount * row.quantity) / remainingQuantity,
    );
    row.paidTotal += share;
    remainingAmount -= share;
    remainingQuantity -= row.quantity;
  }
}

function createRow<Line extends PricedLine>(line: Line): PaidLine<Line> {
  const { quantity, lineTotal } = line;
  return { line, quantity, lineTotal, paidTotal: lineTotal };
}

/** Each run of coupons is shared by the product rows since the previous run. */
function allocateCoupons<Line extends PricedLine>(
  lines: Line[],
): PaidLine<Line>[] {
  let run = { rows: [] as PaidLine<Line>[], couponTotal: 0 };
  const runs = [run];
  lines.forEach((line, index) => {
    if (line.kind === 'coupon') {
      run.couponTotal += line.lineTotal;
      return;
    }
    if (lines[index - 1]?.kind === 'coupon' && run.rows.length > 0) {
      run = { rows: [], couponTotal: 0 };
      runs.push(run);
    }
    run.rows.push(createRow(line));
  });
  runs.forEach(({ couponTotal, rows }) => distributeCoupon(couponTotal, rows));
  return runs.flatMap(({ rows }) => rows);
}

function mergeEqualPrices<Line extends PricedLine>(
  rows: PaidLine<Line>[],
): PaidLine<Line>[] {
  const rowsByPrice = new Map<Cents, PaidLine<Line>>();
  for (const row of rows) {
    const first = rowsByPrice.get(row.line.unitPrice);
    if (first) {
      first.quantity += row.quantity;
      first.lineTotal += row.lineTotal;
      first.paidTotal += row.paidTotal;
    } else {
      rowsByPrice.set(row.line.unitPrice, row);
    }
  }
  return [...rowsByPrice.values()];
}

/** A returned product, or the reversal of a coupon. */
function isReversal({ kind, lineTotal }: PricedLine): boolean {
  return kind === 'coupon' ? lineTotal > 0 : lineTotal < 0;
}

function listPaidLinesOfItem<Line extends PricedLine>(
  lines: Line[],
): PaidLine<Line>[] {
  const products = lines.filter(line => line.kind === 'product');
  if (lines.length === 1) {
    return products.map(createRow);
  }
  const isExchange = products.some(isReversal) && !products.every(isReversal);
  const groups = isExchange
    ? [lines.filter(line => !isReversal(line)), lines.filter(isReversal)]
    : [lines];
  return groups.flatMap(group => mergeEqualPrices(allocateCoupons(group)));
}

/**
 * The products of one receipt with their coupons allocated, grouped by item.
 * `lines` are in printed order, and may be limited to some items. Rows of one
 * item and price are merged, so that every layout gives the same result.
 */
export function listPaidLines<Line extends PricedLine>(
  lines: readonly Line[],
): PaidLine<Line>[] {
  const linesByItem = new Map<ItemNumber, Line[]>();
  for (const line of lines.filter(({ kind }) => kind !== 'fee')) {
    const itemLines = linesByItem.get(line.itemNumber) ?? [];
    itemLines.push(line);
    linesByItem.set(line.itemNumber, itemLines);
  }
  return [...linesByItem.values()].flatMap(listPaidLinesOfItem);
}

/** "Paid": the price of one unit or package after coupons. */
export function getPaidPerUnit({
  paidTotal,
  quantity,
}: Pick<PaidLine, 'paidTotal' | 'quantity'>): Cents {
  return Math.round(paidTotal / quantity);
}
