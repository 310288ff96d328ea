import { buildOffer } from '../../support/builders';
import { buildPurchase } from '../../support/purchases';
import { listCandidates } from './support';

test.each([
  ['tomorrow', '2027-01-08', []],
  ['today', '2027-01-07', [30]],
  ['10 days ago', '2026-12-28', [20]],
  ['30 days ago', '2026-12-08', [0]],
  ['31 days ago', '2026-12-07', []],
])('a purchase dated %s (%s) gives daysLeft %j', async (_, date, expected) => {
  const candidates = await listCandidates([buildPurchase(date)]);

  expect(candidates.map(candidate => candidate.daysLeft)).toEqual(expected);
});

test('a purchase of 31 days ago stays out when a limit loads older receipts', async () => {
  const candidates = await listCandidates(
    [buildPurchase('2026-12-07'), buildPurchase('2026-12-28')],
    [buildOffer({ limit: 5 })],
  );

  expect(candidates).toMatchObject([{ daysLeft: 20 }]);
});

test.each([
  ['starts tomorrow', 0, { validFrom: '2027-01-08' }],
  ['starts today', 1, { validFrom: '2027-01-07' }],
  ['ends today', 1, { validTo: '2027-01-07' }],
  ['ended yesterday', 0, { validTo: '2027-01-06' }],
])('an offer that %s gives %i rows', async (_, rowCount, dates) => {
  const candidates = await listCandidates(
    [buildPurchase('2026-12-28')],
    [buildOffer(dates)],
  );

  expect(candidates).toHaveLength(rowCount);
});

test('an offer that ends first sets the deadline but not daysLeft', async () => {
  const candidates = await listCandidates(
    [buildPurchase('2026-12-28')],
    [buildOffer({ validTo: '2027-01-10' })],
  );

  expect(candidates).toMatchObject([
    { daysLeft: 20, deadline: '2027-01-10', isOfferEndingFirst: true },
  ]);
});

test('rows are sorted by the end of the window or of the offer, whichever is first', async () => {
  const candidates = await listCandidates(
    [
      buildPurchase('2026-12-28'),
      buildPurchase('2026-12-15'),
      buildPurchase('2027-01-05', { itemNumber: '555555' }),
    ],
    [buildOffer(), buildOffer({ itemNumber: '555555', validTo: '2027-01-20' })],
  );

  expect(candidates.map(candidate => candidate.deadline)).toEqual([
    '2027-01-14',
    '2027-01-20',
    '2027-01-27',
  ]);
});
