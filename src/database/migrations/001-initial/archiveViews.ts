function createFactQuery(field: string): string {
  return `(SELECT value FROM receipt_facts
           WHERE receipt_id = receipts.id AND field = '${field}')`;
}

export const archiveViewSchema = [
  // The columns of `receipts`, with facts and the warehouse's display name applied.
  `CREATE VIEW resolved_receipts AS
   SELECT id, key, iif(is_restored, 'backup', source) AS source, warehouse_id,
     (SELECT name FROM warehouses WHERE warehouses.id = warehouse_id) AS warehouse_name,
     purchase_date,
     coalesce(purchase_time, ${createFactQuery(
       'purchaseTime',
     )}) AS purchase_time,
     coalesce(transaction_number,
       ${createFactQuery('transactionNumber')}) AS transaction_number,
     coalesce(barcode, ${createFactQuery('barcode')}) AS barcode,
     kind, subtotal, tax, total, items_sold_count, warnings_json, item_count,
     coupon_total, gallons, is_price_adjustment,
     has_hidden_quantities
       OR EXISTS ${createFactQuery(
         'hasHiddenQuantities',
       )} AS has_hidden_quantities,
     has_subtotal_mismatch, imported_at, hidden_from_totals
   FROM receipts`,

  // The columns of `line_items`, and the category. A line that states a department
  // which its item has since left keeps that department's category.
  `CREATE VIEW resolved_lines AS
   SELECT line_items.*, receipt_id || ':' || position AS id,
     coalesce(
       iif(items.former_categories_json IS NULL, NULL,
         items.former_categories_json ->> ('$.' || coalesce(
           line_items.department,
           (SELECT min(department) FROM item_facts
            WHERE receipt_id = line_items.receipt_id
              AND item_number = line_items.item_number)))),
       items.category,
       'other') AS category
   FROM line_items LEFT JOIN items USING (item_number)`,

  // Unit prices and rates from receipts with certain quantities, and from facts.
  // A fact that states a package's rate supersedes the same package without one.
  `CREATE VIEW shelf_prices AS
   SELECT * FROM (
     SELECT item_number, line_items.purchase_date, receipt_id, unit_price,
       rate_mills, rate_unit, line_total < 0 AS is_return
     FROM line_items JOIN resolved_receipts ON resolved_receipts.id = receipt_id
     WHERE line_items.kind = 'product' AND NOT has_hidden_quantities
     UNION ALL
     SELECT item_number, purchase_date, receipt_id, unit_price,
       rate_mills, rate_unit, is_return = 1
     FROM item_facts WHERE unit_price IS NOT NULL
   ) AS price
   WHERE rate_mills IS NOT NULL OR NOT EXISTS (
     SELECT 1 FROM item_facts AS fact
     WHERE fact.receipt_id = price.receipt_id
       AND fact.item_number = price.item_number
       AND fact.unit_price = price.unit_price
       AND fact.rate_mills IS NOT NULL)`,
];
