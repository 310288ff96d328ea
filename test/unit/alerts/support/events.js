import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { differenceBy } from 'es-toolkit';
import fc from 'fast-check';
import { setEntitlementStatus } from '../../../../dev/fakes/entitlementStatus';
import { alertLogSection } from '../../../../src/database/backupSections/alertLog';
import { savedProductsSection } from '../../../../src/database/backupSections/savedProducts';
import { addLocalDays, toLocalDate } from '../../../../src/libs/dates';
import { mergeListings } from '../../../../src/libs/offers/mergeListings';
import { buildOffer } from '../../../support/builders';
import { getExpectedId } from './referenceModel';

const itemNumberArbitrary = fc.constantFrom('1', '1', '2');
const MAX_LISTING_COUNT = 10;

/** Defines an event that happens in the open app, and starts a check. */
function defineAppEvent(fields, applyChange, { isPlusOnly = false } = {}) {
  return {
    fields,
    async applyEvent(simulation, event) {
      if (!simulation.isInForeground) {
        await simulation.openApp();
      }
      if (isPlusOnly && (await simulation.getPlusEndTime()) === 0) {
        return;
      }
      const context = {
        ...simulation,
        services: simulation.process.services,
        state: simulation.model.state,
      };
      await simulation.runVerified(
        () => applyChange(context, event),
        event.crashPoint,
      );
    },
  };
}

function storeListings({ services, state }, listings) {
  state.previousListings = state.listings;
  state.listings = listings;
  const today = services.calendar.getToday();
  return services.catalog.storeOffers(mergeListings(listings, today));
}

const saveProduct = defineAppEvent(
  { itemNumber: itemNumberArbitrary },
  ({ services, state }, { itemNumber }) => {
    state.alertsOnByItem = new Map([
      [itemNumber, true],
      ...state.alertsOnByItem,
    ]);
    return services.saved.saveProduct({ itemNumber, name: 'Product' });
  },
  { isPlusOnly: true },
);

const removeProduct = defineAppEvent(
  { itemNumber: itemNumberArbitrary },
  ({ services, state }, { itemNumber }) => {
    state.alertsOnByItem.delete(itemNumber);
    return services.saved.removeProduct(itemNumber);
  },
  { isPlusOnly: true },
);

const setAlertsOn = defineAppEvent(
  { itemNumber: itemNumberArbitrary, alertsOn: fc.boolean() },
  ({ services, state }, { itemNumber, alertsOn }) => {
    if (state.alertsOnByItem.has(itemNumber)) {
      state.alertsOnByItem.set(itemNumber, alertsOn);
    }
    return services.saved.setAlertsOn(itemNumber, alertsOn);
  },
  { isPlusOnly: true },
);

const addOffer = defineAppEvent(
  {
    itemNumber: itemNumberArbitrary,
    offerPrice: fc.constantFrom(999, 1199),
    startDayOffset: fc.constantFrom(-2, -1, 0, 0, 1, 1, 3, 30),
    dayCount: fc.constantFrom(1, 4, 40),
    channels: fc.subarray(['warehouse', 'online'], { minLength: 1 }),
  },
  (context, { itemNumber, offerPrice, startDayOffset, dayCount, channels }) => {
    const today = toLocalDate(context.device.clock.getTime());
    const validFrom = addLocalDays(today, startDayOffset);
    const validTo = addLocalDays(validFrom, dayCount);
    const offer = buildOffer({ itemNumber, offerPrice, validFrom, validTo });
    const otherListings = differenceBy(
      context.state.listings,
      [offer],
      getExpectedId,
    );
    return storeListings(context, [
      ...otherListings.slice(-MAX_LISTING_COUNT),
      ...channels.map(channel => ({ ...offer, channels: [channel] })),
    ]);
  },
);

const catalogChanges = {
  none: ({ listings }) => listings,
  withdraw: ({ listings }) => listings.slice(0, listings.length / 2),
  revert: ({ previousListings }) => previousListings,
  renameAndExtend: ({ listings }) =>
    listings.map(listing => ({
      ...listing,
      name: `${listing.name}+`,
      validTo: addLocalDays(listing.validTo, 3),
    })),
};

const refreshCatalog = defineAppEvent(
  { change: fc.constantFrom(...Object.keys(catalogChanges)) },
  (context, { change }) =>
    storeListings(context, catalogChanges[change](context.state)),
);

const setPermission = defineAppEvent(
  { permission: fc.constantFrom('granted', 'granted', 'denied') },
  ({ device, state }, { permission }) => {
    state.hasPermission = permission === 'granted';
    device.notifications.store.setState({ permission });
    device.appLifecycle.emitState('foreground');
  },
);

