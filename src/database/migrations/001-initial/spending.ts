const INVALIDATE_RECEIPT_MONTH = `BEGIN
  DELETE FROM month_category_cache WHERE month = substr(NEW.purchase_date, 1, 7);
END`;

export const spendingSchema = [
  // Filled on read. A month has either all of its rows or none.
  `CREATE TABLE month_category_cache (
    month TEXT NOT NULL,
    category TEXT NOT NULL,
    total INTEGER NOT NULL,
    PRIMARY KEY (month, category)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TRIGGER invalidate_spending_on_append
   AFTER INSERT ON receipts ${INVALIDATE_RECEIPT_MONTH}`,

  `CREATE TRIGGER invalidate_spending_on_hide
   AFTER UPDATE OF hidden_from_totals ON receipts ${INVALIDATE_RECEIPT_MONTH}`,

  `CREATE TRIGGER invalidate_spending_on_fact
   AFTER INSERT ON item_facts ${INVALIDATE_RECEIPT_MONTH}`,

  `CREATE TRIGGER invalidate_spending_on_category_change
   AFTER UPDATE ON items
   WHEN NEW.category IS NOT OLD.category
     OR NEW.former_categories_json IS NOT OLD.former_categories_json
   BEGIN DELETE FROM month_category_cache; END`,

  // A price adjustment can be stored before the purchase that gives it a category.
  `CREATE TRIGGER invalidate_spending_on_new_item
   AFTER INSERT ON items
   WHEN EXISTS (SELECT 1 FROM month_category_cache)
   BEGIN
     DELETE FROM month_category_cache WHERE month IN (
       SELECT substr(purchase_date, 1, 7) FROM line_items
       WHERE item_number = NEW.item_number);
   END`,
];
