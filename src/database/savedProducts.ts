import type { Barcode, Symbology } from '../types/barcode';
import type { ItemNumber } from '../types/primitives';
import type { ItemLookup, SavedProduct } from '../types/saved';
import type { SqlExecutor } from '../types/sql';
import { mergeRows } from './bulkInsert';
import { createOfferNameQuery } from './itemRecords';

interface SavedProductRow extends Omit<SavedProduct, 'barcode' | 'alertsOn'> {
  symbology: Symbology | null;
  value: string | null;
  alertsOn: number;
}

const COLUMNS = `item_number AS itemNumber, name, custom_name AS customName,
  barcode_symbology AS symbology, barcode_value AS value,
  alerts_on AS alertsOn, created_at AS createdAt`;

function convertRowToSavedProduct({
  symbology,
  value,
  alertsOn,
  ...row
}: SavedProductRow): SavedProduct {
  return {
    ...row,
    barcode: symbology && value ? { symbology, value } : null,
    alertsOn: alertsOn === 1,
  };
}

/** Most recently saved first. */
export async function selectSavedProducts(
  sql: SqlExecutor,
): Promise<SavedProduct[]> {
  const rows = await sql.selectAll<SavedProductRow>(
    `SELECT ${COLUMNS} FROM saved_products ORDER BY created_at DESC, item_number`,
  );
  return rows.map(convertRowToSavedProduct);
}

export async function selectSavedProduct(
  sql: SqlExecutor,
  itemNumber: ItemNumber,
): Promise<SavedProduct | null> {
  const row = await sql.selectOne<SavedProductRow>(
    `SELECT ${COLUMNS} FROM saved_products WHERE item_number = ?`,
    [itemNumber],
  );
  return row && convertRowToSavedProduct(row);
}

const OFFER_NAME = createOfferNameQuery('target.item_number');

/** Yields an ItemLookup for each row of a table aliased `target`. */
const LOOKUP_COLUMNS = `
  coalesce(
    ${OFFER_NAME},
    (SELECT name FROM items WHERE item_number = target.item_number)
  ) AS knownName,
  (SELECT category FROM items WHERE item_number = target.item_number) AS category,
  (SELECT last_paid FROM items WHERE item_number = target.item_number) AS lastPaid,
  (SELECT max(sent_at) FILTER (WHERE status = 'shown') FROM alert_log
   WHERE item_number = target.item_number) AS lastAlertAt`;

export function selectItemLookup(
  sql: SqlExecutor,
  itemNumber: ItemNumber,
): Promise<ItemLookup | null> {
  return sql.selectOne(
    `SELECT ${LOOKUP_COLUMNS} FROM (SELECT ? AS item_number) AS target`,
    [itemNumber],
  );
}

/** Most recently saved first. A null `itemNumber` selects every saved product. */
export async function selectProductsWithLookups(
  sql: SqlExecutor,
  itemNumber: ItemNumber | null,
): Promise<{ product: SavedProduct; lookup: ItemLookup }[]> {
  const rows = await sql.selectAll<SavedProductRow & ItemLookup>(
    `SELECT ${COLUMNS}, ${LOOKUP_COLUMNS} FROM saved_products AS target
     WHERE ?1 IS NULL OR item_number = ?1
     ORDER BY created_at DESC, item_number`,
    [itemNumber],
  );
  return rows.map(({ knownName, category, lastPaid, lastAlertAt, ...row }) => ({
    product: convertRowToSavedProduct(row),
    lookup: { knownName, category, lastPaid, lastAlertAt },
  }));
}

/** Leaves products that are already saved unchanged. Returns the number added. */
export function insertSavedProducts(
  sql: SqlExecutor,
  products: SavedProduct[],
): Promise<number> {
  return mergeRows(sql, 'saved_products', products, {
    item_number: product => product.itemNumber,
    name: product => product.name,
    custom_name: product => product.customName,
    barcode_symbology: product => product.barcode?.symbology,
    barcode_value: product => product.barcode?.value,
    alerts_on: product => product.alertsOn,
    created_at: product => product.createdAt,
  });
}

/** Returns the deleted product, or null if it was not saved. */
export async function deleteSavedProduct(
  sql: SqlExecutor,
  itemNumber: ItemNumber,
): Promise<SavedProduct | null> {
  const row = await sql.selectOne<SavedProductRow>(
    `DELETE FROM saved_products WHERE item_number = ? RETURNING ${COLUMNS}`,
    [itemNumber],
  );
  return row && convertRowToSavedProduct(row);
}

export function updateCustomName(
  sql: SqlExecutor,
  itemNumber: ItemNumber,
  customName: string | null,
): Promise<void> {
  return sql.execute(
    'UPDATE saved_products SET custom_name = ? WHERE item_number = ?',
    [customName, itemNumber],
  );
}

export function updateBarcode(
  sql: SqlExecutor,
  itemNumber: ItemNumber,
  barcode: Barcode | null,
): Promise<void> {
  return sql.execute(
    `UPDATE saved_products SET barcode_symbology = ?, barcode_value = ?
     WHERE item_number = ?`,
    [barcode?.symbology ?? null, barcode?.value ?? null, itemNumber],
  );
}

export function updateAlertsOn(
  sql: SqlExecutor,
  itemNumber: ItemNumber,
  alertsOn: boolean,
): Promise<void> {
  return sql.execute(
    'UPDATE saved_products SET alerts_on = ? WHERE item_number = ?',
    [Number(alertsOn), itemNumber],
  );
}
