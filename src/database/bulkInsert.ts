import type { SqlExecutor } from '../types/sql';

/** Maps each column name to its value. Booleans are stored as 0 or 1, objects as JSON text. */
export type ColumnMap<Row> = Record<
  string,
  (row: Row, index: number) => unknown
>;

/** Inserts all `rows` with one statement. `clauses` may be ON CONFLICT and RETURNING. */
export async function insertRows<Row>(
  sql: SqlExecutor,
  table: string,
  rows: Row[],
  columns: ColumnMap<Row>,
  clauses = '',
): Promise<unknown[]> {
  if (rows.length === 0) {
    return [];
  }
  const getters = Object.values(columns);
  const cells = rows.map((row, index) =>
    getters.map(getValue => getValue(row, index)),
  );
  const names = Object.keys(columns).join(', ');
  const values = getters
    .map((_, index) => `value ->> '$[${index}]'`)
    .join(', ');
  // jsonb_each parses each row once instead of once per column.
  // SQLite's grammar needs a WHERE clause between SELECT and ON CONFLICT.
  return sql.selectAll(
    `INSERT INTO ${table} (${names})
     SELECT ${values} FROM jsonb_each(?) WHERE true ${clauses}`,
    [JSON.stringify(cells)],
  );
}

/** `insertRows` where stored rows win by default. Returns the number of rows written. */
export async function mergeRows<Row>(
  sql: SqlExecutor,
  table: string,
  rows: Row[],
  columns: ColumnMap<Row>,
  conflictAction = 'DO NOTHING',
): Promise<number> {
  const clauses = `ON CONFLICT ${conflictAction} RETURNING 1`;
  return (await insertRows(sql, table, rows, columns, clauses)).length;
}
