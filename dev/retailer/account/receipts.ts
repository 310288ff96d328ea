import { range } from 'es-toolkit';
import { addLocalDays, countDaysBetween } from '../../../src/libs/dates';
import type { LocalDate } from '../../../src/types/primitives';
import { renderRetailerJson } from '../../samples/layouts/retailerJson';
import { createSampleReceipts } from '../../samples/receipts';
import type { AccountReceipt } from './receiptsService';

const FUEL_INTERVAL_DAYS = 7;
const OLDEST_FUEL_AGE_DAYS = 20;

export function createFuelReceipt(date: LocalDate, invoiceNumber: number) {
  const invoiceDigits = String(invoiceNumber).padStart(5, '0');
  const dateDigits = date.slice(2).replaceAll('-', '');
  return {
    documentType: 'FuelReceipts',
    transactionBarcode: `21090104${invoiceDigits}${dateDigits}0915`,
    transactionDateTime: `${date}T09:15:00`,
    warehouseNumber: 901,
    warehouseName: 'Sampletown',
    invoiceNumber,
    subTotal: 45.37,
    taxes: 0,
    total: 45.37,
    totalItemCount: 1,
    itemArray: [
      {
        itemNumber: '800599',
        itemDescription01: 'REGULAR GAS',
        itemDepartmentNumber: 53,
        unit: 1,
        amount: 45.37,
        itemUnitPriceAmount: 4.099,
        fuelUnitQuantity: 11.069,
      },
    ],
  };
}

/**
 * The sample files' receipts as of `anchorDate`, and weekly gas receipts up to
 * `today`, so that advancing the clock gives the next sync something new.
 */
export function createAccountReceipts(
  anchorDate: LocalDate,
  today: LocalDate,
): AccountReceipt[] {
  const warehouseReceipts = Object.values(createSampleReceipts(anchorDate))
    .flat()
    .map(renderRetailerJson);
  const firstFuelDate = addLocalDays(anchorDate, -OLDEST_FUEL_AGE_DAYS);
  const dayCount = countDaysBetween(firstFuelDate, today) + 1;
  const fuelReceipts = range(0, dayCount, FUEL_INTERVAL_DAYS).map(dayIndex =>
    createFuelReceipt(addLocalDays(firstFuelDate, dayIndex), 40_000 + dayIndex),
  );
  return [...warehouseReceipts, ...fuelReceipts];
}
