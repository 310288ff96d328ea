import { buildLine, buildOffer, buildReceipt } from '../../support/builders';
import {
  buildDiscount,
  buildHiddenPurchase,
  buildPurchase,
  buildPurchaseSeries,
  buildReturn,
  buildSlip,
  GAS,
  ITEM_NUMBER,
  PRINTED_STEAK,
  STEAK,
} from '../../support/purchases';
import { createSeededApp } from './support';

async function getItem(receipts, offers, itemNumber = ITEM_NUMBER) {
  const { services } = await createSeededApp(receipts, offers);
  return services.items.getItemDetail(itemNumber);
}

async function getHistory(receipts, itemNumber) {
  return (await getItem(receipts, [], itemNumber)).history.value;
}

describe('price history', () => {
  test('entries are newest first, with the price of one unit after coupons', async () => {
    const { entries } = await getHistory([
      buildPurchase('2026-10-04', { quantity: 2, coupon: 400 }),
      buildPurchase('2026-12-28'),
    ]);

    expect(entries).toMatchObject([
      { paid: 1499, quantity: 1, coupon: 0 },
      { paid: 1299, quantity: 2, coupon: 200 },
    ]);
  });

  test('a voided item is listed as a cancellation, not a return', async () => {
    const lines = [buildLine(), buildLine({ lineTotal: -1499 })];

    const { entries } = await getHistory([buildReceipt({ lines })]);

    expect(entries).toMatchObject([{ kind: 'cancellation', total: 0 }]);
  });

  test('packages on one receipt form one entry with their mean price', async () => {
    const lines = [4000, 5000].map(unitPrice =>
      buildLine({ ...STEAK, unitPrice }),
    );

    const { entries } = await getHistory(
      [buildReceipt({ lines })],
      STEAK.itemNumber,
    );

    expect(entries).toMatchObject([
      { paid: 4500, quantity: 2, rate: STEAK.rate },
    ]);
  });

  test('a return has its own entry and marks its purchase', async () => {
    const { entries } = await getHistory([
      buildPurchase('2026-12-28'),
      buildReturn('2027-01-02'),
    ]);

    expect(entries).toMatchObject([
      { kind: 'return', total: -1499 },
      { kind: 'purchase', returnedQuantity: 1 },
    ]);
  });

  test('a slip has its own entry and lowers its purchase', async () => {
    const { entries } = await getHistory([
      buildPurchase('2026-12-28'),
      buildSlip('2027-01-02', 300),
    ]);

    expect(entries).toMatchObject([
      { kind: 'adjustment', total: -300 },
      { kind: 'purchase', paid: 1199, refund: 300 },
    ]);
  });

  test('a fee lists its receipts', async () => {
    const { entries } = await getHistory([
      buildPurchase('2026-12-28', { kind: 'fee', unitPrice: 200 }),
    ]);

    expect(entries).toMatchObject([{ kind: 'fee', total: 200 }]);
  });

  test('a receipt hidden from totals stays in the history', async () => {
    const { services } = await createSeededApp([buildReceipt()]);
    const [receipt] = await services.archive.listReceipts();

    await services.archive.setHiddenFromTotals(receipt.id, true);

    const { history } = await services.items.getItemDetail(ITEM_NUMBER);
    expect(history.value.entries).toHaveLength(1);
  });
});

describe('the price series', () => {
  test('a row of unknown quantity is not charted', async () => {
    const { series } = await getHistory([
      buildPurchase('2026-10-04', { unitPrice: 1399 }),
      buildHiddenPurchase('2026-12-28', { unitPrice: 2998 }),
    ]);

    expect(series.points).toEqual([{ date: '2026-10-04', mills: 13990 }]);
  });

  test('a row of unknown quantity can lower the lowest price', async () => {
    const { series } = await getHistory([
      buildPurchase('2026-10-04', { unitPrice: 1399 }),
      buildHiddenPurchase('2026-12-28', { unitPrice: 1249 }),
    ]);

    expect(series.lowestMills).toBe(12490);
  });

  test('weighed goods are charted by their rate after coupons', async () => {
    const { series } = await getHistory(
      [
        buildPurchase('2026-10-04', STEAK),
        buildPurchase('2026-12-28', { ...STEAK, coupon: 700 }),
      ],
      STEAK.itemNumber,
    );

    expect(series).toMatchObject({
      unit: 'lb',
      points: [{ mills: 8990 }, { mills: 7710 }],
    });
  });

  test('packages of unknown weight give no series', async () => {
    const { series } = await getHistory(
      [buildPurchase('2026-12-28', PRINTED_STEAK)],
      STEAK.itemNumber,
    );

    expect(series).toBeNull();
  });

  test('gas lists the amount of the fill and charts the price per gallon', async () => {
    const history = await getHistory(
      [buildPurchase('2026-12-28', GAS)],
      GAS.itemNumber,
    );

    expect(history).toMatchObject({
      entries: [{ paid: 4537 }],
      series: { unit: 'gal', lowestMills: 4099 },
    });
  });
});

