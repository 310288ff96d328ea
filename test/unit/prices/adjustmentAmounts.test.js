import {
  buildCoupon,
  buildLine,
  buildOffer,
  buildReceipt,
} from '../../support/builders';
import {
  buildDiscount,
  buildPurchase,
  GAS,
  ITEM_NUMBER,
} from '../../support/purchases';
import {
  createSeededApp,
  getAmounts,
  getDetails,
  listCandidates,
} from './support';

describe('paid and now', () => {
  test('now is the offer price', async () => {
    const candidates = await listCandidates([buildPurchase('2026-12-28')]);

    expect(candidates).toMatchObject([
      { paid: 1499, now: 1199, difference: 300, standing: 'possible' },
    ]);
  });

  test('with only a discount, now is the shelf price less the discount', async () => {
    const candidates = await listCandidates(
      [buildPurchase('2026-12-28', { coupon: 100 })],
      [buildDiscount(400)],
    );

    expect(candidates).toMatchObject([
      { paid: 1399, now: 1099, difference: 300 },
    ]);
  });

  test('a discount is not subtracted again from an offer price', async () => {
    const candidates = await listCandidates(
      [buildPurchase('2026-12-28')],
      [buildOffer({ offerPrice: 1199, discount: 300 })],
    );

    expect(candidates).toMatchObject([{ now: 1199 }]);
  });

  test.each([
    [1498, 1],
    [1499, 0],
    [1500, 0],
  ])(
    'an offer of %i after paying 1499 gives %i rows',
    async (offerPrice, rowCount) => {
      const candidates = await listCandidates(
        [buildPurchase('2026-12-28')],
        [buildOffer({ offerPrice })],
      );

      expect(candidates).toHaveLength(rowCount);
    },
  );

  test('an item bought with the same coupon gives no candidate', async () => {
    const candidates = await listCandidates(
      [buildPurchase('2026-12-28', { quantity: 2, coupon: 800 })],
      [buildDiscount(400)],
    );

    expect(candidates).toEqual([]);
  });

  test('paid and the difference are per unit', async () => {
    const candidates = await listCandidates([
      buildPurchase('2026-12-28', { quantity: 2, coupon: 200 }),
    ]);

    expect(candidates.map(getAmounts)).toEqual([
      { paid: 1399, now: 1199, difference: 200, units: 2 },
    ]);
  });

  test('rows of one item on one receipt form one candidate', async () => {
    const lines = [buildLine(), buildLine({ itemNumber: '2' }), buildLine()];

    const candidates = await listCandidates([buildReceipt({ lines })]);

    expect(candidates).toMatchObject([{ difference: 300, units: 2 }]);
  });

  test('one coupon line below two rows covers both', async () => {
    const lines = [buildLine(), buildLine(), buildCoupon(ITEM_NUMBER, 600)];

    expect(await listCandidates([buildReceipt({ lines })])).toEqual([]);
  });

  test.each([
    ['states no amount', { offerPrice: null, dealText: '20% off' }],
    [
      'takes off more than the shelf price',
      { offerPrice: null, discount: 2000 },
    ],
  ])('an offer that %s gives no candidate', async (_, overrides) => {
    const candidates = await listCandidates(
      [buildPurchase('2026-12-28')],
      [buildOffer(overrides)],
    );

    expect(candidates).toEqual([]);
  });

  test.each([
    ['a fee', { kind: 'fee', itemNumber: '4469', name: 'CA REDEMP VAL' }],
    ['gas', GAS],
    ['a gift card', { itemNumber: '7777', name: 'SHOP CARD' }],
  ])(
    '%s that shares its number with an offer gives no candidate',
    async (_, line) => {
      const candidates = await listCandidates(
        [buildPurchase('2026-12-28', line)],
        [buildOffer({ itemNumber: line.itemNumber, offerPrice: 100 })],
      );

      expect(candidates).toEqual([]);
    },
  );

  test('a receipt hidden from totals keeps its candidate', async () => {
    const { services } = await createSeededApp(
      [buildReceipt()],
      [buildOffer()],
    );
    const [receipt] = await services.archive.listReceipts();

    await services.archive.setHiddenFromTotals(receipt.id, true);

    expect((await getDetails(services)).candidates).toHaveLength(1);
  });
});

describe('the best offer', () => {
  test('a line takes only its lowest price', async () => {
    const candidates = await listCandidates(
      [buildPurchase('2026-12-28')],
      [buildOffer(), buildDiscount(500, { id: 'deeper' })],
    );

    expect(candidates).toMatchObject([{ now: 999, offer: { id: 'deeper' } }]);
  });

  test('a possible offer comes before a cheaper one that needs checking', async () => {
    const candidates = await listCandidates(
      [buildPurchase('2026-12-28')],
      [
        buildOffer({ id: 'online', offerPrice: 899, channels: ['online'] }),
        buildOffer(),
      ],
    );

    expect(candidates).toMatchObject([{ now: 1199, standing: 'possible' }]);
  });
});

describe('standing', () => {
  test.each([
    [{ channels: ['warehouse', 'online'] }, 'possible', []],
    [{ channels: ['weekly'] }, 'possible', []],
    [{ channels: ['online'] }, 'check', ['onlineOnly']],
    [{ channels: ['online', 'weekly'] }, 'check', ['onlineOnly']],
    [{ region: 'Northwest' }, 'check', ['regional']],
    [
      { channels: ['online'], region: 'Texas' },
      'check',
      ['onlineOnly', 'regional'],
    ],
  ])('an offer with %j is %s', async (overrides, standing, checkReasons) => {
    const candidates = await listCandidates(
      [buildPurchase('2026-12-28')],
      [buildOffer(overrides)],
    );

    expect(candidates).toMatchObject([{ standing, checkReasons }]);
  });

  test('a receipt whose lines do not add up needs checking', async () => {
    const warnings = [{ type: 'subtotalMismatch', lineSum: 1499 }];

    const candidates = await listCandidates([
      buildReceipt({ subtotal: 1199, warnings }),
    ]);

    expect(candidates).toMatchObject([
      { standing: 'check', checkReasons: ['subtotalMismatch'] },
    ]);
  });
});

describe('the summary', () => {
  const receipts = [
    buildPurchase('2026-12-28', { quantity: 2 }),
    buildPurchase('2026-12-19'),
    buildPurchase('2026-12-10', { itemNumber: '555555' }),
  ];
  const offers = [
    buildOffer(),
    buildOffer({ itemNumber: '555555', channels: ['online'] }),
  ];

  test('check rows stay out of the count, the amount and the first deadline', async () => {
    const { services } = await createSeededApp(receipts, offers);

    expect(await services.adjustments.listAdjustments()).toMatchObject({
      count: 2,
      details: { value: { totalAmount: 900, firstDeadline: '2027-01-18' } },
    });
  });

  test('a free user gets the count and nothing else', async () => {
    const { services } = await createSeededApp(receipts, offers, {
      status: 'expired',
    });

    expect(await services.adjustments.listAdjustments()).toEqual({
      count: 2,
      details: { isLocked: true },
    });
  });
});
