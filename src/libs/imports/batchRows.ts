import { sortBy } from 'es-toolkit';
import type {
  BackupReview,
  FileReview,
  ImportReview,
  ReceiptReview,
} from '../../types/imports';
import { describeFileProblem } from './messages';
import { isDuplicateEntry } from './review';

export type BatchRow =
  | { type: 'problem'; file: FileReview; message: string }
  | { type: 'backup'; file: BackupReview }
  | { type: 'receipt'; file: FileReview; entry: ReceiptReview };

const GROUP_ORDER = [
  'incomplete',
  'problem',
  'warning',
  'backup',
  'new',
  'duplicate',
];

function getGroup(row: BatchRow): string {
  if (row.type !== 'receipt') {
    return row.type;
  }
  const { status, receipt } = row.entry;
  if (isDuplicateEntry(row.entry)) {
    return 'duplicate';
  }
  return status === 'new' && receipt.warnings.length > 0 ? 'warning' : status;
}

function listContentRows(file: FileReview): BatchRow[] {
  switch (file.type) {
    case 'receipts':
      return file.entries.map(entry => ({ type: 'receipt', file, entry }));
    case 'backup':
      return [{ type: 'backup', file }];
    case 'failure':
      return [];
  }
}

function listProblemRows(file: FileReview): BatchRow[] {
  const message = describeFileProblem(file);
  return message ? [{ type: 'problem', file, message }] : [];
}

/** The rows of a review, with those that need attention first. */
export function listBatchRows(review: ImportReview): BatchRow[] {
  const rows = [
    ...review.flatMap(listProblemRows),
    ...review.flatMap(listContentRows),
  ];
  return sortBy(rows, [row => GROUP_ORDER.indexOf(getGroup(row))]);
}
