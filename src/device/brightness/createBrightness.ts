import { Mutex } from 'async-mutex';
import type { Brightness } from '../../types/device/system';

const MAXIMUM_LEVEL = 1;

export interface Display {
  getLevel(): Promise<number>;
  setLevel(level: number): Promise<unknown>;
}

export function createBrightness(display: Display): Brightness {
  const changes = new Mutex();
  let savedLevel: number | null = null;

  return {
    maximizeBrightness: () =>
      changes.runExclusive(async () => {
        savedLevel ??= await display.getLevel();
        await display.setLevel(MAXIMUM_LEVEL);
      }),
    restoreBrightness: () =>
      changes.runExclusive(async () => {
        if (savedLevel !== null) {
          await display.setLevel(savedLevel);
          savedLevel = null;
        }
      }),
  };
}
