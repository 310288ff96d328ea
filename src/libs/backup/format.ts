import { chunk, uniqBy } from 'es-toolkit';
import { z, type ZodType } from 'zod';
import {
  itemFactSchema,
  receiptFactSchema,
  type AppendOptions,
  type ArchiveEntry,
} from '../../types/archive';
import type { Backup, BackupParseResult } from '../../types/backup';
import type { BackupSection } from '../../types/backupSection';
import { timestampSchema, type Timestamp } from '../../types/primitives';
import { newReceiptSchema } from '../../types/receipt';
import { createCollisionKey, createReceiptKey } from '../receipts/key';
import { yieldToEventLoop } from '../scheduling';
import { normalizeNumber } from '../text';
import { parseValidRows } from '../validRows';

const FORMAT_NAME = 'haulbook-backup';
const FORMAT_VERSION = 1;
const RECEIPTS_PER_VALIDATION_CHUNK = 250;

const markerSchema = z.object({ format: z.literal(FORMAT_NAME) });

const newerVersionSchema = z.object({ version: z.number().gt(FORMAT_VERSION) });

const envelopeSchema = markerSchema.extend({
  version: z.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
  sections: z.record(z.string(), z.array(z.unknown())),
  receipts: z.array(z.unknown()),
});

const entrySchema: ZodType<ArchiveEntry> = newReceiptSchema
  .extend({
    warehouseId: newReceiptSchema.shape.warehouseId.overwrite(normalizeNumber),
    key: z.string(),
    hiddenFromTotals: z.boolean(),
    importedAt: timestampSchema,
    receiptFacts: z
      .array(receiptFactSchema)
      .refine(
        facts =>
          uniqBy(facts, fact => `${fact.field}=${fact.value}`).length ===
          facts.length,
      ),
    itemFacts: z.array(itemFactSchema),
  })
  .refine(
    entry =>
      entry.key === createReceiptKey(entry) ||
      entry.key === createCollisionKey(entry),
  );

/** Whether `json` claims to be a backup, of any version and in any condition. */
export function isBackup(json: unknown): boolean {
  return markerSchema.safeParse(json).success;
}

/** A damaged row is counted and left out, since the file may be the only copy of the rest. */
export async function validateBackup(
  json: unknown,
  sections: readonly BackupSection[],
  { onProgress, signal }: AppendOptions,
): Promise<BackupParseResult> {
  if (newerVersionSchema.safeParse(json).success) {
    return { status: 'newerVersion' };
  }
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) {
    return { status: 'damaged' };
  }

  const total = envelope.receipts.length;
  const receipts: ArchiveEntry[] = [];
  let completed = 0;
  for (const rows of chunk(envelope.receipts, RECEIPTS_PER_VALIDATION_CHUNK)) {
    receipts.push(...parseValidRows(rows, entrySchema));
    completed += rows.length;
    onProgress?.({ completed, total });
    await yieldToEventLoop();
    if (signal?.aborted) {
      return { status: 'cancelled' };
    }
  }
  if (total > 0 && receipts.length === 0) {
    return { status: 'damaged' };
  }

  const backup: Backup = {
    exportedAt: envelope.exportedAt,
    receipts,
    rowsBySection: {},
    damagedCount: total - receipts.length,
  };
  for (const { name, rowSchema } of sections) {
    const rows = envelope.sections[name] ?? [];
    const validRows = parseValidRows(rows, rowSchema);
    backup.rowsBySection[name] = validRows;
    backup.damagedCount += rows.length - validRows.length;
  }
  return { status: 'valid', backup };
}

/** A file is the opening, then each chunk of receipts, then BACKUP_CLOSING. */
export function serializeBackupOpening(
  exportedAt: Timestamp,
  rowsBySection: Backup['rowsBySection'],
): string {
  return [
    `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"exportedAt":${exportedAt},`,
    `"sections":${JSON.stringify(rowsBySection)},`,
    '"receipts":[',
  ].join('\n');
}

/** One receipt per line, so that a truncated file can be repaired in a text editor. */
export function serializeBackupReceipts(
  entries: ArchiveEntry[],
  isFirstChunk: boolean,
): string {
  const lines = entries.map(entry => JSON.stringify(entry));
  return (isFirstChunk ? '\n' : ',\n') + lines.join(',\n');
}

export const BACKUP_CLOSING = '\n]}\n';
