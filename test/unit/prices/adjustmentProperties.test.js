import { pick, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { addLocalDays } from '../../../src/libs/dates';
import { buildLine } from '../../support/builders';
import {
  buildDiscount,
  buildPurchase,
  buildReturn,
  buildSlip,
} from '../../support/purchases';
import { listCandidates } from './support';

const OPTIONS = { seed: 1, numRuns: 20 };
const DISCOUNT = 300;

const dateArbitrary = fc
  .integer({ min: -40, max: 0 })
  .map(dayCount => addLocalDays('2027-01-07', dayCount));
const countArbitrary = fc.integer({ min: 1, max: 4 });
const purchaseArbitrary = fc
  .tuple(dateArbitrary, countArbitrary, fc.constantFrom(0, 100, DISCOUNT))
  .map(([date, quantity, coupon]) => buildPurchase(date, { quantity, coupon }));
const receiptsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: purchaseArbitrary, weight: 3 },
    dateArbitrary.map(date => buildReturn(date)),
    dateArbitrary.map(date => buildSlip(date, DISCOUNT)),
  ),
  { minLength: 3, maxLength: 8 },
);

async function listRows(receipts, limit) {
  const offers = [buildDiscount(DISCOUNT, { limit })];
  return (await listCandidates(receipts, offers)).map(candidate =>
    pick(candidate, ['id', 'paid', 'difference', 'units']),
  );
}

function assertProperty(predicate) {
  return fc.assert(
    fc.asyncProperty(receiptsArbitrary, countArbitrary, predicate),
    OPTIONS,
  );
}

function splitIntoUnitRows(receipt) {
  const lines = receipt.lines.flatMap(line =>
    line.quantity > 1 ? Array(line.quantity).fill(buildLine()) : [line],
  );
  return { ...receipt, lines };
}

test('candidates do not depend on the import order', () =>
  assertProperty(async (receipts, limit) => {
    expect(await listRows([...receipts].reverse(), limit)).toEqual(
      await listRows(receipts, limit),
    );
  }));

test('candidates do not depend on how units are split into rows', () =>
  assertProperty(async (receipts, limit) => {
    expect(await listRows(receipts.map(splitIntoUnitRows), limit)).toEqual(
      await listRows(receipts, limit),
    );
  }));

test('the total never exceeds the limit times the discount, apart from rounding', () =>
  assertProperty(async (receipts, limit) => {
    const rows = await listRows(receipts, limit);

    expect(
      sumBy(rows, row => (row.difference - 0.5) * row.units),
    ).toBeLessThanOrEqual(limit * DISCOUNT);
  }));
