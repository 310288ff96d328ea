export const searchSchema = [
  // A repeated query replaces its row, so `id` orders by last use.
  `CREATE TABLE recent_searches (
    id INTEGER PRIMARY KEY,
    query TEXT NOT NULL UNIQUE COLLATE NOCASE
  ) STRICT`,
];
