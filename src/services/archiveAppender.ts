import { chunk, uniqBy } from 'es-toolkit';
import { selectDuplicateCandidates } from '../database/archive/records';
import { createArchiveWriter } from '../database/archive/writer';
import { checkDuplicates, countAdded } from '../libs/archive/appendPlan';
import { preloadGlossary } from '../libs/glossary';
import { createReceiptKey } from '../libs/receipts/key';
import { yieldToEventLoop } from '../libs/scheduling';
import { normalizeNumber } from '../libs/text';
import type {
  AppendOptions,
  AppendResult,
  ArchiveEntry,
  ArchiveRecord,
  DuplicateCheck,
} from '../types/archive';
import type { Clock, IdGenerator } from '../types/device/system';
import type { EventBus } from '../types/events';
import {
  newReceiptSchema,
  type NewReceipt,
  type ParsedReceipt,
} from '../types/receipt';
import type { Database, SqlExecutor } from '../types/sql';
import type { EntitlementService } from './entitlement.service';
import type { UsageService } from './usage.service';

/** Progress is reported, and an abort is honored, once per batch. */
const RECEIPTS_PER_BATCH = 200;
/** Each transaction rewrites the rows of its items, so small ones are costly. */
const BATCHES_PER_TRANSACTION = 10;

interface EntrySource<Input> {
  isRestored: boolean;
  getEntry(input: Input): ArchiveEntry;
}

export interface ArchiveDependencies {
  clock: Clock;
  database: Database;
  entitlement: EntitlementService;
  events: EventBus;
  ids: IdGenerator;
  usage: UsageService;
}

/** The write side of the archive service. */
export function createArchiveAppender({
  clock,
  database,
  entitlement,
  events,
  ids,
  usage,
}: ArchiveDependencies) {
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

  async function appendEntries<Input>(
    inputs: Input[],
    source: EntrySource<Input>,
    { onProgress, signal }: AppendOptions,
  ): Promise<AppendResult[]> {
    let completed = 0;

    async function writeBatches(transaction: SqlExecutor, batches: Input[][]) {
      const writer = createArchiveWriter(transaction, ids, source.isRestored);
      const results: AppendResult[] = [];
      for (const batch of batches) {
        if (completed > 0) {
          await yieldToEventLoop();
        }
        if (signal?.aborted) {
          break;
        }
        results.push(...(await writer.addEntries(batch.map(source.getEntry))));
        completed += batch.length;
        onProgress?.({ completed, total: inputs.length });
      }
      await writer.finishWriting();
      if (countAdded(results) > 0) {
        await entitlement.startPreviewOnce(transaction);
      }
      return results;
    }

    // Categorizing the first item would otherwise compile it in one long task.
    await preloadGlossary();
    const committed: AppendResult[] = [];
    const allBatches = chunk(inputs, RECEIPTS_PER_BATCH);
    try {
      for (const batches of chunk(allBatches, BATCHES_PER_TRANSACTION)) {
        const results = await database.runTransaction(transaction =>
          writeBatches(transaction, batches),
        );
        committed.push(...results);
      }
    } finally {
      if (committed.length > 0) {
        await usage.incrementCounter('receiptsAdded', countAdded(committed));
        events.publish('archive');
      }
    }
    return committed;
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
    return appendEntries(
      receipts,
      { isRestored: false, getEntry: createEntry },
      options,
    );
  }

  /** Like `appendReceipts`, for the validated entries of a backup. */
  function restoreEntries(
    entries: ArchiveEntry[],
    options: AppendOptions,
  ): Promise<AppendResult[]> {
    return appendEntries(
      entries,
      { isRestored: true, getEntry: entry => entry },
      options,
    );
  }

  /** Returns one check per receipt, in order. Writes nothing. */
  async function findDuplicates(
    receipts: ParsedReceipt[],
  ): Promise<DuplicateCheck[]> {
    const candidates: ArchiveRecord[] = [];
    for (const receiptChunk of chunk(receipts, RECEIPTS_PER_BATCH)) {
      candidates.push(
        ...(await selectDuplicateCandidates(database, receiptChunk)),
      );
    }
    return checkDuplicates(
      receipts,
      uniqBy(candidates, record => record.id),
    );
  }

  return { appendReceipts, restoreEntries, findDuplicates };
}
