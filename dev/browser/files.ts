import type { FileHandle } from '../../src/types/device/files';
import type { createFakeShareSheet, FakeFiles } from '../fakes/files';

export function pickBrowserFiles(files: FakeFiles): Promise<FileHandle[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.pdf,.txt,.json';
  input.multiple = true;
  input.hidden = true;
  // A detached input can be garbage-collected before it fires `change`.
  document.body.append(input);
  return new Promise<FileHandle[]>(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map(file => files.addFile(file.name, file)),
      );
    input.click();
  }).finally(() => input.remove());
}

/** In the browser, sharing a file downloads it. */
export function downloadSharedFiles(
  shareSheet: ReturnType<typeof createFakeShareSheet>,
) {
  shareSheet.store.subscribe((state, previous) => {
    for (const file of state.sharedFiles.slice(previous.sharedFiles.length)) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(file.blob);
      link.download = file.name;
      link.click();
    }
  });
}
