import { fireEvent, screen } from '@testing-library/react-native';
import { buildOffer, buildReceipt } from '../support/builders';
import { createTestAppWithRetailer } from '../support/retailer';
import { createTestApp } from '../support/testApp';
import {
  openTab,
  pressButton,
  renderHome,
  selectOption,
} from './support/renderApp';

async function renderTab(name, { receipts = [buildReceipt()], offers }) {
  const app = await createTestApp();
  await app.services.archive.appendReceipts(receipts);
  await app.services.catalog.storeOffers(offers);
  await renderHome(app);
  await openTab(name);
}

async function renderCatalogAddress() {
  const app = await createTestAppWithRetailer();
  const missingUrl = `${app.retailer.origin}/missing.json`;
  await app.services.settings.setSetting('catalogUrl', missingUrl);
  await renderHome(app);
  await openTab('Offers');
  await pressButton('Catalog address');
  return screen.findByLabelText('Address');
}

describe('Offers', () => {
  test('a row shows every field of its offer', async () => {
    const offer = buildOffer({
      channels: ['warehouse', 'online'],
      discount: 300,
      limit: 5,
      region: 'Northwest',
    });
    await renderTab('Offers', { offers: [offer] });

    const row = await screen.findByRole('button', { name: /#123456/ });

    for (const text of [
      'Paper Towels, 12 rolls',
      '#123456 · Warehouse, online',
      'Dec 21 – Jan 31 · Limit 5',
      '$11.99',
      'was $14.99',
      'Region: Northwest',
      'You buy this',
    ]) {
      expect(row).toHaveTextContent(text, { exact: false });
    }
  });

  test('the Weekly tab says why it is empty', async () => {
    await renderTab('Offers', { offers: [buildOffer()] });

    await selectOption('Weekly');

    expect(await screen.findByText(/many weeks have none/)).toBeOnTheScreen();
  });
});

describe('Matches', () => {
  test('an empty list says how many offers were checked and when', async () => {
    await renderTab('Matches', { offers: [buildOffer({ itemNumber: '7' })] });

    expect(
      await screen.findByText(/against 1 current offer, updated just now/),
    ).toBeOnTheScreen();
  });

  test('a catalog of ended offers does not read as "no matches"', async () => {
    await renderTab('Matches', {
      offers: [buildOffer({ validTo: '2027-01-06' })],
    });

    expect(
      await screen.findByText('No current offers to check'),
    ).toBeOnTheScreen();
  });

  test('an empty archive asks for a receipt', async () => {
    await renderTab('Matches', { receipts: [], offers: [buildOffer()] });

    expect(await screen.findByText('Nothing to match yet')).toBeOnTheScreen();
  });
});

describe('Catalog address', () => {
  test('an address without HTTPS shows a field error', async () => {
    const field = await renderCatalogAddress();

    fireEvent.changeText(field, 'catalog.json');
    await pressButton('Check and save');

    expect(await screen.findByText(/starts with https/)).toBeOnTheScreen();
  });

  test('Reset to default loads the default catalog', async () => {
    const field = await renderCatalogAddress();

    await pressButton('Reset to default');

    expect(await screen.findByText(/59 current offers/)).toBeOnTheScreen();
    expect(field).toHaveDisplayValue(/\/catalog\.json$/);
  });
});
