import { inspect } from 'node:util';
import {
  deleteSyncSession,
  replaceSyncSession,
} from '../../../src/database/syncSession';
import { createTransport } from '../../../src/services/retailer/transport';
import {
  createSignedInApp,
  createSyncApp,
  expectCompleteArchive,
} from '../../support/account';
import { createTestApp, restartServices } from '../../support/testApp';

function listTokens(app) {
  return app
    .listSecrets()
    .flatMap(secret => Object.values(JSON.parse(secret).tokens));
}

describe('sign-in', () => {
  test('connecting an account starts the first sync', async () => {
    const app = await createSyncApp();
    const firstRequest = new Promise(resolve => app.onRequestAt(1, resolve));

    expect(await app.services.sync.connectAccount()).toBe('connected');
    await firstRequest;

    expect(app.listCalls()).toEqual(['token', 'list']);
    await app.services.sync.syncReceipts();
  });

  test('the tokenRef in the database identifies the only secret', async () => {
    const app = await createSignedInApp();
    const { tokenRef } = await app.getSession();

    expect(app.listSecrets()).toEqual([expect.stringContaining(tokenRef)]);
  });

  test('cancelling on the sign-in page connects nothing', async () => {
    const app = await createSyncApp();
    app.device.signIn.setFormFields({ action: 'cancel' });

    expect(await app.services.sync.connectAccount()).toBe('cancelled');
    expect(await app.getSession()).toBeNull();
  });

  test('a wrong PKCE verifier fails the sign-in', async () => {
    const app = await createSyncApp();
    const { requestAuthorization } = app.device.signIn;
    app.device.signIn.requestAuthorization = async settings => ({
      ...(await requestAuthorization(settings)),
      codeVerifier: 'x'.repeat(43),
    });

    expect(await app.services.sync.connectAccount()).toBe('failed');
    expect(app.listSecrets()).toEqual([]);
  });

  test('the sign-in page does not open offline', async () => {
    const app = await createSyncApp();
    const authorize = jest.spyOn(app.device.signIn, 'requestAuthorization');
    app.device.connectivity.setOnline(false);

    expect(await app.services.sync.connectAccount()).toBe('offline');
    expect(authorize).not.toHaveBeenCalled();
  });

  test('a sign-in overwrites a secret left by an earlier installation', async () => {
    const app = await createSignedInApp();
    const [previousSecret] = app.listSecrets();
    await deleteSyncSession(app.services.database);

    await app.services.account.signInToRetailer();

    expect(app.listSecrets()).toHaveLength(1);
    expect(app.listSecrets()).not.toContain(previousSecret);
  });

  test('a failed sign-in keeps the existing session', async () => {
    const app = await createSignedInApp();
    app.account.setFault({ fault: 'forbidden', faultCount: 1 });

    expect(await app.services.sync.connectAccount()).toBe('failed');
    expect(await app.runSync()).toMatchObject({ state: 'done' });
  });

  test('sync is unavailable in a build without retailer settings', async () => {
    const { services } = await createTestApp();

    expect(await services.sync.getStatus()).toMatchObject({
      isAvailable: false,
      session: null,
    });
  });
});

describe('token refresh', () => {
  test('an ID token is refreshed once after 15 minutes', async () => {
    const app = await createSignedInApp({ receiptCount: 1 });
    app.device.clock.advanceTime(15 * 60 * 1000);

    expect(await app.runSync()).toMatchObject({ state: 'done' });
    expect(app.listCalls()).toEqual(['list', 'token', 'list', 'detail']);
  });

  test('a run outlasts several ID tokens by using the rotated refresh token', async () => {
    const app = await createSignedInApp();
    app.onRequestAt(1, app.account.expireIdTokens);
    app.onRequestAt(4, app.account.expireIdTokens);

    await app.runSync();

    expect(app.listCalls().filter(call => call === 'token')).toHaveLength(2);
    await expectCompleteArchive(app);
  });

  test('a 401 after the refresh fails the run', async () => {
    const app = await createSignedInApp();
    app.account.setFault({ fault: 'unauthorized', call: 'list' });

    expect(await app.runSync()).toMatchObject({
      state: 'failed',
      failure: 'unauthorized',
    });
    expect(app.listCalls()).toEqual(['list', 'token', 'list']);
  });

  test.each([
    ['invalidGrant', 'unauthorized'],
    ['invalidGrantHtml', 'unauthorized'],
    ['serverError', 'unavailable'],
  ])('a refresh answered with %s fails as %s', async (fault, failure) => {
    const app = await createSignedInApp();
    app.account.expireIdTokens();
    app.account.setFault({ fault, call: 'token' });

    expect(await app.runSync()).toMatchObject({ state: 'failed', failure });
  });

  test('a refresh response without a token ends the run after one attempt', async () => {
    const app = await createSignedInApp();
    app.onRequestAt(1, app.account.expireIdTokens);
    app.account.setFault({ fault: 'graphqlErrors', call: 'token' });

    expect(await app.runSync()).toMatchObject({
      state: 'failed',
      failure: 'unauthorized',
      unreadableReceipts: [],
    });
    expect(app.listCalls()).toEqual(['list', 'detail', 'token']);
  });

  test("a restored tokenRef does not use another session's secret", async () => {
    const app = await createSignedInApp();
    await replaceSyncSession(app.services.database, 'restored-token-ref');

    expect(await app.runSync()).toMatchObject({ failure: 'tokenMissing' });
    expect(app.listCalls()).toEqual([]);
  });

  test('a tokenRef restored without its secret requires a new sign-in', async () => {
    const app = await createSignedInApp();
    await app.runSync();
    app.device.secureStore.store.setState({ secrets: {} });

    const { sync } = await restartServices(app.device);

    expect((await sync.getStatus()).session).toMatchObject({
      state: 'failed',
      failure: 'tokenMissing',
    });
  });
});

