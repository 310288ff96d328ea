import {
  formatDaysLeft,
  formatDeadline,
  formatDifference,
  formatNow,
} from '../../../src/libs/adjustments/adjustmentText';
import { layOutPriceChart } from '../../../src/libs/prices/chartLayout';
import {
  formatComparison,
  formatEntryNotes,
  formatInterval,
} from '../../../src/libs/prices/priceText';
import { buildOffer } from '../../support/builders';

test.each([
  [20, '20 days left'],
  [1, '1 day left'],
  [0, 'Last day'],
])('daysLeft %i reads "%s"', (daysLeft, expected) => {
  expect(formatDaysLeft(daysLeft)).toBe(expected);
});

test.each([
  ['Ask by Jan 27', '2027-01-27', false],
  ['Offer ends Jan 10', '2027-01-10', true],
  ['Ask today', '2027-01-07', false],
  ['Offer ends today', '2027-01-07', true],
])('a deadline reads "%s"', (expected, deadline, isOfferEndingFirst) => {
  expect(formatDeadline({ deadline, isOfferEndingFirst }, '2027-01-07')).toBe(
    expected,
  );
});

test('a difference on several units shows the multiplier', () => {
  expect(formatDifference({ difference: 300, units: 2 })).toBe('$3.00 × 2');
});

test('without a package price, now is the rate of the offer', () => {
  const offer = buildOffer({ offerPrice: 699 });

  expect(formatNow({ now: null, offer })).toBe('$6.99/lb');
});

test.each([
  [1, '1 day'],
  [13, '13 days'],
  [42, '6 weeks'],
  [91, '3 months'],
  [730, '2 years'],
])('an interval of %i days reads "%s"', (dayCount, expected) => {
  expect(formatInterval(dayCount)).toBe(expected);
});

test.each([
  ['Your lowest price yet', { millsAboveLowest: -500 }],
  ['The same as your lowest price', { millsAboveLowest: 0 }],
  ['$0.50/lb above your lowest price', { millsAboveLowest: 500, unit: 'lb' }],
  [
    'About $11.99, your lowest price yet',
    { millsAboveLowest: -500, isEstimate: true },
  ],
])('a comparison reads "%s"', (expected, overrides) => {
  expect(formatComparison({ mills: 11990, unit: null, ...overrides })).toBe(
    expected,
  );
});

test.each([
  ['', {}],
  ['2 bought · After $4.00 off', { quantity: 2, coupon: 400 }],
  ['3 bought · 1 returned', { quantity: 3, returnedQuantity: 1 }],
  ['Returned', { returnedQuantity: 1 }],
  ['After $3.00 adjustment', { refund: 300 }],
  ['Quantity not printed', { isQuantityKnown: false }],
  ['$8.99/lb', { rate: { mills: 8990, unit: 'lb' } }],
])('the notes of a purchase read "%s"', (expected, overrides) => {
  const entry = {
    kind: 'purchase',
    paid: 1499,
    coupon: 0,
    refund: 0,
    quantity: 1,
    isQuantityKnown: true,
    returnedQuantity: 0,
    rate: null,
    ...overrides,
  };

  expect(formatEntryNotes(entry)).toBe(expected);
});

describe('the chart layout', () => {
  const AREA = { left: 0, right: 100, top: 0, bottom: 50 };

  test('dots are placed by date and price', () => {
    const points = [
      { date: '2026-12-01', mills: 1000 },
      { date: '2026-12-03', mills: 3000 },
      { date: '2026-12-11', mills: 2000 },
    ];

    expect(layOutPriceChart(points, null, AREA).dots).toEqual([
      { x: 0, y: 50 },
      { x: 20, y: 0 },
      { x: 100, y: 25 },
    ]);
  });

  test('the price axis includes the offer', () => {
    const points = [{ date: '2026-12-01', mills: 2000 }];

    expect(layOutPriceChart(points, 1000, AREA).getY(1000)).toBe(50);
  });

  test('equal dates and prices are centered', () => {
    const point = { date: '2026-12-01', mills: 1000 };

    expect(layOutPriceChart([point, point], null, AREA).dots).toEqual([
      { x: 50, y: 25 },
      { x: 50, y: 25 },
    ]);
  });
});
