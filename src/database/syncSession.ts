import type { SqlExecutor } from '../types/sql';
import type { SyncSession } from '../types/sync';

interface SessionRow extends Omit<SyncSession, 'unreadableReceipts'> {
  unreadableReceipts: string;
}

export async function selectSyncSession(
  sql: SqlExecutor,
): Promise<SyncSession | null> {
  const row = await sql.selectOne<SessionRow>(
    `SELECT token_ref AS tokenRef, last_sync_at AS lastSyncAt,
       checkpoint_date AS checkpointDate, state, failure, fetched, total,
       added_count AS addedCount, duplicate_count AS duplicateCount,
       unreadable_receipts_json AS unreadableReceipts
     FROM sync_session`,
  );
  return (
    row && { ...row, unreadableReceipts: JSON.parse(row.unreadableReceipts) }
  );
}

/** Replaces any session with an idle one that has no checkpoint. */
export function replaceSyncSession(
  sql: SqlExecutor,
  tokenRef: string,
): Promise<void> {
  return sql.execute(
    'REPLACE INTO sync_session (id, token_ref) VALUES (1, ?)',
    [tokenRef],
  );
}

/** Has no effect once `session` has been deleted or replaced. */
export function updateSyncSession(
  sql: SqlExecutor,
  session: SyncSession,
): Promise<void> {
  return sql.execute(
    `UPDATE sync_session
     SET last_sync_at = ?, checkpoint_date = ?, state = ?, failure = ?,
       fetched = ?, total = ?, added_count = ?, duplicate_count = ?,
       unreadable_receipts_json = ?
     WHERE token_ref = ?`,
    [
      session.lastSyncAt,
      session.checkpointDate,
      session.state,
      session.failure,
      session.fetched,
      session.total,
      session.addedCount,
      session.duplicateCount,
      JSON.stringify(session.unreadableReceipts),
      session.tokenRef,
    ],
  );
}

export function deleteSyncSession(sql: SqlExecutor): Promise<void> {
  return sql.execute('DELETE FROM sync_session');
}
