import { screen } from '@testing-library/react-native';
import { buildLine, buildReceipt } from '../support/builders';
import { createTestApp } from '../support/testApp';
import {
  openTab,
  pressButton,
  renderHome,
  selectOption,
} from './support/renderApp';

const receipts = [
  buildReceipt({ purchaseDate: '2025-03-02' }),
  buildReceipt({
    purchaseDate: '2026-12-28',
    lines: [buildLine({ department: 14, quantity: 3 })],
  }),
  buildReceipt({
    purchaseDate: '2027-01-02',
    lines: [buildLine({ lineTotal: -1499 })],
  }),
];

async function renderHomeWithReceipts() {
  const app = await createTestApp();
  await app.services.archive.appendReceipts(receipts);
  await renderHome(app);
}

async function openSpending() {
  await renderHomeWithReceipts();
  await openTab('Receipts');
  await selectOption('Spending');
}

test('Home shows the spend for the chosen period', async () => {
  await renderHomeWithReceipts();
  await screen.findByText('$29.98');

  await selectOption('All');

  expect(await screen.findByText('$44.97')).toBeVisible();
});

test('coverage pages back to the first receipt', async () => {
  await renderHomeWithReceipts();

  await pressButton('Earlier months');

  expect(screen.getByText('Mar 2025 – Feb 2026')).toBeVisible();
});

test('Spending lists returns separately', async () => {
  await openSpending();

  expect(await screen.findByText('$14.99 subtracted')).toBeVisible();
  expect(await screen.findByText('Jan 2, 2027')).toBeVisible();
});

test("a month's bar opens its receipts", async () => {
  await openSpending();

  await pressButton('December 2026: $44.97');

  expect(await screen.findByText('Dec 28, 2026')).toBeVisible();
});

test("a category's bar opens its items", async () => {
  await openSpending();

  await pressButton(/Household/);

  expect(await screen.findByText('PAPER TOWEL')).toBeVisible();
});
