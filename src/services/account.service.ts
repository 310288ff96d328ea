import { Mutex } from 'async-mutex';
import { z } from 'zod';
import {
  deleteSyncSession,
  replaceSyncSession,
  selectSyncSession,
} from '../database/syncSession';
import { hasFailure, SyncError } from '../libs/sync/failures';
import type { BuildSettings } from '../types/device/buildSettings';
import type { SecureStore, SignIn } from '../types/device/signIn';
import type { Connectivity, IdGenerator } from '../types/device/system';
import type { Database } from '../types/sql';
import type { SignInOutcome } from '../types/sync';
import {
  createTokenClient,
  tokensSchema,
  type Tokens,
} from './retailer/tokenClient';

interface Dependencies {
  buildSettings: BuildSettings;
  connectivity: Connectivity;
  database: Database;
  ids: IdGenerator;
  secureStore: SecureStore;
  signIn: SignIn;
}

/**
 * The iOS Keychain outlives an uninstall. With one fixed key, the next sign-in
 * overwrites whatever an earlier installation left there.
 */
const SECRET_KEY = 'retailerTokens';

const secretSchema = z.object({ tokenRef: z.string(), tokens: tokensSchema });

export type AccountService = ReturnType<typeof createAccountService>;

/** Owns the tokens. Screens reach it through the sync service. */
export function createAccountService({
  buildSettings,
  connectivity,
  database,
  ids,
  secureStore,
  signIn,
}: Dependencies) {
  const tokenClient = createTokenClient({ buildSettings, connectivity });
  const writeLock = new Mutex();

  /** A secret that is undecryptable, malformed or another session's counts as missing. */
  async function readTokens(tokenRef: string): Promise<Tokens | null> {
    try {
      const json = await secureStore.getSecret(SECRET_KEY);
      const secret =
        json === null ? null : secretSchema.parse(JSON.parse(json));
      return secret?.tokenRef === tokenRef ? secret.tokens : null;
    } catch {
      return null;
    }
  }

  function writeTokens(tokenRef: string, tokens: Tokens): Promise<void> {
    return secureStore.setSecret(
      SECRET_KEY,
      JSON.stringify({ tokenRef, tokens }),
    );
  }

  async function hasTokens(tokenRef: string): Promise<boolean> {
    return (await readTokens(tokenRef)) !== null;
  }

  /** The row is written first, so that a crash leaves no secret without a `tokenRef`. */
  function createSession(tokens: Tokens): Promise<void> {
    return writeLock.runExclusive(async () => {
      const tokenRef = ids.createUuid();
      await replaceSyncSession(database, tokenRef);
      await writeTokens(tokenRef, tokens);
    });
  }

  async function signInToRetailer(): Promise<SignInOutcome> {
    if (!buildSettings.retailer) {
      return 'failed';
    }
    if (!(await connectivity.isOnline())) {
      return 'offline';
    }
    try {
      const { oauth } = buildSettings.retailer;
      const grant = await signIn.requestAuthorization(oauth);
      if (!grant) {
        return 'cancelled';
      }
      await createSession(await tokenClient.exchangeCode(grant));
      return 'connected';
    } catch (error) {
      return hasFailure(error, 'offline') ? 'offline' : 'failed';
    }
  }

  function deleteSession(): Promise<void> {
    return writeLock.runExclusive(async () => {
      await secureStore.deleteSecret(SECRET_KEY);
      await deleteSyncSession(database);
    });
  }

  /** Rejects if the session was deleted while the refresh was in flight. */
  function replaceTokens(tokenRef: string, tokens: Tokens): Promise<void> {
    return writeLock.runExclusive(async () => {
      if ((await selectSyncSession(database))?.tokenRef !== tokenRef) {
        throw new SyncError('tokenMissing');
      }
      await writeTokens(tokenRef, tokens);
    });
  }

  /** Calls `send` with the ID token. After a 401, refreshes once and calls it again. */
  async function sendAuthorized<Result>(
    tokenRef: string,
    signal: AbortSignal,
    send: (idToken: string) => Promise<Result>,
  ): Promise<Result> {
    const tokens = await readTokens(tokenRef);
    if (!tokens) {
      throw new SyncError('tokenMissing');
    }
    try {
      return await send(tokens.idToken);
    } catch (error) {
      if (signal.aborted || !hasFailure(error, 'unauthorized')) {
        throw error;
      }
    }
    const refreshedTokens = await tokenClient.refreshTokens(tokens, signal);
    await replaceTokens(tokenRef, refreshedTokens);
    return send(refreshedTokens.idToken);
  }

  return { signInToRetailer, deleteSession, hasTokens, sendAuthorized };
}
