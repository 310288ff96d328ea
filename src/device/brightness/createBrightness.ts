import { Mutex } from 'async-mutex';
import type { Brightness } from '../../types/device/system';

const MAXIMUM_LEVEL = 1;

export interface Display {
  getLevel(): Promise<number>;
  setLevel(level: number): Promise<unknown>;
}

export function createBrightness(display: Display): Brightness {
  const mutex = new Mutex();
  let savedLevel: number | null = null;

  return {
    maximizeBrightness: () =>
      mutex.runExclusive(async () => {
        savedLevel ??= await display.getLevel();
        await display.setLevel(MAXIMUM_LEVEL);
      }),
    restoreBrightness: () =>
      mutex.runExclusive(async () => {
        if (savedLevel !== null) {
          await display.setLevel(savedLevel);
          savedLevel = null;
        }
      }),
  };
}
