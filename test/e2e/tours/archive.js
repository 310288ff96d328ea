import { openHousehold } from './household';

export async function tourArchive(fixtures) {
  const { app, page, visitState } = fixtures;
  await openHousehold(fixtures);
  await visitState('home', 'in possible adjustments');
  await visitState('home-bottom', 'Plus preview');
  await app.openTab('Receipts');
  await visitState('receipts', 'Jan 5, 2027');
  await app.pressText('Jan 3, 2027');
  await visitState('receipt-warning', 'HOT TUB');
  await app.pressButton('Back');
  await app.pressText('Jan 5, 2027');
  await visitState('receipt-bottom', 'Original text');
  await app.pressText('Original text');
  await visitState('receipt-text', 'SUBTOTAL');
  await app.pressButton('Back');
  await app.pressButton('Show the barcode at the counter');
  await visitState('receipt-barcode', 'Receipt from');
  await app.pressButton('Close');
  await app.pressButton('Back');

  await app.selectOption('Spending');
  await visitState('spending', 'By month');
  await visitState('spending-returns', 'Price adjustment');
  await app.pressText('Household');
  await visitState('category-items', 'PAPER TOWEL');
  await app.pressButton('Back');
  await app.pressButton('Show list');
  await visitState('spending-list', 'December 2026');
  await page.getByRole('button', { name: 'December 2026' }).click();
  await visitState('month-receipts', 'Spent in December');
}
