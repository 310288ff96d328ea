import { z } from 'zod';
import type { ReceiptDetails } from '../../types/imports';
import type { LocalDate } from '../../types/primitives';
import { parseLeadingDateTime } from '../receipts/dateParsing';
import { normalizeNumber } from '../text';

const EARLIEST_DATE = '1980-01-01';

function parseDate(text: string): LocalDate | null {
  const dateTime = parseLeadingDateTime(text.trim());
  return dateTime?.remainder === '' ? dateTime.date : null;
}

function createDateSchema(today: LocalDate) {
  return z
    .string()
    .transform(parseDate)
    .pipe(
      z
        .string('Enter the date as month/day/year.')
        .refine(date => date >= EARLIEST_DATE, 'Check the year.')
        .refine(date => date <= today, "That date hasn't come yet."),
    );
}

const warehouseSchema = z
  .string()
  .trim()
  .regex(/^#?0*[1-9]\d{0,3}$/, 'Enter a number of up to 4 digits.')
  .transform(text => normalizeNumber(text.replace('#', '')));

/** Validates the details that the member types. Those that the file states pass unchanged. */
export function createDetailsSchema(
  missingDetails: (keyof ReceiptDetails)[],
  today: LocalDate,
) {
  return z.object({
    purchaseDate: missingDetails.includes('purchaseDate')
      ? createDateSchema(today)
      : z.string(),
    warehouseId: missingDetails.includes('warehouseId')
      ? warehouseSchema
      : z.string(),
  });
}
