import { endOfDay } from 'date-fns/endOfDay';
import { toLocalDate } from '../libs/dates';
import type { AppLifecycle, Clock } from '../types/device/system';
import type { EventBus } from '../types/events';
import type { LocalDate, Unsubscribe } from '../types/primitives';

interface Dependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  events: EventBus;
}

export type CalendarService = ReturnType<typeof createCalendarService>;

export function createCalendarService({
  appLifecycle,
  clock,
  events,
}: Dependencies) {
  function getToday(): LocalDate {
    return toLocalDate(clock.getTime());
  }

  /** Publishes `date` when the local date changes, and `foreground` on return. */
  function startWatching(): Unsubscribe {
    let lastDate = getToday();
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function checkDate() {
      const now = clock.getTime();
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(checkDate, endOfDay(now).getTime() + 1 - now);
      if (toLocalDate(now) !== lastDate) {
        lastDate = toLocalDate(now);
        events.publish('date');
      }
    }

    checkDate();
    const unsubscribe = appLifecycle.onStateChange(state => {
      if (state === 'foreground') {
        checkDate();
        events.publish('foreground');
      }
    });
    return () => {
      clearTimeout(midnightTimer);
      unsubscribe();
    };
  }

  return { getToday, startWatching };
}
