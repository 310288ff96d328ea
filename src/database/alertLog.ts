import type { Alert, AlertStatus } from '../types/alert';
import type { SqlExecutor } from '../types/sql';

const COLUMNS = `item_number AS itemNumber, offer_id AS offerId,
  sent_at AS sentAt, title, body`;

/** Newest first. */
export function selectAlertsByStatus(
  sql: SqlExecutor,
  status: AlertStatus,
): Promise<Alert[]> {
  return sql.selectAll(
    `SELECT ${COLUMNS} FROM alert_log WHERE status = ?
     ORDER BY sent_at DESC, item_number, offer_id`,
    [status],
  );
}

/** Never changes an entry that is already `shown`. Returns the number written. */
export async function upsertAlerts(
  sql: SqlExecutor,
  alerts: Alert[],
  status: AlertStatus,
): Promise<number> {
  if (alerts.length === 0) {
    return 0;
  }
  // `WHERE true` keeps SQLite from parsing ON CONFLICT as a join constraint.
  const written = await sql.selectAll(
    `INSERT INTO alert_log (item_number, offer_id, status, sent_at, title, body)
     SELECT value ->> 'itemNumber', value ->> 'offerId', ?, value ->> 'sentAt',
       value ->> 'title', value ->> 'body'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET status = excluded.status,
       sent_at = excluded.sent_at, title = excluded.title, body = excluded.body
     WHERE status <> 'shown'
     RETURNING offer_id`,
    [status, JSON.stringify(alerts)],
  );
  return written.length;
}
