import { normalizeNumber } from '../text';
import { createLocalDate, createLocalTime } from './dateParsing';

/** Country prefix, warehouse, register and transaction, then `YYMMDDHHMM`. */
const BARCODE = /^2[12](\d{4})(\d{7})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/;
const TRANSACTION_DIGIT_COUNT = 4;
const INVOICE_DIGIT_COUNT = 5;

/** The fields of a 23-digit receipt barcode, or null if `digits` is not one. */
export function parseBarcodeFields(digits: string) {
  const match = BARCODE.exec(digits);
  if (!match) {
    return null;
  }
  const [, warehouse = '', sequence = '', ...dateParts] = match;
  const [year = '', month = '', day = '', hour = '', minute = ''] = dateParts;
  const purchaseDate = createLocalDate(year, month, day);
  const purchaseTime = createLocalTime(hour, minute);
  if (!purchaseDate || !purchaseTime) {
    return null;
  }
  return {
    barcode: digits,
    warehouseId: normalizeNumber(warehouse),
    purchaseDate,
    purchaseTime,
    transactionNumber: normalizeNumber(
      sequence.slice(-TRANSACTION_DIGIT_COUNT),
    ),
    /** Meaningful on gas receipts only, where it replaces the transaction number. */
    invoiceNumber: normalizeNumber(sequence.slice(-INVOICE_DIGIT_COUNT)),
  };
}
