import { omit, range } from 'es-toolkit';
import { buildCoupon, buildLine, buildReceipt } from '../../support/builders';
import { createAppWithReceipts, selectDerivedRows } from './support/archiveApp';

async function createArchive(...batches) {
  return (await createAppWithReceipts(...batches)).services.archive;
}

const buildReceipts = count => range(count).map(() => buildReceipt());

describe('appendReceipts', () => {
  test('stores every field of a receipt', async () => {
    const gas = buildLine({
      quantity: 11.069,
      unitPrice: 410,
      lineTotal: 4537,
      department: 53,
      rate: { mills: 4099, unit: 'gal' },
    });
    const receipt = buildReceipt({
      barcode: '0210901',
      tax: 120,
      lines: [gas, buildCoupon('123456', 300)],
      warnings: [{ type: 'unparsedRows', rowCount: 1 }],
      sourceText: '123456\tCrème "brûlée"\n',
    });
    const archive = await createArchive();

    const [{ receiptId }] = await archive.appendReceipts([receipt]);

    expect(await archive.getReceipt(receiptId)).toMatchObject(
      omit(receipt, ['sourceText']),
    );
    expect(await archive.getReceiptText(receiptId)).toBe(receipt.sourceText);
  });

  test('reports a duplicate with the id of the stored receipt', async () => {
    const receipt = buildReceipt();
    const archive = await createArchive();

    const [first, second] = await archive.appendReceipts([receipt, receipt]);

    expect(first.status).toBe('added');
    expect(second).toEqual({ status: 'duplicate', receiptId: first.receiptId });
  });

  test('rejects an invalid receipt', async () => {
    const archive = await createArchive();

    await expect(
      archive.appendReceipts([buildReceipt({ purchaseDate: '2026-02-30' })]),
    ).rejects.toThrow('purchaseDate');
    expect(await archive.countReceipts()).toBe(0);
  });

  test('starts the Plus preview', async () => {
    const { services } = await createAppWithReceipts(buildReceipt());

    expect(await services.entitlement.getEntitlement()).toMatchObject({
      status: 'preview',
    });
  });

  test('reports progress after each batch', async () => {
    const archive = await createArchive();
    const onProgress = jest.fn();

    await archive.appendReceipts(buildReceipts(210), { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { completed: 200, total: 210 },
      { completed: 210, total: 210 },
    ]);
  });

  test('keeps exactly the reported receipts after an abort', async () => {
    const archive = await createArchive();
    const controller = new AbortController();

    const results = await archive.appendReceipts(buildReceipts(210), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(results.length).toBeLessThan(210);
    expect(await archive.countReceipts()).toBe(results.length);
  });
});

describe('text without a transaction number', () => {
  const text = buildReceipt({ transactionNumber: null, purchaseTime: null });

  test('is stored twice, under two keys, when the times differ', async () => {
    const morning = { ...text, purchaseTime: '09:00' };
    const evening = { ...text, purchaseTime: '18:00' };

    const archive = await createArchive(morning, evening, evening, morning);

    const keys = (await archive.listReceipts()).map(receipt => receipt.key);
    expect(keys).toHaveLength(2);
    expect(keys[0]).not.toBe(keys[1]);
  });

  test('absorbs only one of two equal baskets with different numbers', async () => {
    const archive = await createArchive(
      text,
      { ...text, transactionNumber: '303' },
      { ...text, transactionNumber: '304' },
    );

    expect(await archive.countReceipts()).toBe(2);
  });
});

describe('a JSON duplicate of a PDF', () => {
  const pdf = buildReceipt({
    source: 'pdf',
    warehouseName: '',
    itemsSoldCount: 2,
    lines: [buildLine({ name: 'XQZ', unitPrice: 3198 })],
  });
  const json = {
    ...pdf,
    source: 'json',
    warehouseName: 'SAMPLETOWN',
    barcode: '2101',
    lines: [
      buildLine({
        name: 'XQZ 2L',
        quantity: 2,
        unitPrice: 1599,
        department: 13,
      }),
    ],
  };

  test('leaves the stored line unchanged and gives it a category', async () => {
    const [receipt] = await (await createArchive(pdf, json)).listReceipts();

    expect(receipt.lines).toMatchObject([
      { ...pdf.lines[0], category: 'pantry' },
    ]);
  });

  test('adds the barcode and the warehouse name', async () => {
    const archive = await createArchive(pdf, json);

    expect(await archive.listReceipts()).toMatchObject([
      { source: 'pdf', barcode: '2101', warehouseName: 'SAMPLETOWN' },
    ]);
  });

  test('makes its barcode count as stored', async () => {
    const archive = await createArchive(
      pdf,
      json,
      buildReceipt({ barcode: '2102' }),
    );

    expect(await archive.findStoredBarcodes(['2101', '2102', '2103'])).toEqual(
      new Set(['2101', '2102']),
    );
  });

  test('adds the fuller name and the shelf price', async () => {
    const app = await createAppWithReceipts(pdf, json);

    expect(await selectDerivedRows(app)).toMatchObject({
      items: [{ name: 'XQZ 2L', last_paid: 1599, purchase_count: 1 }],
      shelfPrices: [{ purchase_date: '2026-12-28', unit_price: 1599 }],
    });
  });

  test('adds no fact when imported again', async () => {
    const { services } = await createAppWithReceipts(pdf, json, json, pdf);

    expect(
      await services.database.selectAll('SELECT * FROM item_facts'),
    ).toHaveLength(1);
  });

  test.each([
    ['before', [{ ...pdf, itemsSoldCount: null }, json]],
    ['after', [json, { ...pdf, itemsSoldCount: null }]],
  ])(
    'overrules a copy without an items-sold count imported %s it',
    async (_, receipts) => {
      const app = await createAppWithReceipts(...receipts);

      expect((await selectDerivedRows(app)).shelfPrices).toMatchObject([
        { unit_price: 1599 },
      ]);
    },
  );
});

describe('findDuplicates', () => {
  test('distinguishes stored, new and repeated receipts without writing', async () => {
    const [stored, other] = buildReceipts(2);
    const archive = await createArchive(stored);
    const [{ id }] = await archive.listReceipts();

    expect(await archive.findDuplicates([stored, other, other])).toEqual([
      { status: 'stored', receiptId: id },
      { status: 'new' },
      { status: 'repeated', index: 1 },
    ]);
    expect(await archive.countReceipts()).toBe(1);
  });

  test('recognizes text without a warehouse or transaction number', async () => {
    const stored = buildReceipt();
    const text = { ...stored, warehouseId: null, transactionNumber: null };
    const archive = await createArchive(stored);

    expect(await archive.findDuplicates([text])).toMatchObject([
      { status: 'stored' },
    ]);
  });
});

describe('listReceiptGroups', () => {
  const mapleFalls = { warehouseId: '1902', warehouseName: 'MAPLE FALLS' };
  const receipts = [
    buildReceipt({ total: 1, purchaseDate: '2026-11-01' }),
    buildReceipt({
      total: 2,
      purchaseTime: '18:00',
      warehouseName: 'Sampletown',
    }),
    buildReceipt({ total: 3, purchaseTime: '09:00' }),
    buildReceipt({ total: 4, purchaseDate: '2027-01-02', ...mapleFalls }),
  ];

  async function listTotals(foldedIds, limit) {
    const archive = await createArchive(receipts);
    const { groups, hasMore } = await archive.listReceiptGroups(
      foldedIds,
      limit,
    );
    const totals = groups.map(group => group.receipts.map(row => row.total));
    return { totals, hasMore };
  }

  test('groups by warehouse number, newest first', async () => {
    expect(await listTotals([], 4)).toEqual({
      totals: [[4], [2, 3, 1]],
      hasMore: false,
    });
  });

  test('stops at the limit', async () => {
    expect(await listTotals([], 2)).toEqual({
      totals: [[4], [2]],
      hasMore: true,
    });
  });

  test('does not count a folded group against the limit', async () => {
    expect(await listTotals(['1902'], 3)).toEqual({
      totals: [[], [2, 3, 1]],
      hasMore: false,
    });
  });
});
