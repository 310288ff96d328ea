import type { FactBatch, NewRecord } from '../../libs/archive/appendPlan';
import { getReceiptFigures } from '../../libs/receipts/figures';
import type { SqlExecutor } from '../../types/sql';
import { insertRows } from '../bulkInsert';

function insertLines(transaction: SqlExecutor, records: NewRecord[]) {
  const rows = records.flatMap(record =>
    record.lines.map((line, position) => ({ record, line, position })),
  );
  return insertRows(transaction, 'line_items', rows, {
    receipt_id: row => row.record.id,
    position: row => row.position,
    purchase_date: row => row.record.purchaseDate,
    kind: row => row.line.kind,
    item_number: row => row.line.itemNumber,
    name: row => row.line.name,
    quantity: row => row.line.quantity,
    unit_price: row => row.line.unitPrice,
    line_total: row => row.line.lineTotal,
    department: row => row.line.department,
    rate_mills: row => row.line.rate?.mills,
    rate_unit: row => row.line.rate?.unit,
  });
}

/** The `receipts` row goes last: once it exists, the schema refuses further lines. */
export async function insertRecords(
  transaction: SqlExecutor,
  records: NewRecord[],
  isRestored: boolean,
): Promise<void> {
  await insertLines(transaction, records);
  await insertRows(transaction, 'receipt_texts', records, {
    receipt_id: row => row.id,
    text: row => row.sourceText,
  });
  const rows = records.map(record => ({
    ...record,
    ...getReceiptFigures(record),
  }));
  await insertRows(transaction, 'receipts', rows, {
    id: row => row.id,
    key: row => row.key,
    source: row => row.source,
    is_restored: () => isRestored,
    warehouse_id: row => row.warehouseId,
    warehouse_name: row => row.warehouseName,
    purchase_date: row => row.purchaseDate,
    purchase_time: row => row.purchaseTime,
    transaction_number: row => row.transactionNumber,
    barcode: row => row.barcode,
    subtotal: row => row.subtotal,
    tax: row => row.tax,
    total: row => row.total,
    items_sold_count: row => row.itemsSoldCount,
    warnings_json: row => row.warnings,
    item_count: row => row.itemCount,
    coupon_total: row => row.couponTotal,
    gallons: row => row.gallons,
    is_price_adjustment: row => row.isPriceAdjustment,
    has_hidden_quantities: row => row.hasHiddenQuantities,
    has_subtotal_mismatch: row =>
      row.warnings.some(warning => warning.type === 'subtotalMismatch'),
    imported_at: row => row.importedAt,
    hidden_from_totals: row => row.hiddenFromTotals,
  });
}

export async function insertFacts(
  transaction: SqlExecutor,
  batches: FactBatch[],
): Promise<void> {
  const receiptRows = batches.flatMap(({ record, receiptFacts }) =>
    receiptFacts.map(fact => ({ record, fact })),
  );
  await insertRows(transaction, 'receipt_facts', receiptRows, {
    receipt_id: row => row.record.id,
    field: row => row.fact.field,
    value: row => row.fact.value,
  });

  const itemRows = batches.flatMap(({ record, itemFacts, firstPosition }) =>
    itemFacts.map((fact, index) => ({
      record,
      fact,
      position: firstPosition + index,
    })),
  );
  await insertRows(transaction, 'item_facts', itemRows, {
    receipt_id: row => row.record.id,
    position: row => row.position,
    purchase_date: row => row.record.purchaseDate,
    item_number: row => row.fact.itemNumber,
    name: row => row.fact.name,
    department: row => row.fact.department,
    unit_price: row => row.fact.unitPrice,
    rate_mills: row => row.fact.rate?.mills,
    rate_unit: row => row.fact.rate?.unit,
    is_return: row => row.fact.isReturn,
  });
}
