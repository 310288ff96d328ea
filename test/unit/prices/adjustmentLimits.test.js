import {
  buildCoupon,
  buildLine,
  buildOffer,
  buildReceipt,
} from '../../support/builders';
import {
  buildDiscount,
  buildPurchase,
  buildReturn,
  buildSlip,
} from '../../support/purchases';
import { getAmounts, getDateAndUnits, listCandidates } from './support';

/** The offer takes $3.00 off from December 21. */
async function listDatesAndUnits(receipts, offerOverrides) {
  const offers = [buildDiscount(300, offerOverrides)];
  return (await listCandidates(receipts, offers)).map(getDateAndUnits);
}

test('the limit spans purchases, newest first', async () => {
  const receipts = ['2026-12-10', '2026-12-15', '2026-12-20'].map(date =>
    buildPurchase(date, { quantity: 2 }),
  );

  expect(await listDatesAndUnits(receipts, { limit: 3 })).toEqual([
    ['2026-12-15', 1],
    ['2026-12-20', 2],
  ]);
});

test('units bought with the offer use up the limit, even for newer purchases', async () => {
  const receipts = [
    buildPurchase('2026-12-22', { quantity: 2, coupon: 600 }),
    buildPurchase('2026-12-28', { quantity: 2 }),
  ];

  expect(await listDatesAndUnits(receipts, { limit: 3 })).toEqual([
    ['2026-12-28', 1],
  ]);
});

test('units bought with the offer over 30 days ago use up the limit', async () => {
  const receipts = [
    buildPurchase('2026-11-25', { coupon: 300 }),
    buildPurchase('2026-12-28'),
  ];

  expect(
    await listDatesAndUnits(receipts, { limit: 1, validFrom: '2026-11-20' }),
  ).toEqual([]);
});

test('units adjusted by a slip use up the limit', async () => {
  const receipts = [
    buildPurchase('2026-11-25'),
    buildSlip('2026-12-22', 300),
    buildPurchase('2026-12-28', { quantity: 2 }),
  ];

  expect(await listDatesAndUnits(receipts, { limit: 2 })).toEqual([
    ['2026-12-28', 1],
  ]);
});

test('a coupon from before the offer began does not use up the limit', async () => {
  const receipts = [
    buildPurchase('2026-12-10', { coupon: 300 }),
    buildPurchase('2026-12-18'),
  ];

  expect(await listDatesAndUnits(receipts, { limit: 1 })).toEqual([
    ['2026-12-18', 1],
  ]);
});

test('returned units do not use up the limit', async () => {
  const receipts = [
    buildPurchase('2026-12-18'),
    buildPurchase('2026-12-22', { coupon: 300 }),
    buildReturn('2026-12-23'),
  ];

  expect(await listDatesAndUnits(receipts, { limit: 1 })).toEqual([
    ['2026-12-18', 1],
  ]);
});

test('units over the limit on a row that got the coupon give no candidate', async () => {
  const receipts = [buildPurchase('2026-12-28', { quantity: 3, coupon: 600 })];

  expect(await listDatesAndUnits(receipts, { limit: 2 })).toEqual([]);
});

test('a slip for the limit closes a purchase of more units', async () => {
  const receipts = [
    buildPurchase('2026-12-18', { quantity: 7 }),
    buildSlip('2026-12-28', 1500),
  ];

  expect(await listDatesAndUnits(receipts, { limit: 5 })).toEqual([]);
});

test('the rest of the limit on a partly discounted row is claimed at the shelf price', async () => {
  const candidates = await listCandidates(
    [buildPurchase('2026-12-28', { quantity: 4, coupon: 600 })],
    [buildDiscount(300, { limit: 3 })],
  );

  expect(candidates.map(getAmounts)).toEqual([
    { paid: 1499, now: 1199, difference: 300, units: 1 },
  ]);
});

test('a purchase takes the next best offer once the best one is used up', async () => {
  const candidates = await listCandidates(
    [buildPurchase('2026-12-15'), buildPurchase('2026-12-20')],
    [buildDiscount(300, { limit: 1 }), buildDiscount(100, { id: 'smaller' })],
  );

  expect(candidates.map(candidate => candidate.difference)).toEqual([100, 300]);
});

test("two coupons of half the offer's saving use none of the limit", async () => {
  const coupon = buildCoupon('123456', 150);

  const candidates = await listCandidates(
    [buildReceipt({ lines: [buildLine({ quantity: 2 }), coupon, coupon] })],
    [buildOffer({ limit: 1 })],
  );

  expect(candidates).toMatchObject([{ paid: 1349, now: 1199, units: 1 }]);
});
