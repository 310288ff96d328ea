import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { createReport } from '../../../dev/inspect/report';
import { parseCatalog } from '../../../src/libs/offers/parseCatalog';
import expected from '../../fixtures/samples/expected.json';
import { readSample } from '../../support/samples';
import { createTestDevice } from '../../support/testApp';
import { sumNetByItem } from '../parsing/support';

const {
  today,
  eachFileAlone,
  allFilesInThisOrder: expectedTogether,
} = expected;

function inspectSamples(names, queries = []) {
  const device = createTestDevice({ now: `${today}T12:00` });
  return createReport(device, {
    files: names.map(name => device.files.addFile(name, readSample(name))),
    offers: parseCatalog(readSample('catalog.json').toString(), today).offers,
    queries,
  });
}

test.each(Object.entries(eachFileAlone))(
  '%s alone gives its expected receipts',
  async (name, expectedReceipts) => {
    const report = await inspectSamples([name]);

    const receipts = report.receipts.map(receipt => ({
      ...receipt,
      date: receipt.purchasedAt.slice(0, 10),
      netByItem: sumNetByItem(receipt.lines),
    }));
    expect(sortBy(receipts, ['total'])).toMatchObject(
      sortBy(expectedReceipts, ['total']),
    );
  },
);

describe('all samples together', () => {
  const sortAdjustments = rows => sortBy(rows, ['itemNumber', 'daysLeft']);
  const completeFiles = Object.keys(eachFileAlone);
  const shuffledOrders = fc.sample(
    fc.shuffledSubarray(completeFiles, { minLength: completeFiles.length }),
    { seed: 1, numRuns: 4 },
  );
  const orders = [
    expectedTogether.files,
    completeFiles.toReversed(),
    ...shuffledOrders,
  ];

  test.each(orders.map(order => [order]))(
    'give the expected results in order %#',
    async order => {
      const report = await inspectSamples(order);

      expect({
        problems: report.files.flatMap(file => file.problem ?? []),
        receiptCount: report.receipts.length,
        spend: report.spend,
        matchedItems: report.matches.map(match => match.itemNumber),
        adjustments: sortAdjustments(report.adjustments),
      }).toEqual({
        problems: [],
        receiptCount: expectedTogether.receipts,
        spend: expectedTogether.spend,
        matchedItems: expectedTogether.matchedItems,
        adjustments: sortAdjustments(expectedTogether.adjustments),
      });
    },
  );

  test('give an identical report on every run', async () => {
    expect(await inspectSamples(completeFiles)).toEqual(
      await inspectSamples(completeFiles),
    );
  });
});

test('each query is answered with item numbers', async () => {
  const report = await inspectSamples(['typed.txt'], ['creme brulee']);

  expect(report.search).toEqual({ 'creme brulee': ['4455667'] });
});

test('the command prints the report and exits 1 if a file has a problem', () => {
  const paths = [
    'return.pdf',
    'weekly-shop-pasted-without-header.txt',
    'absent.pdf',
  ].map(name => `test/fixtures/samples/${name}`);

  const { status, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/inspect/main.ts', ...paths],
    { cwd: join(__dirname, '../../..') },
  );

  expect(status).toBe(1);
  expect(JSON.parse(stdout).files).toMatchObject([
    { added: 1, problem: null },
    { added: 0, problem: expect.stringContaining('no readable warehouse') },
    { added: 0, problem: expect.stringContaining("couldn't open") },
  ]);
});
