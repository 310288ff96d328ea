import { isSameReceipt, type ReceiptIdentity } from '../receipts/key';
import { resolveField, type ReceiptWithFacts } from './facts';

function resolveIdentity(receipt: ReceiptWithFacts): ReceiptIdentity {
  return {
    ...receipt,
    purchaseTime: resolveField(receipt, 'purchaseTime'),
    transactionNumber: resolveField(receipt, 'transactionNumber'),
  };
}

/** Finds duplicates among receipts in memory. Only receipts of one date and total are compared. */
export function createReceiptIndex<Entry extends ReceiptWithFacts>(
  entries: Entry[],
) {
  const buckets = new Map<string, Entry[]>();

  function getBucket({ purchaseDate, total }: ReceiptWithFacts): Entry[] {
    const bucketKey = `${purchaseDate}|${total}`;
    const bucket = buckets.get(bucketKey) ?? [];
    buckets.set(bucketKey, bucket);
    return bucket;
  }

  function addEntry(entry: Entry): void {
    getBucket(entry).push(entry);
  }

  /** Prefers an entry with a transaction number, the stronger evidence. */
  function findDuplicate(receipt: ReceiptWithFacts): Entry | undefined {
    const matches = getBucket(receipt).filter(entry =>
      isSameReceipt(resolveIdentity(entry), resolveIdentity(receipt)),
    );
    return (
      matches.find(entry => resolveField(entry, 'transactionNumber')) ??
      matches[0]
    );
  }

  entries.forEach(addEntry);
  return { addEntry, findDuplicate };
}
