import { groupBy, noop } from 'es-toolkit';
import { selectOffersForItems } from '../database/offers';
import {
  deleteSavedProduct,
  insertSavedProducts,
  selectItemLookup,
  selectProductsWithLookups,
  selectSavedProduct,
  selectSavedProducts,
  updateAlertsOn,
  updateBarcode,
  updateCustomName,
} from '../database/savedProducts';
import { isEncodable } from '../libs/barcodes/encoding';
import { createSavedEntry, groupSavedEntries } from '../libs/saved/entries';
import type { Barcode } from '../types/barcode';
import type { Clock } from '../types/device/system';
import type { Gated } from '../types/entitlement';
import type { EventBus } from '../types/events';
import type { ItemNumber } from '../types/primitives';
import type {
  ItemLookup,
  SavedEntry,
  SavedList,
  SavedProduct,
} from '../types/saved';
import type { Database } from '../types/sql';
import type { AlertsService } from './alerts.service';
import type { CalendarService } from './calendar.service';
import type { EntitlementService } from './entitlement.service';

interface Dependencies {
  alerts: AlertsService;
  calendar: CalendarService;
  clock: Clock;
  database: Database;
  entitlement: EntitlementService;
  events: EventBus;
}

export type NewSavedProduct = Pick<SavedProduct, 'itemNumber' | 'name'> &
  Partial<SavedProduct>;

export function createSavedService({
  alerts,
  calendar,
  clock,
  database,
  entitlement,
  events,
}: Dependencies) {
  /** Null if the product is not saved, and always without Plus. */
  async function getProduct(
    itemNumber: ItemNumber,
  ): Promise<SavedProduct | null> {
    const { hasPlus } = await entitlement.getAccess();
    return hasPlus ? selectSavedProduct(database, itemNumber) : null;
  }

  /** Empty without Plus. */
  async function listItemNumbers(): Promise<ItemNumber[]> {
    const { hasPlus } = await entitlement.getAccess();
    const products = hasPlus ? await selectSavedProducts(database) : [];
    return products.map(product => product.itemNumber);
  }

  /** Null without Plus, since the name can come from a locked offer. */
  async function lookUpItem(
    itemNumber: ItemNumber,
  ): Promise<ItemLookup | null> {
    const { hasPlus } = await entitlement.getAccess();
    return hasPlus ? selectItemLookup(database, itemNumber) : null;
  }

  async function loadEntries(itemNumber: ItemNumber | null) {
    const today = calendar.getToday();
    const rows = await selectProductsWithLookups(database, itemNumber);
    const itemNumbers = rows.map(({ product }) => product.itemNumber);
    const offersByItem = groupBy(
      await selectOffersForItems(database, itemNumbers, today),
      offer => String(offer.itemNumber),
    );
    return rows.map(({ product, lookup }) =>
      createSavedEntry(
        product,
        lookup,
        offersByItem[product.itemNumber] ?? [],
        today,
      ),
    );
  }

  function listEntries(): Promise<Gated<SavedList>> {
    return entitlement.loadIfPlus(async () =>
      groupSavedEntries(await loadEntries(null), calendar.getToday()),
    );
  }

  function getEntry(itemNumber: ItemNumber): Promise<Gated<SavedEntry | null>> {
    return entitlement.loadIfPlus(
      async () => (await loadEntries(itemNumber))[0] ?? null,
    );
  }

  async function commitChange<T>(write: () => Promise<T>): Promise<T> {
    const { hasPlus } = await entitlement.getAccess();
    if (!hasPlus) {
      throw new Error('Changing saved products requires Plus');
    }
    const result = await write();
    events.publish('saved');
    return result;
  }

  /** A failed prompt must not fail the change that caused it. */
  function requestPermission(): Promise<void> {
    return alerts.requestPermission().catch(noop);
  }

  /**
   * Alerts are on by default. Does nothing if the product is already saved.
   * Passing the result of `removeProduct` undoes the removal.
   */
  async function saveProduct(newProduct: NewSavedProduct): Promise<void> {
    const product: SavedProduct = {
      customName: null,
      barcode: null,
      alertsOn: true,
      createdAt: clock.getTime(),
      ...newProduct,
    };
    await commitChange(() => insertSavedProducts(database, [product]));
    if (product.alertsOn) {
      await requestPermission();
    }
  }

  function removeProduct(itemNumber: ItemNumber): Promise<SavedProduct | null> {
    return commitChange(() => deleteSavedProduct(database, itemNumber));
  }

  async function setAlertsOn(
    itemNumber: ItemNumber,
    alertsOn: boolean,
  ): Promise<void> {
    await commitChange(() => updateAlertsOn(database, itemNumber, alertsOn));
    if (alertsOn) {
      await requestPermission();
    }
  }

  function setCustomName(
    itemNumber: ItemNumber,
    customName: string | null,
  ): Promise<void> {
    return commitChange(() =>
      updateCustomName(database, itemNumber, customName),
    );
  }

  async function setBarcode(
    itemNumber: ItemNumber,
    barcode: Barcode | null,
  ): Promise<void> {
    if (barcode && !isEncodable(barcode)) {
      throw new Error(
        `barcode.value "${barcode.value}" is not valid ${barcode.symbology}`,
      );
    }
    await commitChange(() => updateBarcode(database, itemNumber, barcode));
  }

  return {
    getProduct,
    listItemNumbers,
    lookUpItem,
    listEntries,
    getEntry,
    saveProduct,
    removeProduct,
    setAlertsOn,
    setCustomName,
    setBarcode,
  };
}
