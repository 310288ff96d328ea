import { millisecondsInHour } from 'date-fns/constants';
import type { Timestamp } from '../../types/primitives';

const REFRESH_INTERVAL_MS = 6 * millisecondsInHour;

export function hasRefreshIntervalElapsed(
  since: Timestamp,
  now: Timestamp,
): boolean {
  return now - since >= REFRESH_INTERVAL_MS;
}
