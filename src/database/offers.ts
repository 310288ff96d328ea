import type { Offer } from '../types/offer';
import type { ItemNumber, LocalDate, Timestamp } from '../types/primitives';
import type { SqlExecutor } from '../types/sql';
import { insertRows } from './bulkInsert';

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
  await insertRows(transaction, 'offers', offers, {
    catalog_index: (_, index) => index,
    id: offer => offer.id,
    item_number: offer => offer.itemNumber,
    name: offer => offer.name,
    channels_json: offer => offer.channels,
    offer_price: offer => offer.offerPrice,
    discount: offer => offer.discount,
    deal_text: offer => offer.dealText,
    unit_limit: offer => offer.limit,
    valid_from: offer => offer.validFrom,
    valid_to: offer => offer.validTo,
    region: offer => offer.region,
  });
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
