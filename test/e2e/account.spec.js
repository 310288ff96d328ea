import { generateAccountReceipts } from '../../dev/generators/accountReceipts';
import { TEST_LOGIN } from '../../dev/retailer/account/settings';
import {
  openSignInPage,
  signInThroughPage,
  submitLogin,
} from './support/account';
import { expect, test } from './support/fixtures';

async function openAccount(app, retailer, receiptCount = 3) {
  retailer.account.setReceipts(
    generateAccountReceipts(receiptCount, '2027-01-06'),
  );
  await app.launchApp();
  await app.pressButton('Connect account');
}

function countReceipts(app) {
  return app.evaluateWithServices(({ archive }) => archive.countReceipts());
}

function getSession(app) {
  return app.evaluateWithServices(
    async ({ sync }) => (await sync.getStatus()).session,
  );
}

test('acceptance check 12: a refused token fails the sync with Reconnect and keeps earlier receipts', async ({
  app,
  page,
  retailer,
}) => {
  await openAccount(app, retailer);
  await signInThroughPage(page);
  await expect(
    app.getByText('3 receipts added to your archive.'),
  ).toBeVisible();

  await retailer.account.revokeTokens();
  await app.pressButton('Sync now');

  await expect(app.getButton('Reconnect')).toBeVisible();
  expect(await getSession(app)).toMatchObject({ state: 'failed' });
  await app.pressButton('Back');
  await app.openTab('Receipts');
  await expect(
    page.getByRole('button', { name: /^Jan [456], 2027/ }),
  ).toHaveCount(3);
});

test('Reconnect after a refusal in mid-run fetches the remaining receipts', async ({
  app,
  page,
  retailer,
}) => {
  retailer.account.setFault({
    fault: 'forbidden',
    call: 'detail',
    skipCount: 1,
    faultCount: 1,
  });
  await openAccount(app, retailer);
  await signInThroughPage(page);
  await expect(app.getByText('The retailer refused the sync')).toBeVisible();

  await signInThroughPage(page, 'Reconnect');

  await expect(
    app.getByText('2 receipts added to your archive.'),
  ).toBeVisible();
  expect(await countReceipts(app)).toBe(3);
});

test('a sync continues behind Home until Cancel', async ({
  app,
  page,
  retailer,
}) => {
  await openAccount(app, retailer, 500);
  await signInThroughPage(page);
  await expect(app.getByText(/of 500 receipts fetched/)).toBeVisible();

  await app.pressButton('Back');
  const initialCount = await countReceipts(app);
  await expect.poll(() => countReceipts(app)).toBeGreaterThan(initialCount + 1);
  await app.pressButton(/^Syncing receipts/);
  await app.pressButton('Cancel');

  await expect(app.getByText('Sync stopped')).toBeVisible();
  const finalCount = await countReceipts(app);
  await expect(
    app.getByText(`${finalCount} of 500 receipts fetched.`),
  ).toBeVisible();
});

test('the app does not reopen on a running sync', async ({
  app,
  page,
  retailer,
}) => {
  retailer.account.setFault({ fault: 'hang', call: 'detail', skipCount: 1 });
  await openAccount(app, retailer);
  await signInThroughPage(page);
  await expect(app.getByText('1 of 3 receipts fetched')).toBeVisible();

  await page.reload();
  retailer.account.setFault(null);
  await app.pressButton(/^Sync didn't finish/);
  await app.pressButton('Try again');

  await expect(
    app.getByText('2 receipts added to your archive.'),
  ).toBeVisible();
});

test('syncing offline shows "Sync needs a connection"', async ({
  app,
  page,
  retailer,
}) => {
  await openAccount(app, retailer);
  await signInThroughPage(page);
  await expect(app.getByText('Sync complete')).toBeVisible();

  await app.setOnline(false);
  await app.pressButton('Sync now');

  await expect(app.getByText('Sync needs a connection')).toBeVisible();
});

test('a browser does not follow a redirect of the receipts service', async ({
  app,
  page,
  retailer,
}) => {
  retailer.account.setFault({ fault: 'redirect', call: 'list' });
  await openAccount(app, retailer);

  await signInThroughPage(page);

  await expect(app.getButton('Try again')).toBeVisible();
  expect(retailer.account.requests.map(({ call }) => call)).toEqual([
    'token',
    'list',
  ]);
});

test('a wrong password followed by Cancel leaves the account unconnected', async ({
  app,
  page,
  retailer,
}) => {
  await openAccount(app, retailer);
  const popup = await openSignInPage(page);

  await submitLogin(popup, { ...TEST_LOGIN, password: 'wrong' });
  await expect(popup.getByRole('alert')).toContainText('incorrect');
  await popup.getByRole('button', { name: 'Cancel' }).click();

  await expect(app.getButton('Sign in with the retailer')).toBeEnabled();
  expect(await getSession(app)).toBeNull();
});

test('Disconnect account in Settings deletes the token and keeps the receipts', async ({
  app,
  page,
  retailer,
}) => {
  await openAccount(app, retailer);
  await signInThroughPage(page);
  await app.pressButton('View receipts');
  await app.pressButton('Settings');

  await app.pressButton(/^Disconnect account/);
  await app.pressButton('Disconnect');

  await expect(app.getButton(/^Connect account/)).toBeVisible();
  expect(
    await page.evaluate(() =>
      window.devControls.device.secureStore.store.getState(),
    ),
  ).toEqual({ secrets: {} });
  expect(await countReceipts(app)).toBe(3);
});
