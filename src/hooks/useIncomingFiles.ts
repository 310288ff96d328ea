import { useEffect } from 'react';
import { create } from 'zustand';
import type { FileHandle } from '../types/device/files';
import { useAppNavigation } from './useAppNavigation';
import { useDevice } from './useDevice';

/** Outside React, so that the files survive the remount that ends the demo. */
export const usePendingFilesStore = create<{ files: FileHandle[] }>(() => ({
  files: [],
}));

export function takePendingFiles(): FileHandle[] {
  const { files } = usePendingFilesStore.getState();
  usePendingFilesStore.setState({ files: [] });
  return files;
}

export function addPendingFiles(...newFiles: FileHandle[]): void {
  usePendingFilesStore.setState(({ files }) => ({
    files: [...files, ...newFiles],
  }));
}

/** Opens Import for files sent through "Open in Haulbook". */
export function useIncomingFiles(): void {
  const { incomingFiles } = useDevice();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      incomingFiles.onFile(file => {
        addPendingFiles(file);
        navigation.navigate('Import', undefined, { merge: true, pop: true });
      }),
    [incomingFiles, navigation],
  );
}
