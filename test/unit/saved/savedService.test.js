import { setEntitlementStatus } from '../../../dev/fakes/entitlementStatus';
import { savedProductsSection } from '../../../src/database/backupSections/savedProducts';
import { addProductFormSchema } from '../../../src/libs/saved/forms';
import {
  buildCoupon,
  buildLine,
  buildOffer,
  buildReceipt,
} from '../../support/builders';
import { createTestApp } from '../../support/testApp';

const PRODUCT = { itemNumber: '123456', name: 'PAPER TOWEL' };
const CUSTOMIZED_PRODUCT = {
  ...PRODUCT,
  customName: 'Kitchen roll',
  barcode: { symbology: 'upcA', value: '012345678905' },
  alertsOn: false,
  createdAt: 1_790_000_000_000,
};
const INVALID_BARCODE = { symbology: 'upcA', value: '012345678900' };

async function createAppWithProducts(...products) {
  const { device, services } = await createTestApp({ status: 'active' });
  for (const product of products) {
    await services.saved.saveProduct(product);
  }
  return { device, services, saved: services.saved };
}

function parseForm(itemNumber) {
  return addProductFormSchema.safeParse({ itemNumber, customName: ' ' });
}

test('saving a saved product again changes nothing', async () => {
  const { saved } = await createAppWithProducts(CUSTOMIZED_PRODUCT, PRODUCT);
  expect(await saved.getProduct('123456')).toEqual(CUSTOMIZED_PRODUCT);
});

test('undoing a removal restores every field', async () => {
  const { saved } = await createAppWithProducts(CUSTOMIZED_PRODUCT);
  const removed = await saved.removeProduct('123456');
  expect(await saved.getProduct('123456')).toBeNull();
  await saved.saveProduct(removed);
  expect(await saved.getProduct('123456')).toEqual(CUSTOMIZED_PRODUCT);
});

test('a barcode with a wrong check digit is not stored', async () => {
  const { saved } = await createAppWithProducts(PRODUCT);
  await expect(saved.setBarcode('123456', INVALID_BARCODE)).rejects.toThrow(
    'not valid upcA',
  );
});

test('a backup row with a wrong check digit fails validation', () => {
  const row = { ...CUSTOMIZED_PRODUCT, barcode: INVALID_BARCODE };
  expect(savedProductsSection.rowSchema.safeParse(row).success).toBe(false);
});

describe('notification permission', () => {
  test('is requested only when the first alert is switched on', async () => {
    const { device, saved } = await createAppWithProducts(CUSTOMIZED_PRODUCT);
    expect(await device.notifications.getPermission()).toBe('undetermined');
    await saved.setAlertsOn('123456', true);
    expect(await device.notifications.getPermission()).toBe('granted');
  });

  test('is not requested again after a denial', async () => {
    const { device, saved } = await createAppWithProducts();
    device.notifications.store.setState({ promptResponse: 'denied' });
    const request = jest.spyOn(device.notifications, 'requestPermission');
    await saved.saveProduct(PRODUCT);
    await saved.saveProduct({ itemNumber: '2', name: 'MILK' });
    expect(request).toHaveBeenCalledTimes(1);
  });
});

describe('the list', () => {
  test('puts current offers first, ending soonest, and upcoming ones under watching', async () => {
    const { services, saved } = await createAppWithProducts(
      ...[1, 2, 3, 4].map(number => ({
        itemNumber: String(number),
        name: 'Product',
        createdAt: number,
      })),
    );
    await services.catalog.storeOffers([
      buildOffer({ itemNumber: '1', validTo: '2027-01-10' }),
      buildOffer({ itemNumber: '2' }),
      buildOffer({ itemNumber: '3', validFrom: '2027-01-08' }),
    ]);
    const { onOffer, watching } = (await saved.listEntries()).value;
    expect(onOffer.map(entry => entry.itemNumber)).toEqual(['1', '2']);
    expect(watching.map(entry => entry.itemNumber)).toEqual(['4', '3']);
  });

  test('gives the last price paid after coupons', async () => {
    const { services, saved } = await createAppWithProducts(PRODUCT);
    await services.archive.appendReceipts([
      buildReceipt({ lines: [buildLine(), buildCoupon('123456', 200)] }),
      buildReceipt({ purchaseDate: '2026-11-01' }),
    ]);
    expect((await saved.getEntry('123456')).value.lastPaid).toBe(1299);
  });

  test('gives the last shown alert, not a scheduled one', async () => {
    const { device, services, saved } = await createAppWithProducts(PRODUCT);
    await services.catalog.storeOffers([
      buildOffer(),
      buildOffer({ id: 'upcoming', validFrom: '2027-01-20' }),
    ]);
    await services.alerts.checkAlerts();
    const { lastAlertAt } = (await saved.getEntry('123456')).value;
    expect(lastAlertAt).toBe(device.clock.getTime());
  });
});

describe('a product added by number', () => {
  test('loses its prefix and leading zeros', () => {
    expect(parseForm(' #00123456').data).toEqual({
      itemNumber: '123456',
      name: 'Item 123456',
      customName: null,
    });
  });

  test.each(['', '0', '12a', '123456789'])('is rejected for "%s"', text => {
    expect(parseForm(text).success).toBe(false);
  });

  test('takes the name on a later receipt', async () => {
    const { services, saved } = await createAppWithProducts(
      parseForm('123456').data,
    );
    await services.archive.appendReceipts([
      buildReceipt({ lines: [buildLine({ name: 'EGGS' })] }),
    ]);
    expect((await saved.getEntry('123456')).value.displayName).toBe('EGGS');
  });
});

describe('after Plus expires', () => {
  async function createExpiredApp() {
    const app = await createAppWithProducts(CUSTOMIZED_PRODUCT);
    await app.services.catalog.storeOffers([buildOffer()]);
    await setEntitlementStatus(app.device, app.services, 'expired');
    return app;
  }

  test('no query returns saved or offer data', async () => {
    const { services, saved } = await createExpiredApp();
    expect(await saved.listEntries()).toEqual({ isLocked: true });
    expect(await saved.getEntry('123456')).toEqual({ isLocked: true });
    expect(await services.alerts.getHistory()).toEqual({ isLocked: true });
    expect(await saved.getProduct('123456')).toBeNull();
    expect(await saved.lookUpItem('123456')).toBeNull();
    expect(await saved.listItemNumbers()).toEqual([]);
  });

  test('changes are rejected', async () => {
    const { saved } = await createExpiredApp();
    await expect(saved.removeProduct('123456')).rejects.toThrow(
      'requires Plus',
    );
  });

  test('saved products are still exported', async () => {
    const { services } = await createExpiredApp();
    expect(await savedProductsSection.exportRows(services.database)).toEqual([
      CUSTOMIZED_PRODUCT,
    ]);
  });

  test('subscribing shows the saved products again', async () => {
    const { device, services, saved } = await createExpiredApp();
    await setEntitlementStatus(device, services, 'active');
    expect(await saved.getProduct('123456')).toEqual(CUSTOMIZED_PRODUCT);
  });
});
