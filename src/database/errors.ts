export class SchemaTooNewError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database user_version ${storedVersion} exceeds supported version ${supportedVersion}`,
    );
    this.name = 'SchemaTooNewError';
  }
}

export type StorageFailure = 'diskFull' | 'schemaTooNew' | 'locked' | 'unknown';

/** Drivers expose SQLite result codes only through the error message. */
export function classifyStorageError(error: unknown): StorageFailure {
  if (error instanceof SchemaTooNewError) {
    return 'schemaTooNew';
  }
  if (/SQLITE_FULL|disk is full|ENOSPC|no space left/i.test(String(error))) {
    return 'diskFull';
  }
  if (/SQLITE_BUSY|database is locked/i.test(String(error))) {
    return 'locked';
  }
  return 'unknown';
}
