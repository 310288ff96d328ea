import type { Backup, RestorePreview } from './backup';
import type { PdfFailureReason } from './device/pdfText';
import type { ParseFailureReason } from './parsing';
import type { NewReceipt, ParsedReceipt } from './receipt';

export type ImportFailureReason =
  | ParseFailureReason
  | PdfFailureReason
  | 'inaccessible'
  | 'empty'
  | 'tooLarge'
  | 'notUtf8'
  | 'newerBackup';

export interface ImportFailure {
  type: 'failure';
  reason: ImportFailureReason;
}

export type FileContents =
  | { type: 'receipts'; receipts: ParsedReceipt[]; failedCount: number }
  | { type: 'backup'; backup: Backup; preview: RestorePreview }
  | ImportFailure;

/** What the member supplies for a receipt that does not state it. */
export type ReceiptDetails = Pick<NewReceipt, 'purchaseDate' | 'warehouseId'>;

export interface ReceiptReview {
  /** Unique within one ImportReview. */
  id: string;
  /** Includes any details that the member has supplied. */
  receipt: ParsedReceipt;
  /** The details that the file itself lacks. */
  missingDetails: (keyof ReceiptDetails)[];
  /** `repeated` duplicates another receipt of the review; `incomplete` is new but lacks a detail. */
  status: 'new' | 'incomplete' | 'stored' | 'repeated';
  storedReceiptId: string | null;
}

export type FileReview = { name: string } & (
  | { type: 'receipts'; entries: ReceiptReview[]; failedCount: number }
  | Exclude<FileContents, { type: 'receipts' }>
);

export type BackupReview = Extract<FileReview, { type: 'backup' }>;

/** What confirming would store, with one element per file, in order. */
export type ImportReview = FileReview[];

export interface ImportResult {
  addedCount: number;
  duplicateCount: number;
  /** Null unless a backup was restored. */
  savedProductCount: number | null;
  isCancelled: boolean;
}
