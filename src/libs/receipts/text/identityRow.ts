import type { ParsedReceipt } from '../../../types/receipt';
import { normalizeNumber } from '../../text';
import { parseBarcodeFields } from '../barcodeFields';
import { parseLeadingDateTime, parseLeadingTime } from '../dateParsing';
import { hasStreetAddress, isPaymentOrPersonRow } from './personalDetails';

/** The fields that tell one receipt from another. */
export type Identity = Pick<
  ParsedReceipt,
  | 'warehouseId'
  | 'warehouseName'
  | 'purchaseDate'
  | 'purchaseTime'
  | 'transactionNumber'
  | 'barcode'
>;

export interface IdentityCells {
  origin: 'barcode' | 'footer' | 'label' | 'heading' | 'bareDate';
  fields: Partial<Identity>;
}

const BARCODE_ROW = /^(?:barcode:? )?0?(\d{23})$/i;
const FOOTER_START = /^\d\d\/\d\d\/\d{4} ?\d\d:\d\d(?::\d\d )?[\d .]+$/;
const FOOTER_NUMBERS = /^ (\d{1,5}) \d{1,3} (\d{1,4}) \d{1,4}$/;
const REGISTER_ROW =
  /^whse ?:? ?(\d{1,5}) ?trm ?:? ?\d{1,4} ?trn ?:? ?(\d{1,6})(?: ?opt? ?:? ?\d{0,6})?$/i;
const HEADING_ROW = /^([a-z][a-z\d .,'’&/()-]*?) ?# ?(0*\d{1,4})$/i;
const NOT_A_WAREHOUSE =
  /\b(?:receipts?|orders?|invoice|export)\b|^(?:page|part|item|lane|register|reg|check|ref)$|\btrip$/i;

const WAREHOUSE_LABEL =
  /(?:^|[\d,;] )(?:warehouse|whse|store|club|location)(?: (?:number|no\.?|id|name))?(?: ?[:=,;-] ?| (?=.*\d))(.+)/i;
const NAME_THEN_NUMBER =
  /^(.*?)[ ,(]*# ?(0*\d{1,4})\b|^(\D*?)[ ,(]+(0*\d{1,4})\)?$/;
const NUMBER_THEN_NAME = /^(0*\d{1,4})\b[ ,(-]*(?:([a-z .'-]+)\)?$)?/i;
const DATE_LABEL =
  /(?:^|[\d,;] )(?:(?:purchase|transaction|receipt|sale|return) )?(?:date(?: of purchase| ?(?:\/|and|&)? ?time)?|purchased(?: on| at)?)\b[ :=,;-]*(.+)/i;
const TIME_LABEL =
  /(?:^|[\d,;] )(?:(?:purchase|transaction) )?time\b[ :=,;-]*(.+)/i;
/** Does not match `Tran ID#` or `Seq#`, which belong to the card payment. */
const TRANSACTION_LABEL =
  /(?:^|[\d,;] ?|[ap]m )(?:trn|txn|trans|transaction(?: id)?)\.?(?: number| no\.?)?[ :#=,;-]+(\d{1,8})(?![\d/:-])/i;

function parseBarcodeRow(text: string): Partial<Identity> | null {
  const digits = BARCODE_ROW.exec(text)?.[1];
  return digits ? parseBarcodeFields(digits) : null;
}

function createRegisterFields(match: RegExpExecArray | null) {
  const [, warehouse, transaction] = match ?? [];
  return warehouse && transaction
    ? {
        warehouseId: normalizeNumber(warehouse),
        transactionNumber: normalizeNumber(transaction),
      }
    : null;
}

/** In pasted text the numbers run together, and only date and time are recovered. */
function parseFooterRow(text: string): Partial<Identity> | null {
  const dateTime = FOOTER_START.test(text) && parseLeadingDateTime(text);
  if (!dateTime) {
    return createRegisterFields(REGISTER_ROW.exec(text));
  }
  return {
    purchaseDate: dateTime.date,
    purchaseTime: dateTime.time,
    ...createRegisterFields(FOOTER_NUMBERS.exec(dateTime.remainder)),
  };
}

/** Whatever follows a name in free text may be an address or a person. */
function sanitizeWarehouseName(text: string): string {
  const name = text.replace(/(?:[,;]| - | \S+:).*/, '').trim();
  return hasStreetAddress(name) || isPaymentOrPersonRow(name) ? '' : name;
}

function createWarehouseFields(number: string | undefined, name = '') {
  return number
    ? {
        warehouseId: normalizeNumber(number),
        warehouseName: sanitizeWarehouseName(name),
      }
    : null;
}

function parseWarehouseValue(value: string): Partial<Identity> | null {
  const named = NAME_THEN_NUMBER.exec(value);
  if (named) {
    return createWarehouseFields(named[2] ?? named[4], named[1] ?? named[3]);
  }
  const numbered = hasStreetAddress(value)
    ? null
    : NUMBER_THEN_NAME.exec(value);
  if (numbered) {
    return createWarehouseFields(numbered[1], numbered[2]);
  }
  return /\d/.test(value)
    ? null
    : { warehouseName: sanitizeWarehouseName(value) };
}

function parseLabeledRow(text: string): Partial<Identity> | null {
  const warehouse = WAREHOUSE_LABEL.exec(text)?.[1];
  const date = DATE_LABEL.exec(text)?.[1];
  const time = TIME_LABEL.exec(text)?.[1];
  const transaction = TRANSACTION_LABEL.exec(text)?.[1];
  const dateTime = date ? parseLeadingDateTime(date) : null;
  const fields = {
    ...(warehouse ? parseWarehouseValue(warehouse) : null),
    purchaseDate: dateTime?.date,
    purchaseTime: time ? parseLeadingTime(time).time : dateTime?.time,
    transactionNumber: transaction && normalizeNumber(transaction),
  };
  return Object.values(fields).some(Boolean) ? fields : null;
}

function parseHeadingRow(text: string): Partial<Identity> | null {
  const [, name, number] = HEADING_ROW.exec(text) ?? [];
  return name && !NOT_A_WAREHOUSE.test(name) && !isPaymentOrPersonRow(text)
    ? createWarehouseFields(number, name)
    : null;
}

function parseBareDateRow(text: string): Partial<Identity> | null {
  // Eight digits alone may be an item number.
  const dateTime = /^\d+$/.test(text) ? null : parseLeadingDateTime(text);
  return dateTime?.remainder === ''
    ? { purchaseDate: dateTime.date, purchaseTime: dateTime.time }
    : null;
}

/** In order of trust. */
const identityParsers = [
  ['barcode', parseBarcodeRow],
  ['footer', parseFooterRow],
  ['label', parseLabeledRow],
  ['heading', parseHeadingRow],
  ['bareDate', parseBareDateRow],
] as const;

export const originsByTrust = identityParsers.map(([origin]) => origin);

export function parseIdentityRow(text: string): IdentityCells | null {
  for (const [origin, parseRow] of identityParsers) {
    const fields = parseRow(text);
    if (fields) {
      return { origin, fields };
    }
  }
  return null;
}
