import { noop, sumBy } from 'es-toolkit';
import { countAdded } from '../libs/archive/appendPlan';
import {
  createFileReview,
  isCompleteReceipt,
  listEntries,
} from '../libs/imports/review';
import type { AppendOptions } from '../types/archive';
import type { RestoreResult } from '../types/backup';
import type { FileHandle, Files } from '../types/device/files';
import type { PdfText } from '../types/device/pdfText';
import type { ImportResult, ImportReview } from '../types/imports';
import type { ArchiveService } from './archive.service';
import type { BackupService } from './backup.service';
import { markDuplicates } from './imports/duplicateCheck';
import { createFileParser, parseText } from './imports/fileParser';

interface Dependencies {
  archive: ArchiveService;
  backup: BackupService;
  files: Files;
  pdfText: PdfText;
}

interface ReviewOptions extends AppendOptions {
  /** An unconfirmed review that the files are added to. */
  previousReview?: ImportReview;
}

function countProcessed(results: RestoreResult[]): number {
  return sumBy(results, result => result.addedCount + result.duplicateCount);
}

export function createImportsService({
  archive,
  backup,
  files,
  pdfText,
}: Dependencies) {
  const parseFile = createFileParser({ backup, files, pdfText });

  /** Stores nothing, and releases every file. Null after an abort. */
  async function reviewFiles(
    handles: FileHandle[],
    { onProgress, signal, previousReview = [] }: ReviewOptions = {},
  ): Promise<ImportReview | null> {
    const review = [...previousReview];
    try {
      for (const [index, file] of handles.entries()) {
        const reportFraction = (fraction: number) =>
          onProgress?.({ completed: index + fraction, total: handles.length });
        reportFraction(0);
        const contents = await parseFile(file, {
          signal,
          onProgress: ({ completed, total }) =>
            reportFraction(completed / total),
        });
        if (!contents || signal?.aborted) {
          return null;
        }
        review.push(createFileReview(file.name, review.length, contents));
      }
    } finally {
      // The operating system eventually clears a cached copy that cannot be deleted.
      await Promise.all(
        handles.map(file => files.releaseFile(file).catch(noop)),
      );
    }
    return markDuplicates(archive, review);
  }

  function reviewText(text: string): Promise<ImportReview> {
    const file = createFileReview('Pasted text', 0, parseText(text));
    return markDuplicates(archive, [file]);
  }

  /** Call after adding details: with them, a receipt may turn out to be a duplicate. */
  function recheckReview(review: ImportReview): Promise<ImportReview> {
    return markDuplicates(archive, review);
  }

  /**
   * Stores the backups, then every complete receipt; duplicates too, for their
   * facts. Idempotent, so it can be repeated after a failure or an abort.
   */
  async function confirmReview(
    review: ImportReview,
    { onProgress, signal }: AppendOptions = {},
  ): Promise<ImportResult> {
    const backupFiles = review.filter(file => file.type === 'backup');
    const receipts = listEntries(review)
      .map(entry => entry.receipt)
      .filter(isCompleteReceipt);
    const total =
      receipts.length + sumBy(backupFiles, file => file.backup.receipts.length);

    const restores: RestoreResult[] = [];
    const options: AppendOptions = {
      signal,
      onProgress: ({ completed }) =>
        onProgress?.({
          completed: countProcessed(restores) + completed,
          total,
        }),
    };
    for (const file of backupFiles) {
      restores.push(await backup.restoreBackup(file.backup, options));
    }
    const appends = await archive.appendReceipts(receipts, options);

    const processedCount = countProcessed(restores) + appends.length;
    const addedCount =
      sumBy(restores, result => result.addedCount) + countAdded(appends);
    return {
      addedCount,
      duplicateCount: processedCount - addedCount,
      savedProductCount:
        restores.length > 0
          ? sumBy(restores, result => result.sectionCounts.savedProducts ?? 0)
          : null,
      isCancelled: processedCount < total,
    };
  }

  return { reviewFiles, reviewText, recheckReview, confirmReview };
}
