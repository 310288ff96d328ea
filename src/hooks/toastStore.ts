import { create } from 'zustand';
import { classifyStorageError } from '../database/errors';

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** The `onError` handler for mutations that write to the database. */
export function showSaveError(error: unknown): void {
  showToast(
    classifyStorageError(error) === 'diskFull'
      ? "Couldn't save: this phone is out of space."
      : "Couldn't save that change. Try again.",
  );
}
