import { generateAccountReceipt } from '../../../dev/generators/accountReceipts';
import { createFuelReceipt } from '../../../dev/retailer/account/receipts';
import { parseRetailerReceipt } from '../../../src/libs/receipts/retailerParser';
import retailerExport from '../../fixtures/samples/retailer-export.json';
import {
  createSignedInApp,
  expectCompleteArchive,
} from '../../support/account';
import { readSample } from '../../support/samples';
import { restartServices } from '../../support/testApp';

function addAccountReceipt({ account }, receipt) {
  account.setReceipts([...account.listReceipts(), receipt]);
}

function getListVariables({ account }) {
  return account.requests.find(({ call }) => call === 'list').body.variables;
}

describe('a first sync', () => {
  test('archives warehouse and gas receipts', async () => {
    const app = await createSignedInApp();
    addAccountReceipt(app, createFuelReceipt('2026-12-01', 40001));

    expect(await app.runSync()).toMatchObject({
      state: 'done',
      addedCount: 4,
      lastSyncAt: app.device.clock.getTime(),
    });
    await expectCompleteArchive(app);
  });

  test('stores the same lines as an import of the same JSON', async () => {
    const app = await createSignedInApp();
    app.account.setReceipts(retailerExport);

    await app.runSync();

    const stored = await app.services.archive.listReceipts();
    for (const json of retailerExport) {
      const { barcode, lines, total } = parseRetailerReceipt(
        json,
        'json',
      ).receipt;
      expect(stored.find(receipt => receipt.barcode === barcode)).toMatchObject(
        { source: 'sync', lines, total },
      );
    }
  });

  test('lists three years of every document type', async () => {
    const app = await createSignedInApp();

    await app.runSync();

    expect(getListVariables(app)).toEqual({
      startDate: '1/05/2024',
      endDate: '1/07/2027',
      documentType: 'all',
      documentSubType: 'all',
    });
  });

  test('selects no member or payment field', async () => {
    const app = await createSignedInApp({ receiptCount: 1 });

    await app.runSync();

    const queries = app.account.requests.map(({ body }) => body.query);
    expect(queries).toHaveLength(2);
    expect(queries.join()).not.toMatch(/membershipNumber|tenderArray/);
  });

  test("sends the app's own User-Agent", async () => {
    const app = await createSignedInApp();
    app.account.expireIdTokens();

    await app.runSync();

    const agents = app.account.requests.map(
      ({ headers }) => headers['user-agent'],
    );
    expect(new Set(agents)).toEqual(
      new Set([app.device.buildSettings.userAgent]),
    );
  });

  test('starts the Plus preview', async () => {
    const app = await createSignedInApp();

    await app.runSync();

    expect(await app.services.entitlement.getEntitlement()).toMatchObject({
      status: 'preview',
    });
  });

  test('reports fetched out of total while it runs', async () => {
    const app = await createSignedInApp();
    const midRunSession = new Promise(resolve =>
      app.onRequestAt(3, () => resolve(app.getSession())),
    );

    await app.runSync();

    expect(await midRunSession).toMatchObject({
      state: 'running',
      fetched: 2,
      total: 3,
    });
  });

  test('pauses for intervalMs before each receipt', async () => {
    const app = await createSignedInApp();
    app.device.buildSettings.retailer.timing.intervalMs = 7;
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

    await app.runSync();
    const delaysMs = setTimeoutSpy.mock.calls.map(([, delayMs]) => delayMs);
    setTimeoutSpy.mockRestore();

    expect(delaysMs.filter(delayMs => delayMs === 7)).toHaveLength(3);
  });

  test('a second call joins the active run', async () => {
    const app = await createSignedInApp({ receiptCount: 1 });

    await Promise.all([app.runSync(), app.services.sync.syncReceipts()]);

    expect(app.listCalls()).toEqual(['list', 'detail']);
  });

  test('a call made as soon as the run reports its end starts a new run', async () => {
    const app = await createSignedInApp({ receiptCount: 1 });
    await new Promise(resolve => {
      app.services.events.subscribe(['sync'], async () => {
        if ((await app.getSession()).state === 'done') {
          resolve();
        }
      });
      app.services.sync.syncReceipts();
    });

    await app.runSync();

    expect(app.listCalls()).toEqual(['list']);
  });

  test('its summary survives a restart', async () => {
    const app = await createSignedInApp();
    app.account.setFault({ fault: 'noLines', call: 'detail', faultCount: 1 });
    const session = await app.runSync();

    const { sync } = await restartServices(app.device);

    expect((await sync.getStatus()).session).toEqual(session);
  });
});

