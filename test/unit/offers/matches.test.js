import {
  buildCoupon,
  buildLine,
  buildOffer,
  buildReceipt,
} from '../../support/builders';
import { createTestApp } from '../../support/testApp';

function buildPurchase(itemNumbers, overrides = {}) {
  const lines = itemNumbers.map(itemNumber => buildLine({ itemNumber }));
  return buildReceipt({ lines, ...overrides });
}

function buildReturn() {
  return buildReceipt({
    purchaseDate: '2027-01-02',
    lines: [buildLine({ lineTotal: -1499 })],
  });
}

function buildOffers(...itemNumbers) {
  return itemNumbers.map(itemNumber => buildOffer({ itemNumber }));
}

async function createServices({
  receipts = [buildReceipt()],
  offers = [buildOffer()],
  ...options
}) {
  const { services } = await createTestApp(options);
  await services.archive.appendReceipts(receipts);
  await services.catalog.storeOffers(offers);
  return services;
}

async function listMatches(options) {
  const services = await createServices(options);
  return (await services.matches.listMatches()).matches;
}

async function listMatchedItems(options) {
  return (await listMatches(options)).map(match => match.itemNumber);
}

describe('matching', () => {
  test('only an equal item number matches', async () => {
    const offers = buildOffers('12345', '123456', '1234567', null);

    expect(await listMatchedItems({ offers })).toEqual(['123456']);
  });

  test.each([
    ['2026-12-20T23:59', 0],
    ['2026-12-21T00:00', 1],
    ['2027-01-31T23:59', 1],
    ['2027-02-01T00:00', 0],
  ])(
    'at %s an offer for Dec 21 to Jan 31 gives %i matches',
    async (now, expected) => {
      const receipts = [buildReceipt({ purchaseDate: '2026-11-01' })];

      expect(await listMatches({ receipts, now })).toHaveLength(expected);
    },
  );

  test.each([
    ['fee', { kind: 'fee' }],
    ['gas', { department: 53, rate: { mills: 4099, unit: 'gal' } }],
    ['gift card', { name: 'SHOP CARD' }],
  ])('a %s line does not match', async (_description, overrides) => {
    const receipts = [buildReceipt({ lines: [buildLine(overrides)] })];

    expect(await listMatches({ receipts })).toEqual([]);
  });

  test('an item seen only on a return does not match', async () => {
    expect(await listMatches({ receipts: [buildReturn()] })).toEqual([]);
  });

  test('an item that was all returned matches as returned', async () => {
    const receipts = [buildReceipt(), buildReturn()];

    expect(await listMatches({ receipts })).toMatchObject([
      { isReturned: true, purchaseCount: 1, lastPurchaseDate: '2026-12-28' },
    ]);
  });

  test('several lines on one receipt count as one purchase', async () => {
    const lines = [buildLine(), buildLine(), buildCoupon('123456', 300)];

    expect(
      await listMatches({ receipts: [buildReceipt({ lines })] }),
    ).toMatchObject([{ purchaseCount: 1 }]);
  });
});

describe('ranking', () => {
  test('the item on more receipts comes first', async () => {
    const receipts = [
      buildPurchase(['100']),
      buildPurchase(['200'], { purchaseDate: '2026-01-01' }),
      buildPurchase(['200'], { purchaseDate: '2026-02-01' }),
    ];
    const offers = buildOffers('100', '200');

    expect(await listMatchedItems({ receipts, offers })).toEqual([
      '200',
      '100',
    ]);
  });

  test('with equal counts, the more recent purchase comes first', async () => {
    const receipts = [
      buildPurchase(['100'], { purchaseDate: '2026-01-01' }),
      buildPurchase(['200']),
    ];
    const offers = buildOffers('100', '200');

    expect(await listMatchedItems({ receipts, offers })).toEqual([
      '200',
      '100',
    ]);
  });

  test('the numerically lower item number breaks a tie', async () => {
    const receipts = [buildPurchase(['1000', '900'])];
    const offers = buildOffers('1000', '900');

    expect(await listMatchedItems({ receipts, offers })).toEqual([
      '900',
      '1000',
    ]);
  });

  test("an item's better offer comes first", async () => {
    const offers = [buildOffer(), buildOffer({ id: 'lower', offerPrice: 999 })];

    const matches = await listMatches({ offers });

    expect(matches.map(match => match.offer.offerPrice)).toEqual([999, 1199]);
  });
});

describe('the offer list', () => {
  test('an offer in two channels is in both tabs with one id', async () => {
    const offer = buildOffer({ channels: ['warehouse', 'online'] });
    const { offers } = await createServices({ offers: [offer] });

    const lists = await Promise.all(
      ['warehouse', 'online', 'weekly'].map(offers.listOffers),
    );

    expect(lists.map(list => list.entries)).toMatchObject([
      [{ offer }],
      [{ offer }],
      [],
    ]);
  });

  test('upcoming offers come last and ended ones are left out', async () => {
    const { offers } = await createServices({
      offers: [
        buildOffer({ itemNumber: '1', validFrom: '2027-01-08' }),
        buildOffer({ itemNumber: '2', validTo: '2027-01-06' }),
        buildOffer({ itemNumber: '3', validTo: '2027-01-07' }),
      ],
    });

    const { entries } = await offers.listOffers('warehouse');

    expect(entries.map(entry => entry.offer.itemNumber)).toEqual(['3', '1']);
  });
});

describe('tiers', () => {
  const itemNumbers = Array.from(
    { length: 13 },
    (_, index) => `${101 + index}`,
  );

  /** Item 112 is the top match; 101 and 113 match too. */
  function createServicesWithStatus(status) {
    return createServices({
      status,
      receipts: [buildPurchase(['101', '112', '113']), buildPurchase(['112'])],
      offers: buildOffers(...itemNumbers),
    });
  }

  test('a free user gets the top match and a count of the rest', async () => {
    const { matches } = await createServicesWithStatus('expired');

    expect(await matches.listMatches()).toMatchObject({
      matches: [{ itemNumber: '112' }],
      lockedCount: 2,
    });
  });

  test('a free user gets ten offers and a count of the rest', async () => {
    const { offers } = await createServicesWithStatus('expired');

    const { entries, lockedCount } = await offers.listOffers('warehouse');

    expect([entries.length, lockedCount]).toEqual([10, 3]);
  });

  test.each([
    ['active', ['101', '112', '113']],
    ['expired', []],
  ])(
    'with status %s, the offers marked as purchased are %j',
    async (status, expected) => {
      const { offers } = await createServicesWithStatus(status);

      const { entries } = await offers.listOffers('warehouse');

      const purchased = entries.filter(entry => entry.isPurchased);
      expect(purchased.map(entry => entry.offer.itemNumber)).toEqual(expected);
    },
  );

  test("a free user's visible offers are the first ten and the top match", async () => {
    const { offers } = await createServicesWithStatus('expired');
    const expected = buildOffers(...itemNumbers.slice(0, 10), '112');

    expect(await offers.getVisibleOfferIds()).toEqual(
      new Set(expected.map(offer => offer.id)),
    );
  });
});
