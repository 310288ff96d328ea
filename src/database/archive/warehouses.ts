import type { WarehouseSummary } from '../../types/archive';
import type { SqlExecutor } from '../../types/sql';
import { insertRows } from '../bulkInsert';

/** The most recently visited warehouse comes first. */
export function selectWarehouses(
  sql: SqlExecutor,
): Promise<WarehouseSummary[]> {
  return sql.selectAll(
    `SELECT id AS warehouseId, name AS warehouseName, receipt_count AS receiptCount,
       last_purchase_date AS lastPurchaseDate
     FROM warehouses ORDER BY last_purchase_date DESC, CAST(id AS INTEGER)`,
  );
}

export async function upsertWarehouses(
  transaction: SqlExecutor,
  warehouses: WarehouseSummary[],
): Promise<void> {
  await insertRows(
    transaction,
    'warehouses',
    warehouses,
    {
      id: row => row.warehouseId,
      name: row => row.warehouseName,
      receipt_count: row => row.receiptCount,
      last_purchase_date: row => row.lastPurchaseDate,
    },
    `ON CONFLICT (id) DO UPDATE SET name = excluded.name,
       receipt_count = excluded.receipt_count,
       last_purchase_date = excluded.last_purchase_date`,
  );
}
