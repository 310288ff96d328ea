import type { SyncFailure } from '../../types/sync';

/** Has no `cause`: an axios error holds the request, and with it the token. */
export class SyncError extends Error {
  readonly failure: SyncFailure;

  constructor(failure: SyncFailure) {
    super(`Sync failed with failure "${failure}"`);
    this.name = 'SyncError';
    this.failure = failure;
  }
}

export function hasFailure(error: unknown, failure: SyncFailure): boolean {
  return error instanceof SyncError && error.failure === failure;
}

/** The server answered, and repeating the request would give the same answer. */
export function isUnusableResponse(error: unknown): boolean {
  return (
    hasFailure(error, 'badRequest') || hasFailure(error, 'invalidResponse')
  );
}

export function isReconnectRequired(failure: SyncFailure | null): boolean {
  return (
    failure === 'unauthorized' ||
    failure === 'forbidden' ||
    failure === 'tokenMissing'
  );
}

/** `status` is undefined when no response arrived. */
export function classifyHttpStatus(status: number | undefined): SyncFailure {
  if (status === undefined || status === 408 || status >= 500) {
    return 'unavailable';
  }
  if (status < 400) {
    return 'redirected';
  }
  switch (status) {
    case 401:
      return 'unauthorized';
    case 403:
      return 'forbidden';
    case 429:
      return 'rateLimited';
    default:
      return 'badRequest';
  }
}
