import { Mutex } from 'async-mutex';
import { millisecondsInMinute } from 'date-fns/constants';
import { noop } from 'es-toolkit';
import {
  deleteAlerts,
  selectShownEntries,
  selectUnalertedOffers,
  selectUnshownEntries,
  upsertAlerts,
} from '../database/alertLog';
import { selectSavedProducts } from '../database/savedProducts';
import { getNextMorning } from '../libs/alerts/deliveryTime';
import { createNotification } from '../libs/alerts/notification';
import { planAlerts, type AlertPlan } from '../libs/alerts/planner';
import { toLocalDate } from '../libs/dates';
import { getAccessPolicy } from '../libs/entitlement';
import type { Alert, AlertLogEntry } from '../types/alert';
import type { Notifications } from '../types/device/notifications';
import type { SecureStore } from '../types/device/signIn';
import type { Clock } from '../types/device/system';
import type { Gated } from '../types/entitlement';
import type { EventBus, Topic } from '../types/events';
import type { Unsubscribe } from '../types/primitives';
import type { Database, SqlExecutor } from '../types/sql';
import type { EntitlementService } from './entitlement.service';
import {
  markScheduledOnDevice,
  readNotificationState,
} from './notificationState';
import type { UsageService } from './usage.service';

interface Dependencies {
  clock: Clock;
  database: Database;
  entitlement: EntitlementService;
  events: EventBus;
  notifications: Notifications;
  secureStore: SecureStore;
  usage: UsageService;
}

const CHECK_TOPICS: Topic[] = [
  'catalog',
  'entitlement',
  'foreground',
  'notificationPermission',
  'saved',
];

/** The time allowed for the operating system to fire the morning's triggers. */
const TRIGGER_DELAY_MS = millisecondsInMinute;

async function listWatchedProducts(sql: SqlExecutor, hasPlus: boolean) {
  const products = hasPlus ? await selectSavedProducts(sql) : [];
  return products.filter(product => product.alertsOn);
}

export type AlertsService = ReturnType<typeof createAlertsService>;

/** docs/alerts.md describes the delivery protocol and its crash recovery. */
export function createAlertsService({
  clock,
  database,
  entitlement,
  events,
  notifications,
  secureStore,
  usage,
}: Dependencies) {
  /** Plans from one database snapshot, and logs the plan before any of it is posted. */
  async function commitPlan(): Promise<AlertPlan> {
    const { status, plusEndsAt } = await entitlement.getEntitlement();
    const { hasPlus } = getAccessPolicy(status);
    const state = await readNotificationState(notifications, secureStore);
    return database.runTransaction(async transaction => {
      const now = clock.getTime();
      const products = await listWatchedProducts(transaction, hasPlus);
      const plan = planAlerts({
        ...state,
        now,
        plusEndsAt,
        products,
        offers: await selectUnalertedOffers(
          transaction,
          products.map(product => product.itemNumber),
          toLocalDate(now),
        ),
        entries: await selectUnshownEntries(transaction),
      });
      await upsertAlerts(transaction, plan.toMarkShown, 'shown');
      await deleteAlerts(transaction, plan.toDelete);
      await upsertAlerts(transaction, plan.toMarkPending, 'pending');
      return plan;
    });
  }

  async function showAlert(alert: Alert): Promise<void> {
    await notifications.showNotification(createNotification(alert));
    await upsertAlerts(database, [alert], 'shown');
    await usage.incrementCounter('alertsShown');
  }

  async function scheduleAlert(alert: Alert): Promise<void> {
    await notifications.scheduleNotification(
      createNotification(alert),
      alert.sentAt,
    );
    await upsertAlerts(database, [alert], 'scheduled');
  }

  async function runCheck(): Promise<void> {
    const plan = await commitPlan();
    if (plan.toMarkShown.length > 0) {
      await usage.incrementCounter('alertsShown', plan.toMarkShown.length);
    }
    if (plan.toSchedule.length > 0) {
      await markScheduledOnDevice(secureStore);
    }
    // The next check repeats a failed step, so it must not block the others.
    for (const id of plan.triggerIdsToCancel) {
      await notifications.cancelScheduled(id).catch(noop);
    }
    for (const alert of plan.toShow) {
      await showAlert(alert).catch(noop);
    }
    for (const alert of plan.toSchedule) {
      await scheduleAlert(alert).catch(noop);
    }
    const logChanges = [plan.toMarkShown, plan.toDelete, plan.toMarkPending];
    if (logChanges.some(alerts => alerts.length > 0)) {
      events.publish('alertLog');
    }
  }

  const checkMutex = new Mutex();

  /** Idempotent. Concurrent calls run one after another. */
  function checkAlerts(): Promise<void> {
    return checkMutex.runExclusive(runCheck);
  }

  function startWatching(): Unsubscribe {
    let morningTimer: ReturnType<typeof setTimeout> | undefined;

    function startCheck() {
      const now = clock.getTime();
      clearTimeout(morningTimer);
      morningTimer = setTimeout(
        startCheck,
        getNextMorning(now) + TRIGGER_DELAY_MS - now,
      );
      // The next event repeats a failed check.
      checkAlerts().catch(noop);
    }

    startCheck();
    const unsubscribe = events.subscribe(CHECK_TOPICS, startCheck);
    return () => {
      clearTimeout(morningTimer);
      unsubscribe();
    };
  }

  async function hasWatchedProducts(): Promise<boolean> {
    const { hasPlus } = await entitlement.getAccess();
    return (await listWatchedProducts(database, hasPlus)).length > 0;
  }

  /** Unshown alerts in delivery order, then shown ones, newest first. */
  function getHistory(): Promise<Gated<AlertLogEntry[]>> {
    return entitlement.loadIfPlus(async () => [
      ...(await selectUnshownEntries(database)),
      ...(await selectShownEntries(database)),
    ]);
  }

  /** Shows the system prompt, unless the member has answered it before. */
  async function requestPermission(): Promise<void> {
    if ((await notifications.getPermission()) === 'undetermined') {
      await notifications.requestPermission();
      events.publish('notificationPermission');
    }
  }

  return {
    checkAlerts,
    startWatching,
    hasWatchedProducts,
    getHistory,
    getPermission: () => notifications.getPermission(),
    requestPermission,
  };
}
