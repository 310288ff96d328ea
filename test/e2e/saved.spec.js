import { buildOffer, buildReceipt } from '../support/builders';
import { getFakeState, setFakeState } from './support/fakeState';
import { expect, test } from './support/fixtures';
import { openSavedTab, PRODUCT } from './support/saved';

const { name } = PRODUCT;

const getHeading = (page, title) =>
  page.getByRole('heading', { name: title, exact: true });
const getNotificationCenter = page =>
  page.getByRole('region', { name: 'Notification center' });

// Wide enough for the developer panel.
test.use({ viewport: { width: 1100, height: 900 } });

test('acceptance check 8: two refreshes with the same offer fire one notification', async ({
  app,
  page,
  retailer,
}) => {
  await openSavedTab({ app, retailer }, []);
  await app.pressButton('Add product');
  await page.getByLabel('Item number').fill('0123456');
  await app.pressButton('Save product');
  await expect(page.getByRole('switch')).toBeChecked();

  retailer.catalog.updateConfig({ offers: [buildOffer()] });
  await app.setTime('2027-01-07T19:00');
  await expect(app.getByText('Alerted Jan 7')).toBeVisible();
  await app.setTime('2027-01-08T12:00');
  await expect.poll(() => retailer.catalog.requests.length).toBe(3);
  // Both calls queue behind the refresh and the check that are in progress.
  await app.evaluateWithServices(async ({ alerts, catalog }) => {
    await catalog.refreshCatalog();
    await alerts.checkAlerts();
  });

  expect((await getFakeState(page, 'notifications')).postedIds).toHaveLength(1);
  await expect(
    getNotificationCenter(page).getByRole('button', { name }),
  ).toContainText('$11.99 through Jan 31');
});

test('an upcoming offer alerts on its first morning, and the notification opens Item detail', async ({
  app,
  page,
  retailer,
}) => {
  await openSavedTab({ app, retailer }, [PRODUCT]);
  retailer.catalog.updateConfig({
    offers: [buildOffer({ validFrom: '2027-01-11' })],
  });
  await app.setTime('2027-01-07T19:00');
  const center = getNotificationCenter(page);
  await expect(center).toContainText('Scheduled for Jan 11, 8:00 AM');

  await app.setTime('2027-01-11T09:00');
  await center.getByRole('button', { name }).click();
  await expect(getHeading(page, 'Item')).toBeVisible();

  await app.pressButton('Back');
  await app.pressButton('Alert history');
  await expect(app.getByText('Sent Jan 11, 8:00 AM')).toBeVisible();
});

test('a denied permission shows a banner that clears on return from settings', async ({
  app,
  page,
  retailer,
}) => {
  await openSavedTab({ app, retailer }, [{ ...PRODUCT, alertsOn: false }]);
  await page.getByLabel('Response to the prompt').selectOption('denied');
  await page.getByRole('switch').click();
  await app.pressButton('Open settings');
  expect((await getFakeState(page, 'links')).openedUrls).toEqual([
    'app-settings:',
  ]);

  await page.getByLabel('Permission').selectOption('granted');
  await expect(app.getByText('Notifications are off.')).toBeHidden();
});

test('a suggested repeat buy can be saved, renamed, removed and restored', async ({
  app,
  page,
  retailer,
}) => {
  await openSavedTab({ app, retailer }, [], [buildReceipt(), buildReceipt()]);
  await app.pressButton('Save PAPER TOWEL');
  await app.pressButton('Edit PAPER TOWEL');
  await page.getByLabel('Your name for it').fill('Kitchen roll');
  await app.pressButton('Save name');

  await app.pressButton('Edit Kitchen roll');
  await app.pressButton('Remove from Saved');
  await expect(getHeading(page, 'Nothing saved yet')).toBeVisible();
  await app.pressButton('Undo');
  await expect(app.getByText('Kitchen roll')).toBeVisible();
});

test('a denied camera falls back to typing, which catches a wrong check digit', async ({
  app,
  page,
  retailer,
}) => {
  await openSavedTab({ app, retailer }, [PRODUCT]);
  await setFakeState(page, 'camera', { access: 'denied' });
  await app.pressButton(`Add barcode for ${name}`);
  await page.getByLabel('Barcode number').fill('012345678904');
  await app.pressButton('Save barcode');
  await expect(page.getByRole('alert')).toContainText(
    "The last digit doesn't match",
  );

  await page.getByLabel('Barcode number').fill('012345678905');
  await app.pressButton('Save barcode');
  await app.pressButton(`Show barcode for ${name}`);
  await expect(
    page.getByRole('img', { name: 'Barcode 012345678905' }),
  ).toBeVisible();
});
