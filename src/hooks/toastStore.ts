import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { classifyStorageError } from '../database/errors';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

export function showToast(message: string, action?: Toast['action']): void {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(
    dismissToast,
    action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  );
  useToastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** The `onError` handler for mutations that write to the database. */
export function showSaveError(error: unknown): void {
  showToast(
    classifyStorageError(error) === 'diskFull'
      ? "Couldn't save: this phone is out of space."
      : "Couldn't save that change. Try again.",
  );
}