describe('disconnect', () => {
  test('deletes the tokens and keeps the receipts', async () => {
    const app = await createSignedInApp();
    await app.runSync();

    await app.services.sync.disconnectAccount();

    expect(app.listSecrets()).toEqual([]);
    expect(await app.getSession()).toBeNull();
    await expectCompleteArchive(app);
  });

  test('stops a run in progress', async () => {
    const app = await createSignedInApp();
    app.onRequestAt(1, app.services.sync.disconnectAccount);

    expect(await app.runSync()).toBeNull();
    expect(app.listCalls()).toEqual(['list', 'detail']);
  });

  test('sends no refresh token when the request in flight returns 401', async () => {
    const app = await createSignedInApp();
    app.account.expireIdTokens();
    app.onRequestAt(0, app.services.sync.disconnectAccount);

    await app.runSync();

    expect(app.listCalls()).toEqual(['list']);
  });

  test('discards the tokens of a refresh in flight', async () => {
    const app = await createSignedInApp();
    app.account.expireIdTokens();
    app.onRequestAt(1, app.services.sync.disconnectAccount);

    await app.runSync();

    expect(app.listCalls()).toEqual(['list', 'token']);
    expect(app.listSecrets()).toEqual([]);
  });
});

describe('token confidentiality', () => {
  /** Returns the app and the tokens from before and after a refresh. */
  async function syncWithRefresh() {
    const app = await createSignedInApp();
    const initialTokens = listTokens(app);
    app.account.expireIdTokens();
    await app.runSync();
    const tokens = [...initialTokens, ...listTokens(app)];
    expect(new Set(tokens).size).toBe(4);
    return { app, tokens };
  }

  async function dumpDatabase(database) {
    const tables = await database.selectAll(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    const rows = await Promise.all(
      tables.map(({ name }) => database.selectAll(`SELECT * FROM ${name}`)),
    );
    return JSON.stringify(rows);
  }

  test('no table contains a token', async () => {
    const { app, tokens } = await syncWithRefresh();

    const dump = await dumpDatabase(app.services.database);

    expect(dump).toContain((await app.getSession()).tokenRef);
    expect(tokens.filter(token => dump.includes(token))).toEqual([]);
  });

  test('a backup contains neither a token nor the tokenRef', async () => {
    const { app, tokens } = await syncWithRefresh();
    const secrets = [...tokens, (await app.getSession()).tokenRef];

    await app.services.backup.exportBackup();
    const [file] = app.device.shareSheet.store.getState().sharedFiles;
    const text = await file.blob.text();

    expect(text).toContain('PAPER TOWEL');
    expect(secrets.filter(secret => text.includes(secret))).toEqual([]);
  });

  test.each(['forbidden', 'drop'])(
    'the error for %s contains no part of the request',
    async fault => {
      const { account, device } = await createSyncApp();
      account.setFault({ fault });

      const error = await createTransport(device)
        .postRequest({
          url: device.buildSettings.retailer.oauth.tokenUrl,
          headers: { 'X-Token': 'confidential' },
          body: 'confidential',
        })
        .catch(reason => reason);

      expect(error.name).toBe('SyncError');
      expect(inspect(error, { showHidden: true, depth: null })).not.toContain(
        'confidential',
      );
    },
  );

  test.each(['token', 'list', 'detail'])(
    'a redirect of the %s call is not followed',
    async call => {
      const app = await createSignedInApp();
      app.account.expireIdTokens();
      app.account.setFault({ fault: 'redirect', call });

      expect(await app.runSync()).toMatchObject({ failure: 'redirected' });
      expect(app.listCalls()).not.toContain('redirectTarget');
    },
  );
});
