import { useMutation } from '@tanstack/react-query';
import { classifyStorageError } from '../database/errors';
import { showToast } from './toastStore';
import { useServices } from './useServices';

function showExportError(error: unknown): void {
  showToast(
    classifyStorageError(error) === 'diskFull'
      ? "Couldn't export: this phone is out of space. Free some and try again."
      : "Couldn't export. Your receipts are unchanged. Try again.",
  );
}

function useExport(
  exportFile: () => Promise<'shared' | 'cancelled'>,
  successMessage: string,
) {
  return useMutation({
    mutationFn: exportFile,
    onSuccess(outcome) {
      if (outcome === 'shared') {
        showToast(successMessage);
      }
    },
    onError: showExportError,
  });
}

export function useExportBackup() {
  return useExport(useServices().backup.exportBackup, 'Backup exported');
}

export function useExportCsv() {
  return useExport(useServices().csvExport.exportCsv, 'CSV exported');
}
