import { buildReceipt } from '../support/builders';
import { expect, test } from './support/fixtures';

test('the chosen period is remembered across launches', async ({
  app,
  page,
}) => {
  await app.openHome({
    receipts: [buildReceipt({ purchaseDate: '2026-03-01' })],
  });
  await app.selectOption('Year');
  await expect(app.getByText('1 receipt')).toBeVisible();

  await page.reload();

  await expect(app.getByText('Spent in the last year')).toBeVisible();
});

test('the preview ends while the app is open', async ({ app }) => {
  await app.openHome({ receipts: [buildReceipt()] });
  await expect(app.getByText('Plus preview: 28 days left')).toBeVisible();
  const { previewEndsAt } = await app.evaluateWithServices(services =>
    services.entitlement.getEntitlement(),
  );

  await app.setTime(previewEndsAt - 1000);

  await expect(app.getByText('Your Plus preview has ended')).toBeVisible();
});
