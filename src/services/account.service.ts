import { Mutex } from 'async-mutex';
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

  /** An undecryptable or malformed secret counts as missing. */
  async function readTokens(tokenRef: string): Promise<Tokens | null> {
    try {
      const secret = await secureStore.getSecret(tokenRef);
      return secret === null ? null : tokensSchema.parse(JSON.parse(secret));
    } catch {
      return null;
    }
  }

  function writeTokens(tokenRef: string, tokens: Tokens): Promise<void> {
    return secureStore.setSecret(tokenRef, JSON.stringify(tokens));
  }

  async function hasTokens(tokenRef: string): Promise<boolean> {
    return (await readTokens(tokenRef)) !== null;
  }

  async function deleteTokens(): Promise<void> {
    const session = await selectSyncSession(database);
    if (session) {
      await secureStore.deleteSecret(session.tokenRef);
    }
  }

  /** The row is written first, so that a crash leaves no secret without a `tokenRef`. */
  function createSession(tokens: Tokens): Promise<void> {
    return writeLock.runExclusive(async () => {
      const tokenRef = ids.createUuid();
      await deleteTokens();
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
      await deleteTokens();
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
      if (!hasFailure(error, 'unauthorized')) {
        throw error;
      }
    }
    const refreshedTokens = await tokenClient.refreshTokens(tokens, signal);
    await replaceTokens(tokenRef, refreshedTokens);
    return send(refreshedTokens.idToken);
  }

  return { signInToRetailer, deleteSession, hasTokens, sendAuthorized };
}
