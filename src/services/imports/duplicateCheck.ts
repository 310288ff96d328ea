import { partition, zip } from 'es-toolkit';
import {
  isCompleteReceipt,
  listEntries,
  mapEntries,
} from '../../libs/imports/review';
import type { DuplicateCheck } from '../../types/archive';
import type { ImportReview, ReceiptReview } from '../../types/imports';
import type { ArchiveService } from '../archive.service';

/** Sets the status of every receipt in `review`. Writes nothing. */
export async function markDuplicates(
  archive: ArchiveService,
  review: ImportReview,
): Promise<ImportReview> {
  // Complete receipts go first, so that an incomplete copy is the one that repeats.
  const entries = partition(listEntries(review), entry =>
    isCompleteReceipt(entry.receipt),
  ).flat();
  const receipts = entries.map(entry => entry.receipt);
  const checks = await archive.findDuplicates(receipts);

  async function findOriginal(check: DuplicateCheck) {
    if (check.status === 'stored') {
      return archive.getReceipt(check.receiptId);
    }
    return check.status === 'repeated' ? receipts[check.index] : null;
  }

  const checkedEntries = new Map<string, ReceiptReview>();
  for (const [entry, check] of zip(entries, checks)) {
    // A duplicate needs its original's warehouse for its facts to be appended.
    const warehouseId =
      entry.receipt.warehouseId ??
      (await findOriginal(check))?.warehouseId ??
      null;
    const receipt = { ...entry.receipt, warehouseId };
    const isIncomplete = check.status === 'new' && !isCompleteReceipt(receipt);
    checkedEntries.set(entry.id, {
      ...entry,
      receipt,
      status: isIncomplete ? 'incomplete' : check.status,
      storedReceiptId: check.status === 'stored' ? check.receiptId : null,
    });
  }
  return mapEntries(review, entry => checkedEntries.get(entry.id) ?? entry);
}
