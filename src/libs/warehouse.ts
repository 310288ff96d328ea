interface Warehouse {
  warehouseId: string;
  warehouseName: string;
}

const COMPASS_ABBREVIATION = /^[ns][ew]$/;

/** "MAPLE FALLS" → "Maple Falls" */
function convertToTitleCase(name: string): string {
  return name
    .toLowerCase()
    .replace(/[^\s/.-]+/g, word =>
      COMPASS_ABBREVIATION.test(word)
        ? word.toUpperCase()
        : word.charAt(0).toUpperCase() + word.slice(1),
    );
}

/** "Maple Falls #1902" */
export function formatWarehouse({
  warehouseId,
  warehouseName,
}: Warehouse): string {
  return `${convertToTitleCase(warehouseName) || 'Warehouse'} #${warehouseId}`;
}

/** "Maple Falls", or "Warehouse #1902" when the name is unknown. */
export function formatWarehouseName(warehouse: Warehouse): string {
  return (
    convertToTitleCase(warehouse.warehouseName) || formatWarehouse(warehouse)
  );
}
