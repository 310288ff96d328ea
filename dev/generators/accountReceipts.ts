import { range } from 'es-toolkit';
import { addLocalDays } from '../../src/libs/dates';
import type { LocalDate } from '../../src/types/primitives';
import { renderRetailerJson } from '../samples/layouts/retailerJson';
import { createSampleReceipts } from '../samples/receipts';

/** The sample weekly shop on `date`, as the receipts service returns it. */
export function generateAccountReceipt(date: LocalDate) {
  return renderRetailerJson({ ...createSampleReceipts(date).weeklyShop, date });
}

/** One receipt a day, newest first. */
export function generateAccountReceipts(
  receiptCount: number,
  newestDate: LocalDate,
) {
  return range(receiptCount).map(index =>
    generateAccountReceipt(addLocalDays(newestDate, -index)),
  );
}
