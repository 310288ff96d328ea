import { range } from 'es-toolkit';
import { generateReceipts } from '../../dev/generators/household';
import { buildLine, buildReceipt } from '../support/builders';
import { createAppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

const getReceiptRows = page =>
  page.getByRole('button', { name: /^\w{3} \d+, \d{4}/ });

async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('acceptance check 4: a receipt can be hidden from totals, and not edited or deleted', async ({
  app,
  page,
}) => {
  await app.openHome({ receipts: [buildReceipt({ barcode: '21090100503' })] });
  await app.openTab('Receipts');
  await getReceiptRows(page).click();

  await expect(page.getByRole('switch')).toHaveAccessibleName(
    'Hide from totals',
  );
  await expect(app.getByText(/edit|delete|remove/i)).toHaveCount(0);
  await expect(
    page.getByRole('button', { name: /edit|delete|remove/i }),
  ).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await app.pressButton('Back');
  await expect(getReceiptRows(page)).toContainText('Hidden');
});

test('acceptance check 11: a backup brings the receipts and saved products to a fresh install', async ({
  app,
  page,
  browser,
  retailer,
  clock,
}) => {
  const refund = buildLine({ itemNumber: '2', lineTotal: -1499 });
  await app.openHome({
    receipts: [
      buildReceipt(),
      buildReceipt({ purchaseDate: '2026-11-02', lines: [refund] }),
    ],
  });
  await app.openTab('Receipts');
  await getReceiptRows(page).first().click();
  await app.pressButton('Save PAPER TOWEL');
  await page.getByRole('switch').click();
  await app.pressButton('Back');
  await expect(getReceiptRows(page)).toHaveText([/Hidden/, /Return/]);
  const expectedRows = await getReceiptRows(page).allTextContents();

  await app.pressButton('Settings');
  const download = page.waitForEvent('download');
  await app.pressButton(/^Export backup/);
  await expect(app.getByText('Last backup Jan 7, 2027')).toBeVisible();

  const freshPage = await browser.newPage();
  const freshApp = createAppDriver(freshPage, { retailer, clock });
  await freshApp.openHome();
  await freshApp.pressButton('Settings');
  await freshApp.pressButton(/^Import backup/);
  await freshApp.pickFiles('Choose files', await (await download).path());
  await freshApp.pressButton('Confirm');

  await expect(getReceiptRows(freshPage)).toHaveText(expectedRows);
  await freshApp.openTab('Saved');
  await expect(freshApp.getButton(/#123456/)).toBeVisible();
  await freshPage.close();
});

test('a swipe hides a receipt, and Undo brings it back', async ({
  app,
  page,
}) => {
  await app.openHome({ receipts: [buildReceipt()] });
  await app.openTab('Receipts');

  await swipeLeft(page, getReceiptRows(page));
  await expect(getReceiptRows(page)).toContainText('Hidden');

  await app.pressButton('Undo');
  await expect(getReceiptRows(page)).not.toContainText('Hidden');
});

test('the list scrolls to its last receipt and mounts only nearby rows', async ({
  app,
  page,
}) => {
  const receipts = generateReceipts({ receiptCount: 120, today: '2027-01-07' });
  const oldest = buildReceipt({ warehouseId: '7', purchaseDate: '2001-02-03' });
  await app.openHome({ receipts: [...receipts, oldest] });
  await app.openTab('Receipts');
  await getReceiptRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(app.getByText('Feb 3, 2001')).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await getReceiptRows(page).count()).toBeLessThan(50);
});

test('a receipt opened from an item scrolls to that line', async ({
  app,
  page,
}) => {
  const [{ lines }] = generateReceipts({
    receiptCount: 1,
    today: '2027-01-07',
  });
  await app.openHome({
    receipts: [buildReceipt({ lines: [...lines, buildLine()] })],
  });
  await app.pressButton('Search');
  await page.getByRole('searchbox').fill('123456');
  await app.pressButton(/^PAPER TOWEL/);

  await app.pressButton(/Dec 28/);

  await expect(app.getButton(/^PAPER TOWEL \$14.99/)).toBeInViewport();
});

test('pressing the active tab scrolls its list to the top', async ({ app }) => {
  await app.openHome({ receipts: range(30).map(() => buildReceipt()) });
  await app.openTab('Receipts');
  const groupHeader = app.getButton(/30 receipts/);
  await expect(groupHeader).toBeInViewport();
  await app.scrollToEnd();
  await expect(groupHeader).not.toBeInViewport();

  await app.openTab('Receipts');

  await expect(groupHeader).toBeInViewport();
});
