import type { ItemNumber } from '../../../types/primitives';
import type { ParsedLine } from '../../../types/receipt';
import { normalizeNumber } from '../../text';
import {
  attributeCoupons,
  findReference,
  isCouponLine,
  type UnattributedLine,
} from '../coupons';
import { MAX_WEIGHED_NUMBER_LENGTH } from '../lineTraits';
import type { ItemCells } from './itemRow';
import {
  extractQuantity,
  isExactQuantity,
  type PrintedQuantity,
} from './quantities';
import type { Row } from './rows';

/** On paper, only a coupon's number is padded to ten digits. */
const PAPER_COUPON_NUMBER = /^000\d{7}$/;
/** A digit before the slash is a size, as in `SHRIMP 50/70`. */
const FEE_REFERENCE = /\D\/ ?(\d+)$/;
/** Paper prints these fees without a reference. */
const FEE_NAME = /^(?:CA REDEMP\b|(?:CRV|(?:BOTTLE )?DEPOSIT)$)/i;

function isFeeLine(cells: ItemCells, productAbove: ItemNumber): boolean {
  const reference = FEE_REFERENCE.exec(cells.name)?.[1];
  const hasProductReference =
    reference !== undefined &&
    productAbove.startsWith(normalizeNumber(reference));
  return (
    (hasProductReference && !cells.hasTaxFlag) || FEE_NAME.test(cells.name)
  );
}

function getLineKind(
  cells: ItemCells,
  productAbove: ItemNumber,
  isReturn: boolean,
): ParsedLine['kind'] {
  const isPaperCoupon =
    PAPER_COUPON_NUMBER.test(cells.number) &&
    (isReturn ? cells.lineTotal > 0 : cells.lineTotal < 0);
  if (isPaperCoupon || isCouponLine(cells, isReturn)) {
    return 'coupon';
  }
  return isFeeLine(cells, productAbove) ? 'fee' : 'product';
}

function resolveQuantity(
  printed: PrintedQuantity | null,
  {
    kind,
    itemNumber,
    lineTotal,
  }: Pick<ParsedLine, 'kind' | 'itemNumber' | 'lineTotal'>,
): Pick<ParsedLine, 'quantity' | 'rate'> {
  if (!printed || printed.count === 0) {
    return { quantity: 1, rate: null };
  }
  const { count, priceMills, isWeight } = printed;
  const rate =
    priceMills > 0 ? { mills: priceMills, unit: 'lb' as const } : null;
  if (isWeight) {
    return { quantity: 1, rate };
  }
  if (kind !== 'product' || isExactQuantity(printed, lineTotal)) {
    return { quantity: count, rate: null };
  }
  // Weighed packages print their count with the price per pound.
  return itemNumber.length <= MAX_WEIGHED_NUMBER_LENGTH
    ? { quantity: count, rate }
    : { quantity: 1, rate: null };
}

function createLine(
  cells: ItemCells,
  kind: ParsedLine['kind'],
  quantityAbove: PrintedQuantity | null,
): ParsedLine {
  const { lineTotal } = cells;
  const itemNumber = normalizeNumber(cells.number);
  const inline = extractQuantity(cells.name, lineTotal);
  const { quantity, rate } = resolveQuantity(inline.quantity ?? quantityAbove, {
    kind,
    itemNumber,
    lineTotal,
  });
  return {
    kind,
    itemNumber,
    name: inline.name,
    quantity,
    unitPrice: Math.round(Math.abs(lineTotal) / quantity),
    lineTotal,
    department: null,
    rate,
  };
}

function isQuantityOf(
  quantityRow: Row | undefined,
  row: Row | undefined,
): boolean {
  return (
    quantityRow?.type === 'quantity' &&
    row?.type === 'item' &&
    isExactQuantity(quantityRow.cells, row.cells.lineTotal)
  );
}

/** A quantity is printed above its item, but may be typed or recognized below it. */
function moveQuantitiesAboveItems(rows: Row[]): Row[] {
  const ordered: Row[] = [];
  rows.forEach((row, index) => {
    const isBelowItem =
      isQuantityOf(row, ordered[index - 1]) &&
      !isQuantityOf(ordered[index - 2], ordered[index - 1]) &&
      !isQuantityOf(row, rows[index + 1]);
    ordered.splice(isBelowItem ? index - 1 : index, 0, row);
  });
  return ordered;
}

/** Builds the lines of an item table. Voided rows, which print 0.00, are dropped. */
export function buildLines(rows: Row[], isReturn: boolean): ParsedLine[] {
  const entries: UnattributedLine[] = [];
  let quantityAbove: PrintedQuantity | null = null;
  let productAbove = '';

  for (const row of moveQuantitiesAboveItems(rows)) {
    if (row.type === 'item' && row.cells.lineTotal !== 0) {
      const kind = getLineKind(row.cells, productAbove, isReturn);
      const line = createLine(row.cells, kind, quantityAbove);
      entries.push({ line, reference: findReference(line.name) });
      productAbove = kind === 'product' ? line.itemNumber : productAbove;
    }
    if (row.type === 'quantity') {
      quantityAbove = row.cells;
    } else if (row.type === 'item' || row.type === 'itemLabel') {
      quantityAbove = null;
    }
  }
  return attributeCoupons(entries);
}
