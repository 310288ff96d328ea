import { chunk, sumBy, uniqBy } from 'es-toolkit';
import { insertFacts, insertRecords } from '../database/archive/append';
import { updateItems } from '../database/archive/items';
import {
  selectAllReceipts,
  selectReceipt,
  selectReceiptText,
  selectStoredBarcodes,
  selectWarehouseReceipts,
  updateHiddenFromTotals,
} from '../database/archive/receipts';
import { selectDuplicateCandidates } from '../database/archive/records';
import {
  selectWarehouses,
  upsertWarehouses,
} from '../database/archive/warehouses';
import {
  checkDuplicates,
  planAppend,
  type AppendPlan,
} from '../libs/archive/appendPlan';
import { updateWarehouses } from '../libs/archive/warehouses';
import { createReceiptKey } from '../libs/receipts/key';
import { yieldToEventLoop } from '../libs/scheduling';
import { normalizeNumber } from '../libs/text';
import type {
  AppendOptions,
  AppendResult,
  ArchiveEntry,
  ArchiveRecord,
  DuplicateCheck,
  ReceiptGroup,
  ReceiptGroupPage,
  WarehouseSummary,
} from '../types/archive';
import type { Clock, IdGenerator } from '../types/device/system';
import type { EventBus } from '../types/events';
import {
  newReceiptSchema,
  type NewReceipt,
  type ParsedReceipt,
  type Receipt,
} from '../types/receipt';
import type { Database, SqlExecutor } from '../types/sql';
import type { EntitlementService } from './entitlement.service';
import type { UsageService } from './usage.service';

const RECEIPTS_PER_TRANSACTION = 250;

interface Dependencies {
  clock: Clock;
  database: Database;
  entitlement: EntitlementService;
  events: EventBus;
  ids: IdGenerator;
  usage: UsageService;
}

export type ArchiveService = ReturnType<typeof createArchiveService>;

export function createArchiveService({
  clock,
  database,
  entitlement,
  events,
  ids,
  usage,
}: Dependencies) {
  /** Validates `receipt`: an invalid one could never be removed, and would invalidate every backup. */
  function createEntry(receipt: NewReceipt): ArchiveEntry {
    return {
      ...newReceiptSchema.parse(receipt),
      warehouseId: normalizeNumber(receipt.warehouseId),
      key: createReceiptKey(receipt),
      hiddenFromTotals: false,
      importedAt: clock.getTime(),
      receiptFacts: [],
      itemFacts: [],
    };
  }

  async function writeEntries(
    transaction: SqlExecutor,
    entries: ArchiveEntry[],
    isRestored: boolean,
  ): Promise<AppendPlan> {
    const candidates = await selectDuplicateCandidates(transaction, entries);
    const plan = planAppend(entries, candidates, () => ids.createUuid());
    await insertRecords(transaction, plan.newRecords, isRestored);
    await insertFacts(transaction, plan.factBatches);
    await updateItems(transaction, plan);
    const warehouses = await selectWarehouses(transaction);
    await upsertWarehouses(transaction, updateWarehouses(warehouses, plan));
    if (plan.newRecords.length > 0) {
      await entitlement.startPreviewOnce(transaction);
    }
    return plan;
  }

  async function appendInChunks<Input>(
    inputs: Input[],
    writeChunk: (
      transaction: SqlExecutor,
      inputChunk: Input[],
    ) => Promise<AppendPlan>,
    { onProgress, signal }: AppendOptions,
  ): Promise<AppendResult[]> {
    const results: AppendResult[] = [];
    let addedCount = 0;
    let hasNewFacts = false;
    try {
      for (const inputChunk of chunk(inputs, RECEIPTS_PER_TRANSACTION)) {
        if (results.length > 0) {
          await yieldToEventLoop();
        }
        if (signal?.aborted) {
          break;
        }
        const plan = await database.runTransaction(transaction =>
          writeChunk(transaction, inputChunk),
        );
        results.push(...plan.results);
        addedCount += plan.newRecords.length;
        hasNewFacts ||= plan.factBatches.length > 0;
        onProgress?.({ completed: results.length, total: inputs.length });
      }
    } finally {
      if (addedCount > 0) {
        await usage.incrementCounter('receiptsAdded', addedCount);
      }
      if (addedCount > 0 || hasNewFacts) {
        events.publish('archive');
      }
    }
    return results;
  }

  /**
   * Returns one result per processed receipt, in order: fewer than `receipts`
   * after an abort. Pass duplicates too, since they can add facts. If a
   * transaction fails, the call rejects and earlier transactions stay committed.
   */
  function appendReceipts(
    receipts: NewReceipt[],
    options: AppendOptions = {},
  ): Promise<AppendResult[]> {
    return appendInChunks(
      receipts,
      (transaction, receiptChunk) =>
        writeEntries(transaction, receiptChunk.map(createEntry), false),
      options,
    );
  }

  /** Like `appendReceipts`, for the validated entries of a backup. */
  function restoreEntries(
    entries: ArchiveEntry[],
    options: AppendOptions,
  ): Promise<AppendResult[]> {
    return appendInChunks(
      entries,
      (transaction, entryChunk) => writeEntries(transaction, entryChunk, true),
      options,
    );
  }

  /** Returns one check per receipt, in order. Writes nothing. */
  async function findDuplicates(
    receipts: ParsedReceipt[],
  ): Promise<DuplicateCheck[]> {
    const candidates: ArchiveRecord[] = [];
    for (const receiptChunk of chunk(receipts, RECEIPTS_PER_TRANSACTION)) {
      candidates.push(
        ...(await selectDuplicateCandidates(database, receiptChunk)),
      );
    }
    return checkDuplicates(
      receipts,
      uniqBy(candidates, record => record.id),
    );
  }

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
    appendReceipts,
    restoreEntries,
    findDuplicates,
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
