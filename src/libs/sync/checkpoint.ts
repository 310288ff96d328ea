import type { LocalDate } from '../../types/primitives';
import type { ReceiptListing } from '../../types/sync';
import { addLocalDays } from '../dates';

/** The service keeps two to three years of receipts. */
const HISTORY_DAY_COUNT = 3 * 366;

/** A receipt can appear late, so each run lists this many days again. */
const OVERLAP_DAY_COUNT = 45;

function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

function getSortedDates(listings: ReceiptListing[]): LocalDate[] {
  return listings.flatMap(listing => listing.purchaseDate ?? []).sort();
}

export function getListStartDate(
  checkpointDate: LocalDate | null,
  today: LocalDate,
): LocalDate {
  return checkpointDate === null
    ? addLocalDays(today, -HISTORY_DAY_COUNT)
    : getEarlierDate(checkpointDate, addLocalDays(today, -OVERLAP_DAY_COUNT));
}

/**
 * The checkpoint after a completed run, or null to keep the previous one. It
 * follows the retailer's dates, because a device clock that runs ahead would
 * skip receipts, and it never passes an unreadable receipt.
 */
export function getCheckpointDate(
  listings: ReceiptListing[],
  unreadableReceipts: ReceiptListing[],
): LocalDate | null {
  const newestDate = getSortedDates(listings).pop();
  if (
    !newestDate ||
    unreadableReceipts.some(listing => !listing.purchaseDate)
  ) {
    return null;
  }
  const overlapStartDate = addLocalDays(newestDate, -OVERLAP_DAY_COUNT);
  return getSortedDates(unreadableReceipts).reduce(
    getEarlierDate,
    overlapStartDate,
  );
}
