import { screen } from '@testing-library/react-native';
import { createTestApp, createTestDevice } from '../support/testApp';
import { launchApp, pressButton } from './support/renderApp';

function failFirstOpen(device, error) {
  const openPersistent = jest
    .fn(device.sqlite.openPersistent)
    .mockRejectedValueOnce(error);
  return { ...device, sqlite: { ...device.sqlite, openPersistent } };
}

test('a database from a newer release asks for an update', async () => {
  const { device, services } = await createTestApp();
  await services.database.execute('PRAGMA user_version = 999');

  launchApp({ ...device });

  expect(await screen.findByText('Update Haulbook to continue')).toBeVisible();
});

test('a full disk is named as the cause', async () => {
  const error = new Error('database or disk is full');

  launchApp(failFirstOpen(createTestDevice(), error));

  expect(await screen.findByText('This phone is out of space')).toBeVisible();
});

test('Try again opens the app once the database opens', async () => {
  launchApp(failFirstOpen(createTestDevice(), new Error('disk I/O error')));
  await screen.findByText("Couldn't open your archive");

  await pressButton('Try again');

  expect(await screen.findByText('Import receipt')).toBeVisible();
});
