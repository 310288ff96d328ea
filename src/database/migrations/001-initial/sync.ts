export const syncSchema = [
  `CREATE TABLE sync_session (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    token_ref TEXT NOT NULL,
    last_sync_at INTEGER,
    checkpoint_date TEXT,
    state TEXT NOT NULL DEFAULT 'idle'
      CHECK (state IN ('idle', 'running', 'failed', 'done')),
    failure TEXT CHECK ((failure IS NOT NULL) = (state = 'failed')),
    fetched INTEGER NOT NULL DEFAULT 0,
    total INTEGER NOT NULL DEFAULT 0,
    added_count INTEGER NOT NULL DEFAULT 0,
    duplicate_count INTEGER NOT NULL DEFAULT 0,
    unreadable_receipts_json TEXT NOT NULL DEFAULT '[]'
  ) STRICT`,
];
