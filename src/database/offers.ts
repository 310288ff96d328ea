import type { Offer } from '../types/offer';
import type { ItemNumber, LocalDate, Timestamp } from '../types/primitives';
import type { SqlExecutor } from '../types/sql';

export type OfferRow = Omit<Offer, 'channels'> & { channelsJson: string };

/** The select list that yields an OfferRow from the `offers` table. */
export const OFFER_COLUMNS = `
  offers.id, offers.item_number AS itemNumber, offers.name,
  offers.channels_json AS channelsJson, offers.offer_price AS offerPrice,
  offers.discount, offers.deal_text AS dealText, offers.unit_limit AS "limit",
  offers.valid_from AS validFrom, offers.valid_to AS validTo, offers.region`;

/** Ignores any other column that a join adds to `row`. */
export function convertRowToOffer(row: OfferRow): Offer {
  return {
    id: row.id,
    itemNumber: row.itemNumber,
    name: row.name,
    channels: JSON.parse(row.channelsJson),
    offerPrice: row.offerPrice,
    discount: row.discount,
    dealText: row.dealText,
    limit: row.limit,
    validFrom: row.validFrom,
    validTo: row.validTo,
    region: row.region,
  };
}

/** Replaces the cached catalog. The ids in `offers` must be unique. */
export async function replaceOffers(
  transaction: SqlExecutor,
  offers: Offer[],
  fetchedAt: Timestamp,
): Promise<void> {
  await transaction.execute('DELETE FROM offers');
  await transaction.execute(
    `INSERT INTO offers (
       catalog_index, id, item_number, name, channels_json, offer_price,
       discount, deal_text, unit_limit, valid_from, valid_to, region
     )
     SELECT key, value ->> 'id', value ->> 'itemNumber', value ->> 'name',
       value -> 'channels', value ->> 'offerPrice', value ->> 'discount',
       value ->> 'dealText', value ->> 'limit', value ->> 'validFrom',
       value ->> 'validTo', value ->> 'region'
     FROM json_each(?)`,
    [JSON.stringify(offers)],
  );
  await transaction.execute(
    `INSERT OR IGNORE INTO offer_names (item_number, name)
     SELECT item_number, name FROM offers WHERE item_number IS NOT NULL`,
  );
  await transaction.execute(
    'REPLACE INTO catalog_fetch (id, fetched_at) VALUES (1, ?)',
    [fetchedAt],
  );
}

/** Offers that have not ended: those valid `today` first, then in catalog order. */
export async function selectOffers(
  sql: SqlExecutor,
  today: LocalDate,
): Promise<Offer[]> {
  const rows = await sql.selectAll<OfferRow>(
    `SELECT ${OFFER_COLUMNS} FROM offers
     WHERE valid_to >= ?1
     ORDER BY valid_from > ?1, catalog_index`,
    [today],
  );
  return rows.map(convertRowToOffer);
}

/** `selectOffers` for the given items only, through the item number index. */
export async function selectOffersForItems(
  sql: SqlExecutor,
  itemNumbers: readonly ItemNumber[],
  today: LocalDate,
): Promise<Offer[]> {
  const rows = await sql.selectAll<OfferRow>(
    `SELECT ${OFFER_COLUMNS} FROM offers
     WHERE item_number IN (SELECT value FROM json_each(?2)) AND valid_to >= ?1
     ORDER BY valid_from > ?1, catalog_index`,
    [today, JSON.stringify(itemNumbers)],
  );
  return rows.map(convertRowToOffer);
}
