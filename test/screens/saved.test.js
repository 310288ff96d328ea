import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enterDemo, useAppStore } from '../../src/hooks/appStore';
import { buildOffer } from '../support/builders';
import { createTestApp } from '../support/testApp';
import {
  launchApp,
  openTab,
  pressButton,
  renderHome,
} from './support/renderApp';

const PRODUCT = { itemNumber: '123456', name: 'Paper Towels, 12 rolls' };
const BARCODE = { symbology: 'ean13', value: '0012345678905' };
const NOTIFICATION = { id: 'deal', itemNumber: PRODUCT.itemNumber };

async function createAppWithProduct(overrides) {
  const app = await createTestApp({ status: 'active' });
  await app.services.saved.saveProduct({ ...PRODUCT, ...overrides });
  return app;
}

async function renderSaved(app) {
  await renderHome(app);
  await openTab('Saved');
  return app;
}

test('Saved is locked for a free user', async () => {
  await renderSaved(await createTestApp());
  expect(await screen.findByText('Saved is part of Plus')).toBeVisible();
});

test('Saved offers the prompt when alerts are on before any prompt', async () => {
  const app = await createAppWithProduct();
  app.device.notifications.store.setState({ permission: 'undetermined' });
  await renderSaved(app);
  await pressButton('Turn on');
  await waitFor(() =>
    expect(screen.queryByText('Notifications are off.')).not.toBeOnTheScreen(),
  );
});

test('Alert history lists a shown alert', async () => {
  const app = await createAppWithProduct();
  await app.services.catalog.storeOffers([buildOffer()]);
  await renderSaved(app);
  await pressButton('Alert history');
  expect(await screen.findByText('Sent Jan 7, 12:00 PM')).toBeVisible();
});

test('Add product rejects a number that is already saved', async () => {
  await renderSaved(await createAppWithProduct());
  await pressButton('Add product');
  fireEvent.changeText(await screen.findByLabelText('Item number'), '0123456');
  await screen.findByText(/Not in your receipts/);
  await pressButton('Save product');
  expect(
    await screen.findByText('This product is already saved.'),
  ).toBeVisible();
});

test('Edit product restores a removed barcode on Undo', async () => {
  await renderSaved(await createAppWithProduct({ barcode: BARCODE }));
  await pressButton(`Edit ${PRODUCT.name}`);
  await pressButton('Remove barcode');
  await screen.findByRole('button', { name: 'Add barcode' });
  await pressButton('Undo');
  expect(await screen.findByText('EAN-13 · 0012345678905')).toBeVisible();
});

describe('Add barcode', () => {
  async function openAddBarcode() {
    const button = await screen.findByText('Add barcode');
    await act(async () => fireEvent.press(button));
  }

  test('stores a scan with its symbology and leading zeros', async () => {
    const { device, services } = await renderSaved(
      await createAppWithProduct(),
    );
    await openAddBarcode();
    await screen.findByText('Line up the barcode in the frame');
    act(() => device.camera.emitScan(BARCODE));
    await screen.findByText('Show barcode');
    expect((await services.saved.getProduct('123456')).barcode).toEqual(
      BARCODE,
    );
  });

  test('falls back to typing without a camera', async () => {
    const { device } = await renderSaved(await createAppWithProduct());
    device.camera.store.setState({ access: 'unavailable' });
    await openAddBarcode();
    expect(await screen.findByLabelText('Barcode number')).toBeVisible();
  });
});

describe('the brightness', () => {
  async function openBarcode() {
    const { device } = await renderSaved(
      await createAppWithProduct({ barcode: BARCODE }),
    );
    await pressButton(`Show barcode for ${PRODUCT.name}`);
    await screen.findByLabelText(`Barcode ${BARCODE.value}`);
    return {
      setAppState: state =>
        act(async () => device.appLifecycle.emitState(state)),
      isMaximized: () => device.brightness.store.getState().isMaximized,
    };
  }

  test('is at maximum until the barcode closes', async () => {
    const { isMaximized } = await openBarcode();
    expect(isMaximized()).toBe(true);
    await pressButton('Close');
    expect(isMaximized()).toBe(false);
  });

  test('is restored while the app is in the background', async () => {
    const { isMaximized, setAppState } = await openBarcode();
    await setAppState('background');
    expect(isMaximized()).toBe(false);
    await setAppState('foreground');
    expect(isMaximized()).toBe(true);
  });
});

describe('a notification press', () => {
  test('opens Item detail from a cold start', async () => {
    const app = await createAppWithProduct({ customName: 'Kitchen roll' });
    app.device.notifications.pressNotification(NOTIFICATION);
    await app.services.settings.setSetting('hasCompletedOnboarding', true);
    launchApp(app.device);
    expect(await screen.findByText('Kitchen roll')).toBeVisible();
  });

  test("leaves the demo for the member's own product", async () => {
    const app = await createAppWithProduct({ customName: 'Kitchen roll' });
    enterDemo();
    await renderHome(app);
    act(() => app.device.notifications.pressNotification(NOTIFICATION));
    expect(await screen.findByText('Kitchen roll')).toBeVisible();
    expect(useAppStore.getState().isDemo).toBe(false);
  });
});
