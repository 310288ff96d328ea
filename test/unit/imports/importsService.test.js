import {
  renderPastedTable,
  renderPastedText,
} from '../../../dev/samples/layouts/website';
import { createSampleReceipts } from '../../../dev/samples/receipts';
import {
  applyDetails,
  listEntries,
  summarizeReview,
} from '../../../src/libs/imports/review';
import { buildReceipt } from '../../support/builders';
import { readSample } from '../../support/samples';
import { createTestApp } from '../../support/testApp';
import { getLastSharedFile } from '../archive/support/archiveApp';

const { smallShop } = createSampleReceipts('2027-01-07');
const SMALL_SHOP_DETAILS = { purchaseDate: smallShop.date, warehouseId: '901' };

let files;
let archive;
let imports;

beforeEach(async () => {
  const { device, services } = await createTestApp();
  ({ files } = device);
  ({ archive, imports } = services);
});

const addSamples = (...names) =>
  names.map(name => files.addFile(name, readSample(name)));
const reviewSamples = (...names) => imports.reviewFiles(addSamples(...names));
const listStatuses = review => listEntries(review).map(entry => entry.status);

async function importSamples(...names) {
  return imports.confirmReview(await reviewSamples(...names));
}

function addLargeExport(receiptCount) {
  const [, , refund] = JSON.parse(readSample('retailer-export.json'));
  const receipts = Array.from({ length: receiptCount }, (_, index) => ({
    ...refund,
    transactionBarcode: null,
    transactionNumber: index + 1,
  }));
  return files.addFile('history.json', JSON.stringify(receipts));
}

describe('reviewing files', () => {
  test('stores nothing', async () => {
    await reviewSamples('retailer-export.json');

    expect(await archive.countReceipts()).toBe(0);
  });

  test.each([
    ['return.pdf', 'receipt.txt', 'pdf'],
    ['retailer-export.json', 'download', 'json'],
    ['typed.txt', 'receipt.pdf', 'text'],
  ])('detects the format of %s named "%s"', async (sample, name, source) => {
    const review = await imports.reviewFiles([
      files.addFile(name, readSample(sample)),
    ]);

    expect(listEntries(review)[0].receipt.source).toBe(source);
  });

  test('accepts JSON that starts with a byte-order mark', async () => {
    const file = files.addFile(
      'a.json',
      `\ufeff${readSample('retailer-export.json')}`,
    );

    expect(listEntries(await imports.reviewFiles([file]))).toHaveLength(5);
  });

  test('continues after a file that cannot be opened', async () => {
    const absentFile = { uri: 'memory://absent', name: 'absent.pdf' };

    const review = await imports.reviewFiles([
      absentFile,
      ...addSamples('typed.txt'),
    ]);

    expect(review).toMatchObject([
      { reason: 'inaccessible' },
      { type: 'receipts' },
    ]);
  });

  test.each(['return.pdf', 'typed.txt', 'retailer-export.json'])(
    'refuses an oversized %s after reading only its header',
    async name => {
      jest.spyOn(files, 'getByteSize').mockResolvedValue(101_000_000);
      const readBase64 = jest.spyOn(files, 'readBase64');
      const readText = jest.spyOn(files, 'readText');

      expect(await reviewSamples(name)).toMatchObject([{ reason: 'tooLarge' }]);
      expect(readBase64.mock.calls).toEqual([[expect.anything(), 1024]]);
      expect(readText).not.toHaveBeenCalled();
    },
  );

  test('tells new, stored and repeated receipts apart', async () => {
    await importSamples('typed.txt');

    const review = await reviewSamples(
      'typed.txt',
      'weekly-shop.pdf',
      'weekly-shop-pasted.txt',
    );

    expect(listStatuses(review)).toEqual(['stored', 'new', 'repeated']);
  });

  test('prefers a complete receipt to an incomplete copy chosen before it', async () => {
    const review = await reviewSamples(
      'weekly-shop-pasted-without-header.txt',
      'weekly-shop-pasted.txt',
    );

    expect(listStatuses(review)).toEqual(['repeated', 'new']);
  });

  test('reports progress for each file', async () => {
    const onProgress = jest.fn();

    await imports.reviewFiles(addSamples('typed.txt', 'paper-layout.txt'), {
      onProgress,
    });

    expect(onProgress.mock.calls.flat()).toEqual([
      { completed: 0, total: 2 },
      { completed: 1, total: 2 },
    ]);
  });

  test('stops inside a large file when cancelled', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const review = await imports.reviewFiles([addLargeExport(400)], {
      signal: controller.signal,
      onProgress,
    });

    expect(review).toBeNull();
    expect(onProgress).toHaveBeenLastCalledWith({ completed: 0.25, total: 1 });
  });

  test('releases every file copy, also those skipped by a cancellation', async () => {
    await imports.reviewFiles(addSamples('typed.txt', 'return.pdf'), {
      signal: AbortSignal.abort(),
    });

    expect(files.countFiles()).toBe(0);
  });
});

