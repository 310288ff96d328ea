import { act, screen } from '@testing-library/react-native';
import { createTestApp } from '../support/testApp';
import { pressButton, renderHome } from './support/renderApp';

async function openPaywall(storeState = {}) {
  const app = await createTestApp({ status: 'preview' });
  app.device.billing.store.setState(storeState);
  await renderHome(app);
  await pressButton('Settings');
  await pressButton(/Subscribe or restore/);
  return app;
}

async function pressSubscribe() {
  await screen.findByText('$19.99');
  await pressButton('Subscribe');
}

async function getStatus({ services }) {
  return (await services.entitlement.getEntitlement()).status;
}

test("the paywall shows the store's plan and its renewal terms", async () => {
  await openPaywall();

  expect(await screen.findByText('$19.99')).toBeVisible();
  expect(screen.getByText(/renews automatically every year/)).toBeVisible();
});

test('the paywall has no trial text', async () => {
  await openPaywall();
  await screen.findByText('$19.99');

  expect(screen.queryByText(/trial|preview/i)).toBeNull();
});

test('a purchase activates Plus', async () => {
  const app = await openPaywall();

  await pressSubscribe();

  expect(await screen.findByText('You have Plus')).toBeVisible();
  expect(await getStatus(app)).toBe('active');
});

test('a slow store shows a spinner with Subscribe disabled', async () => {
  await openPaywall({ behavior: 'stall' });

  expect(await screen.findByLabelText('Loading')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('an unreachable store shows an error, and Retry loads the plan', async () => {
  const { device } = await openPaywall({ behavior: 'unreachable' });
  await screen.findByText("Couldn't reach the store");
  device.billing.store.setState({ behavior: 'succeed' });

  await pressButton('Retry');

  expect(await screen.findByText('$19.99')).toBeVisible();
});

test('a refused purchase shows an error and keeps the entitlement', async () => {
  const app = await openPaywall({ behavior: 'refuse' });

  await pressSubscribe();

  expect(
    await screen.findByText("The store couldn't complete the purchase"),
  ).toBeVisible();
  expect(await getStatus(app)).toBe('preview');
});

test('a pending purchase grants nothing', async () => {
  const app = await openPaywall({ behavior: 'pending' });

  await pressSubscribe();

  expect(await screen.findByText('Waiting for approval')).toBeVisible();
  expect(await getStatus(app)).toBe('preview');
});

test('a cancelled purchase shows no error', async () => {
  const { device } = await openPaywall();
  await screen.findByText('$19.99');
  device.billing.store.setState({ behavior: 'stall' });
  await pressSubscribe();
  await screen.findByRole('button', { name: 'Subscribe', busy: true });

  act(() => device.billing.store.setState({ behavior: 'cancel' }));

  await screen.findByRole('button', { name: 'Subscribe', busy: false });
  expect(screen.queryByText(/couldn't/i)).toBeNull();
});

test('Restore without a purchase shows "Nothing to restore"', async () => {
  await openPaywall();

  await pressButton('Restore');

  expect(await screen.findByText('Nothing to restore')).toBeVisible();
});

test('Restore with a purchase activates Plus', async () => {
  await openPaywall({ hasRestorablePurchase: true });

  await pressButton('Restore');

  expect(await screen.findByText('You have Plus')).toBeVisible();
});
