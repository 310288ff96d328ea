import { noop } from 'es-toolkit';
import { classifyStorageError } from '../database/errors';
import { selectSyncSession, updateSyncSession } from '../database/syncSession';
import { getListStartDate } from '../libs/sync/checkpoint';
import { SyncError } from '../libs/sync/failures';
import type { BuildSettings } from '../types/device/buildSettings';
import type { Clock, Connectivity } from '../types/device/system';
import type { EventBus } from '../types/events';
import type { Database } from '../types/sql';
import type {
  SignInOutcome,
  SyncFailure,
  SyncRun,
  SyncSession,
  SyncStatus,
} from '../types/sync';
import type { AccountService } from './account.service';
import type { ArchiveService } from './archive.service';
import type { CalendarService } from './calendar.service';
import { downloadReceipts } from './retailer/downloadReceipts';
import { createReceiptsClient } from './retailer/receiptsClient';
import type { UsageService } from './usage.service';

interface Dependencies {
  account: AccountService;
  archive: ArchiveService;
  buildSettings: BuildSettings;
  calendar: CalendarService;
  clock: Clock;
  connectivity: Connectivity;
  database: Database;
  events: EventBus;
  usage: UsageService;
}

interface ActiveRun {
  controller: AbortController;
  completion: Promise<void>;
}

const NEW_RUN: SyncRun = {
  state: 'running',
  failure: null,
  fetched: 0,
  total: 0,
  addedCount: 0,
  duplicateCount: 0,
  unreadableReceipts: [],
};

function classifySyncError(error: unknown): SyncFailure {
  if (error instanceof SyncError) {
    return error.failure;
  }
  return classifyStorageError(error) === 'diskFull' ? 'diskFull' : 'unknown';
}

export function createSyncService({
  account,
  archive,
  buildSettings,
  calendar,
  clock,
  connectivity,
  database,
  events,
  usage,
}: Dependencies) {
  let activeRun: ActiveRun | null = null;
  /** The session of this process's latest run, which is ahead of the stored row. */
  let liveSession: SyncSession | null = null;

  async function getSession(): Promise<SyncSession | null> {
    const stored = await selectSyncSession(database);
    if (!stored) {
      return null;
    }
    if (liveSession?.tokenRef === stored.tokenRef) {
      return liveSession;
    }
    if (!(await account.hasTokens(stored.tokenRef))) {
      return { ...stored, state: 'failed', failure: 'tokenMissing' };
    }
    return stored.state === 'running'
      ? { ...stored, state: 'failed', failure: 'interrupted' }
      : stored;
  }

  async function getStatus(): Promise<SyncStatus> {
    return {
      isAvailable: buildSettings.retailer !== null,
      session: await getSession(),
      isCancelling: activeRun?.controller.signal.aborted ?? false,
    };
  }

  function publishSession(session: SyncSession): void {
    liveSession = session;
    events.publish('sync');
  }

  /** Publishes its progress, and returns the session in its final state. */
  async function downloadNewReceipts(
    previous: SyncSession,
    signal: AbortSignal,
  ): Promise<SyncSession> {
    let session = { ...previous, ...NEW_RUN };
    try {
      publishSession(session);
      await updateSyncSession(database, session);
      const today = calendar.getToday();
      const checkpointDate = await downloadReceipts({
        archive,
        client: createReceiptsClient(
          { account, buildSettings, connectivity },
          session.tokenRef,
          signal,
        ),
        startDate: getListStartDate(previous.checkpointDate, today),
        endDate: today,
        previouslyUnreadable: previous.unreadableReceipts,
        onProgress(progress) {
          session = { ...session, ...progress };
          publishSession(session);
        },
      });
      await usage.incrementCounter('syncsCompleted');
      return {
        ...session,
        state: 'done',
        lastSyncAt: clock.getTime(),
        checkpointDate: checkpointDate ?? previous.checkpointDate,
      };
    } catch (error) {
      return signal.aborted
        ? { ...session, state: 'idle' }
        : { ...session, state: 'failed', failure: classifySyncError(error) };
    }
  }

  async function performRun(signal: AbortSignal): Promise<void> {
    const previous = await getSession();
    if (previous) {
      const session = await downloadNewReceipts(previous, signal);
      // If this write fails, the next launch reports the run as interrupted.
      await updateSyncSession(database, session).catch(noop);
      // Published last, so that "Sync now" cannot join a run that has ended.
      publishSession(session);
    }
  }

  /** Resolves when the run ends; `getStatus` has its outcome. Joins an active run. */
  function syncReceipts(): Promise<void> {
    if (!activeRun) {
      const controller = new AbortController();
      const completion = performRun(controller.signal).finally(() => {
        activeRun = null;
      });
      activeRun = { controller, completion };
    }
    return activeRun.completion;
  }

  /** The run stores the receipt that it is fetching, then stops. */
  function cancelSync(): void {
    activeRun?.controller.abort();
    events.publish('sync');
  }

  /** Signs in and starts a run, without waiting for the run to end. */
  async function connectAccount(): Promise<SignInOutcome> {
    // A run that was cancelled by a disconnect may still await a response.
    await activeRun?.completion;
    const outcome = await account.signInToRetailer();
    if (outcome === 'connected') {
      syncReceipts().catch(() => events.publish('sync'));
    }
    return outcome;
  }

  /** Deletes the tokens and the session. The receipts stay. */
  async function disconnectAccount(): Promise<void> {
    cancelSync();
    await account.deleteSession();
    events.publish('sync');
  }

  return {
    getStatus,
    connectAccount,
    disconnectAccount,
    syncReceipts,
    cancelSync,
  };
}