describe('a receipt with no date or warehouse', () => {
  async function reviewWithDetails() {
    const review = await imports.reviewText(renderPastedTable(smallShop));
    const [entry] = listEntries(review);
    return imports.recheckReview(
      applyDetails(review, entry.id, SMALL_SHOP_DETAILS),
    );
  }

  test('is not stored', async () => {
    await imports.confirmReview(
      await imports.reviewText(renderPastedTable(smallShop)),
    );

    expect(await archive.countReceipts()).toBe(0);
  });

  test('is stored with the details that the member adds', async () => {
    await imports.confirmReview(await reviewWithDetails());

    expect(await archive.listReceipts()).toMatchObject([SMALL_SHOP_DETAILS]);
  });

  test('is recognized as stored once it has its details', async () => {
    await imports.confirmReview(
      await imports.reviewText(renderPastedText(smallShop)),
    );

    expect(listStatuses(await reviewWithDetails())).toEqual(['stored']);
  });
});

describe('confirming', () => {
  test('keeps the facts that a duplicate adds', async () => {
    const text = readSample('weekly-shop-pasted.txt').toString();
    const [barcode] = /\d{23}/.exec(text);
    await imports.confirmReview(
      await imports.reviewText(text.replace(barcode, '')),
    );

    await importSamples('weekly-shop-pasted.txt');

    expect(await archive.listReceipts()).toMatchObject([{ barcode }]);
  });

  test('counts a duplicate that states no warehouse', async () => {
    await importSamples('weekly-shop-pasted.txt');

    expect(
      await importSamples('weekly-shop-pasted-without-header.txt'),
    ).toMatchObject({ addedCount: 0, duplicateCount: 1 });
  });

  test('reports what was stored before a cancellation', async () => {
    const controller = new AbortController();
    const review = await imports.reviewFiles([addLargeExport(300)]);

    const result = await imports.confirmReview(review, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(result).toMatchObject({
      isCancelled: true,
      addedCount: await archive.countReceipts(),
    });
  });

  test('restores a backup together with the receipts chosen beside it', async () => {
    const otherPhone = await createTestApp();
    await otherPhone.services.archive.appendReceipts([buildReceipt()]);
    await otherPhone.services.saved.saveProduct({
      itemNumber: '2',
      name: 'MILK',
    });
    await otherPhone.services.backup.exportBackup();
    const { name, blob } = getLastSharedFile(otherPhone);
    const review = await imports.reviewFiles([
      ...addSamples('typed.txt'),
      files.addFile(name, blob),
    ]);
    expect(summarizeReview(review).newCount).toBe(2);

    expect(await imports.confirmReview(review)).toEqual({
      addedCount: 2,
      duplicateCount: 0,
      savedProductCount: 1,
      isCancelled: false,
    });
  });
});
