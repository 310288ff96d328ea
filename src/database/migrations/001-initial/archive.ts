import { archiveGuardSchema } from './archiveGuards';
import { archiveViewSchema } from './archiveViews';

// A receipt's lines and text are inserted first, and its `receipts` row seals
// them. Their foreign keys are therefore deferred.
const appendOnlyTables = [
  `CREATE TABLE receipts (
    id TEXT PRIMARY KEY,
    key TEXT NOT NULL UNIQUE,
    source TEXT NOT NULL,
    is_restored INTEGER NOT NULL,
    warehouse_id TEXT NOT NULL,
    warehouse_name TEXT NOT NULL,
    purchase_date TEXT NOT NULL,
    purchase_time TEXT,
    transaction_number TEXT,
    barcode TEXT,
    kind TEXT NOT NULL AS (iif(total < 0, 'return', 'sale')),
    subtotal INTEGER NOT NULL,
    tax INTEGER NOT NULL,
    total INTEGER NOT NULL,
    items_sold_count INTEGER,
    warnings_json TEXT NOT NULL,
    item_count INTEGER NOT NULL,
    coupon_total INTEGER NOT NULL,
    gallons REAL,
    is_price_adjustment INTEGER NOT NULL,
    has_hidden_quantities INTEGER NOT NULL,
    has_subtotal_mismatch INTEGER NOT NULL,
    imported_at INTEGER NOT NULL,
    hidden_from_totals INTEGER NOT NULL CHECK (hidden_from_totals IN (0, 1))
  ) STRICT, WITHOUT ROWID`,

  `CREATE INDEX receipts_by_date
   ON receipts (purchase_date, total, hidden_from_totals, tax, coupon_total,
     is_price_adjustment)`,

  'CREATE INDEX receipts_by_warehouse ON receipts (warehouse_id, purchase_date)',

  'CREATE INDEX receipts_by_barcode ON receipts (barcode) WHERE barcode IS NOT NULL',

  `CREATE TABLE line_items (
    receipt_id TEXT NOT NULL REFERENCES receipts DEFERRABLE INITIALLY DEFERRED,
    position INTEGER NOT NULL,
    purchase_date TEXT NOT NULL,
    kind TEXT NOT NULL,
    item_number TEXT NOT NULL,
    name TEXT NOT NULL,
    quantity REAL NOT NULL,
    unit_price INTEGER NOT NULL,
    line_total INTEGER NOT NULL,
    department INTEGER,
    rate_mills INTEGER,
    rate_unit TEXT,
    PRIMARY KEY (receipt_id, position)
  ) STRICT, WITHOUT ROWID`,

  // The last three columns let per-item spend be summed from the index alone.
  `CREATE INDEX line_items_by_item
   ON line_items (item_number, purchase_date, kind, line_total, department)`,

  `CREATE TABLE receipt_texts (
    receipt_id TEXT PRIMARY KEY REFERENCES receipts DEFERRABLE INITIALLY DEFERRED,
    text TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE receipt_facts (
    receipt_id TEXT NOT NULL REFERENCES receipts,
    field TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (receipt_id, field, value)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE item_facts (
    receipt_id TEXT NOT NULL REFERENCES receipts,
    position INTEGER NOT NULL,
    purchase_date TEXT NOT NULL,
    item_number TEXT NOT NULL,
    name TEXT NOT NULL,
    department INTEGER,
    unit_price INTEGER,
    rate_mills INTEGER,
    rate_unit TEXT,
    is_return INTEGER NOT NULL,
    PRIMARY KEY (receipt_id, position)
  ) STRICT, WITHOUT ROWID`,

  'CREATE INDEX item_facts_by_item ON item_facts (item_number, purchase_date)',
];

// Functions of the append-only tables, updated in each append transaction.
const derivedTables = [
  `CREATE TABLE warehouses (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    receipt_count INTEGER NOT NULL,
    last_purchase_date TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,

  // Fees, and products seen only on returns, have purchase_count 0, is_matchable 0
  // and null in the first_* and last_* columns.
  `CREATE TABLE items (
    item_number TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    department INTEGER,
    category TEXT NOT NULL,
    purchase_count INTEGER NOT NULL,
    first_purchase_date TEXT,
    last_purchase_date TEXT,
    last_purchase_time TEXT,
    last_receipt_id TEXT,
    last_paid INTEGER,
    is_returned INTEGER NOT NULL,
    is_matchable INTEGER NOT NULL,
    is_weighed INTEGER NOT NULL,
    is_fee INTEGER NOT NULL,
    former_categories_json TEXT
  ) STRICT, WITHOUT ROWID`,

  // The running state behind `items`. It is large and only appends read it.
  `CREATE TABLE item_aggregates (
    item_number TEXT PRIMARY KEY,
    aggregate_json TEXT NOT NULL
  ) STRICT`,
];

export const archiveSchema = [
  ...appendOnlyTables,
  ...derivedTables,
  ...archiveGuardSchema,
  ...archiveViewSchema,
];
