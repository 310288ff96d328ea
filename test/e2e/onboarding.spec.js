import { expect, test } from './support/fixtures';

test('acceptance check 1: a fresh install shows an empty Home with Import and Connect', async ({
  app,
}) => {
  await app.launchApp();

  await app.pressButton('Import receipt');
  await app.pressButton('Back');

  await expect(app.getByText('No receipts yet')).toBeVisible();
  await expect(app.getButton('Import receipt')).toBeVisible();
  await expect(app.getButton('Connect account')).toBeVisible();
  expect(
    await app.evaluateWithServices(services =>
      services.archive.countReceipts(),
    ),
  ).toBe(0);
});

test('onboarding is shown only once', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('Connect account');
  await app.pressButton('Back');
  await expect(app.getByText('No receipts yet')).toBeVisible();

  await page.reload();

  await expect(app.getByText('No receipts yet')).toBeVisible();
});

test('a second browser tab says that the archive is open elsewhere', async ({
  app,
  page,
  context,
}) => {
  await app.openHome();

  const secondPage = await context.newPage();
  await secondPage.goto(page.url());

  await expect(
    secondPage.getByText('Your archive is open elsewhere'),
  ).toBeVisible();
});
