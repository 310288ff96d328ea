import type { SqlExecutor } from '../types/sql';

/** Most recent first. */
export async function selectRecentSearches(
  sql: SqlExecutor,
): Promise<string[]> {
  const rows = await sql.selectAll<{ query: string }>(
    'SELECT query FROM recent_searches ORDER BY id DESC',
  );
  return rows.map(row => row.query);
}

/** Makes `query` the most recent search and keeps the newest `maxCount`. */
export async function upsertRecentSearch(
  transaction: SqlExecutor,
  query: string,
  maxCount: number,
): Promise<void> {
  await transaction.execute('REPLACE INTO recent_searches (query) VALUES (?)', [
    query,
  ]);
  await transaction.execute(
    `DELETE FROM recent_searches WHERE id NOT IN
       (SELECT id FROM recent_searches ORDER BY id DESC LIMIT ?)`,
    [maxCount],
  );
}

export function deleteRecentSearches(sql: SqlExecutor): Promise<void> {
  return sql.execute('DELETE FROM recent_searches');
}
