import { Mutex } from 'async-mutex';
import {
  selectCatalogAttempt,
  selectCatalogSummary,
  upsertCatalogAttempt,
} from '../database/catalog';
import { replaceOffers } from '../database/offers';
import { hasRefreshIntervalElapsed } from '../libs/offers/refreshPolicy';
import { isOfferValid } from '../libs/offers/terms';
import type {
  CatalogCheck,
  CatalogFailure,
  CatalogResult,
  CatalogStatus,
} from '../types/catalog';
import type { BuildSettings } from '../types/device/buildSettings';
import type { Clock, Connectivity } from '../types/device/system';
import type { EventBus } from '../types/events';
import type { Offer } from '../types/offer';
import type { Database } from '../types/sql';
import type { CalendarService } from './calendar.service';
import { fetchCatalog } from './catalogClient';
import type { SettingsService } from './settings.service';
import type { UsageService } from './usage.service';

interface Dependencies {
  buildSettings: BuildSettings;
  calendar: CalendarService;
  clock: Clock;
  connectivity: Connectivity;
  database: Database;
  events: EventBus;
  settings: SettingsService;
  usage: UsageService;
}

/** A `manual` request may repeat a failed one within the refresh interval. */
type Trigger = 'automatic' | 'manual';

export function createCatalogService({
  buildSettings,
  calendar,
  clock,
  connectivity,
  database,
  events,
  settings,
  usage,
}: Dependencies) {
  // A caller that waited here finds the new attempt, and makes no request.
  const requestLock = new Mutex();
  let pendingRetry: Promise<void> | undefined;
  let isRefreshing = false;

  async function getCatalogUrl(): Promise<string | null> {
    const { catalogUrl } = await settings.getSettings();
    return catalogUrl ?? buildSettings.defaultCatalogUrl;
  }

  async function getStatus(): Promise<CatalogStatus> {
    const [url, summary, attempt] = await Promise.all([
      getCatalogUrl(),
      selectCatalogSummary(database, calendar.getToday()),
      selectCatalogAttempt(database),
    ]);
    return {
      url,
      fetchedAt: summary?.fetchedAt ?? null,
      validOfferCount: summary?.validOfferCount ?? 0,
      failure: attempt?.url === url && !isRefreshing ? attempt.failure : null,
      isRefreshing,
    };
  }

  async function storeOffers(offers: Offer[]): Promise<void> {
    await database.runTransaction(transaction =>
      replaceOffers(transaction, offers, clock.getTime()),
    );
    events.publish('catalog');
  }

  async function isRequestDue(url: string, trigger: Trigger): Promise<boolean> {
    const attempt = await selectCatalogAttempt(database);
    if (attempt?.url !== url || (trigger === 'manual' && attempt.failure)) {
      return true;
    }
    const now = clock.getTime();
    if (attempt.attemptedAt > now) {
      // The clock was set back: the interval restarts, however far it moved.
      await upsertCatalogAttempt(database, { ...attempt, attemptedAt: now });
    }
    return hasRefreshIntervalElapsed(attempt.attemptedAt, now);
  }

  /** Writes nothing unless the reply is a usable catalog. */
  async function downloadCatalog(url: string): Promise<CatalogResult> {
    const today = calendar.getToday();
    const result = await fetchCatalog(url, buildSettings.userAgent, today);
    if (result.status === 'success') {
      await storeOffers(result.offers);
      await recordAttempt(url, null);
      await usage.incrementCounter('catalogRefreshes');
    }
    return result;
  }

  function recordAttempt(url: string, failure: CatalogFailure | null) {
    const attemptedAt = clock.getTime();
    return upsertCatalogAttempt(database, { url, attemptedAt, failure });
  }

  async function runRefresh(url: string): Promise<CatalogResult> {
    isRefreshing = true;
    events.publish('catalogRefresh');
    try {
      // Recorded first, so that a request also counts if the process is killed.
      await recordAttempt(url, 'interrupted');
      const result = await downloadCatalog(url);
      if (result.status === 'failure') {
        await recordAttempt(url, result.failure);
      }
      return result;
    } finally {
      isRefreshing = false;
      events.publish('catalogRefresh');
    }
  }

  function refreshIfDue(trigger: Trigger): Promise<void> {
    return requestLock.runExclusive(async () => {
      const url = await getCatalogUrl();
      const isDue = url !== null && (await isRequestDue(url, trigger));
      if (isDue && (await connectivity.isOnline())) {
        await runRefresh(url);
      }
    });
  }

  /** Makes at most one request per six hours. `getStatus` reports a failure. */
  function refreshCatalog(): Promise<void> {
    return refreshIfDue('automatic');
  }

  /** `refreshCatalog`, but a failed request is repeated at once. */
  function retryRefresh(): Promise<void> {
    pendingRetry ??= refreshIfDue('manual').finally(() => {
      pendingRetry = undefined;
    });
    return pendingRetry;
  }

  async function checkCatalog(url: string): Promise<CatalogCheck> {
    const isCurrentUrl = url === (await getCatalogUrl());
    if (isCurrentUrl && !(await isRequestDue(url, 'manual'))) {
      return { status: 'upToDate' };
    }
    if (!(await connectivity.isOnline())) {
      return { status: 'offline' };
    }
    const result = await (isCurrentUrl ? runRefresh : downloadCatalog)(url);
    if (result.status === 'failure') {
      return result;
    }
    const isDefault = url === buildSettings.defaultCatalogUrl;
    await settings.setSetting('catalogUrl', isDefault ? null : url);
    // Counts only: the offers themselves may be locked.
    const { offers, ...summary } = result;
    const today = calendar.getToday();
    const validOffers = offers.filter(offer => isOfferValid(offer, today));
    return {
      ...summary,
      offerCount: offers.length,
      validOfferCount: validOffers.length,
    };
  }

  /** Switches to `url` and its offers only if it serves a usable catalog. */
  function changeCatalogUrl(url: string): Promise<CatalogCheck> {
    return requestLock.runExclusive(() => checkCatalog(url));
  }

  async function resetCatalogUrl(): Promise<void> {
    await settings.setSetting('catalogUrl', null);
    await refreshCatalog();
  }

  return {
    getStatus,
    storeOffers,
    refreshCatalog,
    retryRefresh,
    changeCatalogUrl,
    resetCatalogUrl,
  };
}
