import { sumBy } from 'es-toolkit';
import type {
  FileContents,
  FileReview,
  ImportReview,
  ReceiptDetails,
  ReceiptReview,
} from '../../types/imports';
import type { NewReceipt, ParsedReceipt } from '../../types/receipt';

const DETAIL_NAMES = ['purchaseDate', 'warehouseId'] as const;

export function isCompleteReceipt(
  receipt: ParsedReceipt,
): receipt is NewReceipt {
  return DETAIL_NAMES.every(name => receipt[name] !== null);
}

/** The review of one file, before its receipts are checked for duplicates. */
export function createFileReview(
  name: string,
  fileIndex: number,
  contents: FileContents,
): FileReview {
  if (contents.type !== 'receipts') {
    return { name, ...contents };
  }
  const entries = contents.receipts.map(
    (receipt, index): ReceiptReview => ({
      id: `${fileIndex}:${index}`,
      receipt,
      missingDetails: DETAIL_NAMES.filter(detail => receipt[detail] === null),
      status: 'new',
      storedReceiptId: null,
    }),
  );
  return { name, type: 'receipts', entries, failedCount: contents.failedCount };
}

export function listEntries(review: ImportReview): ReceiptReview[] {
  return review.flatMap(file => (file.type === 'receipts' ? file.entries : []));
}

export function mapEntries(
  review: ImportReview,
  transformEntry: (entry: ReceiptReview) => ReceiptReview,
): ImportReview {
  return review.map(file =>
    file.type === 'receipts'
      ? { ...file, entries: file.entries.map(transformEntry) }
      : file,
  );
}

export function applyDetails(
  review: ImportReview,
  entryId: string,
  details: ReceiptDetails,
): ImportReview {
  return mapEntries(review, entry =>
    entry.id === entryId
      ? { ...entry, receipt: { ...entry.receipt, ...details } }
      : entry,
  );
}

export function isDuplicateEntry({ status }: ReceiptReview): boolean {
  return status === 'stored' || status === 'repeated';
}

/** An unreadable file counts once, and so does each unreadable record of a file. */
function countFailures(file: FileReview): number {
  switch (file.type) {
    case 'receipts':
      return file.failedCount;
    case 'backup':
      return file.backup.damagedCount;
    case 'failure':
      return 1;
  }
}

export type ReviewSummary = ReturnType<typeof summarizeReview>;

export function summarizeReview(review: ImportReview) {
  const entries = listEntries(review);
  const newEntries = entries.filter(entry => !isDuplicateEntry(entry));
  const backups = review.filter(file => file.type === 'backup');
  return {
    newCount: newEntries.length + sumBy(backups, file => file.preview.newCount),
    duplicateCount:
      entries.length -
      newEntries.length +
      sumBy(backups, file => file.preview.duplicateCount),
    warningCount: newEntries.filter(entry => entry.receipt.warnings.length > 0)
      .length,
    hasRepeats: entries.some(entry => entry.status === 'repeated'),
    failureCount: sumBy(review, countFailures),
    hasNewData: newEntries.length > 0 || backups.length > 0,
  };
}
