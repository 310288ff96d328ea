import { getHours } from 'date-fns/getHours';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import type { Offer } from '../../types/offer';
import type { LocalDate, Timestamp } from '../../types/primitives';
import { addLocalDays, toLocalDate } from '../dates';

const QUIET_START_HOUR = 21;
const QUIET_END_HOUR = 8;

export const QUIET_HOURS_NOTICE = `You get one alert per offer, and none between ${
  QUIET_START_HOUR - 12
} PM and ${QUIET_END_HOUR} AM.`;

function getMorning(date: LocalDate): Timestamp {
  return setHours(parseISO(date), QUIET_END_HOUR).getTime();
}

/** The first end of quiet hours after `now`. */
export function getNextMorning(now: Timestamp): Timestamp {
  const dayOffset = getHours(now) < QUIET_END_HOUR ? 0 : 1;
  return getMorning(addLocalDays(toLocalDate(now), dayOffset));
}

function isInQuietHours(time: Timestamp): boolean {
  const hour = getHours(time);
  return hour >= QUIET_START_HOUR || hour < QUIET_END_HOUR;
}

/**
 * The first time from `now` on that is outside quiet hours and on a valid day
 * of `offer`. Null if the offer or Plus ends first.
 */
export function getDeliveryTime(
  { validFrom, validTo }: Offer,
  now: Timestamp,
  plusEndsAt: Timestamp | null,
): Timestamp | null {
  const time = Math.max(
    isInQuietHours(now) ? getNextMorning(now) : now,
    getMorning(validFrom),
  );
  const isTooLate =
    toLocalDate(time) > validTo || (plusEndsAt !== null && time >= plusEndsAt);
  return isTooLate ? null : time;
}
