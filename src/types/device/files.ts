import type { Unsubscribe } from '../primitives';

export interface FileHandle {
  uri: string;
  /** For display. Files from other apps may have no extension. */
  name: string;
}

export interface Files {
  /** Opens the system picker for PDF, text and JSON files. Empty on cancel. */
  pickFiles(): Promise<FileHandle[]>;
  getByteSize(file: FileHandle): Promise<number>;
  /** Decodes UTF-8. */
  readText(file: FileHandle): Promise<string>;
  /** Reads the whole file, or its first `byteCount` bytes. */
  readBase64(file: FileHandle, byteCount?: number): Promise<string>;
  /** Creates an empty file in the app's cache directory, replacing any of that name. */
  createTemporaryFile(name: string): Promise<FileHandle>;
  appendText(file: FileHandle, text: string): Promise<void>;
  /** Deletes the app's own copy of `file`, if any. Never deletes the user's original. */
  releaseFile(file: FileHandle): Promise<void>;
}

export interface ShareSheet {
  shareFile(
    file: FileHandle,
    mimeType: string,
  ): Promise<'shared' | 'cancelled'>;
}

/** Files sent through "Open in Haulbook". */
export interface IncomingFiles {
  /** The first listener also receives the file that launched the app, once. */
  onFile(listener: (file: FileHandle) => void): Unsubscribe;
}
