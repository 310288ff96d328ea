import type {
  Alert,
  AlertKey,
  AlertLogEntry,
  AlertStatus,
} from '../types/alert';
import type { Offer } from '../types/offer';
import type { ItemNumber, LocalDate } from '../types/primitives';
import type { SqlExecutor } from '../types/sql';
import { mergeRows } from './bulkInsert';
import { convertRowToOffer, OFFER_COLUMNS, type OfferRow } from './offers';

const COLUMNS = `item_number AS itemNumber, offer_id AS offerId, status,
  sent_at AS sentAt, title, body`;

/** Newest first. */
export function selectShownEntries(sql: SqlExecutor): Promise<AlertLogEntry[]> {
  return sql.selectAll(
    `SELECT ${COLUMNS} FROM alert_log WHERE status = 'shown'
     ORDER BY sent_at DESC, item_number, offer_id`,
  );
}

/** Pending and scheduled entries, earliest first. */
export function selectUnshownEntries(
  sql: SqlExecutor,
): Promise<AlertLogEntry[]> {
  return sql.selectAll(
    `SELECT ${COLUMNS} FROM alert_log
     WHERE status IN ('pending', 'scheduled')
     ORDER BY sent_at, item_number, offer_id`,
  );
}

/** The offers for `itemNumbers` that have not ended and have no shown alert. */
export async function selectUnalertedOffers(
  sql: SqlExecutor,
  itemNumbers: ItemNumber[],
  today: LocalDate,
): Promise<Offer[]> {
  const rows = await sql.selectAll<OfferRow>(
    `SELECT ${OFFER_COLUMNS} FROM offers
     WHERE item_number IN (SELECT value FROM json_each(?)) AND valid_to >= ?
       AND NOT EXISTS (
         SELECT 1 FROM alert_log
         WHERE alert_log.item_number = offers.item_number
           AND offer_id = offers.id AND status = 'shown'
       )`,
    [JSON.stringify(itemNumbers), today],
  );
  return rows.map(convertRowToOffer);
}

/** Never changes an entry that is already `shown`. Returns the number written. */
export function upsertAlerts(
  sql: SqlExecutor,
  alerts: Alert[],
  status: AlertStatus,
): Promise<number> {
  return mergeRows(
    sql,
    'alert_log',
    alerts,
    {
      status: () => status,
      item_number: alert => alert.itemNumber,
      offer_id: alert => alert.offerId,
      sent_at: alert => alert.sentAt,
      title: alert => alert.title,
      body: alert => alert.body,
    },
    `DO UPDATE SET status = excluded.status, sent_at = excluded.sent_at,
       title = excluded.title, body = excluded.body
     WHERE status <> 'shown'`,
  );
}

export async function deleteAlerts(
  sql: SqlExecutor,
  keys: AlertKey[],
): Promise<void> {
  if (keys.length === 0) {
    return;
  }
  await sql.execute(
    `DELETE FROM alert_log WHERE (item_number, offer_id) IN (
       SELECT value ->> 'itemNumber', value ->> 'offerId' FROM json_each(?)
     )`,
    [JSON.stringify(keys)],
  );
}
