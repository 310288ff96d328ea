import {
  selectCatalogAttempt,
  selectCatalogSummary,
} from '../database/catalog';
import { replaceOffers } from '../database/offers';
import type { CatalogStatus } from '../types/catalog';
import type { BuildSettings } from '../types/device/buildSettings';
import type { Clock } from '../types/device/system';
import type { EventBus } from '../types/events';
import type { Offer } from '../types/offer';
import type { Database } from '../types/sql';
import type { CalendarService } from './calendar.service';
import type { SettingsService } from './settings.service';

interface Dependencies {
  buildSettings: BuildSettings;
  calendar: CalendarService;
  clock: Clock;
  database: Database;
  events: EventBus;
  settings: SettingsService;
}

export type CatalogService = ReturnType<typeof createCatalogService>;

export function createCatalogService({
  buildSettings,
  calendar,
  clock,
  database,
  events,
  settings,
}: Dependencies) {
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
      failure: attempt?.url === url ? attempt.failure : null,
    };
  }

  async function storeOffers(offers: Offer[]): Promise<void> {
    await database.runTransaction(transaction =>
      replaceOffers(transaction, offers, clock.getTime()),
    );
    events.publish('catalog');
  }

  return { getStatus, storeOffers };
}
