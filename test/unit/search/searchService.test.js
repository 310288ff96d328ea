import { setEntitlementStatus } from '../../../dev/fakes/entitlementStatus';
import { buildLine, buildOffer, buildReceipt } from '../../support/builders';
import { createTestApp, restartServices } from '../../support/testApp';

const RECEIPT_BARCODE = '21090100503032612281745';
const PRODUCT_BARCODE = { symbology: 'upcA', value: '036000291452' };

function buildPurchase(namesByItemNumber, overrides) {
  const lines = Object.entries(namesByItemNumber).map(([itemNumber, name]) =>
    buildLine({ itemNumber, name }),
  );
  return buildReceipt({ lines, ...overrides });
}

/** The first receipt starts the Plus preview. */
async function createApp(namesByItemNumber = { 123456: 'PAPER TOWEL' }) {
  const app = await createTestApp();
  await app.services.archive.appendReceipts([buildPurchase(namesByItemNumber)]);
  return { ...app, ...app.services };
}

describe('numbers', () => {
  test.each([
    '123456',
    '00123456',
    '#123456',
    'Item # 123456',
    'item no. 123456',
  ])('"%s" finds the item number', async query => {
    const { search } = await createApp();

    expect(await search.searchItemNumbers(query)).toEqual(['123456']);
  });

  test('the exact number is kept apart from numbers that start with it', async () => {
    const { search } = await createApp({
      1234: 'MILK',
      12345: 'EGGS',
      91234: 'RICE',
    });

    expect(await search.searchAll('1234')).toMatchObject({
      products: [{ itemNumber: '1234' }],
      prefixProducts: [{ itemNumber: '12345' }],
    });
  });

  test.each(['123457', '123465', '23456'])(
    'the similar number %s finds nothing',
    async query => {
      const { search } = await createApp();

      expect(await search.searchItemNumbers(query)).toEqual([]);
    },
  );

  test('a number that begins no item number is looked up in names', async () => {
    const { search } = await createApp({ 1000: 'FORMULA 409' });

    expect(await search.searchItemNumbers('409')).toEqual(['1000']);
  });

  test.each(['036000291452', '0036000291452', '0 36000 29145 2'])(
    'the saved barcode entered as "%s" finds its product',
    async query => {
      const { search, saved } = await createApp();
      await saved.saveProduct({
        itemNumber: '777',
        name: 'Tissues',
        barcode: PRODUCT_BARCODE,
      });

      expect(await search.searchItemNumbers(query)).toEqual(['777']);
    },
  );

  test("a receipt's barcode finds the receipt", async () => {
    const { search, archive } = await createApp();
    const [{ receiptId }] = await archive.appendReceipts([
      buildReceipt({ barcode: RECEIPT_BARCODE }),
    ]);

    const { receipts } = await search.searchAll(RECEIPT_BARCODE);

    expect(receipts).toMatchObject([{ id: receiptId }]);
  });

  test('a barcode that only a duplicate stated finds the receipt', async () => {
    const { search, archive } = await createApp();
    const receipt = buildReceipt();
    const [{ receiptId }] = await archive.appendReceipts([receipt]);
    await archive.appendReceipts([{ ...receipt, barcode: RECEIPT_BARCODE }]);

    const { receipts } = await search.searchAll(RECEIPT_BARCODE);

    expect(receipts).toMatchObject([{ id: receiptId }]);
  });
});

describe('sources', () => {
  test('a result has the last price and date', async () => {
    const { search, archive } = await createApp();
    await archive.appendReceipts([
      buildReceipt({
        purchaseDate: '2027-01-02',
        lines: [buildLine({ unitPrice: 1599 })],
      }),
    ]);

    const { products } = await search.searchAll('paper towels');

    expect(products[0].purchase).toMatchObject({
      purchaseCount: 2,
      lastPaid: 1599,
      lastPurchaseDate: '2027-01-02',
    });
  });

  test('a new receipt is searchable at once', async () => {
    const { search, archive } = await createApp();
    await search.searchAll('salmon');

    await archive.appendReceipts([buildPurchase({ 555: 'SALMON' })]);

    expect(await search.searchItemNumbers('salmon')).toEqual(['555']);
  });

  test('a new offer is searchable at once', async () => {
    const { search, catalog } = await createApp();
    await search.searchAll('salmon');

    await catalog.storeOffers([
      buildOffer({ itemNumber: '555', name: 'Salmon' }),
    ]);

    expect(await search.searchOfferIds('salmon')).toEqual(['offer-555']);
  });

  test('an offer without an item number is found by name', async () => {
    const { search, catalog } = await createApp();
    await catalog.storeOffers([
      buildOffer({ id: 'tires', itemNumber: null, name: 'Any set of 4 tires' }),
    ]);

    expect(await search.searchOfferIds('tire')).toEqual(['tires']);
  });

  test('an offer leaves the results after its last day', async () => {
    const { search, catalog, device } = await createApp();
    await catalog.storeOffers([buildOffer({ validTo: '2027-01-07' })]);
    await search.searchAll('paper towels');

    device.clock.setTime('2027-01-08T08:00');

    expect(await search.searchOfferIds('paper towels')).toEqual([]);
  });

  test('a purchase keeps the name of an offer that has left the catalog', async () => {
    const { search, catalog } = await createApp({ 555: 'GRM 7QT' });
    await catalog.storeOffers([
      buildOffer({ itemNumber: '555', name: 'Digital Air Fryer' }),
    ]);
    await catalog.storeOffers([buildOffer()]);

    expect(await search.searchItemNumbers('air fryer')).toEqual(['555']);
  });

  test("a product is found by the member's own name for it", async () => {
    const { search, saved } = await createApp();
    await search.searchAll('garage');

    await saved.saveProduct({
      itemNumber: '123456',
      name: 'PAPER TOWEL',
      customName: 'Garage rolls',
    });

    expect(await search.searchItemNumbers('garage')).toEqual(['123456']);
  });

  test('fees are not results', async () => {
    const { search, archive } = await createApp();
    const fee = buildLine({ kind: 'fee', itemNumber: '4469', name: 'DEPOSIT' });
    await archive.appendReceipts([buildReceipt({ lines: [buildLine(), fee] })]);

    expect(await search.searchItemNumbers('deposit')).toEqual([]);
  });
});