const setPlus = defineAppEvent(
  {
    status: fc.constantFrom('active', 'active', 'preview', 'ending', 'expired'),
  },
  ({ device, services }, { status }) => {
    if (status !== 'ending') {
      return setEntitlementStatus(device, services, status);
    }
    const expiresAt = device.clock.getTime() + 2 * millisecondsInDay;
    return device.billing.store.setState({
      subscription: { status: 'active', expiresAt, willRenew: false },
    });
  },
);

const exportBackup = {
  async applyEvent(simulation) {
    await simulation.openApp();
    const { database } = simulation.process.services;
    simulation.backup = {
      alertsOnByItem: new Map(simulation.model.state.alertsOnByItem),
      products: await savedProductsSection.exportRows(database),
      alerts: await alertLogSection.exportRows(database),
    };
  },
};

const restoreBackup = defineAppEvent(
  {},
  async ({ backup, services, state }) => {
    if (backup) {
      state.alertsOnByItem = new Map([
        ...backup.alertsOnByItem,
        ...state.alertsOnByItem,
      ]);
      await services.database.runTransaction(async transaction => {
        await savedProductsSection.mergeRows(transaction, backup.products);
        await alertLogSection.mergeRows(transaction, backup.alerts);
      });
      services.events.publish('saved');
    }
  },
);

const restoreOnNewPhone = {
  async applyEvent(simulation, event) {
    await exportBackup.applyEvent(simulation);
    await simulation.killApp();
    await simulation.installApp(simulation.device.clock.getTime());
    simulation.model.state.alertsOnByItem.clear();
    await refreshCatalog.applyEvent(simulation, { change: 'none' });
    await restoreBackup.applyEvent(simulation, event);
  },
};

/** The database moves to the new phone; notifications and the secure store do not. */
const transferDevice = {
  async applyEvent(simulation) {
    const { notifications, secureStore } = simulation.device;
    await simulation.killApp();
    notifications.deliverDueNotifications();
    notifications.store.setState({ displayed: [], scheduled: [] });
    secureStore.store.setState({ secrets: {} });
    await simulation.openApp();
  },
};

const advanceClock = {
  fields: {
    hourCount: fc.constantFrom(0, 3, 9, 13, 24, 50, 29 * 24),
    minuteCount: fc.constantFrom(0, 25),
    areTriggersLate: fc.constantFrom(false, false, false, true),
  },
  applyEvent(simulation, { hourCount, minuteCount, areTriggersLate }) {
    const { clock, notifications } = simulation.device;
    simulation.isInForeground = false;
    clock.advanceTime(
      hourCount * millisecondsInHour + minuteCount * millisecondsInMinute,
    );
    if (!areTriggersLate) {
      notifications.deliverDueNotifications();
    }
  },
};

const setClockBack = {
  fields: { hourCount: fc.constantFrom(1, 10, 24, 72, 30 * 24) },
  async applyEvent(simulation, { hourCount }) {
    // Beyond a day, a dismissed alert looks like a lost trigger; see docs/alerts.md.
    if (hourCount <= 24) {
      simulation.device.notifications.store.setState({ displayed: [] });
    }
    simulation.device.clock.advanceTime(-hourCount * millisecondsInHour);
    await simulation.openApp();
  },
};

const runBackgroundTask = {
  async applyEvent(simulation, { crashPoint }) {
    await simulation.ensureProcess();
    await simulation.runVerified(() => {
      simulation.device.backgroundTask.runTask();
    }, crashPoint);
  },
};

const openApp = {
  fields: { hasBackgroundTask: fc.boolean() },
  applyEvent: (simulation, event) => simulation.openApp(event),
};

const killApp = { applyEvent: simulation => simulation.killApp() };

/** `fields` are the event's arbitraries, and `weight` is its relative frequency. */
export const eventTypes = {
  saveProduct: { ...saveProduct, weight: 3 },
  addOffer: { ...addOffer, weight: 8 },
  advanceClock: { ...advanceClock, weight: 6 },
  refreshCatalog: { ...refreshCatalog, weight: 3 },
  setAlertsOn: { ...setAlertsOn, weight: 2 },
  setPermission: { ...setPermission, weight: 2 },
  setPlus: { ...setPlus, weight: 2 },
  openApp: { ...openApp, weight: 2 },
  runBackgroundTask: { ...runBackgroundTask, weight: 2 },
  removeProduct,
  killApp,
  setClockBack,
  exportBackup,
  restoreBackup,
  restoreOnNewPhone,
  transferDevice,
};
