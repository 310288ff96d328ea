import { mapValues, noop, zipWith } from 'es-toolkit';
import { selectEntriesAfter } from '../database/archive/records';
import { backupSections, backupTopics } from '../database/backupSections';
import { forEachPage } from '../database/paging';
import { countAdded } from '../libs/archive/appendPlan';
import {
  BACKUP_CLOSING,
  serializeBackupOpening,
  serializeBackupReceipts,
  validateBackup,
} from '../libs/backup/format';
import type { AppendOptions, AppendResult } from '../types/archive';
import type {
  Backup,
  BackupParseResult,
  RestorePreview,
  RestoreResult,
  SectionCounts,
} from '../types/backup';
import type { FileHandle, Files, ShareSheet } from '../types/device/files';
import type { Clock } from '../types/device/system';
import type { EventBus } from '../types/events';
import type { Database, SqlExecutor } from '../types/sql';
import type { ArchiveService } from './archive.service';
import type { CalendarService } from './calendar.service';
import { exportFile } from './fileExport';
import type { SettingsService } from './settings.service';
import type { UsageService } from './usage.service';

interface Dependencies {
  archive: ArchiveService;
  calendar: CalendarService;
  clock: Clock;
  database: Database;
  events: EventBus;
  files: Files;
  settings: SettingsService;
  shareSheet: ShareSheet;
  usage: UsageService;
}

export type BackupService = ReturnType<typeof createBackupService>;

async function exportSections(sql: SqlExecutor) {
  const rowsBySection: Backup['rowsBySection'] = {};
  for (const section of backupSections) {
    rowsBySection[section.name] = await section.exportRows(sql);
  }
  return rowsBySection;
}

async function mergeSections(
  transaction: SqlExecutor,
  backup: Backup,
  results: AppendResult[],
) {
  const receiptIdsByKey = new Map(
    zipWith(
      backup.receipts,
      results,
      ({ key }, { receiptId }) => [key, receiptId] as const,
    ),
  );
  const counts: SectionCounts = {};
  for (const section of backupSections) {
    const rows = backup.rowsBySection[section.name] ?? [];
    counts[section.name] = await section.mergeRows(
      transaction,
      rows,
      receiptIdsByKey,
    );
  }
  return counts;
}

export function createBackupService({
  archive,
  calendar,
  clock,
  database,
  events,
  files,
  settings,
  shareSheet,
  usage,
}: Dependencies) {
  /** `json` is a parsed file for which `isBackup` holds. */
  function parseBackup(
    json: unknown,
    options: AppendOptions = {},
  ): Promise<BackupParseResult> {
    return validateBackup(json, backupSections, options);
  }

  /** Writes nothing. */
  async function previewRestore(backup: Backup): Promise<RestorePreview> {
    const checks = await archive.findDuplicates(backup.receipts);
    const newCount = checks.filter(check => check.status === 'new').length;
    const dates = backup.receipts.map(receipt => receipt.purchaseDate).sort();
    const [first, last] = [dates[0], dates[dates.length - 1]];
    return {
      newCount,
      duplicateCount: checks.length - newCount,
      dateRange: first && last ? { first, last } : null,
      sectionCounts: mapValues(backup.rowsBySection, rows => rows.length),
    };
  }

  /** Idempotent: after an abort or a failure, a second call completes the restore. */
  async function restoreBackup(
    backup: Backup,
    options: AppendOptions = {},
  ): Promise<RestoreResult> {
    const results = await archive.restoreEntries(backup.receipts, options);
    const addedCount = countAdded(results);
    const duplicateCount = results.length - addedCount;
    if (results.length < backup.receipts.length) {
      return { addedCount, duplicateCount, sectionCounts: {} };
    }
    const sectionCounts = await database.runTransaction(transaction =>
      mergeSections(transaction, backup, results),
    );
    backupTopics.forEach(topic => events.publish(topic));
    return { addedCount, duplicateCount, sectionCounts };
  }

  /** Returns the text that was written. */
  async function writeBackup(file: FileHandle): Promise<string> {
    const parts: string[] = [];
    function appendText(text: string) {
      parts.push(text);
      return files.appendText(file, text);
    }

    const rowsBySection = await exportSections(database);
    await appendText(serializeBackupOpening(clock.getTime(), rowsBySection));
    await forEachPage(database, selectEntriesAfter, (entries, isFirstPage) =>
      appendText(serializeBackupReceipts(entries, isFirstPage)),
    );
    await appendText(BACKUP_CLOSING);
    return parts.join('');
  }

  async function verifyBackup(file: FileHandle, expectedText: string) {
    const text = await files.readText(file);
    if (text !== expectedText) {
      throw new Error(`${file.name} differs from the text that was written`);
    }
    const result = await parseBackup(JSON.parse(text));
    if (result.status !== 'valid' || result.backup.damagedCount > 0) {
      throw new Error(`${file.name} fails backup validation`);
    }
  }

  /** Rejects, without sharing, unless the written file reads back as a complete backup. */
  async function exportBackup(): Promise<'shared' | 'cancelled'> {
    const outcome = await exportFile(
      { files, shareSheet },
      {
        name: `haulbook-backup-${calendar.getToday()}.json`,
        mimeType: 'application/json',
        writeFile: async file => verifyBackup(file, await writeBackup(file)),
      },
    );
    if (outcome === 'shared') {
      // The file is already shared; a full disk must not report it as failed.
      await settings.setSetting('lastBackupAt', clock.getTime()).catch(noop);
      await usage.incrementCounter('backupsExported');
    }
    return outcome;
  }

  return { parseBackup, previewRestore, restoreBackup, exportBackup };
}
