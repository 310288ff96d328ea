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

/** Writes a temporary file, opens the share sheet for it, and deletes it. */
export async function exportFile(
  { files, shareSheet }: Dependencies,
  { name, mimeType, writeFile }: FileExport,
): Promise<'shared' | 'cancelled'> {
  const file = await files.createTemporaryFile(name);
  try {
    await writeFile(file);
    return await shareSheet.shareFile(file, mimeType);
  } finally {
    // Safe on Android too: the share sheet hands out a copy of its own.
    await files.releaseFile(file).catch(noop);
  }
}
