import { openDemoServices } from '../../../src/services/demo';
import { createTestDevice } from '../../support/testApp';

describe.each(['2027-01-07', '2028-02-29', '2030-10-31'])(
  'the demo on %s',
  today => {
    let services;

    beforeAll(async () => {
      services = await openDemoServices(
        createTestDevice({ now: `${today}T12:00` }),
      );
    });

    test('spans two years with three gaps', async () => {
      const { months, coveredMonthCount } =
        await services.spending.getCoverage();

      expect(months.length).toBeGreaterThanOrEqual(24);
      expect(months.length - coveredMonthCount).toBe(3);
    });

    test('has coupons, returns and no unparsed remainder', async () => {
      const report = await services.spending.getReport('90days');

      expect(report.instantSavings).toBeGreaterThan(0);
      expect(report).toMatchObject({ returnCount: 2, unparsedRemainder: 0 });
    });

    test('shows every match', async () => {
      const { matches, lockedCount } = await services.matches.listMatches();

      expect(matches.length).toBeGreaterThanOrEqual(9);
      expect(lockedCount).toBe(0);
    });
  },
);
