import type { RetailerCoupon, RetailerHeader, RetailerItem } from './schema';

type Fields = Record<string, string | number | null>;

/** A heading row and one row per record, without the columns that are all null. */
function formatTable(records: Fields[]): string[] {
  const columns = Object.keys(records[0] ?? {}).filter(column =>
    records.some(record => record[column] !== null),
  );
  const rows = records.map(record => columns.map(column => record[column]));
  return rows.length > 0
    ? ['', ...[columns, ...rows].map(cells => cells.join(' | '))]
    : [];
}

/** The validated fields as text, at a quarter of the size of their JSON. */
export function buildSourceText(
  header: RetailerHeader,
  items: RetailerItem[],
  coupons: RetailerCoupon[],
): string {
  const headerRows = Object.entries(header)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}: ${value}`);
  return [...headerRows, ...formatTable(items), ...formatTable(coupons)].join(
    '\n',
  );
}
