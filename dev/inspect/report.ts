import { pick } from 'es-toolkit';
import { categoryLabels } from '../../src/libs/categories/labels';
import {
  describeFileProblem,
  detailLabels,
} from '../../src/libs/imports/messages';
import { listEntries } from '../../src/libs/imports/review';
import { formatCount } from '../../src/libs/text';
import { openServices, type Services } from '../../src/services';
import type { FileHandle } from '../../src/types/device/files';
import type { ImportReview } from '../../src/types/imports';
import type { Offer } from '../../src/types/offer';
import type { Receipt } from '../../src/types/receipt';
import { setEntitlementStatus } from '../fakes/entitlementStatus';
import type { NodeDevice } from '../node/device';

interface Input {
  files: FileHandle[];
  offers: Offer[];
  queries: string[];
}

function describeIncompleteReceipts(review: ImportReview): string | null {
  const entries = listEntries(review).filter(
    entry => entry.status === 'incomplete',
  );
  const missingDetails = entries.flatMap(entry => entry.missingDetails);
  const names = [...new Set(missingDetails)].map(name => detailLabels[name]);
  return entries.length > 0
    ? `Not stored: ${formatCount(
        entries.length,
        'receipt',
      )} with no readable ${names.join(' or ')}.`
    : null;
}

async function importFile({ imports }: Services, file: FileHandle) {
  const review = (await imports.reviewFiles([file])) ?? [];
  const { addedCount, duplicateCount } = await imports.confirmReview(review);
  const problems = [
    ...review.map(describeFileProblem),
    describeIncompleteReceipts(review),
  ];
  return {
    added: addedCount,
    duplicates: duplicateCount,
    problem: problems.filter(Boolean).join(' ') || null,
  };
}

function formatReceipt(receipt: Receipt) {
  const { purchaseDate, purchaseTime } = receipt;
  return {
    ...pick(receipt, ['key', 'warehouseId', 'warehouseName']),
    purchasedAt: purchaseTime
      ? `${purchaseDate}T${purchaseTime}`
      : purchaseDate,
    ...pick(receipt, ['kind', 'subtotal', 'tax', 'total']),
    parseWarnings: receipt.warnings.length,
    lines: receipt.lines.map(line => ({
      ...pick(line, [
        'kind',
        'itemNumber',
        'name',
        'quantity',
        'unitPrice',
        'lineTotal',
      ]),
      category: categoryLabels[line.category],
    })),
  };
}

/** One row per channel, all with the offer's id. */
function formatOffer(offer: Offer) {
  return offer.channels.map(channel => ({
    ...pick(offer, ['id', 'itemNumber', 'name']),
    channel,
    ...pick(offer, ['offerPrice', 'discount', 'limit', 'validFrom', 'validTo']),
  }));
}

async function listAdjustments({ adjustments }: Services) {
  const { details } = await adjustments.listAdjustments();
  return (details.isLocked ? [] : details.value.candidates).map(candidate =>
    pick(candidate, [
      'itemNumber',
      'paid',
      'now',
      'difference',
      'units',
      'daysLeft',
      'standing',
    ]),
  );
}

async function runQueries({ search }: Services, queries: string[]) {
  const results = await Promise.all(
    queries.map(
      async query => [query, await search.searchItemNumbers(query)] as const,
    ),
  );
  return Object.fromEntries(results);
}

/** Imports `files` in order into the empty database of `device`, as a Plus member. */
export async function createReport(device: NodeDevice, input: Input) {
  const services = await openServices(device);
  await setEntitlementStatus(device, services, 'active');
  await services.catalog.storeOffers(input.offers);
  const files = [];
  for (const file of input.files) {
    files.push(await importFile(services, file));
  }

  const { matches } = await services.matches.listMatches();
  return {
    files,
    receipts: (await services.archive.listReceipts()).map(formatReceipt),
    spend: (await services.spending.getSummary('all')).total,
    offers: input.offers.flatMap(formatOffer),
    matches: matches.map(match => pick(match, ['itemNumber', 'purchaseCount'])),
    adjustments: await listAdjustments(services),
    search: await runQueries(services, input.queries),
  };
}
