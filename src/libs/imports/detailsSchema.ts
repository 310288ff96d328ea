import { z } from 'zod';
import type { LocalDate } from '../../types/primitives';
import { parseLeadingDateTime } from '../receipts/dateParsing';
import { normalizeNumber } from '../text';

const EARLIEST_DATE = '1980-01-01';

/** Validates the date and warehouse number that the member types for a receipt. */
export function createDetailsSchema(latestDate: LocalDate) {
  return z.object({
    purchaseDate: z
      .string()
      .trim()
      .transform(text => {
        const dateTime = parseLeadingDateTime(text);
        return dateTime?.remainder === '' ? dateTime.date : null;
      })
      .pipe(
        z
          .string('Enter the date as month/day/year.')
          .refine(date => date >= EARLIEST_DATE, 'Check the year.')
          .refine(date => date <= latestDate, "That date hasn't come yet."),
      ),
    warehouseId: z
      .string()
      .trim()
      .regex(/^#?0*[1-9]\d{0,3}$/, 'Enter a number of up to 4 digits.')
      .transform(text => normalizeNumber(text.replace('#', ''))),
  });
}
