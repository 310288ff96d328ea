import type { Preview, StoreSubscription } from '../types/entitlement';
import type { SqlExecutor } from '../types/sql';

export async function selectPreview(sql: SqlExecutor): Promise<Preview | null> {
  const row = await sql.selectOne<
    Omit<Preview, 'hasEnded'> & { hasEnded: number }
  >(
    `SELECT started_at AS startedAt, ends_at AS endsAt, has_ended AS hasEnded
     FROM plus_preview`,
  );
  return row && { ...row, hasEnded: row.hasEnded === 1 };
}

export function insertPreviewIfAbsent(
  sql: SqlExecutor,
  preview: Preview,
): Promise<void> {
  return sql.execute(
    'INSERT OR IGNORE INTO plus_preview (id, started_at, ends_at) VALUES (1, ?, ?)',
    [preview.startedAt, preview.endsAt],
  );
}

export function markPreviewEnded(sql: SqlExecutor): Promise<void> {
  return sql.execute('UPDATE plus_preview SET has_ended = 1');
}

export async function selectSubscription(
  sql: SqlExecutor,
): Promise<StoreSubscription> {
  const row = await sql.selectOne<
    Omit<StoreSubscription, 'willRenew'> & { willRenew: number }
  >(
    `SELECT status, expires_at AS expiresAt, will_renew AS willRenew
     FROM store_subscription`,
  );
  return row
    ? { ...row, willRenew: row.willRenew === 1 }
    : { status: 'none', expiresAt: null, willRenew: false };
}

export function upsertSubscription(
  sql: SqlExecutor,
  { status, expiresAt, willRenew }: StoreSubscription,
): Promise<void> {
  return sql.execute(
    `REPLACE INTO store_subscription (id, status, expires_at, will_renew)
     VALUES (1, ?, ?, ?)`,
    [status, expiresAt, Number(willRenew)],
  );
}
