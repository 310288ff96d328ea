import type { Timestamp, Unsubscribe } from '../primitives';
import type { Appearance } from '../settings';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Clock {
  getTime(): Timestamp;
}

export interface IdGenerator {
  /** Time-ordered (version 7), so that inserts append to the primary key. */
  createUuid(): string;
}

export interface AppLifecycle {
  /** Reports transitions only, not the initial state. */
  onStateChange(
    listener: (state: 'foreground' | 'background') => void,
  ): Unsubscribe;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Brightness {
  /** Idempotent: a second call keeps the level saved by the first. */
  maximizeBrightness(): Promise<void>;
  /** Does nothing unless the brightness is maximized. */
  restoreBrightness(): Promise<void>;
}

export interface BackgroundTask {
  /** The operating system decides when `task` runs, also with the app closed. */
  registerTask(task: () => Promise<void>): void;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface SplashScreen {
  hideSplashScreen(): Promise<void>;
}

/** What the system draws over the app: keyboard, sheets and navigation bar. */
export interface SystemUi {
  setAppearance(appearance: Appearance): void;
}
