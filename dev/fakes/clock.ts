import { parseISO } from 'date-fns/parseISO';
import { createStore } from 'zustand/vanilla';
import type { Timestamp } from '../../src/types/primitives';

export type FakeClock = ReturnType<typeof createFakeClock>;

/** Runs at an offset from `getBaseTime`; a constant base gives a frozen clock. */
export function createFakeClock(getBaseTime: () => Timestamp) {
  const store = createStore(() => ({ offsetMs: 0 }));
  return {
    store,
    getTime: () => getBaseTime() + store.getState().offsetMs,
    /** An ISO string without an offset is local time. */
    setTime(time: Timestamp | string) {
      const target = typeof time === 'string' ? parseISO(time).getTime() : time;
      store.setState({ offsetMs: target - getBaseTime() });
    },
    advanceTime(durationMs: number) {
      store.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs }));
    },
  };
}
