import type { Cents } from '../../../types/primitives';
import { AMOUNT, parseAmount } from './amounts';
import { maskAccountNumbers } from './personalDetails';

export interface ItemCells {
  /** As printed, with any leading zeros. */
  number: string;
  name: string;
  lineTotal: Cents;
  hasTaxFlag: boolean;
  /** True if the row starts with its number cell, as in the printed table. */
  isTableRow: boolean;
}

const TAX_FLAG = String.raw`(?: ?([a-z])| (\d))?`;
/** The lazy prefix leaves a sign with the amount; `$` makes it the row's last amount. */
const TRAILING_AMOUNT = new RegExp(
  String.raw`^(.*?(?:[ ;]|\D[,:]|\.\d\d,))(${AMOUNT})${TAX_FLAG}$`,
  'i',
);
const AMOUNT_ONLY = new RegExp(`^${AMOUNT}${TAX_FLAG}$`, 'i');
const NUMBER_CELL =
  /^(?:[a-z] |[ef])?(\d{1,10})(?:[ ,;:]+|(?=\/ ?\d{4,}\b)|$)/i;
const FIRST_ITEM_NUMBER = /(?:^|[ (#:,;])#?(\d{4,8})(?:[ ),;:]|$)/;
/** `2 123456 Towels` or `2 Towels 123456`. */
const COUNT_BEFORE_ITEM_NUMBER =
  /^\d{1,3} (?:(?:x )?\d{4,8} |[a-z][^/]* \(?#?\d{5,8}\b)/i;
const ITEM_LABEL =
  /^(?:[-*•]|\d{1,3}[.)]?$)|\b(?:item|sku)(?: no\.?| number)?[ :#]*$/gi;
const EDGE_PUNCTUATION = /^(?:[ ,;:]|- )+|(?:[ ,;:]| -|\.{2,})+$/g;

export function isAmountOnly(text: string): boolean {
  return AMOUNT_ONLY.test(text);
}

export function hasTrailingAmount(text: string): boolean {
  return TRAILING_AMOUNT.test(text);
}

export function hasNumberCell(text: string): boolean {
  return NUMBER_CELL.test(text);
}

function splitDescription(description: string, hasTaxFlag: boolean) {
  const cell = NUMBER_CELL.exec(description);
  if (
    cell?.[1] &&
    (hasTaxFlag || !COUNT_BEFORE_ITEM_NUMBER.test(description))
  ) {
    const name = description.slice(cell[0].length);
    return { number: cell[1], name, isTableRow: true };
  }
  const match = FIRST_ITEM_NUMBER.exec(description);
  if (!match?.[1]) {
    return null;
  }
  const prefix = description.slice(0, match.index).replace(ITEM_LABEL, '');
  const suffix = description.slice(match.index + match[0].length);
  const name = `${prefix.trim()} ${suffix.trim()}`;
  return { number: match[1], name, isTableRow: false };
}

/** Parses a row that has an item number and ends in an amount. */
export function parseItemRow(text: string): ItemCells | null {
  const [, description, amount, letterFlag, digitFlag] =
    TRAILING_AMOUNT.exec(text) ?? [];
  if (!description || !amount) {
    return null;
  }
  const hasTaxFlag = Boolean(letterFlag ?? digitFlag);
  const cells = splitDescription(description, hasTaxFlag);
  return (
    cells && {
      number: cells.number,
      name: maskAccountNumbers(cells.name.replace(EDGE_PUNCTUATION, '')),
      lineTotal: parseAmount(amount),
      hasTaxFlag,
      isTableRow: cells.isTableRow,
    }
  );
}
