import type { LocalDate, LocalTime } from '../../types/primitives';

const US_PREFIX = '21';

interface BarcodeFields {
  warehouseId: string;
  registerNumber: number;
  transactionNumber: string;
  purchaseDate: LocalDate;
  purchaseTime: LocalTime;
}

/** The inverse of `parseBarcodeFields`, for fictional warehouse receipts. */
export function formatReceiptBarcode(fields: BarcodeFields): string {
  return [
    US_PREFIX,
    fields.warehouseId.padStart(4, '0'),
    String(fields.registerNumber).padStart(3, '0'),
    fields.transactionNumber.padStart(4, '0'),
    fields.purchaseDate.slice(2).replace(/-/g, ''),
    fields.purchaseTime.replace(':', ''),
  ].join('');
}
