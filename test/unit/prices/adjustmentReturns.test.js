import {
  buildCoupon,
  buildLine,
  buildOffer,
  buildReceipt,
} from '../../support/builders';
import {
  buildPurchase,
  buildReturn,
  buildReturnLine,
  buildSlip,
  ITEM_NUMBER,
} from '../../support/purchases';
import { getAmounts, getDateAndUnits, listCandidates } from './support';

async function listDatesAndUnits(receipts) {
  return (await listCandidates(receipts)).map(getDateAndUnits);
}

describe('returns', () => {
  test('units are those bought less those returned since', async () => {
    const rows = await listDatesAndUnits([
      buildPurchase('2026-12-28', { quantity: 3 }),
      buildReturn('2027-01-02'),
    ]);

    expect(rows).toEqual([['2026-12-28', 2]]);
  });

  test('a return counts against the most recent purchase before it', async () => {
    const rows = await listDatesAndUnits([
      buildPurchase('2026-12-15'),
      buildPurchase('2026-12-20'),
      buildReturn('2026-12-24'),
      buildPurchase('2026-12-28'),
    ]);

    expect(rows).toEqual([
      ['2026-12-15', 1],
      ['2026-12-28', 1],
    ]);
  });

  test('returned units beyond the last purchase count against the one before', async () => {
    const rows = await listDatesAndUnits([
      buildPurchase('2026-12-15', { quantity: 2 }),
      buildPurchase('2026-12-20'),
      buildReturn('2026-12-24', { quantity: 2 }),
    ]);

    expect(rows).toEqual([['2026-12-15', 1]]);
  });

  test('the return of an old purchase leaves a later purchase alone', async () => {
    const rows = await listDatesAndUnits([
      buildPurchase('2026-10-01'),
      buildReturn('2026-12-24'),
      buildPurchase('2026-12-28'),
    ]);

    expect(rows).toEqual([['2026-12-28', 1]]);
  });

  test.each([
    ['09:00', 1],
    ['18:00', 0],
    [null, 0],
  ])(
    'a return at %s on the day of a 17:45 purchase leaves %i rows',
    async (purchaseTime, rowCount) => {
      const rows = await listDatesAndUnits([
        { ...buildReturn('2026-12-28'), purchaseTime },
        { ...buildPurchase('2026-12-28'), purchaseTime: '17:45' },
      ]);

      expect(rows).toHaveLength(rowCount);
    },
  );

  test('a reversed coupon on a return is not an adjustment slip', async () => {
    const reversal = { ...buildCoupon(ITEM_NUMBER, 100), lineTotal: 100 };

    const candidates = await listCandidates([
      buildPurchase('2026-12-28', { quantity: 2, coupon: 200 }),
      buildReceipt({
        purchaseDate: '2027-01-02',
        lines: [buildReturnLine(), reversal],
      }),
    ]);

    expect(candidates).toMatchObject([{ paid: 1399, units: 1 }]);
  });

  test("a returned unit's coupon does not count as the offer on the unit kept", async () => {
    const reversal = { ...buildCoupon(ITEM_NUMBER, 150), lineTotal: 150 };

    const candidates = await listCandidates([
      buildPurchase('2026-12-28', { quantity: 2, coupon: 300 }),
      buildReceipt({
        purchaseDate: '2027-01-02',
        lines: [buildReturnLine(), reversal],
      }),
    ]);

    expect(candidates).toMatchObject([{ paid: 1349, now: 1199, units: 1 }]);
  });

  test('a unit voided at the register takes no share of the coupon', async () => {
    const lines = [
      buildLine(),
      buildLine(),
      buildReturnLine(),
      buildCoupon(ITEM_NUMBER, 300),
    ];

    const rows = await listDatesAndUnits([
      buildPurchase('2026-12-15'),
      buildReceipt({ purchaseDate: '2026-12-28', lines }),
    ]);

    expect(rows).toEqual([['2026-12-15', 1]]);
  });

  test.each([
    ['at the lower price', [buildLine({ unitPrice: 1199 })]],
    ['with the coupon', [buildLine(), buildCoupon(ITEM_NUMBER, 300)]],
  ])(
    'returning an item and buying it again %s closes its candidate',
    async (_, lines) => {
      const rows = await listDatesAndUnits([
        buildPurchase('2026-12-15'),
        buildReceipt({
          purchaseDate: '2026-12-28',
          lines: [buildReturnLine(), ...lines],
        }),
      ]);

      expect(rows).toEqual([]);
    },
  );
});

describe('adjustment slips', () => {
  test('a slip for the difference closes its candidate', async () => {
    const rows = await listDatesAndUnits([
      buildPurchase('2026-12-28', { quantity: 2 }),
      buildSlip('2027-01-03', 600),
    ]);

    expect(rows).toEqual([]);
  });

  test('a slip lowers what was paid', async () => {
    const candidates = await listCandidates(
      [
        buildPurchase('2026-12-28', { quantity: 2 }),
        buildSlip('2027-01-03', 600),
      ],
      [buildOffer({ offerPrice: 999 })],
    );

    expect(candidates.map(getAmounts)).toEqual([
      { paid: 1199, now: 999, difference: 200, units: 2 },
    ]);
  });

  test('a slip counts against the most recent purchase before it', async () => {
    const rows = await listDatesAndUnits([
      buildPurchase('2026-12-15'),
      buildPurchase('2026-12-20'),
      buildSlip('2026-12-24', 300),
      buildPurchase('2026-12-28'),
    ]);

    expect(rows).toEqual([
      ['2026-12-15', 1],
      ['2026-12-28', 1],
    ]);
  });

  test('a slip applies to the units that were kept', async () => {
    const rows = await listDatesAndUnits([
      buildPurchase('2026-12-20', { quantity: 2 }),
      buildReturn('2026-12-22'),
      buildSlip('2026-12-24', 300),
    ]);

    expect(rows).toEqual([]);
  });

  test('a slip skips a purchase that was returned in full', async () => {
    const rows = await listDatesAndUnits([
      buildPurchase('2026-12-15'),
      buildPurchase('2026-12-20'),
      buildReturn('2026-12-22'),
      buildSlip('2026-12-24', 300),
    ]);

    expect(rows).toEqual([]);
  });

  test('an adjustment rung up within a sale counts as a slip', async () => {
    const lines = [
      buildLine({ itemNumber: '2' }),
      buildCoupon(ITEM_NUMBER, 300),
    ];

    const rows = await listDatesAndUnits([
      buildPurchase('2026-12-15'),
      buildReceipt({ purchaseDate: '2026-12-28', lines }),
    ]);

    expect(rows).toEqual([]);
  });
});
