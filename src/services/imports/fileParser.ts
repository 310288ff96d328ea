import { chunk } from 'es-toolkit';
import { isBackup } from '../../libs/backup/format';
import {
  detectFileFormat,
  HEADER_BYTE_COUNT,
} from '../../libs/imports/fileFormat';
import { isOverLimit, type FileFormat } from '../../libs/imports/limits';
import { parseReceiptPdf } from '../../libs/receipts/pdfParser';
import {
  parseRetailerExport,
  unwrapRetailerExport,
} from '../../libs/receipts/retailerParser';
import { parseReceiptText } from '../../libs/receipts/textParser';
import { yieldToEventLoop } from '../../libs/scheduling';
import type { AppendOptions } from '../../types/archive';
import type { FileHandle, Files } from '../../types/device/files';
import type { PdfText } from '../../types/device/pdfText';
import type {
  FileContents,
  ImportFailure,
  ImportFailureReason,
} from '../../types/imports';
import type { DocumentParseResult } from '../../types/parsing';
import type { NewReceipt } from '../../types/receipt';
import type { BackupService } from '../backup.service';

const RECEIPTS_PER_CHUNK = 100;
/** What a UTF-8 decoder substitutes for invalid bytes. */
const REPLACEMENT_CHARACTER = '\ufffd';

interface Dependencies {
  backup: BackupService;
  files: Files;
  pdfText: PdfText;
}

interface FileData {
  type: FileFormat;
  /** Base64 for a PDF, otherwise the decoded text. */
  data: string;
}

function createFailure(reason: ImportFailureReason): ImportFailure {
  return { type: 'failure', reason };
}

function convertToContents(result: DocumentParseResult): FileContents {
  return result.status === 'ok'
    ? {
        type: 'receipts',
        receipts: result.receipts,
        failedCount: result.failedCount,
      }
    : createFailure(result.reason);
}

export function parseText(text: string): FileContents {
  return isOverLimit('text', text.length)
    ? createFailure('tooLarge')
    : convertToContents(parseReceiptText(text));
}

async function parseExportInChunks(
  json: unknown,
  { onProgress, signal }: AppendOptions,
): Promise<FileContents | null> {
  const records = unwrapRetailerExport(json);
  const receipts: NewReceipt[] = [];
  let completed = 0;
  for (const recordChunk of chunk(records, RECEIPTS_PER_CHUNK)) {
    const result = parseRetailerExport(recordChunk);
    receipts.push(...(result.status === 'ok' ? result.receipts : []));
    completed += recordChunk.length;
    onProgress?.({ completed, total: records.length });
    await yieldToEventLoop();
    if (signal?.aborted) {
      return null;
    }
  }
  const failedCount = records.length - receipts.length;
  return receipts.length > 0
    ? { type: 'receipts', receipts, failedCount }
    : createFailure('notReceipt');
}

/** The returned function parses a file of any supported format; null after an abort. */
export function createFileParser({ backup, files, pdfText }: Dependencies) {
  async function readFile(file: FileHandle): Promise<FileData | ImportFailure> {
    const byteSize = await files.getByteSize(file);
    if (byteSize === 0) {
      return createFailure('empty');
    }
    const type = detectFileFormat(
      await files.readBase64(file, HEADER_BYTE_COUNT),
    );
    if (!type) {
      return createFailure('notUtf8');
    }
    if (isOverLimit(type, byteSize)) {
      return createFailure('tooLarge');
    }
    if (type === 'pdf') {
      return { type, data: await files.readBase64(file) };
    }
    const data = await files.readText(file).catch(() => null);
    return data === null ? createFailure('notUtf8') : { type, data };
  }

  async function parsePdf(base64: string): Promise<FileContents> {
    const extraction = await pdfText.extractText(base64);
    return extraction.status === 'ok'
      ? convertToContents(parseReceiptPdf(extraction.pages))
      : createFailure(extraction.reason);
  }

  async function parseBackup(
    json: unknown,
    options: AppendOptions,
  ): Promise<FileContents | null> {
    const result = await backup.parseBackup(json, options);
    switch (result.status) {
      case 'valid': {
        const preview = await backup.previewRestore(result.backup);
        return { type: 'backup', backup: result.backup, preview };
      }
      case 'newerVersion':
        return createFailure('newerBackup');
      case 'damaged':
        return createFailure('corrupt');
      case 'cancelled':
        return null;
    }
  }

  async function parseJson(text: string, options: AppendOptions) {
    let json: unknown;
    try {
      // `trimStart` removes a byte-order mark, which JSON.parse rejects.
      json = JSON.parse(text.trimStart());
    } catch {
      return createFailure('corrupt');
    }
    return isBackup(json)
      ? parseBackup(json, options)
      : parseExportInChunks(json, options);
  }

  return async function parseFile(
    file: FileHandle,
    options: AppendOptions,
  ): Promise<FileContents | null> {
    const result = await readFile(file).catch(() =>
      createFailure('inaccessible'),
    );
    switch (result.type) {
      case 'pdf':
        return parsePdf(result.data);
      case 'json':
        return parseJson(result.data, options);
      case 'text':
        return result.data.includes(REPLACEMENT_CHARACTER)
          ? createFailure('notUtf8')
          : parseText(result.data);
      case 'failure':
        return result;
    }
  };
}
