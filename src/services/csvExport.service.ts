import { selectReceiptsAfter } from '../database/archive/receipts';
import { forEachPage } from '../database/paging';
import { serializeCsvHeader, serializeCsvReceipts } from '../libs/backup/csv';
import type { FileHandle, Files, ShareSheet } from '../types/device/files';
import type { Database } from '../types/sql';
import type { CalendarService } from './calendar.service';
import { exportFile } from './fileExport';

interface Dependencies {
  calendar: CalendarService;
  database: Database;
  files: Files;
  shareSheet: ShareSheet;
}

export function createCsvExportService({
  calendar,
  database,
  files,
  shareSheet,
}: Dependencies) {
  async function writeCsv(file: FileHandle): Promise<void> {
    await files.appendText(file, serializeCsvHeader());
    await forEachPage(database, selectReceiptsAfter, receipts =>
      files.appendText(file, serializeCsvReceipts(receipts)),
    );
  }

  function exportCsv(): Promise<'shared' | 'cancelled'> {
    return exportFile(
      { files, shareSheet },
      {
        name: `haulbook-purchases-${calendar.getToday()}.csv`,
        mimeType: 'text/csv',
        writeFile: writeCsv,
      },
    );
  }

  return { exportCsv };
}
