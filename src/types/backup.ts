import type { ArchiveEntry } from './archive';
import type { LocalDate, Timestamp } from './primitives';

/** A number for each BackupSection, by its name. */
export type SectionCounts = Record<string, number>;

/** The valid contents of a backup file. */
export interface Backup {
  exportedAt: Timestamp;
  receipts: ArchiveEntry[];
  rowsBySection: Record<string, unknown[]>;
  /** Receipts and section rows that failed validation and were left out. */
  damagedCount: number;
}

export type BackupParseResult =
  | { status: 'valid'; backup: Backup }
  | { status: 'newerVersion' }
  | { status: 'damaged' }
  | { status: 'cancelled' };

export interface RestorePreview {
  newCount: number;
  duplicateCount: number;
  dateRange: { first: LocalDate; last: LocalDate } | null;
  sectionCounts: SectionCounts;
}

export interface RestoreResult {
  addedCount: number;
  duplicateCount: number;
  /** Rows added per section. Empty after an abort. */
  sectionCounts: SectionCounts;
}
