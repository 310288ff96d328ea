import { range } from 'es-toolkit';
import { generateAccountReceipt } from '../../../dev/generators/accountReceipts';
import { createFuelReceipt } from '../../../dev/retailer/account/receipts';
import { isReconnectRequired } from '../../../src/libs/sync/failures';
import {
  DEFAULT_REQUEST_TIMING,
  getRetryDelayMs,
} from '../../../src/libs/sync/requestTiming';
import {
  createSignedInApp,
  expectCompleteArchive,
} from '../../support/account';
import { registerCleanup } from '../../support/cleanup';
import { restartServices } from '../../support/testApp';

const SHORT_TIMEOUT_MS = 10;

describe('a persistent fault of the list call', () => {
  test.each([
    ['forbidden', 'forbidden', 1],
    ['rateLimited', 'rateLimited', 3],
    ['rateLimitedForAnHour', 'rateLimited', 1],
    ['serverError', 'unavailable', 3],
    ['drop', 'unavailable', 3],
    ['badArgument', 'badRequest', 1],
    ['graphqlErrors', 'invalidResponse', 1],
  ])(
    '%s fails as %s after %i request(s)',
    async (fault, failure, requestCount) => {
      const app = await createSignedInApp();
      app.account.setFault({ fault });

      expect(await app.runSync()).toMatchObject({ state: 'failed', failure });
      expect(app.listCalls()).toHaveLength(requestCount);
    },
  );

  test('a connection that hangs times out', async () => {
    const app = await createSignedInApp();
    app.device.buildSettings.retailer.timing.timeoutMs = SHORT_TIMEOUT_MS;
    app.account.setFault({ fault: 'hang' });

    expect(await app.runSync()).toMatchObject({ failure: 'unavailable' });
  });
});

describe('back-off', () => {
  test.each(['rateLimited', 'serverError', 'drop'])(
    'a run recovers from a transient %s',
    async fault => {
      const app = await createSignedInApp();
      app.account.setFault({ fault, skipCount: 2, faultCount: 2 });

      expect(await app.runSync()).toMatchObject({
        state: 'done',
        addedCount: 3,
      });
    },
  );

  test('grows with each attempt and ends after three retries', () => {
    const attempt = { failure: 'unavailable', retryAfterMs: 0 };

    expect(
      range(4).map(index =>
        getRetryDelayMs(attempt, index, DEFAULT_REQUEST_TIMING),
      ),
    ).toEqual([2000, 5000, 15_000, null]);
  });

  test('lasts at least as long as Retry-After', () => {
    const attempt = { failure: 'rateLimited', retryAfterMs: 40_000 };

    expect(getRetryDelayMs(attempt, 0, DEFAULT_REQUEST_TIMING)).toBe(40_000);
  });
});

describe('an unreadable receipt', () => {
  test.each([
    ['noLines', 1],
    ['graphqlErrors', 1],
    ['badArgument', 1],
    ['serverError', 3],
  ])(
    'with %s is reported without stopping the run',
    async (fault, faultCount) => {
      const app = await createSignedInApp();
      app.account.setFault({ fault, call: 'detail', skipCount: 1, faultCount });

      expect(await app.runSync()).toMatchObject({
        state: 'done',
        addedCount: 2,
        unreadableReceipts: [{ purchaseDate: '2027-01-06' }],
      });
    },
  );

  test('without a barcode is reported and not requested', async () => {
    const app = await createSignedInApp();
    const receipt = generateAccountReceipt('2027-01-02');
    app.account.setReceipts([{ ...receipt, transactionBarcode: null }]);

    expect(await app.runSync()).toMatchObject({
      unreadableReceipts: [{ barcode: null, purchaseDate: '2027-01-02' }],
    });
    expect(app.listCalls()).toEqual(['list']);
  });

  test('with a malformed list entry is listed again by the next run', async () => {
    const app = await createSignedInApp();
    const recentReceipts = app.account.listReceipts();
    const oldReceipt = generateAccountReceipt('2025-01-02');
    app.account.setReceipts([
      ...recentReceipts,
      { ...oldReceipt, subTotal: null, total: null },
    ]);
    await app.runSync();
    app.account.setReceipts([...recentReceipts, oldReceipt]);

    await app.runSync();

    await expectCompleteArchive(app);
  });

  test('a tax refund without lines is readable', async () => {
    const app = await createSignedInApp();
    const totals = { subTotal: 0, taxes: -2.5, total: -2.5 };
    app.account.setReceipts([
      { ...generateAccountReceipt('2027-01-02'), ...totals, itemArray: [] },
    ]);

    expect(await app.runSync()).toMatchObject({ addedCount: 1 });
  });
});

