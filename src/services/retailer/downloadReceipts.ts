import { orderBy, uniqBy } from 'es-toolkit';
import { getCheckpointDate } from '../../libs/sync/checkpoint';
import {
  hasFailure,
  isUnusableResponse,
  SyncError,
} from '../../libs/sync/failures';
import {
  parseDetail,
  parseListEntry,
  type ListEntry,
} from '../../libs/sync/listings';
import type { LocalDate } from '../../types/primitives';
import type { ReceiptListing, SyncProgress } from '../../types/sync';
import type { ArchiveService } from '../archive.service';
import type { ReceiptsClient } from './receiptsClient';

interface Options {
  archive: ArchiveService;
  client: ReceiptsClient;
  startDate: LocalDate;
  endDate: LocalDate;
  /** The unreadable receipts of the previous run. */
  previouslyUnreadable: ReceiptListing[];
  onProgress(progress: SyncProgress): void;
}

type Outcome = 'added' | 'duplicate' | 'unreadable' | 'unavailable';

/** One unavailable receipt is skipped; this many in a row indicate an outage. */
const OUTAGE_THRESHOLD = 2;

/** Looks up by barcode first, then by key for receipts stored without a barcode. */
async function findMissingListings(
  archive: ArchiveService,
  entries: ListEntry[],
): Promise<ReceiptListing[]> {
  const storedBarcodes = await archive.findStoredBarcodes(
    entries.flatMap(({ listing }) => listing.barcode ?? []),
  );
  const candidates = entries.filter(
    ({ listing }) => !storedBarcodes.has(listing.barcode ?? ''),
  );
  const headers = candidates.flatMap(({ header }) => header ?? []);
  const checks = await archive.findDuplicates(headers);
  const storedHeaders = new Set(
    headers.filter((_, index) => checks[index]?.status === 'stored'),
  );
  return candidates
    .filter(({ header }) => !header || !storedHeaders.has(header))
    .map(({ listing }) => listing);
}

/** Rejects on a failure that would also affect every other receipt. */
async function downloadReceipt(
  { archive, client }: Options,
  listing: ReceiptListing,
): Promise<Outcome> {
  if (listing.barcode === null) {
    return 'unreadable';
  }
  try {
    const json = await client.fetchReceipt(listing.barcode, listing.isFuel);
    const receipt = parseDetail(json, listing);
    const [result] = receipt ? await archive.appendReceipts([receipt]) : [];
    return result?.status ?? 'unreadable';
  } catch (error) {
    if (isUnusableResponse(error)) {
      return 'unreadable';
    }
    if (hasFailure(error, 'unavailable')) {
      return 'unavailable';
    }
    throw error;
  }
}

function countOutcome(
  progress: SyncProgress,
  listing: ReceiptListing,
  outcome: Outcome,
): SyncProgress {
  const next = { ...progress, fetched: progress.fetched + 1 };
  if (outcome === 'added') {
    next.addedCount += 1;
  } else if (outcome === 'duplicate') {
    next.duplicateCount += 1;
  } else {
    next.unreadableReceipts = [...progress.unreadableReceipts, listing];
  }
  return next;
}

async function downloadListings(
  options: Options,
  listings: ReceiptListing[],
  duplicateCount: number,
): Promise<SyncProgress> {
  // Receipts that always fail must not look like an outage on every run.
  const failingBarcodes = new Set(
    options.previouslyUnreadable.map(listing => listing.barcode),
  );
  let unavailableCount = 0;
  let progress: SyncProgress = {
    fetched: 0,
    total: listings.length,
    addedCount: 0,
    duplicateCount,
    unreadableReceipts: [],
  };
  options.onProgress(progress);

  for (const listing of listings) {
    const outcome = await downloadReceipt(options, listing);
    progress = countOutcome(progress, listing, outcome);
    options.onProgress(progress);
    if (outcome !== 'unavailable') {
      unavailableCount = 0;
    } else if (!failingBarcodes.has(listing.barcode)) {
      unavailableCount += 1;
    }
    if (unavailableCount === OUTAGE_THRESHOLD) {
      throw new SyncError('unavailable');
    }
  }
  return progress;
}

/**
 * Appends the listed receipts that the archive lacks, newest first, and returns
 * the new checkpoint date. Rejects when the run fails or is cancelled.
 */
export async function downloadReceipts(
  options: Options,
): Promise<LocalDate | null> {
  const { archive, client, startDate, endDate } = options;
  const entries = uniqBy(
    (await client.listReceipts(startDate, endDate)).map(parseListEntry),
    entry => entry.listing.barcode ?? entry,
  );
  const missingListings = await findMissingListings(archive, entries);
  const { unreadableReceipts } = await downloadListings(
    options,
    orderBy(missingListings, [listing => listing.purchaseDate ?? ''], ['desc']),
    entries.length - missingListings.length,
  );
  return getCheckpointDate(
    entries.map(entry => entry.listing),
    unreadableReceipts,
  );
}
