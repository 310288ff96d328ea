/** No receipt row is this long. The bound keeps parsing linear in the input. */
const MAX_ROW_LENGTH = 200;

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const CELL_SEPARATORS = /[\s|]+/g;
const CURRENCY_CODE = /\bUSD? ?(?=\$)|\bUSD (?=-?\d)| USD$/gi;
const QUOTED_CELL = /(^|,)"([^"]*)"(?=,|$)/g;
/** Paper pads a deposit's number to twelve digits, the length of a member number. */
const DEPOSIT_NUMBER_PADDING = /0{8}(?= CA REDEMP)/i;

function normalizeRow(row: string): string {
  return row
    .replace(CURRENCY_CODE, '')
    .replace(QUOTED_CELL, '$1$2')
    .replace(DEPOSIT_NUMBER_PADDING, '')
    .normalize('NFKC');
}

/** Splits `text` into non-empty rows with single spaces and ASCII hyphens. */
export function splitIntoRows(text: string): string[] {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DASHES, '-')
    .split(LINE_BREAK)
    .map(row => row.replace(CELL_SEPARATORS, ' ').trim())
    .filter(row => row !== '' && row.length <= MAX_ROW_LENGTH)
    .map(normalizeRow);
}