describe('offers', () => {
  const receipts = [
    buildPurchase('2026-07-11', { unitPrice: 1249 }),
    buildPurchase('2026-12-28', { unitPrice: 1499, coupon: 100 }),
  ];

  test('an offer price is compared with the lowest price paid', async () => {
    const { offers } = await getItem(receipts, [buildOffer()]);

    expect(offers).toMatchObject([
      { comparison: { millsAboveLowest: -500, isEstimate: false } },
    ]);
  });

  test('a discount is estimated from the last shelf price', async () => {
    const { offers } = await getItem(receipts, [buildDiscount(200)]);

    expect(offers).toMatchObject([
      { comparison: { mills: 12990, millsAboveLowest: 500, isEstimate: true } },
    ]);
  });

  test('an offer price for weighed goods is compared with the rate', async () => {
    const { itemNumber } = STEAK;

    const { offers } = await getItem(
      [buildPurchase('2026-12-28', STEAK)],
      [buildOffer({ itemNumber, offerPrice: 999 })],
      itemNumber,
    );

    expect(offers).toMatchObject([
      { comparison: { millsAboveLowest: 1000, unit: 'lb' } },
    ]);
  });

  test('an offer is not compared with rows of unknown quantity alone', async () => {
    const { offers } = await getItem(
      [buildHiddenPurchase('2026-12-28', { unitPrice: 1998 })],
      [buildOffer()],
    );

    expect(offers).toMatchObject([{ comparison: null }]);
  });

  test('current offers come before upcoming ones, and ended ones are left out', async () => {
    const { offers } = await getItem(receipts, [
      buildOffer({ id: 'ended', validTo: '2027-01-06' }),
      buildOffer({ id: 'upcoming', offerPrice: 999, validFrom: '2027-01-08' }),
      buildOffer({ id: 'current' }),
    ]);

    expect(offers.map(({ offer }) => offer.id)).toEqual([
      'current',
      'upcoming',
    ]);
  });

  test('an item keeps the name of an offer that has left the catalog', async () => {
    const { services } = await createSeededApp(receipts, [buildOffer()]);

    await services.catalog.storeOffers([buildOffer({ itemNumber: '555555' })]);

    expect(await services.items.getItemDetail(ITEM_NUMBER)).toMatchObject({
      name: 'Paper Towels, 12 rolls',
      receiptName: 'PAPER TOWEL',
    });
  });

  test('an item that was never bought has its offer and no receipts', async () => {
    expect(await getItem([], [buildOffer()])).toMatchObject({
      name: 'Paper Towels, 12 rolls',
      purchaseCount: 0,
      offers: [{ comparison: null }],
      receipts: [],
    });
  });
});

describe('a free user', () => {
  const TOP_ITEM_NUMBER = '555555';

  /** The default item's offer is past the first ten and is not the top match. */
  async function getFreeItem(itemNumber) {
    const series = { intervalDays: 7, lastDate: '2026-12-28' };
    const otherOffers = Array.from({ length: 10 }, (_, index) =>
      buildOffer({ itemNumber: String(900000 + index), name: 'Other' }),
    );
    const { services } = await createSeededApp(
      [
        ...buildPurchaseSeries({ ...series, count: 7 }),
        ...buildPurchaseSeries({
          ...series,
          count: 8,
          itemNumber: TOP_ITEM_NUMBER,
        }),
      ],
      [
        ...otherOffers,
        buildOffer(),
        buildOffer({ itemNumber: TOP_ITEM_NUMBER, name: 'Coffee' }),
      ],
      { status: 'expired' },
    );
    return services.items.getItemDetail(itemNumber);
  }

  test('gets every receipt that holds the item, without amounts', async () => {
    const { receipts, history } = await getFreeItem(ITEM_NUMBER);

    expect(history).toEqual({ isLocked: true });
    expect(receipts).toEqual(
      Array(7).fill({ kind: 'purchase', receipt: expect.any(Object) }),
    );
  });

  test('gets neither a locked offer nor its name', async () => {
    expect(await getFreeItem(ITEM_NUMBER)).toMatchObject({
      name: 'PAPER TOWEL',
      offers: [],
    });
  });

  test('gets the offer of the top match, without a comparison', async () => {
    expect(await getFreeItem(TOP_ITEM_NUMBER)).toMatchObject({
      name: 'Coffee',
      offers: [{ offer: { name: 'Coffee' }, comparison: null }],
    });
  });
});
