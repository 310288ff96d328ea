export const appStateSchema = [
  `CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE usage_counters (
    name TEXT PRIMARY KEY,
    count INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE plus_preview (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    started_at INTEGER NOT NULL,
    ends_at INTEGER NOT NULL,
    has_ended INTEGER NOT NULL DEFAULT 0
  ) STRICT`,

  `CREATE TABLE store_subscription (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    status TEXT NOT NULL CHECK (status IN ('none', 'active', 'expired')),
    expires_at INTEGER,
    will_renew INTEGER NOT NULL
  ) STRICT`,
];
