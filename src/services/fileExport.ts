import { noop } from 'es-toolkit';
import type { FileHandle, Files, ShareSheet } from '../types/device/files';

interface Dependencies {
  files: Files;
  shareSheet: ShareSheet;
}

interface FileExport {
  name: string;
  mimeType: string;
  writeFile(file: FileHandle): Promise<void>;
}

/**
 * Writes a temporary file and opens the share sheet for it. A shared file is
 * kept until the next export: on Android the receiving app can read it after
 * `shareFile` has resolved.
 */
export function createFileExporter({ files, shareSheet }: Dependencies) {
  let lastFile: FileHandle | null = null;

  async function releaseLastFile(): Promise<void> {
    if (lastFile) {
      await files.releaseFile(lastFile).catch(noop);
      lastFile = null;
    }
  }

  return async function exportFile({ name, mimeType, writeFile }: FileExport) {
    await releaseLastFile();
    const file = await files.createTemporaryFile(name);
    lastFile = file;
    try {
      await writeFile(file);
      return await shareSheet.shareFile(file, mimeType);
    } catch (error) {
      await releaseLastFile();
      throw error;
    }
  };
}
