import { noop } from 'es-toolkit';
import {
  deleteSavedProduct,
  insertSavedProducts,
  selectSavedProduct,
  selectSavedProducts,
  updateAlertsOn,
  updateBarcode,
  updateCustomName,
} from '../database/savedProducts';
import { isEncodable } from '../libs/barcodes/encoding';
import type { Barcode } from '../types/barcode';
import type { Notifications } from '../types/device/notifications';
import type { Clock } from '../types/device/system';
import type { EventBus } from '../types/events';
import type { ItemNumber } from '../types/primitives';
import type { SavedProduct } from '../types/saved';
import type { Database } from '../types/sql';
import type { EntitlementService } from './entitlement.service';

interface Dependencies {
  clock: Clock;
  database: Database;
  entitlement: EntitlementService;
  events: EventBus;
  notifications: Notifications;
}

export type NewSavedProduct = Pick<SavedProduct, 'itemNumber' | 'name'> &
  Partial<SavedProduct>;

export function createSavedService({
  clock,
  database,
  entitlement,
  events,
  notifications,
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

  async function commitChange<T>(write: () => Promise<T>): Promise<T> {
    const { hasPlus } = await entitlement.getAccess();
    if (!hasPlus) {
      throw new Error('Changing saved products requires Plus');
    }
    const result = await write();
    events.publish('saved');
    return result;
  }

  /** Never rejects: a failed prompt must not fail the change that caused it. */
  async function requestPermissionIfUndetermined(): Promise<void> {
    if ((await notifications.getPermission().catch(noop)) === 'undetermined') {
      await notifications.requestPermission().catch(noop);
      events.publish('notificationPermission');
    }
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
      await requestPermissionIfUndetermined();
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
      await requestPermissionIfUndetermined();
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
    saveProduct,
    removeProduct,
    setAlertsOn,
    setCustomName,
    setBarcode,
  };
}
