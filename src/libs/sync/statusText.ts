import type { SyncFailure, SyncProgress, SyncRun } from '../../types/sync';
import { formatCount, formatInteger } from '../text';

export interface StatusText {
  title: string;
  message: string;
}

const UNEXPECTED_RESPONSE: StatusText = {
  title: "Couldn't read the retailer's answer",
  message:
    'Its service may have changed. Try again later, or import your receipts as files.',
};

export const failureTexts: Record<SyncFailure, StatusText> = {
  offline: {
    title: 'Sync needs a connection',
    message: 'Turn on Wi-Fi or mobile data, then try again.',
  },
  unauthorized: {
    title: 'Your sign-in has expired',
    message: 'Sign in again to keep syncing. Your receipts are still here.',
  },
  forbidden: {
    title: 'The retailer refused the sync',
    message:
      'Sign in again, or import your receipts as files. Your receipts are still here.',
  },
  tokenMissing: {
    title: 'Sign in on this phone',
    message:
      "Your sign-in isn't part of a backup or transfer. Your receipts are still here.",
  },
  rateLimited: {
    title: 'The retailer asked us to wait',
    message:
      'It is limiting requests for now. Try again later, or import your receipts as files.',
  },
  unavailable: {
    title: "Couldn't reach the retailer",
    message:
      "Its service isn't answering. Try again later, or import your receipts as files.",
  },
  redirected: {
    title: 'Sync was sent somewhere else',
    message:
      'The retailer pointed to another address, so sync stopped to keep your sign-in safe. You can import your receipts as files.',
  },
  badRequest: UNEXPECTED_RESPONSE,
  invalidResponse: UNEXPECTED_RESPONSE,
  diskFull: {
    title: 'This phone is out of space',
    message: 'Free some space, then try again. Nothing will be missed.',
  },
  interrupted: {
    title: "Sync didn't finish",
    message: 'Haulbook closed partway. Try again to fetch the rest.',
  },
  unknown: {
    title: "Sync didn't finish",
    message: 'Something went wrong. Try again to fetch the rest.',
  },
};

/** "3 of 12 receipts fetched" */
function formatProgress({ fetched, total }: SyncProgress): string {
  return `${formatInteger(fetched)} of ${formatCount(
    total,
    'receipt',
  )} fetched`;
}

function formatResult({ addedCount, unreadableReceipts }: SyncProgress) {
  const unreadableCount = unreadableReceipts.length;
  if (unreadableCount > 0) {
    const added = formatCount(addedCount, 'receipt');
    return `${added} added, ${formatInteger(
      unreadableCount,
    )} couldn't be read.`;
  }
  return addedCount > 0
    ? `${formatCount(addedCount, 'receipt')} added to your archive.`
    : 'No new receipts. Your archive is up to date.';
}

export function describeSyncRun(run: SyncRun): StatusText {
  switch (run.state) {
    case 'running':
      return {
        title: 'Syncing receipts',
        message:
          run.total > 0 ? formatProgress(run) : 'Looking for new receipts…',
      };
    case 'done':
      return { title: 'Sync complete', message: formatResult(run) };
    case 'idle':
      return {
        title: 'Sync stopped',
        message:
          run.total > 0
            ? `${formatProgress(run)}. The next sync fetches the rest.`
            : 'No receipts were fetched. Sync whenever you like.',
      };
    case 'failed':
      return failureTexts[run.failure ?? 'unknown'];
  }
}
