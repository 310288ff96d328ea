import { sumBy } from 'es-toolkit';
import { generateReceipts } from '../../../dev/generators/household';
import { createAxis } from '../../../src/libs/spending/axis';
import { buildCoupon, buildLine, buildReceipt } from '../../support/builders';
import { createTestApp } from '../../support/testApp';

const PERIODS = ['30days', '90days', 'year', 'all'];

async function createServicesWith(receipts) {
  const { services } = await createTestApp({ now: '2027-01-07T12:00' });
  const results = await services.archive.appendReceipts(receipts);
  return { ...services, receiptIds: results.map(result => result.receiptId) };
}

function buildPurchase(purchaseDate, lineTotal, lineOverrides = {}) {
  const line = buildLine({
    unitPrice: Math.abs(lineTotal),
    lineTotal,
    ...lineOverrides,
  });
  return buildReceipt({ purchaseDate, lines: [line] });
}

describe('spend total', () => {
  test.each([
    ['30days', '2026-12-09', '2026-12-08'],
    ['90days', '2026-10-10', '2026-10-09'],
    ['year', '2026-01-08', '2026-01-07'],
  ])(
    '%s includes %s and excludes %s',
    async (period, includedDate, excludedDate) => {
      const { spending } = await createServicesWith([
        buildPurchase(includedDate, 100),
        buildPurchase(excludedDate, 20),
      ]);

      expect((await spending.getSummary(period)).total).toBe(100);
    },
  );

  test('returns are subtracted and reported separately', async () => {
    const { spending } = await createServicesWith([
      buildPurchase('2027-01-02', 5000),
      buildPurchase('2027-01-03', -1200),
    ]);

    expect(await spending.getSummary('all')).toEqual({
      total: 3800,
      receiptCount: 2,
      returnCount: 1,
      returnedTotal: 1200,
    });
  });

  test('a hidden return is neither subtracted nor listed', async () => {
    const { archive, spending, receiptIds } = await createServicesWith([
      buildPurchase('2027-01-02', 5000),
      buildPurchase('2027-01-03', -1200),
    ]);

    await archive.setHiddenFromTotals(receiptIds[1], true);

    expect((await spending.getSummary('all')).total).toBe(5000);
    expect(await spending.listReturns('all', 5)).toEqual([]);
  });
});

describe('report', () => {
  test.each(PERIODS)(
    '%s adds up to the summary by month and by category',
    async period => {
      const { spending } = await createServicesWith(
        generateReceipts({ receiptCount: 70, today: '2027-01-07' }),
      );

      const { total } = await spending.getSummary(period);
      const report = await spending.getReport(period);

      expect(sumBy(report.months, month => month.total)).toBe(total);
      expect(
        sumBy(report.categories, category => category.total) +
          report.taxAndFees,
      ).toBe(total);
    },
  );

  test("the items and receipts behind a bar add up to the bar's total", async () => {
    const { spending } = await createServicesWith(
      generateReceipts({ receiptCount: 70, today: '2027-01-07' }),
    );
    const { categories, months } = await spending.getReport('year');

    const items = await spending.listCategoryItems(
      'year',
      categories[0].category,
    );
    const { receipts } = await spending.getMonthDetail('year', months[0].month);

    expect(sumBy(items, item => item.total)).toBe(categories[0].total);
    expect(sumBy(receipts, receipt => receipt.total)).toBe(months[0].total);
  });

  test('fees count with tax, and unparsed lines form the remainder', async () => {
    const lines = [
      buildLine({ department: 14, unitPrice: 1000 }),
      buildLine({ kind: 'fee', itemNumber: '4469', unitPrice: 200 }),
    ];
    const { spending } = await createServicesWith([
      buildReceipt({ lines, subtotal: 1500, tax: 70 }),
    ]);

    expect(await spending.getReport('all')).toMatchObject({
      categories: [{ category: 'household', total: 1000 }],
      taxAndFees: 270,
      unparsedRemainder: 300,
    });
  });

  test('a price adjustment is not an instant saving', async () => {
    const { spending } = await createServicesWith([
      buildReceipt({ lines: [buildLine(), buildCoupon('123456', 400)] }),
      buildReceipt({ lines: [buildCoupon('123456', 150)] }),
    ]);

    expect((await spending.getReport('all')).instantSavings).toBe(400);
  });

  test('months without receipts appear with a zero total', async () => {
    const { spending } = await createServicesWith([
      buildPurchase('2026-11-20', -500),
    ]);

    const { months } = await spending.getReport('90days');

    expect(months.map(({ month, total }) => [month, total])).toEqual([
      ['2026-10', 0],
      ['2026-11', -500],
      ['2026-12', 0],
      ['2027-01', 0],
    ]);
  });
});

describe('cached category totals', () => {
  const unknownItem = { itemNumber: '555001', name: 'XQZ 9' };

  async function createServicesWithCache(
    receipt = buildPurchase('2026-06-10', 900, unknownItem),
  ) {
    const services = await createServicesWith([receipt]);
    await services.spending.getReport('all');
    return services;
  }

  async function getCategories({ spending }) {
    return (await spending.getReport('all')).categories;
  }

  test('follow a receipt added to the month', async () => {
    const services = await createServicesWithCache();

    await services.archive.appendReceipts([
      buildPurchase('2026-06-11', 100, unknownItem),
    ]);

    expect(await getCategories(services)).toEqual([
      { category: 'other', total: 1000 },
    ]);
  });

  test('follow a hidden receipt', async () => {
    const services = await createServicesWithCache();

    await services.archive.setHiddenFromTotals(services.receiptIds[0], true);

    expect(await getCategories(services)).toEqual([]);
  });

  test('follow a department learned in another month', async () => {
    const services = await createServicesWithCache();

    await services.archive.appendReceipts([
      buildPurchase('2026-09-01', 100, { ...unknownItem, department: 65 }),
    ]);

    expect(await getCategories(services)).toEqual([
      { category: 'produce', total: 1000 },
    ]);
  });

  test('follow a purchase imported after its price adjustment', async () => {
    const services = await createServicesWithCache(
      buildReceipt({
        purchaseDate: '2026-06-10',
        lines: [buildCoupon('555001', 200)],
      }),
    );

    await services.archive.appendReceipts([
      buildPurchase('2026-05-25', 900, { ...unknownItem, department: 65 }),
    ]);

    expect(await getCategories(services)).toEqual([
      { category: 'produce', total: 700 },
    ]);
  });
});

describe('coverage', () => {
  test('spans the first to the last receipt and marks the gaps', async () => {
    const { spending } = await createServicesWith([
      buildPurchase('2025-12-31', 100),
      buildPurchase('2026-02-01', 100),
    ]);

    expect(await spending.getCoverage()).toEqual({
      coveredMonthCount: 2,
      months: [
        { month: '2025-12', hasReceipts: true },
        { month: '2026-01', hasReceipts: false },
        { month: '2026-02', hasReceipts: true },
      ],
    });
  });

  test('counts hidden receipts', async () => {
    const { archive, spending, receiptIds } = await createServicesWith([
      buildReceipt(),
    ]);

    await archive.setHiddenFromTotals(receiptIds[0], true);

    expect((await spending.getCoverage()).coveredMonthCount).toBe(1);
  });
});

test.each([
  [[0], [0, 100]],
  [[140800], [0, 50000, 100000, 150000]],
  [
    [-9741, 31244],
    [-20000, 0, 20000, 40000],
  ],
  [[-500], [-600, -400, -200, 0]],
])('the chart axis for %j has ticks %j', (values, expectedTicks) => {
  expect(createAxis(values).ticks).toEqual(expectedTicks);
});
