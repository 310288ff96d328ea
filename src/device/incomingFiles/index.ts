import { createBufferedEmitter } from '../../libs/emitter';
import type { FileHandle, IncomingFiles } from '../../types/device/files';
import { cacheExternalFile } from '../files/cache';
import NativeIncomingFiles from './NativeIncomingFiles';

export function createIncomingFiles(): IncomingFiles {
  const emitter = createBufferedEmitter<FileHandle>();

  async function deliverQueuedFiles() {
    const queuedFiles = await NativeIncomingFiles.dequeueFiles();
    const files = await Promise.all(queuedFiles.map(cacheExternalFile));
    files.forEach(file => emitter.emit(file));
  }

  NativeIncomingFiles.onFilesQueued(deliverQueuedFiles);
  deliverQueuedFiles();

  return { onFile: emitter.subscribe };
}
