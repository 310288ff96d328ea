import { act, fireEvent, screen } from '@testing-library/react-native';
import { setEntitlementStatus } from '../../dev/fakes/entitlementStatus';
import { buildOffer } from '../support/builders';
import {
  buildPurchase,
  buildPurchaseSeries,
  ITEM_NUMBER,
  PRINTED_STEAK,
} from '../support/purchases';
import { createSeededApp } from '../unit/prices/support';
import {
  openTab,
  pressButton,
  renderHome,
  selectOption,
} from './support/renderApp';

const NAME = 'Paper Towels, 12 rolls';
const BARCODE = '21090100503032612281745';

async function renderSection(section, app) {
  await renderHome(app);
  await openTab('Matches');
  await selectOption(section);
  return app;
}

async function renderAdjustments(receipts, offers = [buildOffer()], options) {
  return renderSection(
    'Price adjustments',
    await createSeededApp(receipts, offers, options),
  );
}

async function renderTicket(receiptOverrides) {
  const app = await renderAdjustments([
    { ...buildPurchase('2026-12-28'), ...receiptOverrides },
  ]);
  await pressButton(`Show at counter: ${NAME}`);
  await screen.findByText('Sampletown #901 · Dec 28, 2026');
  return app;
}

async function renderItem(app) {
  await renderHome(app);
  await openTab('Offers');
  fireEvent.press(await screen.findByText(/^#123456/));
  await screen.findByText('On offer in the warehouse');
}

function buildSevenPurchases() {
  return buildPurchaseSeries({
    count: 7,
    intervalDays: 7,
    lastDate: '2026-12-28',
  });
}

describe('Price adjustments', () => {
  test('an empty list says what was checked', async () => {
    await renderAdjustments([buildPurchase('2026-10-04')]);

    expect(
      await screen.findByText(/Checked against 1 current offer/),
    ).toBeVisible();
  });

  test('a check row has its own section and gives its reason', async () => {
    await renderAdjustments(
      [buildPurchase('2026-12-28')],
      [buildOffer({ region: 'Northwest' })],
    );

    expect(await screen.findByText('Worth checking')).toBeVisible();
    expect(screen.getByText(/regional \(Northwest\)/)).toBeVisible();
    expect(screen.getByText('None right now')).toBeVisible();
  });

  test('weighed goods without a rate show no difference', async () => {
    await renderAdjustments(
      [buildPurchase('2026-12-28', PRINTED_STEAK)],
      [buildOffer({ itemNumber: PRINTED_STEAK.itemNumber, offerPrice: 699 })],
    );

    expect(await screen.findByText('$6.99/lb')).toBeVisible();
    expect(screen.queryByText('Difference')).toBeNull();
  });

  test('a free user sees the count, and no amount is in the tree', async () => {
    await renderAdjustments([buildPurchase('2026-12-28')], [buildOffer()], {
      status: 'expired',
    });

    expect(
      await screen.findByRole('heading', { name: '1 possible adjustment' }),
    ).toBeVisible();
    expect(
      screen.queryAllByText(/\$3\.00|20 days/, { includeHiddenElements: true }),
    ).toEqual([]);
  });
});

describe('the counter ticket', () => {
  test('shows the barcode of the receipt at maximum brightness', async () => {
    const { device } = await renderTicket({ barcode: BARCODE });

    expect(screen.getByLabelText(`Barcode ${BARCODE}`)).toBeVisible();
    expect(device.brightness.store.getState().isMaximized).toBe(true);
  });

  test('shows the time and transaction of a receipt without a barcode', async () => {
    await renderTicket({ transactionNumber: '303' });

    expect(screen.getByText('5:45 PM')).toBeVisible();
    expect(screen.getByText('303')).toBeVisible();
  });

  test('stays open and says so when a mark cannot be saved', async () => {
    const { services } = await renderTicket();
    await services.database.execute('PRAGMA query_only = ON');

    await pressButton('I got this adjustment');

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: 'Dismiss', disabled: false }),
    ).toBeVisible();
  });

  test('is withdrawn when Plus ends', async () => {
    const { device, services } = await renderTicket();

    await act(() => setEntitlementStatus(device, services, 'expired'));

    expect(
      await screen.findByText('This ticket is no longer available'),
    ).toBeVisible();
  });
});

describe('Repeat buys', () => {
  test('a free user sees the upgrade prompt', async () => {
    await renderSection(
      'Repeat buys',
      await createSeededApp(buildSevenPurchases(), [], { status: 'expired' }),
    );

    expect(
      await screen.findByText('Repeat buys are part of Plus'),
    ).toBeVisible();
  });

  test('an archive without repeats shows the empty state', async () => {
    await renderSection(
      'Repeat buys',
      await createSeededApp([buildPurchase('2026-12-28')]),
    );

    expect(await screen.findByText('No repeat buys yet')).toBeVisible();
  });

  test('a card without an offer shows the last price paid', async () => {
    await renderSection(
      'Repeat buys',
      await createSeededApp(buildSevenPurchases()),
    );

    expect(await screen.findByText('last paid')).toBeVisible();
    expect(screen.getByText('$14.99')).toBeVisible();
  });

  test('a card shows the count, the interval and that it is due and on offer', async () => {
    await renderSection(
      'Repeat buys',
      await createSeededApp(buildSevenPurchases(), [buildOffer()]),
    );

    expect(await screen.findByText('7 times · last Dec 28')).toBeVisible();
    expect(screen.getByText('About every 7 days')).toBeVisible();
    expect(screen.getByText('Due and on offer')).toBeVisible();
  });
});

describe('Item detail', () => {
  test('the chart has a text form and one dot per price', async () => {
    const receipts = [
      buildPurchase('2026-07-11', { unitPrice: 1249 }),
      buildPurchase('2026-12-28'),
    ];
    await renderItem(await createSeededApp(receipts, [buildOffer()]));

    const chart = screen.getByLabelText(
      'Prices paid, oldest first: $12.49 on Jul 11, 2026; $14.99 on Dec 28, 2026. The offer is $11.99.',
    );
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 358 } } });

    expect(chart.findAllByType('RNSVGCircle')).toHaveLength(2);
  });

  test('an item that was never bought says so', async () => {
    await renderItem(await createSeededApp([], [buildOffer()]));

    expect(screen.getByText('Not on your receipts yet')).toBeVisible();
  });

  test('saving the item offers Add barcode', async () => {
    await renderItem(await createSeededApp([], [buildOffer()]));

    await pressButton(`Save ${NAME}`);

    expect(await screen.findByText('Add barcode')).toBeVisible();
  });

  test("a saved product shows the member's name for it and its barcode", async () => {
    const app = await createSeededApp([], [buildOffer()]);
    await app.services.saved.saveProduct({
      itemNumber: ITEM_NUMBER,
      name: NAME,
      customName: 'Kitchen roll',
      barcode: { symbology: 'upcA', value: '036000291452' },
    });

    await renderItem(app);

    expect(screen.getByRole('heading', { name: 'Kitchen roll' })).toBeVisible();
    expect(screen.getByLabelText('Barcode 036000291452')).toBeVisible();
  });
});
