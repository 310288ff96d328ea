import type { ZodType } from 'zod';

/** Parses each of `rows`, and leaves out those that fail `schema`. */
export function parseValidRows<Row>(
  rows: unknown[],
  schema: ZodType<Row>,
): Row[] {
  return rows.flatMap(row => {
    const result = schema.safeParse(row);
    return result.success ? [result.data] : [];
  });
}
