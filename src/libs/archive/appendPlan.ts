import type {
  AppendResult,
  ArchiveEntry,
  ArchiveRecord,
  DuplicateCheck,
  Facts,
} from '../../types/archive';
import type { ParsedReceipt } from '../../types/receipt';
import { createCollisionKey } from '../receipts/key';
import { hasHiddenQuantities } from '../receipts/quantities';
import {
  findNewItemFacts,
  findNewReceiptFacts,
  type ReceiptWithFacts,
} from './facts';
import { createReceiptIndex } from './receiptIndex';

export type NewRecord = ArchiveEntry & ArchiveRecord;

export interface FactBatch extends Facts {
  record: ArchiveRecord;
  /** The position of the first of `itemFacts` among the record's item facts. */
  firstPosition: number;
}

export interface AppendPlan {
  results: AppendResult[];
  newRecords: NewRecord[];
  factBatches: FactBatch[];
}

function prepareReceipt<Input extends ParsedReceipt>(
  receipt: Input,
): Input & ReceiptWithFacts {
  return {
    receiptFacts: [],
    itemFacts: [],
    ...receipt,
    hasHiddenQuantities: hasHiddenQuantities(receipt),
  };
}

/** Adds to `record` what `duplicate` knows beyond it, and returns the additions. */
function mergeFacts(
  record: ArchiveRecord,
  duplicate: ReceiptWithFacts,
): FactBatch {
  const receiptFacts = findNewReceiptFacts(record, duplicate);
  // Applied first: a hasHiddenQuantities fact withdraws the record's own prices.
  record.receiptFacts = [...record.receiptFacts, ...receiptFacts];
  const itemFacts = findNewItemFacts(record, duplicate);
  const firstPosition = record.itemFacts.length;
  record.itemFacts = [...record.itemFacts, ...itemFacts];
  return { record, receiptFacts, itemFacts, firstPosition };
}

/**
 * Decides what to insert for `entries`. `candidates` are the stored receipts
 * that share a date and total with an entry; new facts are added to them in place.
 */
export function planAppend(
  entries: ArchiveEntry[],
  candidates: ArchiveRecord[],
  createId: () => string,
): AppendPlan {
  const index = createReceiptIndex(candidates);
  const usedKeys = new Set(candidates.map(record => record.key));
  const newRecords: NewRecord[] = [];
  const factBatches: FactBatch[] = [];

  const results = entries.map(prepareReceipt).map((entry): AppendResult => {
    const stored = index.findDuplicate(entry);
    if (stored) {
      factBatches.push(mergeFacts(stored, entry));
      return { status: 'duplicate', receiptId: stored.id };
    }
    const key = usedKeys.has(entry.key) ? createCollisionKey(entry) : entry.key;
    const record = { ...entry, id: createId(), key };
    const { receiptFacts, itemFacts } = entry;
    usedKeys.add(key);
    index.addEntry(record);
    newRecords.push(record);
    factBatches.push({ record, receiptFacts, itemFacts, firstPosition: 0 });
    return { status: 'added', receiptId: record.id };
  });

  return {
    results,
    newRecords,
    factBatches: factBatches.filter(
      batch => batch.receiptFacts.length + batch.itemFacts.length > 0,
    ),
  };
}

export function countAdded(results: AppendResult[]): number {
  return results.filter(result => result.status === 'added').length;
}

type CheckedReceipt = ReceiptWithFacts & { check: DuplicateCheck };

/** Predicts the results of `planAppend`, also for receipts that lack a date or warehouse. */
export function checkDuplicates(
  receipts: (ParsedReceipt & Partial<Facts>)[],
  candidates: ArchiveRecord[],
): DuplicateCheck[] {
  const receiptIndex = createReceiptIndex<CheckedReceipt>(
    candidates.map(record => ({
      ...record,
      check: { status: 'stored', receiptId: record.id },
    })),
  );
  return receipts.map(prepareReceipt).map((receipt, index) => {
    const original = receiptIndex.findDuplicate(receipt);
    if (!original) {
      receiptIndex.addEntry({
        ...receipt,
        check: { status: 'repeated', index },
      });
      return { status: 'new' };
    }
    original.warehouseId ??= receipt.warehouseId;
    original.receiptFacts = [
      ...original.receiptFacts,
      ...findNewReceiptFacts(original, receipt),
    ];
    return original.check;
  });
}
