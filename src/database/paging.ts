import type { SqlExecutor } from '../types/sql';

/** About 100 KB of exported text, which the phone encodes on the JavaScript thread. */
const PAGE_SIZE = 25;

/** A keyset query: up to `limit` rows after `previous`, or from the start. */
type SelectPage<Row> = (
  sql: SqlExecutor,
  previous: Row | undefined,
  limit: number,
) => Promise<Row[]>;

/** Calls `handlePage` with each non-empty page. Other queries can run between pages. */
export async function forEachPage<Row>(
  sql: SqlExecutor,
  selectPage: SelectPage<Row>,
  handlePage: (rows: Row[], isFirstPage: boolean) => Promise<void>,
): Promise<void> {
  let rows = await selectPage(sql, undefined, PAGE_SIZE);
  let isFirstPage = true;
  while (rows.length > 0) {
    await handlePage(rows, isFirstPage);
    isFirstPage = false;
    rows = await selectPage(sql, rows[rows.length - 1], PAGE_SIZE);
  }
}
