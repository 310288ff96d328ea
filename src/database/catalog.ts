import type { CatalogAttempt, CatalogSummary } from '../types/catalog';
import type { LocalDate } from '../types/primitives';
import type { SqlExecutor } from '../types/sql';

/** Null until a catalog has been stored. */
export function selectCatalogSummary(
  sql: SqlExecutor,
  today: LocalDate,
): Promise<CatalogSummary | null> {
  return sql.selectOne(
    `SELECT fetched_at AS fetchedAt,
       (SELECT count(*) FROM offers WHERE ? BETWEEN valid_from AND valid_to)
         AS validOfferCount
     FROM catalog_fetch`,
    [today],
  );
}

export function selectCatalogAttempt(
  sql: SqlExecutor,
): Promise<CatalogAttempt | null> {
  return sql.selectOne(
    'SELECT url, attempted_at AS attemptedAt, failure FROM catalog_attempt',
  );
}

export function upsertCatalogAttempt(
  sql: SqlExecutor,
  { url, attemptedAt, failure }: CatalogAttempt,
): Promise<void> {
  return sql.execute(
    `REPLACE INTO catalog_attempt (id, url, attempted_at, failure)
     VALUES (1, ?, ?, ?)`,
    [url, attemptedAt, failure],
  );
}
