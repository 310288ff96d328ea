export const catalogSchema = [
  // A cache: each successful refresh replaces every row.
  `CREATE TABLE offers (
    catalog_index INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    item_number TEXT,
    name TEXT NOT NULL,
    channels_json TEXT NOT NULL,
    offer_price INTEGER,
    discount INTEGER,
    deal_text TEXT,
    unit_limit INTEGER,
    valid_from TEXT NOT NULL,
    valid_to TEXT NOT NULL,
    region TEXT
  ) STRICT`,

  'CREATE INDEX offers_by_item ON offers (item_number)',

  // Outlives the offers, so that search keeps finding a purchase by its full name.
  `CREATE TABLE offer_names (
    id INTEGER PRIMARY KEY,
    item_number TEXT NOT NULL,
    name TEXT NOT NULL,
    UNIQUE (item_number, name)
  ) STRICT`,

  `CREATE TABLE catalog_fetch (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    fetched_at INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE catalog_attempt (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    url TEXT NOT NULL,
    attempted_at INTEGER NOT NULL,
    failure TEXT
  ) STRICT`,
];
