import { buildOffer } from '../support/builders';
import { buildPurchase, buildPurchaseSeries } from '../support/purchases';
import { expect, test } from './support/fixtures';

const NAME = 'Paper Towels, 12 rolls';
const MONTHLY = { intervalDays: 30, lastDate: '2026-12-28' };

async function openSection(app, section, options) {
  await app.openHome({ status: 'active', ...options });
  await app.openTab('Matches');
  await app.selectOption(section);
}

function getHistoryRows(page) {
  return page.getByRole('button', { name: /Sampletown/ });
}

test.beforeEach(({ retailer }) => {
  retailer.catalog.updateConfig({ offers: [buildOffer()] });
});

test('acceptance check 5: a price drop shows its difference, days left and the disclaimer', async ({
  app,
}) => {
  await openSection(app, 'Price adjustments', {
    receipts: [buildPurchase('2026-12-28')],
  });

  await expect(app.getByText('$3.00', { exact: true })).toBeVisible();
  await expect(app.getByText('20 days left')).toBeVisible();
  await expect(
    app.getByText(
      'For information only. The retailer decides eligibility, and no saving is guaranteed.',
    ),
  ).toBeVisible();
});

test('acceptance check 7: price history shows 5 entries, and Show more the other 2', async ({
  app,
  page,
}) => {
  await openSection(app, 'Repeat buys', {
    receipts: buildPurchaseSeries({ ...MONTHLY, count: 7 }),
  });
  await page.getByRole('button', { name: /About every/ }).click();
  await expect(getHistoryRows(page)).toHaveCount(5);

  await app.pressButton('Show more');

  await expect(getHistoryRows(page)).toHaveCount(7);
  await expect(app.getButton('Show more')).toHaveCount(0);
});

test('a repeat buy unfolds its price history five entries at a time', async ({
  app,
  page,
}) => {
  await openSection(app, 'Repeat buys', {
    receipts: buildPurchaseSeries({ ...MONTHLY, count: 7 }),
  });
  await app.pressButton(`Price history: ${NAME}`);
  await expect(getHistoryRows(page)).toHaveCount(5);

  await app.pressButton(`Show more prices: ${NAME}`);

  await expect(getHistoryRows(page)).toHaveCount(7);
});

test('repeat buys are listed five at a time', async ({ app, page }) => {
  const receipts = ['11', '12', '13', '14', '15', '16'].flatMap(itemNumber =>
    buildPurchaseSeries({ ...MONTHLY, count: 2, itemNumber }),
  );
  await openSection(app, 'Repeat buys', { receipts });
  const cards = page.getByRole('button', { name: /^Price history/ });
  await expect(cards).toHaveCount(5);

  await app.pressButton('Show more');

  await expect(cards).toHaveCount(6);
});

test('a free user reaches the receipts of an item but sees no prices', async ({
  app,
  page,
}) => {
  await app.openHome({
    status: 'expired',
    receipts: buildPurchaseSeries({ ...MONTHLY, count: 2 }),
  });
  await app.openTab('Offers');
  await page.getByRole('button', { name: /#123456/ }).click();
  await expect(getHistoryRows(page)).toHaveCount(2);
  await expect(getHistoryRows(page).filter({ hasText: '$' })).toHaveCount(0);

  await app.pressButton('Nov 28 Sampletown');

  await expect(app.getByText(/Nov 28, 2026/)).toBeVisible();
});

test('a mark can be undone from its toast, and later from the list', async ({
  app,
}) => {
  const showAtCounter = app.getButton(`Show at counter: ${NAME}`);
  await openSection(app, 'Price adjustments', {
    receipts: [buildPurchase('2026-12-28')],
  });

  await showAtCounter.click();
  await app.pressButton('Dismiss');
  await app.pressButton('Undo');
  await showAtCounter.click();
  await app.pressButton('I got this adjustment');
  await expect(app.getByText('None right now')).toBeVisible();
  await app.pressButton(`Undo: ${NAME}`);

  await expect(app.getByText('Up to $3.00', { exact: true })).toBeVisible();
});

// New York moves to daylight saving time on March 14, 2027; Honolulu never does.
for (const [timezoneId, utcOffset] of [
  ['Pacific/Honolulu', '-10:00'],
  ['America/New_York', '-04:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId, now: `2027-03-20T23:30${utcOffset}` });

    test('the window and the offer dates move at local midnight with the app open', async ({
      app,
      page,
      retailer,
    }) => {
      const items = [
        { name: 'Oldest', date: '2027-02-18' },
        { name: 'Too old', date: '2027-02-17' },
        { name: 'Newest', date: '2027-03-20' },
        { name: 'Ending', date: '2027-03-10', validTo: '2027-03-20' },
        { name: 'Starting', date: '2027-03-10', validFrom: '2027-03-21' },
      ].map((item, index) => ({ ...item, itemNumber: `10000${index}` }));
      retailer.catalog.updateConfig({
        offers: items.map(item =>
          buildOffer({ validTo: '2027-04-30', ...item }),
        ),
      });
      await openSection(app, 'Price adjustments', {
        receipts: items.map(({ date, itemNumber }) =>
          buildPurchase(date, { itemNumber }),
        ),
      });
      const rows = page.getByRole('button', { name: /#10000/ });
      // The list recycles its views, so their order in the page is arbitrary.
      const getTexts = async locator =>
        (await locator.allTextContents()).sort();
      const getRowTexts = async () => ({
        names: await getTexts(rows.getByText(/^[A-Za-z ]+$/)),
        daysLeft: await getTexts(app.getByText(/^(Last day|\d+ days left)$/)),
      });
      await expect.poll(getRowTexts).toEqual({
        names: ['Ending', 'Newest', 'Oldest'],
        daysLeft: ['20 days left', '30 days left', 'Last day'],
      });

      await app.setTime('2027-03-20T23:59:59');

      await expect.poll(getRowTexts).toEqual({
        names: ['Newest', 'Starting'],
        daysLeft: ['19 days left', '29 days left'],
      });
    });
  });
}

test.describe('travel', () => {
  // 21:00 on January 7 in Honolulu, and 02:00 on January 8 in New York.
  test.use({ now: '2027-01-08T07:00Z' });

  test('from Honolulu to New York, days left follow the phone and the purchase date stays', async ({
    app,
    page,
  }) => {
    const session = await page.context().newCDPSession(page);
    const setTimeZone = timezoneId =>
      session.send('Emulation.setTimezoneOverride', { timezoneId });
    await setTimeZone('Pacific/Honolulu');
    await openSection(app, 'Price adjustments', {
      receipts: [{ ...buildPurchase('2026-12-28'), purchaseTime: '20:30' }],
    });
    await expect(app.getByText('20 days left')).toBeVisible();

    await setTimeZone('America/New_York');
    await page.evaluate(() =>
      window.devControls.device.appLifecycle.emitState('foreground'),
    );

    await expect(app.getByText('19 days left')).toBeVisible();
    await expect(app.getByText('#123456 · Sampletown · Dec 28')).toBeVisible();
  });
});
