import { openDatabase } from '../database/open';
import { createEventBus } from '../libs/eventBus';
import type { Device } from '../types/device';
import type { Unsubscribe } from '../types/primitives';
import type { Database } from '../types/sql';
import { createAccountService } from './account.service';
import { createAdjustmentsService } from './adjustments.service';
import { createAlertsService } from './alerts.service';
import { createArchiveService } from './archive.service';
import { createBackupService } from './backup.service';
import { createCalendarService } from './calendar.service';
import { createCatalogService } from './catalog.service';
import { createCsvExportService } from './csvExport.service';
import { createEntitlementService } from './entitlement.service';
import { createImportsService } from './imports.service';
import { createItemsService } from './items.service';
import { createMatchesService } from './matches.service';
import { createOffersService } from './offers.service';
import { createRepeatBuysService } from './repeatBuys.service';
import { createSavedService } from './saved.service';
import { createSearchService } from './search.service';
import { createSettingsService } from './settings.service';
import { createSpendingService } from './spending.service';
import { createSyncService } from './sync.service';
import { createUsageService } from './usage.service';

export type Services = ReturnType<typeof createServices>;

/** The composition root. Starts no timer and performs no I/O. */
export function createServices(device: Device, database: Database) {
  const events = createEventBus();
  const platform = { ...device, database, events };

  const calendar = createCalendarService(platform);
  const entitlement = createEntitlementService(platform);
  const settings = createSettingsService(platform);
  const usage = createUsageService(platform);
  const core = { ...platform, calendar, entitlement, settings, usage };

  const archive = createArchiveService(core);
  const backup = createBackupService({ ...core, archive });
  const catalog = createCatalogService(core);
  const matches = createMatchesService(core);
  const offers = createOffersService({ ...core, matches });
  const alerts = createAlertsService(core);
  const account = createAccountService(core);

  return {
    account,
    adjustments: createAdjustmentsService(core),
    alerts,
    archive,
    backup,
    calendar,
    catalog,
    csvExport: createCsvExportService(core),
    database,
    entitlement,
    events,
    imports: createImportsService({ ...core, archive, backup }),
    items: createItemsService({ ...core, offers }),
    matches,
    offers,
    repeatBuys: createRepeatBuysService(core),
    saved: createSavedService({ ...core, alerts }),
    search: createSearchService({ ...core, offers }),
    settings,
    spending: createSpendingService(core),
    sync: createSyncService({ ...core, account, archive }),
    usage,
  };
}

const servicesByDevice = new WeakMap<Device, Promise<Services>>();

/**
 * Opens the member's archive. The UI and the background task can run in one
 * JavaScript runtime, so they share one instance and its database queue.
 */
export function openServices(device: Device): Promise<Services> {
  let services = servicesByDevice.get(device);
  if (!services) {
    services = device.sqlite
      .openPersistent()
      .then(openDatabase)
      .then(database => createServices(device, database));
    servicesByDevice.set(device, services);
    services.catch(() => servicesByDevice.delete(device));
  }
  return services;
}

/** Starts the timers and subscriptions that run while the UI is mounted. */
export function startWatchers(services: Services): Unsubscribe {
  const unsubscribes = [
    services.calendar.startWatching(),
    services.entitlement.startWatching(),
    services.alerts.startWatching(),
  ];
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
