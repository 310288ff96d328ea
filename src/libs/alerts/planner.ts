import { millisecondsInDay } from 'date-fns/constants';
import {
  difference,
  differenceBy,
  isEqual,
  keyBy,
  partition,
  sortBy,
} from 'es-toolkit';
import type {
  Alert,
  AlertLogEntry,
  NotificationState,
} from '../../types/alert';
import type { Offer } from '../../types/offer';
import type { Timestamp } from '../../types/primitives';
import type { SavedProduct } from '../../types/saved';
import { getDeliveryTime } from './deliveryTime';
import { createAlert, getNotificationId } from './notification';

/**
 * iOS drops triggers above 64, and Android drops notifications above 50. Later
 * alerts stay pending until a check finds a free slot.
 */
export const MAX_TRIGGER_COUNT = 24;

/** After a time zone or clock change, a trigger can fire before its logged time. */
const CLOCK_TOLERANCE_MS = millisecondsInDay;

interface PlannerInput extends NotificationState {
  now: Timestamp;
  plusEndsAt: Timestamp | null;
  /** Saved products with alerts on. Empty without Plus. */
  products: SavedProduct[];
  /** Their offers, except those that the log records as shown. */
  offers: Offer[];
  /** The log entries that are pending or scheduled. */
  entries: AlertLogEntry[];
}

/** The steps must be applied in the order of these fields. */
export interface AlertPlan {
  /** Scheduled alerts that the operating system has shown since the last check. */
  toMarkShown: Alert[];
  /** Obsolete entries: `alertsOn` is false, the offer was removed, or Plus ended. */
  toDelete: Alert[];
  toMarkPending: Alert[];
  triggerIdsToCancel: string[];
  toShow: Alert[];
  toSchedule: Alert[];
}

/** A trigger that is missing before its time was lost, not fired. */
function hasTriggerFired(
  entry: AlertLogEntry,
  { now, hasScheduledOnDevice, triggerIds }: PlannerInput,
): boolean {
  const toleranceMs = hasScheduledOnDevice ? CLOCK_TOLERANCE_MS : 0;
  return (
    entry.sentAt <= now + toleranceMs &&
    !triggerIds.includes(getNotificationId(entry))
  );
}

/** A trigger that fired without permission showed nothing. */
function isDelivered(entry: AlertLogEntry, input: PlannerInput): boolean {
  if (entry.status !== 'scheduled') {
    return false;
  }
  return (
    input.displayedIds.includes(getNotificationId(entry)) ||
    (input.hasPermission && hasTriggerFired(entry, input))
  );
}

/** One alert per offer that can still be delivered, earliest first. */
function createAlerts(input: PlannerInput): Alert[] {
  const products = keyBy(input.products, product => product.itemNumber);
  const alerts = input.offers.flatMap(offer => {
    const product = offer.itemNumber && products[offer.itemNumber];
    const time = getDeliveryTime(offer, input.now, input.plusEndsAt);
    return product && time !== null ? [createAlert(product, offer, time)] : [];
  });
  return sortBy(alerts, ['sentAt', 'offerId']);
}

/** Whether the log and the operating system both hold `alert` as it is now. */
function isAlreadyScheduled(
  alert: Alert,
  { entries, triggerIds }: PlannerInput,
): boolean {
  const id = getNotificationId(alert);
  const entry = entries.find(other => getNotificationId(other) === id);
  return (
    triggerIds.includes(id) && isEqual(entry, { ...alert, status: 'scheduled' })
  );
}

/** Computes the steps from the logged state to the required one. */
export function planAlerts(input: PlannerInput): AlertPlan {
  const [delivered, undelivered] = partition(input.entries, entry =>
    isDelivered(entry, input),
  );
  const required = differenceBy(
    createAlerts(input),
    delivered,
    getNotificationId,
  );
  const [due, upcoming] = partition(
    input.hasPermission ? required : [],
    alert => alert.sentAt <= input.now,
  );
  const [unchanged, toSchedule] = partition(
    upcoming.slice(0, MAX_TRIGGER_COUNT),
    alert => isAlreadyScheduled(alert, input),
  );
  return {
    toMarkShown: delivered.map(entry => ({
      ...entry,
      sentAt: Math.min(entry.sentAt, input.now),
    })),
    toDelete: differenceBy(undelivered, required, getNotificationId),
    toMarkPending: difference(required, unchanged),
    triggerIdsToCancel: difference(
      input.triggerIds,
      unchanged.map(getNotificationId),
    ),
    toShow: due,
    toSchedule,
  };
}
