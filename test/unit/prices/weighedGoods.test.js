import { buildLine, buildOffer, buildReceipt } from '../../support/builders';
import {
  buildDiscount,
  buildHiddenPurchase,
  buildPurchase,
  buildReturn,
  buildSlip,
  PRINTED_STEAK,
  STEAK,
} from '../../support/purchases';
import { getAmounts, listCandidates } from './support';

const { itemNumber } = STEAK;
const RATE_OFFER = buildOffer({ itemNumber, offerPrice: 699 });

test('an offer price is a rate that scales the package price', async () => {
  const candidates = await listCandidates(
    [buildPurchase('2026-12-28', { ...STEAK, coupon: 700 })],
    [RATE_OFFER],
  );

  expect(candidates).toMatchObject([
    { paid: 4218, now: 3824, difference: 394, checkReasons: ['weighed'] },
  ]);
});

test('an offer at the rate paid gives no candidate', async () => {
  const candidates = await listCandidates(
    [buildPurchase('2026-12-28', STEAK)],
    [buildOffer({ itemNumber, offerPrice: 899 })],
  );

  expect(candidates).toEqual([]);
});

test('a discount applies to the package', async () => {
  const candidates = await listCandidates(
    [buildPurchase('2026-12-28', PRINTED_STEAK)],
    [buildDiscount(500, { itemNumber })],
  );

  expect(candidates).toMatchObject([
    { paid: 4918, now: 4418, standing: 'check' },
  ]);
});

test('without a rate for the day of purchase the row has no difference', async () => {
  const candidates = await listCandidates(
    [
      buildPurchase('2026-10-04', STEAK),
      buildPurchase('2026-12-28', PRINTED_STEAK),
    ],
    [RATE_OFFER],
  );

  expect(candidates.map(getAmounts)).toEqual([
    { paid: 4918, now: null, difference: null, units: 1 },
  ]);
});

test('a duplicate supplies the rate', async () => {
  const pdf = buildPurchase('2026-12-28', PRINTED_STEAK);
  const json = { ...pdf, source: 'json', lines: [buildLine(STEAK)] };

  const candidates = await listCandidates([pdf, json], [RATE_OFFER]);

  expect(candidates).toMatchObject([{ now: 3824 }]);
});

test('a slip closes a row that has no difference', async () => {
  const candidates = await listCandidates(
    [
      buildPurchase('2026-12-28', PRINTED_STEAK),
      buildSlip('2027-01-03', 1094, itemNumber),
    ],
    [RATE_OFFER],
  );

  expect(candidates).toEqual([]);
});

test('no quantity is inferred from a package that weighs whole pounds', async () => {
  const candidates = await listCandidates(
    [buildHiddenPurchase('2026-12-28', { ...PRINTED_STEAK, unitPrice: 1798 })],
    [buildOffer({ itemNumber, offerPrice: 699, discount: 200 })],
  );

  expect(candidates).toMatchObject([{ paid: 1798, units: 1 }]);
});

test('a return removes the package with its price', async () => {
  const smallSteak = { ...STEAK, unitPrice: 2697 };

  const candidates = await listCandidates(
    [
      buildReceipt({ lines: [buildLine(STEAK), buildLine(smallSteak)] }),
      buildReturn('2027-01-02', smallSteak),
    ],
    [RATE_OFFER],
  );

  expect(candidates).toMatchObject([{ paid: 4918 }]);
});
