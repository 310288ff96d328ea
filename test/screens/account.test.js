import { act, screen } from '@testing-library/react-native';
import { createSignedInApp, createSyncApp } from '../support/account';
import { registerCleanup } from '../support/cleanup';
import { createTestDevice } from '../support/testApp';
import { launchApp, pressButton, renderHome } from './support/renderApp';

async function openAccountFromSettings(app) {
  await renderHome(app);
  await pressButton('Settings');
  await pressButton(/Account sync/);
}

test('a build without retailer settings offers Import', async () => {
  launchApp(createTestDevice());

  await pressButton('Connect account');

  expect(await screen.findByText("Account sync isn't available")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import receipt' })).toBeVisible();
});

test('signing in ends with a summary of the first sync', async () => {
  const { device } = await createSyncApp();
  launchApp(device);
  await pressButton('Connect account');

  await pressButton('Sign in with the retailer');

  expect(
    await screen.findByText('3 receipts added to your archive.'),
  ).toBeVisible();
});

test('a running sync shows fetched out of total and Cancel', async () => {
  const app = await createSignedInApp();
  app.account.setFault({ fault: 'hang', call: 'detail', skipCount: 2 });
  await openAccountFromSettings(app);
  registerCleanup(() => act(async () => app.services.sync.cancelSync()));

  await pressButton('Sync now');

  expect(await screen.findByText('2 of 3 receipts fetched')).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: 2,
    max: 3,
  });
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeEnabled();
});

test('the summary names an unreadable receipt', async () => {
  const app = await createSignedInApp();
  app.account.setFault({ fault: 'noLines', call: 'detail', faultCount: 1 });
  await app.runSync();

  await openAccountFromSettings(app);

  expect(
    await screen.findByText("2 receipts added, 1 couldn't be read."),
  ).toBeVisible();
  expect(screen.getByText('Jan 7, 2027')).toBeVisible();
});

test('declining the confirmation keeps the account connected', async () => {
  const app = await createSignedInApp();
  await openAccountFromSettings(app);

  await pressButton(/Disconnect account/);
  await pressButton('Stay connected');

  expect(screen.queryByText('Disconnect account?')).toBeNull();
  expect(app.listSecrets()).toHaveLength(1);
});
