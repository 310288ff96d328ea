export const savedSchema = [
  `CREATE TABLE saved_products (
    item_number TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    custom_name TEXT,
    barcode_symbology TEXT,
    barcode_value TEXT,
    alerts_on INTEGER NOT NULL CHECK (alerts_on IN (0, 1)),
    created_at INTEGER NOT NULL,
    CHECK ((barcode_symbology IS NULL) = (barcode_value IS NULL))
  ) STRICT, WITHOUT ROWID`,

  // No foreign keys: an entry must outlive both its product and its offer.
  `CREATE TABLE alert_log (
    item_number TEXT NOT NULL,
    offer_id TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pending', 'scheduled', 'shown')),
    sent_at INTEGER NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (item_number, offer_id)
  ) STRICT, WITHOUT ROWID`,

  'CREATE INDEX alert_log_by_status ON alert_log (status, sent_at)',
];
