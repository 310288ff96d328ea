import { expect, test } from './support/fixtures';

/** Every row of every table in the member's database. */
function dumpDatabase(app) {
  return app.evaluateWithServices(async ({ database }) => {
    const tables = await database.selectAll(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    return Promise.all(
      tables.map(async ({ name }) => [
        name,
        await database.selectAll(`SELECT * FROM ${name}`),
      ]),
    );
  });
}

async function enterDemoFromSettings(app) {
  await app.pressButton('Settings');
  await app.getByText('Try demo').click();
  await expect(app.getByText('Top matches')).toBeVisible();
}

test('acceptance check 10: exiting the demo leaves the archive unchanged and starts no preview', async ({
  app,
  page,
}) => {
  await app.openHome();
  await app.evaluateWithServices(services => services.catalog.refreshCatalog());
  const rowsBeforeDemo = await dumpDatabase(app);

  await enterDemoFromSettings(app);
  await app.selectOption('All');
  await app.openTab('Offers');
  await page
    .getByRole('button', { name: /^Save / })
    .first()
    .click();
  await app.openTab('Receipts');
  await app.getByText('Jan 5, 2027').click();
  await page.getByRole('switch', { name: 'Hide from totals' }).click();
  await app.pressButton('Exit demo');

  await expect(app.getByText('No receipts yet')).toBeVisible();
  expect(await dumpDatabase(app)).toEqual(rowsBeforeDemo);
  expect(
    await app.evaluateWithServices(services =>
      services.entitlement.getEntitlement(),
    ),
  ).toMatchObject({
    status: 'none',
    previewStartedAt: null,
  });
});

test('the demo sends no request and no notification', async ({
  app,
  page,
  retailer,
}) => {
  await app.launchApp();

  await app.pressButton('Try demo');
  await app.openTab('Saved');
  await expect(app.getByText(/alerted/i).first()).toBeVisible();

  expect(retailer.catalog.requests).toEqual([]);
  expect(
    await page.evaluate(() =>
      window.devControls.device.notifications.store.getState(),
    ),
  ).toMatchObject({
    permission: 'undetermined',
    displayed: [],
    scheduled: [],
  });
});

test('importing from the demo leaves the demo first', async ({ app }) => {
  await app.launchApp();
  await app.pressButton('Try demo');

  await app.pressButton('Import');
  await app.pressButton('Leave demo');

  await expect(app.getButton('Choose files')).toBeVisible();
  await expect(app.getButton('Exit demo')).toHaveCount(0);
});
