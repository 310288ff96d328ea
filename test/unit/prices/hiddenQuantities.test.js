import { buildLine, buildOffer, buildReceipt } from '../../support/builders';
import {
  buildDiscount,
  buildHiddenPurchase,
  buildPurchase,
  buildReturn,
  ITEM_NUMBER,
} from '../../support/purchases';
import { createSeededApp, getAmounts, listCandidates } from './support';

const TWO_UNITS = { paid: 1499, now: 1199, difference: 300, units: 2 };
const OFFER_WITH_DISCOUNT = buildOffer({ offerPrice: 1199, discount: 300 });

/** Two units at $14.99, printed as one row of $29.98. */
function buildDoubleRow(line) {
  return buildHiddenPurchase('2026-12-28', { unitPrice: 2998, ...line });
}

test('a multiple of the offer price plus its discount gives the quantity', async () => {
  const candidates = await listCandidates(
    [buildDoubleRow()],
    [OFFER_WITH_DISCOUNT],
  );

  expect(candidates).toMatchObject([{ ...TWO_UNITS, standing: 'possible' }]);
});

test('a multiple of the shelf price nearest in date gives the quantity', async () => {
  const candidates = await listCandidates([
    buildPurchase('2025-06-01', { unitPrice: 2998 }),
    buildPurchase('2026-10-04', { unitPrice: 1499 }),
    buildDoubleRow(),
  ]);

  expect(candidates.map(getAmounts)).toEqual([TWO_UNITS]);
});

test('the nearest shelf price may be a later one', async () => {
  const candidates = await listCandidates([
    buildPurchase('2026-10-04', { unitPrice: 1399 }),
    buildDoubleRow(),
    buildPurchase('2027-01-05', { coupon: 300 }),
  ]);

  expect(candidates.map(getAmounts)).toEqual([TWO_UNITS]);
});

test('a price on another receipt with hidden quantities is not a shelf price', async () => {
  const candidates = await listCandidates([
    buildHiddenPurchase('2026-10-04'),
    buildDoubleRow(),
  ]);

  expect(candidates).toMatchObject([{ paid: 2998, standing: 'check' }]);
});

test('the price stated by a duplicate overrides the regular price of an offer', async () => {
  const pdf = buildReceipt({
    source: 'pdf',
    itemsSoldCount: 3,
    lines: [
      buildLine({ unitPrice: 2998 }),
      buildLine({ itemNumber: '2', unitPrice: 1000 }),
    ],
  });
  const milk = buildLine({ itemNumber: '2', unitPrice: 500, quantity: 2 });
  const json = { ...pdf, source: 'json', lines: [pdf.lines[0], milk] };

  const candidates = await listCandidates([pdf, json], [OFFER_WITH_DISCOUNT]);

  expect(candidates).toMatchObject([{ paid: 2998, units: 1 }]);
});

test('no quantity is inferred on a receipt with sure quantities', async () => {
  const candidates = await listCandidates(
    [{ ...buildDoubleRow(), itemsSoldCount: 1 }],
    [OFFER_WITH_DISCOUNT],
  );

  expect(candidates).toMatchObject([{ paid: 2998, units: 1 }]);
});

test('a coupon is divided by the inferred quantity', async () => {
  const candidates = await listCandidates(
    [buildDoubleRow({ coupon: 600 })],
    [OFFER_WITH_DISCOUNT],
  );

  expect(candidates).toEqual([]);
});

test('a return can hide its quantity too', async () => {
  const candidates = await listCandidates([
    buildPurchase('2026-12-28', { quantity: 3 }),
    { ...buildReturn('2027-01-02', { unitPrice: 2998 }), itemsSoldCount: -2 },
  ]);

  expect(candidates).toMatchObject([{ units: 1 }]);
});

test('price history uses the same quantity', async () => {
  const { services } = await createSeededApp(
    [buildDoubleRow()],
    [OFFER_WITH_DISCOUNT],
  );

  const { history } = await services.items.getItemDetail(ITEM_NUMBER);

  expect(history.value.entries).toMatchObject([{ paid: 1499, quantity: 2 }]);
});

describe('where the quantity stays unknown', () => {
  test('a discount on a line with no coupon is possible for one unit', async () => {
    const candidates = await listCandidates(
      [buildDoubleRow()],
      [buildDiscount(300)],
    );

    expect(candidates).toMatchObject([
      { difference: 300, units: 1, standing: 'possible' },
    ]);
  });

  test('a discount on a line with a coupon needs checking', async () => {
    const candidates = await listCandidates(
      [buildDoubleRow({ coupon: 200 })],
      [buildDiscount(300)],
    );

    expect(candidates).toMatchObject([{ checkReasons: ['unknownQuantity'] }]);
  });

  test('an offer price needs checking', async () => {
    const candidates = await listCandidates([buildDoubleRow()]);

    expect(candidates).toMatchObject([{ checkReasons: ['unknownQuantity'] }]);
  });
});
