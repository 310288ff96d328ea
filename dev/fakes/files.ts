import { Buffer } from 'buffer';
import { createStore } from 'zustand/vanilla';
import { createBufferedEmitter } from '../../src/libs/emitter';
import type { FileHandle, Files } from '../../src/types/device/files';

export type FakeFiles = ReturnType<typeof createFakeFiles>;

/** An in-memory file system of Blobs, for Node and the browser. */
export function createFakeFiles() {
  const blobsByUri = new Map<string, Blob>();
  const nextSelection: FileHandle[] = [];
  let createdCount = 0;

  function addFile(name: string, content: BlobPart): FileHandle {
    createdCount += 1;
    const uri = `memory://${createdCount}`;
    blobsByUri.set(uri, new Blob([content]));
    return { uri, name };
  }

  function getBlob({ uri }: FileHandle): Blob {
    const blob = blobsByUri.get(uri);
    if (!blob) {
      throw new Error(`ENOENT: no such file: ${uri}`);
    }
    return blob;
  }

  const files: Files = {
    pickFiles: async () => nextSelection.splice(0),
    getByteSize: async file => getBlob(file).size,
    // The phone's decoder keeps a byte-order mark, unlike Blob.text().
    readText: async file =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(
        await getBlob(file).arrayBuffer(),
      ),
    readBase64: async (file, byteCount) =>
      Buffer.from(
        await getBlob(file).slice(0, byteCount).arrayBuffer(),
      ).toString('base64'),
    createTemporaryFile: async name => addFile(name, ''),
    async appendText(file, text) {
      blobsByUri.set(file.uri, new Blob([getBlob(file), text]));
    },
    async releaseFile(file) {
      blobsByUri.delete(file.uri);
    },
  };

  return {
    ...files,
    addFile,
    getBlob,
    countFiles: () => blobsByUri.size,
    /** Sets what the next `pickFiles` call returns. */
    setNextSelection(selection: FileHandle[]) {
      nextSelection.splice(0, Infinity, ...selection);
    },
  };
}

interface FakeShareSheetState {
  outcome: 'shared' | 'cancelled';
  sharedFiles: { name: string; mimeType: string; blob: Blob }[];
}

export function createFakeShareSheet(files: FakeFiles) {
  const store = createStore<FakeShareSheetState>(() => ({
    outcome: 'shared',
    sharedFiles: [],
  }));
  return {
    store,
    async shareFile(file: FileHandle, mimeType: string) {
      const { outcome, sharedFiles } = store.getState();
      if (outcome === 'shared') {
        const shared = { name: file.name, mimeType, blob: files.getBlob(file) };
        store.setState({ sharedFiles: [...sharedFiles, shared] });
      }
      return outcome;
    },
  };
}

export function createFakeIncomingFiles() {
  const emitter = createBufferedEmitter<FileHandle>();
  return { onFile: emitter.subscribe, emitFile: emitter.emit };
}
