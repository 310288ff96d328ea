import type { SqlExecutor } from '../../types/sql';

/** Maps each column name to its value. Booleans are stored as 0 or 1, objects as JSON text. */
export type ColumnMap<Row> = Record<string, (row: Row) => unknown>;

/** Inserts all `rows` with one statement. */
export async function insertRows<Row>(
  sql: SqlExecutor,
  table: string,
  rows: Row[],
  columns: ColumnMap<Row>,
  conflictClause = '',
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const getters = Object.values(columns);
  const names = Object.keys(columns).join(', ');
  const values = getters
    .map((_, index) => `value ->> '$[${index}]'`)
    .join(', ');
  // jsonb_each parses each row once instead of once per column.
  // SQLite's grammar needs a WHERE clause between SELECT and ON CONFLICT.
  await sql.execute(
    `INSERT INTO ${table} (${names})
     SELECT ${values} FROM jsonb_each(?) WHERE true ${conflictClause}`,
    [JSON.stringify(rows.map(row => getters.map(getValue => getValue(row))))],
  );
}
