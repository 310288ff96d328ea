import { screen, waitFor } from '@testing-library/react-native';
import { INDEPENDENCE_DISCLAIMER } from '../../src/libs/disclaimers';
import { colorsByScheme } from '../../src/libs/theme/colors';
import { buildReceipt } from '../support/builders';
import { createTestApp } from '../support/testApp';
import { pressButton, renderHome, selectOption } from './support/renderApp';

async function openSettings(options) {
  const app = await createTestApp(options);
  await app.services.archive.appendReceipts([buildReceipt(), buildReceipt()]);
  await renderHome(app);
  await pressButton('Settings');
  return app;
}

test('choosing Dark changes the theme', async () => {
  await openSettings();

  await selectOption('Dark');

  await waitFor(() =>
    expect(screen.getByText('Appearance')).toHaveStyle({
      color: colorsByScheme.dark.ink,
    }),
  );
});

test('choosing Dark also applies to the system UI', async () => {
  const { device } = await openSettings();

  await selectOption('Dark');

  await waitFor(() =>
    expect(device.systemUi.store.getState().appearance).toBe('dark'),
  );
});

test("Manage subscription opens the store's page", async () => {
  const { device } = await openSettings({ status: 'active' });

  await pressButton(/Manage subscription/);

  expect(device.links.store.getState().openedUrls).toEqual([
    device.buildSettings.manageSubscriptionUrl,
  ]);
});

test('Usage shows the local counters', async () => {
  await openSettings();

  await pressButton(/Usage on this phone/);

  expect(await screen.findByText('Receipts added')).toBeVisible();
  expect(screen.getByText('2')).toBeVisible();
});

test('About shows the independence disclaimer', async () => {
  await openSettings();

  await pressButton(/About and disclaimer/);

  expect(await screen.findByText(INDEPENDENCE_DISCLAIMER)).toBeVisible();
});

test('Privacy says that device backups may include the archive', async () => {
  await openSettings();
  await pressButton(/About and disclaimer/);

  await pressButton(/Privacy/);

  expect(
    await screen.findByText(/backup or transfer may include the archive/),
  ).toBeVisible();
});

test("Licenses shows the font's license text", async () => {
  await openSettings();
  await pressButton(/About and disclaimer/);
  await pressButton(/Open-source licenses/);

  await pressButton(/Inter/);

  expect(await screen.findByText(/SIL Open Font License/)).toBeVisible();
});
