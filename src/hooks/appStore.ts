import { create } from 'zustand';
import type { Appearance, Period } from '../types/settings';

/** A screen that can be opened over Home as the demo ends. */
export type EntryRoute =
  | 'Import'
  | 'Account'
  | 'Settings'
  | 'Paywall'
  | 'CatalogAddress';

interface AppState {
  isDemo: boolean;
  entryRoute: EntryRoute | null;
  /** Null until the member picks one; the stored setting applies until then. */
  activePeriod: Period | null;
  /** Mirrors the setting, so that the theme holds while the demo opens or closes. */
  appearance: Appearance;
}

export const useAppStore = create<AppState>(() => ({
  isDemo: false,
  entryRoute: null,
  activePeriod: null,
  appearance: 'system',
}));

export function useIsDemo(): boolean {
  return useAppStore(state => state.isDemo);
}

export function enterDemo(): void {
  useAppStore.setState({ isDemo: true, entryRoute: null, activePeriod: null });
}

export function exitDemo(entryRoute: EntryRoute | null = null): void {
  useAppStore.setState({ isDemo: false, entryRoute, activePeriod: null });
}
