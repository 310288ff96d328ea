import type { ArchiveRecord, WarehouseSummary } from '../../types/archive';
import type { AppendPlan } from './appendPlan';
import { isBetterName, resolveWarehouseName } from './facts';

/** The warehouses that `plan` touches, as they are after it. */
export function updateWarehouses(
  stored: WarehouseSummary[],
  { newRecords, factBatches }: AppendPlan,
): WarehouseSummary[] {
  const updated = new Map<string, WarehouseSummary>();

  function addRecord(record: ArchiveRecord, addedCount: number) {
    const { warehouseId, purchaseDate } = record;
    const name = resolveWarehouseName(record);
    const {
      warehouseName = name,
      receiptCount = 0,
      lastPurchaseDate = purchaseDate,
    } = updated.get(warehouseId) ??
    stored.find(warehouse => warehouse.warehouseId === warehouseId) ??
    {};
    updated.set(warehouseId, {
      warehouseId,
      warehouseName: isBetterName(name, warehouseName) ? name : warehouseName,
      receiptCount: receiptCount + addedCount,
      lastPurchaseDate:
        purchaseDate > lastPurchaseDate ? purchaseDate : lastPurchaseDate,
    });
  }

  newRecords.forEach(record => addRecord(record, 1));
  factBatches.forEach(({ record }) => addRecord(record, 0));
  return [...updated.values()];
}