describe('a failure in mid-run', () => {
  test('server errors for two receipts in a row end the run', async () => {
    const app = await createSignedInApp({ receiptCount: 5 });
    app.account.setFault({ fault: 'serverError', call: 'detail' });

    expect(await app.runSync()).toMatchObject({
      failure: 'unavailable',
      fetched: 2,
    });
  });

  test('two receipts that always fail do not block older ones permanently', async () => {
    const app = await createSignedInApp({ receiptCount: 5 });
    const rule = { fault: 'serverError', call: 'detail', faultCount: 6 };
    app.account.setFault(rule);
    await app.runSync();
    app.account.setFault(rule);

    expect(await app.runSync()).toMatchObject({ state: 'done', addedCount: 3 });
  });

  test('going offline fails the run and keeps the fetched receipts', async () => {
    const app = await createSignedInApp();
    app.onRequestAt(2, () => app.device.connectivity.setOnline(false));

    expect(await app.runSync()).toMatchObject({
      state: 'failed',
      failure: 'offline',
    });
    expect(await app.services.archive.countReceipts()).toBe(2);
  });

  test('going offline during the last attempt fails the run as offline', async () => {
    const app = await createSignedInApp({ receiptCount: 1 });
    app.account.setFault({ fault: 'drop', call: 'detail' });
    app.onRequestAt(3, () => app.device.connectivity.setOnline(false));

    expect(await app.runSync()).toMatchObject({
      state: 'failed',
      failure: 'offline',
    });
  });

  test('a full disk fails the run', async () => {
    const app = await createSignedInApp({ receiptCount: 50 });
    await app.services.database.execute('PRAGMA max_page_count = 1');

    expect(await app.runSync()).toMatchObject({
      state: 'failed',
      failure: 'diskFull',
    });
  });
});

describe('the next sync completes the archive', () => {
  const RUN_CALLS = ['list', 'token', 'list', 'detail', 'detail', 'detail'];
  /** Each other fault takes the same code path as one of these. */
  const FAULTS = [
    'unauthorized',
    'rateLimited',
    'serverError',
    'badArgument',
    'graphqlErrors',
    'noLines',
  ];

  /** Two receipts are older than the 45-day overlap, so a wrong checkpoint loses them. */
  async function createAppWithExpiredToken() {
    const app = await createSignedInApp();
    app.account.setReceipts([
      generateAccountReceipt('2027-01-05'),
      createFuelReceipt('2026-06-01', 40001),
      generateAccountReceipt('2025-02-01'),
    ]);
    app.account.expireIdTokens();
    return app;
  }

  test('an undisturbed run makes the requests that the cases below cover', async () => {
    const app = await createAppWithExpiredToken();

    await app.runSync();

    expect(app.listCalls()).toEqual(RUN_CALLS);
  });

  describe.each([...RUN_CALLS.entries()])(
    'at request %i (%s)',
    requestIndex => {
      test.each(FAULTS)('after %s', async fault => {
        const app = await createAppWithExpiredToken();
        app.account.setFault({ fault, skipCount: requestIndex });
        const { failure } = await app.runSync();
        app.account.setFault(null);

        if (isReconnectRequired(failure)) {
          await app.services.account.signInToRetailer();
        }
        await app.runSync();

        await expectCompleteArchive(app);
      });

      test('after a timeout', async () => {
        const app = await createAppWithExpiredToken();
        const { retailer } = app.device.buildSettings;
        const { timing } = retailer;
        retailer.timing = {
          ...timing,
          // Only the requests that hang get the short timeout.
          get timeoutMs() {
            const willHang = app.account.requests.length >= requestIndex;
            return willHang ? SHORT_TIMEOUT_MS : timing.timeoutMs;
          },
        };
        app.account.setFault({ fault: 'hang', skipCount: requestIndex });
        await app.runSync();
        app.account.setFault(null);
        retailer.timing = timing;

        await app.runSync();

        await expectCompleteArchive(app);
      });

      test('after going offline', async () => {
        const app = await createAppWithExpiredToken();
        const { setOnline } = app.device.connectivity;
        app.onRequestAt(requestIndex, () => setOnline(false));
        await app.runSync();
        setOnline(true);

        await app.runSync();

        await expectCompleteArchive(app);
      });

      test('after Cancel', async () => {
        const app = await createAppWithExpiredToken();
        app.onRequestAt(requestIndex, app.services.sync.cancelSync);
        await app.runSync();

        await app.runSync();

        await expectCompleteArchive(app);
      });

      test('after the process is killed', async () => {
        const app = await createAppWithExpiredToken();
        app.account.setFault({
          fault: 'hang',
          skipCount: requestIndex,
          faultCount: 1,
        });
        await new Promise(resolve => {
          app.onRequestAt(requestIndex, resolve);
          app.runSync();
        });
        registerCleanup(app.services.sync.cancelSync);

        const services = await restartServices(app.device);
        const { session } = await services.sync.getStatus();
        await services.sync.syncReceipts();

        expect(session).toMatchObject({
          state: 'failed',
          failure: 'interrupted',
        });
        await expectCompleteArchive({ ...app, services });
      });
    },
  );
});
