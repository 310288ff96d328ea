import type { DisplayedBarcode } from '../../types/barcode';

/** Receipts print Interleaved 2 of 5, which takes a leading zero for an odd digit count. */
export function createReceiptBarcode(digits: string): DisplayedBarcode {
  const value = digits.length % 2 === 0 ? digits : `0${digits}`;
  return { symbology: 'itf', value, caption: digits };
}
