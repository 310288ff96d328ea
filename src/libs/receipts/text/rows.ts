import { parseIdentityRow, type IdentityCells } from './identityRow';
import {
  hasNumberCell,
  hasTrailingAmount,
  isAmountOnly,
  parseItemRow,
  type ItemCells,
} from './itemRow';
import {
  isCityRow,
  isMemberRow,
  isPaymentOrPersonRow,
} from './personalDetails';
import { parseQuantityRow, type PrintedQuantity } from './quantities';
import { findTotalField, parseTotalRow, type TotalCells } from './totals';

/** A part of an item or total row that was wrapped or lost a cell. */
type FragmentType =
  | 'itemLabel'
  | 'totalLabel'
  | 'itemsSoldLabel'
  | 'amount'
  | 'textWithAmount';

type RowContent =
  | { type: 'item'; cells: ItemCells }
  | { type: 'quantity'; cells: PrintedQuantity }
  | { type: 'total'; cells: TotalCells }
  | { type: 'identity'; cells: IdentityCells }
  | { type: 'itemsSold'; count: number }
  | { type: FragmentType | 'member' | 'personal' | 'decoration' | 'text' };

export type Row = RowContent & { text: string };

const ITEMS_SOLD_LABEL = /^(?:total number of )?items sold[ =:]*$/i;
const ITEMS_SOLD = /^(?:total number of )?items sold[ =:]*(-?)(\d{1,5})(-?)$/i;
/** The page title, address, page number and print date that a browser adds. */
const BROWSER_ROW =
  /orders (?:&|and) purchases|https?:\/\/|^\d{1,2}\/\d{1,2}$|^(?:page )?\d{1,2} of \d{1,2}\b|^[\d/.-]{6,10}, \d{1,2}:\d\d(?: [ap]\.?m\.?)?$/i;
const BANNER = /^[*=_-]{4,}|bottom of basket|\bbob count\b|^self.checkout$/i;

function classifyFragment(text: string): RowContent {
  if (ITEMS_SOLD_LABEL.test(text)) {
    return { type: 'itemsSoldLabel' };
  }
  if (findTotalField(text)) {
    return { type: 'totalLabel' };
  }
  if (BANNER.test(text)) {
    return { type: 'decoration' };
  }
  if (isCityRow(text)) {
    return { type: 'personal' };
  }
  if (hasNumberCell(text)) {
    return { type: 'itemLabel' };
  }
  return { type: hasTrailingAmount(text) ? 'textWithAmount' : 'text' };
}

function classifyLabeledRow(text: string): RowContent | null {
  if (BROWSER_ROW.test(text)) {
    return { type: 'decoration' };
  }
  const total = parseTotalRow(text);
  if (total) {
    return { type: 'total', cells: total };
  }
  const [, leadingSign, count, trailingSign] = ITEMS_SOLD.exec(text) ?? [];
  if (count) {
    const isNegative = Boolean(leadingSign || trailingSign);
    return { type: 'itemsSold', count: Number(count) * (isNegative ? -1 : 1) };
  }
  if (isMemberRow(text)) {
    return { type: 'member' };
  }
  const identity = parseIdentityRow(text);
  // After an item number, a label is part of a name, as in `CLUB SODA 35`.
  if (identity && !(identity.origin === 'label' && hasNumberCell(text))) {
    return { type: 'identity', cells: identity };
  }
  return isPaymentOrPersonRow(text) && !hasNumberCell(text)
    ? { type: 'personal' }
    : null;
}

function classifyContent(text: string): RowContent {
  if (isAmountOnly(text)) {
    return { type: 'amount' };
  }
  const quantity = parseQuantityRow(text);
  if (quantity) {
    return { type: 'quantity', cells: quantity };
  }
  // A table row is an item whatever its name holds, such as TOTAL, CASH or VISA.
  const item = parseItemRow(text);
  const labeled = item?.isTableRow ? null : classifyLabeledRow(text);
  if (labeled) {
    return labeled;
  }
  return item ? { type: 'item', cells: item } : classifyFragment(text);
}

/** Classifies one normalized row without regard to its neighbors. */
export function classifyRow(text: string): Row {
  return { ...classifyContent(text), text };
}

export function joinRows(rows: Row[]): Row {
  return classifyRow(rows.map(row => row.text).join(' '));
}

export function isTotalRow(
  row: Row,
  ...fields: TotalCells['field'][]
): boolean {
  return row.type === 'total' && fields.includes(row.cells.field);
}
