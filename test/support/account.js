import { generateAccountReceipts } from '../../dev/generators/accountReceipts';
import { createTestAppWithRetailer } from './retailer';

const TEST_TIMING = {
  intervalMs: 0,
  timeoutMs: 60_000,
  retryDelaysMs: [0, 0],
  maxRetryAfterMs: 60_000,
};

/** A fresh install, and a retailer account with one receipt a day up to today. */
export async function createSyncApp({ receiptCount = 3 } = {}) {
  const app = await createTestAppWithRetailer();
  const { device, services, retailer } = app;
  const { account } = retailer;
  device.buildSettings.retailer.timing = { ...TEST_TIMING };
  account.setReceipts(
    generateAccountReceipts(receiptCount, services.calendar.getToday()),
  );

  const getSession = async () => (await services.sync.getStatus()).session;
  const listCalls = () => account.requests.map(request => request.call);

  return {
    ...app,
    account,
    getSession,
    listCalls,
    /** Clears the request log, runs one sync and returns the session. */
    async runSync() {
      account.requests.length = 0;
      await services.sync.syncReceipts();
      return getSession();
    },
    /** Runs `callback` once, while the request at `requestIndex` is in flight. */
    onRequestAt(requestIndex, callback) {
      const unsubscribe = account.onRequest(() => {
        if (account.requests.length === requestIndex + 1) {
          unsubscribe();
          callback();
        }
      });
    },
    listSecrets: () =>
      Object.values(device.secureStore.store.getState().secrets),
  };
}

/** `createSyncApp`, signed in but not synced yet. */
export async function createSignedInApp(options) {
  const app = await createSyncApp(options);
  expect(await app.services.account.signInToRetailer()).toBe('connected');
  return app;
}

/** Asserts that the archive holds each of the account's receipts once, with its lines. */
export async function expectCompleteArchive({ account, services }) {
  const stored = (await services.archive.listReceipts()).map(
    ({ barcode, lines }) => `${barcode}: ${lines.length} lines`,
  );
  const expected = account
    .listReceipts()
    .map(
      ({ transactionBarcode, itemArray }) =>
        `${transactionBarcode}: ${itemArray.length} lines`,
    );
  expect(stored.sort()).toEqual(expected.sort());
}