describe('a receipt that is already archived', () => {
  const [weeklyShop] = retailerExport;

  async function createAppWithStoredCopy(overrides) {
    const app = await createSignedInApp();
    const { receipt } = parseRetailerReceipt(weeklyShop, 'json');
    await app.services.archive.appendReceipts([{ ...receipt, ...overrides }]);
    app.account.setReceipts([weeklyShop]);
    return app;
  }

  test('is stored once and not fetched after a PDF import', async () => {
    const app = await createSignedInApp();
    const { archive, imports } = app.services;
    const pdf = readSample('weekly-shop.pdf');
    await imports.confirmReview(
      await imports.reviewFiles([app.device.files.addFile('receipt.pdf', pdf)]),
    );
    app.account.setReceipts([weeklyShop]);

    expect(await app.runSync()).toMatchObject({ total: 0, duplicateCount: 1 });
    expect(app.listCalls()).toEqual(['list']);
    expect(await archive.listReceipts()).toMatchObject([{ source: 'pdf' }]);
  });

  test('is recognized by its key when it has no barcode', async () => {
    const app = await createAppWithStoredCopy({ barcode: null });

    await app.runSync();

    expect(app.listCalls()).toEqual(['list']);
  });

  test('is stored once when it has no transaction number', async () => {
    const app = await createAppWithStoredCopy({
      barcode: null,
      transactionNumber: null,
    });

    expect(await app.runSync()).toMatchObject({
      fetched: 1,
      duplicateCount: 1,
    });
    expect(await app.services.archive.countReceipts()).toBe(1);
  });

  test('is not fetched again once it proved to be a duplicate', async () => {
    const app = await createAppWithStoredCopy({
      barcode: null,
      transactionNumber: null,
    });
    await app.runSync();

    await app.runSync();

    expect(app.listCalls()).toEqual(['list']);
  });
});

describe('a later sync', () => {
  async function createSyncedApp() {
    const app = await createSignedInApp();
    await app.runSync();
    return app;
  }

  test('lists the last 45 days', async () => {
    const app = await createSyncedApp();

    await app.runSync();

    expect(getListVariables(app).startDate).toBe('11/23/2026');
  });

  test('fetches only a receipt that appeared late', async () => {
    const app = await createSyncedApp();
    addAccountReceipt(app, generateAccountReceipt('2026-11-23'));

    await app.runSync();

    expect(app.listCalls()).toEqual(['list', 'detail']);
    await expectCompleteArchive(app);
  });

  test('covers a pause of more than 45 days', async () => {
    const app = await createSyncedApp();
    addAccountReceipt(app, generateAccountReceipt('2027-01-08'));
    app.device.clock.setTime('2027-09-01T12:00');

    await app.runSync();

    await expectCompleteArchive(app);
  });

  test('leaves no gap after a sync with the clock set ahead', async () => {
    const app = await createSyncedApp();
    app.device.clock.setTime('2028-01-07T12:00');
    await app.runSync();
    addAccountReceipt(app, generateAccountReceipt('2027-02-01'));
    app.device.clock.setTime('2027-09-01T12:00');

    await app.runSync();

    await expectCompleteArchive(app);
  });

  test('lists the whole history after a new sign-in, which may be another member', async () => {
    const app = await createSyncedApp();
    addAccountReceipt(app, generateAccountReceipt('2025-03-01'));
    await app.services.account.signInToRetailer();

    await app.runSync();

    await expectCompleteArchive(app);
  });
});

describe('cancel', () => {
  test('stores the receipt in flight, which is the newest, and stops', async () => {
    const app = await createSignedInApp();
    app.account.setReceipts([...app.account.listReceipts()].reverse());
    app.onRequestAt(1, app.services.sync.cancelSync);

    expect(await app.runSync()).toMatchObject({
      state: 'idle',
      fetched: 1,
      total: 3,
      lastSyncAt: null,
    });
    expect(await app.services.archive.listReceipts()).toMatchObject([
      { purchaseDate: '2027-01-07' },
    ]);
  });

  test('does not wait for a back-off', async () => {
    const app = await createSignedInApp();
    app.device.buildSettings.retailer.timing.retryDelaysMs = [3_600_000];
    app.account.setFault({ fault: 'rateLimited' });
    app.onRequestAt(0, app.services.sync.cancelSync);

    expect(await app.runSync()).toMatchObject({ state: 'idle' });
    expect(app.listCalls()).toEqual(['list']);
  });
});
