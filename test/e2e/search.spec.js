import { buildLine, buildOffer, buildReceipt } from '../support/builders';
import { expect, test } from './support/fixtures';

const RECEIPT = buildReceipt({
  barcode: '21090100503032612281745',
  lines: [
    buildLine({ itemNumber: '8800', name: '**KS BATH**', unitPrice: 2099 }),
    buildLine({ itemNumber: '880012', name: 'KSORGWHLEMLK', unitPrice: 1249 }),
  ],
});

async function searchFor({ app, page }, query) {
  await app.pressButton('Search');
  await page.getByRole('searchbox').pressSequentially(query);
}

test('everyday words lead to the item and on to its receipt', async ({
  app,
  page,
}) => {
  await app.openHome({ receipts: [RECEIPT] });
  await searchFor({ app, page }, 'toilet paper');

  await app.getByText('#8800 · once · Dec 28').click();
  await page.getByRole('button', { name: /Dec 28.*Sampletown/ }).click();

  await expect(app.getByText('Hide from totals')).toBeVisible();
});

test('numbers that only start with the digits have their own heading', async ({
  app,
  page,
}) => {
  await app.openHome({ receipts: [RECEIPT] });

  await searchFor({ app, page }, '#08800');

  await expect(page.getByRole('heading')).toHaveText([
    'You bought',
    'Numbers starting with 8800',
  ]);
});

test('a typo is corrected, and the screen says so', async ({ app, page }) => {
  await app.openHome({ receipts: [RECEIPT] });

  await searchFor({ app, page }, 'mlik');

  await expect(app.getByText('Showing results for "milk"')).toBeVisible();
  await expect(app.getByText('KSORGWHLEMLK')).toBeVisible();
});

test('a recent search survives a restart until it is cleared', async ({
  app,
  page,
}) => {
  await app.openHome({ receipts: [RECEIPT] });
  await searchFor({ app, page }, 'whole milk');
  await page.keyboard.press('Enter');
  await app.pressButton('Clear search');
  await app.getButton('whole milk').waitFor();

  await page.reload();
  await app.pressButton('Search');
  await expect(app.getButton('whole milk')).toBeVisible();
  await app.pressButton('Clear');

  await expect(app.getByText('Recent searches')).toBeHidden();
});

test('a locked offer leaves open results when Plus ends', async ({
  app,
  page,
}) => {
  await app.openHome({ receipts: [RECEIPT] });
  const offers = Array.from({ length: 11 }, (_, index) =>
    buildOffer({ itemNumber: `70${index}`, name: `Trampoline ${index}` }),
  );
  await app.evaluateWithServices(async ({ catalog }, rows) => {
    // Waits for the launch refresh, which would replace `rows`.
    await catalog.refreshCatalog();
    await catalog.storeOffers(rows);
  }, offers);
  await searchFor({ app, page }, 'trampoline');
  await expect(page.getByRole('tab', { name: 'Offers 11' })).toBeVisible();

  await app.setStatus('expired');

  await expect(page.getByRole('tab', { name: 'Offers 10' })).toBeVisible();
});

test("a receipt's scanned barcode opens the receipt", async ({ app, page }) => {
  await app.openHome({ receipts: [RECEIPT] });
  await app.pressButton('Search');
  await app.pressButton('Scan a barcode');
  await app.getByText('Line up the barcode in the frame').waitFor();

  await page.evaluate(
    value =>
      window.devControls.device.camera.emitScan({
        symbology: 'code128',
        value,
      }),
    RECEIPT.barcode,
  );
  await page.getByRole('button', { name: /Dec 28, 2026/ }).click();

  await expect(app.getByText('Hide from totals')).toBeVisible();
});
