import { sumBy } from 'es-toolkit';
import {
  selectAllReceipts,
  selectReceipt,
  selectReceiptText,
  selectStoredBarcodes,
  selectWarehouseReceipts,
  updateHiddenFromTotals,
} from '../database/archive/receipts';
import { selectWarehouses } from '../database/archive/warehouses';
import type {
  ReceiptGroup,
  ReceiptGroupPage,
  WarehouseSummary,
} from '../types/archive';
import type { Receipt } from '../types/receipt';
import {
  createArchiveAppender,
  type ArchiveDependencies,
} from './archiveAppender';

export type ArchiveService = ReturnType<typeof createArchiveService>;

export function createArchiveService(dependencies: ArchiveDependencies) {
  const { database, events } = dependencies;

  /** The subset of `barcodes` that belong to stored receipts. */
  async function findStoredBarcodes(barcodes: string[]): Promise<Set<string>> {
    return new Set(await selectStoredBarcodes(database, barcodes));
  }

  function getReceipt(receiptId: string): Promise<Receipt | null> {
    return selectReceipt(database, receiptId);
  }

  function getReceiptText(receiptId: string): Promise<string | null> {
    return selectReceiptText(database, receiptId);
  }

  /** Every receipt with its lines, newest first. Too large for a screen. */
  function listReceipts(): Promise<Receipt[]> {
    return selectAllReceipts(database);
  }

  function listWarehouses(): Promise<WarehouseSummary[]> {
    return selectWarehouses(database);
  }

  /** The receipt list by warehouse, cut off after `limit` receipts. */
  async function listReceiptGroups(
    foldedWarehouseIds: string[],
    limit: number,
  ): Promise<ReceiptGroupPage> {
    const groups: ReceiptGroup[] = [];
    let remainingCount = limit;
    for (const warehouse of await listWarehouses()) {
      const { warehouseId, receiptCount } = warehouse;
      const isFolded = foldedWarehouseIds.includes(warehouseId);
      const receipts = isFolded
        ? []
        : await selectWarehouseReceipts(database, warehouseId, remainingCount);
      groups.push({ ...warehouse, isFolded, receipts });
      if (!isFolded && receiptCount > remainingCount) {
        return { groups, hasMore: true };
      }
      remainingCount -= receipts.length;
    }
    return { groups, hasMore: false };
  }

  async function countReceipts(): Promise<number> {
    return sumBy(await listWarehouses(), warehouse => warehouse.receiptCount);
  }

  async function setHiddenFromTotals(
    receiptId: string,
    isHidden: boolean,
  ): Promise<void> {
    await updateHiddenFromTotals(database, receiptId, isHidden);
    events.publish('archive');
  }

  return {
    ...createArchiveAppender(dependencies),
    findStoredBarcodes,
    getReceipt,
    getReceiptText,
    listReceipts,
    listWarehouses,
    listReceiptGroups,
    countReceipts,
    setHiddenFromTotals,
  };
}
