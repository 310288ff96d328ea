const IMMUTABLE_RECEIPT_COLUMNS = `id, key, source, is_restored, warehouse_id,
  warehouse_name, purchase_date, purchase_time, transaction_number, barcode,
  subtotal, tax, total, items_sold_count, warnings_json, item_count,
  coupon_total, gallons, is_price_adjustment, has_hidden_quantities,
  has_subtotal_mismatch, imported_at`;

const IS_RECEIPT_SEALED =
  'EXISTS (SELECT 1 FROM receipts WHERE id = NEW.receipt_id)';

/**
 * REPLACE skips delete triggers unless `recursive_triggers` is on, so each table
 * also refuses every insert that could conflict with a stored row.
 */
function createGuards(
  table: string,
  refusedInsertCondition: string,
  updateEvent = 'UPDATE',
): string[] {
  const body = `BEGIN SELECT RAISE(ABORT, '${table} is append-only'); END`;
  return [
    `CREATE TRIGGER ${table}_refuse_update BEFORE ${updateEvent} ON ${table} ${body}`,
    `CREATE TRIGGER ${table}_refuse_delete BEFORE DELETE ON ${table} ${body}`,
    `CREATE TRIGGER ${table}_refuse_replace BEFORE INSERT ON ${table}
     WHEN ${refusedInsertCondition} ${body}`,
  ];
}

export const archiveGuardSchema = [
  ...createGuards(
    'receipts',
    `EXISTS (SELECT 1 FROM receipts WHERE id = NEW.id)
     OR EXISTS (SELECT 1 FROM receipts WHERE key = NEW.key)`,
    `UPDATE OF ${IMMUTABLE_RECEIPT_COLUMNS}`,
  ),
  ...createGuards('line_items', IS_RECEIPT_SEALED),
  ...createGuards(
    'receipt_texts',
    `${IS_RECEIPT_SEALED}
     OR EXISTS (SELECT 1 FROM receipt_texts WHERE rowid = NEW.rowid)`,
  ),
  ...createGuards(
    'receipt_facts',
    `EXISTS (SELECT 1 FROM receipt_facts
             WHERE (receipt_id, field, value) = (NEW.receipt_id, NEW.field, NEW.value))`,
  ),
  ...createGuards(
    'item_facts',
    `EXISTS (SELECT 1 FROM item_facts
             WHERE (receipt_id, position) = (NEW.receipt_id, NEW.position))`,
  ),
];
