import { SAVINGS_PAGE_PATH } from '../../dev/retailer/catalog/behaviors';
import { buildLine, buildOffer, buildReceipt } from '../support/builders';
import { expect, test } from './support/fixtures';

const PAPER_TOWELS = 'Paper Towels, 12 rolls';

test('acceptance check 6: after the preview, one match is visible and the rest are locked', async ({
  app,
  page,
  retailer,
}) => {
  const validTo = '2027-02-28';
  retailer.catalog.updateConfig({
    offers: [
      buildOffer({ validTo }),
      buildOffer({ itemNumber: '1800200', name: 'Ground Coffee', validTo }),
      buildOffer({ itemNumber: '1900400', name: 'Olive Oil', validTo }),
    ],
  });
  const lines = ['123456', '1800200', '1900400'].map(itemNumber =>
    buildLine({ itemNumber }),
  );
  await app.openHome({ receipts: [buildReceipt({ lines })] });
  await app.openTab('Matches');
  const matchRows = page.getByRole('button', { name: /Bought once/ });
  await expect(matchRows).toHaveCount(3);

  await app.setTime('2027-02-05T12:00');

  await expect(matchRows).toHaveText([new RegExp(PAPER_TOWELS)]);
  await expect(
    page.getByRole('heading', { name: '2 more matches' }),
  ).toBeVisible();
  await expect(app.getButton('Upgrade')).toBeVisible();
});

test('acceptance check 9: in airplane mode, cached offers are listed with their age', async ({
  app,
  retailer,
}) => {
  await app.openHome();
  await app.openTab('Offers');
  await expect(app.getByText('updated just now')).toBeVisible();

  await app.setOnline(false);
  await app.setTime('2027-01-07T20:30');
  await app.launchApp();
  await app.openTab('Offers');

  await expect(app.getByText(PAPER_TOWELS)).toBeVisible();
  await expect(app.getByText('42 offers · updated 8 hours ago')).toBeVisible();
  expect(retailer.catalog.requests).toHaveLength(1);
});

test('a catalog that never loaded is fetched on reconnect', async ({ app }) => {
  await app.launchApp();
  await app.setOnline(false);
  await app.openHome();
  await app.openTab('Offers');
  await expect(app.getByText('Offers unavailable offline')).toBeVisible();

  await app.setOnline(true);

  await expect(app.getByText(PAPER_TOWELS)).toBeVisible();
});

test('an oversized response keeps the cache, and Retry replaces it', async ({
  app,
  retailer,
}) => {
  await app.openHome();
  await app.openTab('Offers');
  await expect(app.getByText(PAPER_TOWELS)).toBeVisible();

  retailer.catalog.updateConfig({ behavior: 'oversized' });
  await app.setTime('2027-01-07T19:30');
  await expect(app.getByText('too large to be a catalog')).toBeVisible();
  await expect(app.getByText(PAPER_TOWELS)).toBeVisible();

  retailer.catalog.updateConfig({ behavior: 'normal', offers: [buildOffer()] });
  await app.pressButton('Retry');
  await expect(app.getByText('1 offer · updated just now')).toBeVisible();
});

test('the catalog refreshes when six hours pass with the app open', async ({
  app,
  page,
  retailer,
}) => {
  await page.clock.install();
  await app.openHome();
  await app.openTab('Offers');
  await expect(app.getByText('42 offers · updated just now')).toBeVisible();
  retailer.catalog.updateConfig({ offers: [buildOffer()] });

  await page.clock.fastForward('05:30:00');
  await expect(app.getByText('42 offers · updated 5 hours ago')).toBeVisible();
  await page.clock.fastForward('31:00');

  await expect(app.getByText('1 offer · updated just now')).toBeVisible();
});

test.describe('late in the evening', () => {
  test.use({ now: '2027-01-07T23:50' });

  test('matches change at midnight with the app open', async ({
    app,
    page,
    retailer,
  }) => {
    retailer.catalog.updateConfig({
      offers: [
        buildOffer({ validTo: '2027-01-07' }),
        buildOffer({ offerPrice: 1099, validFrom: '2027-01-08' }),
      ],
    });
    await page.clock.install();
    await app.openHome({ receipts: [buildReceipt()] });
    await app.openTab('Matches');
    const matchRows = page.getByRole('button', { name: /Bought once/ });
    await expect(matchRows).toHaveText([/ends today\$11\.99/]);

    await page.clock.fastForward('11:00');

    await expect(matchRows).toHaveText([/to Jan\s31\$10\.99/]);
  });
});

test('the search field finds an offer by name or item number', async ({
  app,
  page,
}) => {
  await app.openHome({ status: 'active' });
  await app.openTab('Offers');
  const searchField = page.getByRole('searchbox');

  await searchField.fill('sockeye');
  await expect(app.getByText('1 result')).toBeVisible();
  await expect(app.getByText('Wild Sockeye Salmon')).toBeVisible();

  await searchField.fill('0123456');
  await expect(app.getByText(PAPER_TOWELS)).toBeVisible();
  await expect(app.getByText('Wild Sockeye Salmon')).toBeHidden();
});

test('checking a new catalog address says what it found', async ({
  app,
  page,
  retailer,
}) => {
  await app.openHome();
  await app.pressButton('Settings');
  await page.getByRole('button', { name: /Catalog address/ }).click();

  await page
    .getByRole('textbox', { name: 'Address' })
    .fill(retailer.origin + SAVINGS_PAGE_PATH);
  await app.pressButton('Check and save');

  await expect(app.getByText('Found 60 offers. Address saved.')).toBeVisible();
  await expect(app.getByText('Savings page · 59 running today')).toBeVisible();
});