describe('without Plus', () => {
  /** Item 100 is the top match; the offers for 200 and 300 are locked. */
  async function createFreeApp() {
    const app = await createApp({ 100: 'MILK', 200: 'SALMON' });
    const firstOffers = Array.from({ length: 10 }, (_, index) =>
      buildOffer({ itemNumber: `90${index}`, name: 'Garden Hose' }),
    );
    await app.catalog.storeOffers([
      ...firstOffers,
      buildOffer({ itemNumber: '100', name: 'Whole Milk' }),
      buildOffer({ itemNumber: '200', name: 'Norwegian Fjord Salmon' }),
      buildOffer({ itemNumber: '300', name: 'Trampoline' }),
    ]);
    await app.saved.saveProduct({
      itemNumber: '200',
      name: 'Norwegian Fjord Salmon',
      customName: 'Sunday supper',
      barcode: PRODUCT_BARCODE,
    });
    await app.search.searchAll('salmon');
    await setEntitlementStatus(app.device, app.services, 'expired');
    return app;
  }

  test('the first ten offers are found', async () => {
    const { search } = await createFreeApp();

    expect(await search.searchOfferIds('hose')).toHaveLength(10);
  });

  test('the top match keeps its offer', async () => {
    const { search } = await createFreeApp();

    expect(await search.searchOfferIds('milk')).toEqual(['offer-100']);
  });

  test('a purchase carries nothing of its locked offer or of Saved', async () => {
    const { search } = await createFreeApp();

    const { products } = await search.searchAll('salmon');

    expect(products).toMatchObject([
      {
        title: 'SALMON',
        subtitle: null,
        names: ['SALMON'],
        offers: [],
        saved: null,
      },
    ]);
  });

  test.each([
    ["a locked offer's name", 'trampoline'],
    ["a locked offer's number", '300'],
    ["the start of a locked offer's number", '30'],
    ["a word of a purchase's locked offer", 'fjord'],
    ["the member's own name for a product", 'sunday supper'],
    ['a saved barcode', PRODUCT_BARCODE.value],
  ])('%s finds nothing', async (_, query) => {
    const { search } = await createFreeApp();

    expect(await search.searchItemNumbers(query)).toEqual([]);
  });
});

describe('recent searches', () => {
  async function recordSearches(queries) {
    const { device, services } = await createTestApp();
    for (const query of queries) {
      await services.search.recordSearch(query);
    }
    return { device, ...services };
  }

  test('a repeated search moves to the top', async () => {
    const { search } = await recordSearches(['milk', 'eggs', ' Milk ']);

    expect(await search.listRecentSearches()).toEqual(['Milk', 'eggs']);
  });

  test('only the last eight are kept', async () => {
    const { search } = await recordSearches([...'abcdefghij']);

    expect(await search.listRecentSearches()).toEqual([...'jihgfedc']);
  });

  test('a blank search is not kept', async () => {
    const { search } = await recordSearches(['  ']);

    expect(await search.listRecentSearches()).toEqual([]);
  });

  test('they survive a restart', async () => {
    const { device } = await recordSearches(['milk']);

    const { search } = await restartServices(device);

    expect(await search.listRecentSearches()).toEqual(['milk']);
  });

  test('they can be cleared', async () => {
    const { search } = await recordSearches(['milk']);

    await search.clearRecentSearches();

    expect(await search.listRecentSearches()).toEqual([]);
  });

  test('each one is counted as a use', async () => {
    const { usage } = await recordSearches(['milk', 'eggs']);

    expect(await usage.listCounters()).toContainEqual({
      name: 'searches',
      count: 2,
    });
  });
});
