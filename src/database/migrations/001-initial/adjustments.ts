export const adjustmentsSchema = [
  // No foreign key: a backup can restore a mark before its receipt.
  `CREATE TABLE adjustment_marks (
    item_number TEXT NOT NULL,
    receipt_key TEXT NOT NULL,
    purchase_index INTEGER NOT NULL,
    offer_id TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('received', 'dismissed')),
    price INTEGER,
    units REAL NOT NULL,
    PRIMARY KEY (item_number, receipt_key, purchase_index, offer_id)
  ) STRICT, WITHOUT ROWID`,

  `CREATE INDEX repeat_items_by_rank
   ON items (purchase_count DESC, last_purchase_date DESC)
   WHERE is_matchable AND purchase_count >= 2`,
];
