import { millisecondsInDay } from 'date-fns/constants';
import { isEqual, noop } from 'es-toolkit';
import {
  insertPreviewIfAbsent,
  markPreviewEnded,
  selectPreview,
  selectSubscription,
  upsertSubscription,
} from '../database/entitlement';
import {
  createPreview,
  getAccessPolicy,
  resolveEntitlement,
} from '../libs/entitlement';
import type { Billing } from '../types/device/billing';
import type { Clock } from '../types/device/system';
import type {
  AccessPolicy,
  Entitlement,
  Gated,
  StoreSubscription,
} from '../types/entitlement';
import type { EventBus } from '../types/events';
import type { Unsubscribe } from '../types/primitives';
import type { Database, SqlExecutor } from '../types/sql';

interface Dependencies {
  billing: Billing;
  clock: Clock;
  database: Database;
  events: EventBus;
}

/** iOS gives a background task 30 seconds in total. */
const STORE_TIMEOUT_MS = 5000;

/** Null if the store reports nothing within STORE_TIMEOUT_MS. */
function waitForSubscription(
  billing: Billing,
): Promise<StoreSubscription | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe = noop;
  return new Promise<StoreSubscription | null>(resolve => {
    timer = setTimeout(() => resolve(null), STORE_TIMEOUT_MS);
    unsubscribe = billing.onEntitlementChange(resolve);
  }).finally(() => {
    clearTimeout(timer);
    unsubscribe();
  });
}

export type EntitlementService = ReturnType<typeof createEntitlementService>;

export function createEntitlementService({
  billing,
  clock,
  database,
  events,
}: Dependencies) {
  async function getEntitlement(): Promise<Entitlement> {
    const [preview, subscription] = await Promise.all([
      selectPreview(database),
      selectSubscription(database),
    ]);
    const now = clock.getTime();
    if (preview && !preview.hasEnded && now >= preview.endsAt) {
      // A full disk must not block reading; the next call writes the flag again.
      await markPreviewEnded(database).catch(noop);
    }
    return resolveEntitlement(preview, subscription, now);
  }

  async function getAccess(): Promise<AccessPolicy> {
    return getAccessPolicy((await getEntitlement()).status);
  }

  /** Calls `load` only with Plus, so that locked data is never read. */
  async function loadIfPlus<T>(load: () => Promise<T>): Promise<Gated<T>> {
    const { hasPlus } = await getAccess();
    return hasPlus
      ? { isLocked: false, value: await load() }
      : { isLocked: true };
  }

  /** Call in each transaction that adds a receipt; only the first has an effect. */
  function startPreviewOnce(transaction: SqlExecutor): Promise<void> {
    return insertPreviewIfAbsent(transaction, createPreview(clock.getTime()));
  }

  /** Queries the store once, for a renewal or an expiry while no watcher runs. */
  async function refreshSubscription(): Promise<void> {
    if ((await selectSubscription(database)).status === 'none') {
      return;
    }
    const subscription = await waitForSubscription(billing);
    if (subscription) {
      await upsertSubscription(database, subscription);
    }
  }

  /** Stores what the app store reports, and publishes `entitlement` on a change. */
  function startWatching(): Unsubscribe {
    let lastPublished: Entitlement | undefined;
    let expiryTimer: ReturnType<typeof setTimeout> | undefined;
    let isWatching = true;

    function publishIfChanged(entitlement: Entitlement) {
      clearTimeout(expiryTimer);
      if (isWatching && entitlement.plusEndsAt !== null) {
        // setTimeout overflows above 24.8 days.
        const delayMs = Math.min(
          entitlement.plusEndsAt - clock.getTime(),
          millisecondsInDay,
        );
        expiryTimer = setTimeout(checkEntitlement, delayMs);
      }
      if (!isEqual(entitlement, lastPublished)) {
        lastPublished = entitlement;
        events.publish('entitlement');
      }
    }

    // Failed checks and writes are repeated on the next return to the foreground.
    function checkEntitlement() {
      getEntitlement().then(publishIfChanged, noop);
    }

    const unsubscribeFromStore = billing.onEntitlementChange(subscription => {
      upsertSubscription(database, subscription).then(checkEntitlement, noop);
    });
    const unsubscribeFromEvents = events.subscribe(
      ['archive', 'date', 'foreground'],
      checkEntitlement,
    );
    checkEntitlement();

    return () => {
      isWatching = false;
      clearTimeout(expiryTimer);
      unsubscribeFromStore();
      unsubscribeFromEvents();
    };
  }

  return {
    getEntitlement,
    getAccess,
    loadIfPlus,
    startPreviewOnce,
    refreshSubscription,
    startWatching,
  };
}
