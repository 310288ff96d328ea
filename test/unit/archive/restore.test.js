import { range } from 'es-toolkit';
import fc from 'fast-check';
import { isBackup } from '../../../src/libs/backup/format';
import { buildLine, buildReceipt } from '../../support/builders';
import {
  createAppWithReceipts,
  exportBackupJson,
  restoreBackupJson,
  selectDerivedRows,
} from './support/archiveApp';
import { layoutGroupsArbitrary } from './support/layouts';

const shared = buildReceipt({ purchaseDate: '2026-11-01' });
const other = buildReceipt();

async function createBackupJson(...receipts) {
  return exportBackupJson(await createAppWithReceipts(...receipts));
}

async function parseBackup(json, options) {
  const { services } = await createAppWithReceipts();
  return services.backup.parseBackup(json, options);
}

describe('export then restore', () => {
  test('reproduces the archive on a fresh install, and changes nothing on the same one', async () => {
    const property = fc.asyncProperty(
      layoutGroupsArbitrary,
      fc.nat(),
      async (groups, hiddenIndex) => {
        const source = await createAppWithReceipts(groups.flat());
        const { archive, saved } = source.services;
        const receipts = await archive.listReceipts();
        const hidden = receipts[hiddenIndex % receipts.length];
        await archive.setHiddenFromTotals(hidden.id, true);
        await saved.saveProduct({ itemNumber: '2', name: 'MILK' });
        const json = await exportBackupJson(source);
        const derivedRows = await selectDerivedRows(source);

        for (const target of [await createAppWithReceipts(), source]) {
          await restoreBackupJson(target, json);

          expect(await exportBackupJson(target)).toEqual(json);
          expect(await selectDerivedRows(target)).toEqual(derivedRows);
        }
      },
    );

    await fc.assert(property, { seed: 11, numRuns: 20 });
  });

  test('keeps any characters in names and texts', async () => {
    const texts = [
      ...fc.sample(fc.string({ unit: 'binary' }), { seed: 5, numRuns: 30 }),
      ...['007', 'null', '{"a": 1}', '\'"\\', '\u2028\t\r\n', 'a\0b'],
    ];
    const receipts = texts.map((text, total) =>
      buildReceipt({
        total,
        sourceText: text,
        lines: [buildLine({ name: text })],
      }),
    );
    const target = await createAppWithReceipts();

    await restoreBackupJson(target, await createBackupJson(receipts));

    const restored = (await exportBackupJson(target)).receipts;
    expect(
      restored.sort((first, second) => first.total - second.total),
    ).toMatchObject(receipts);
  });

  test('keeps the keys of receipts that differ only in their time', async () => {
    const json = await createBackupJson(
      ['09:00', '12:00', '18:00'].map(purchaseTime =>
        buildReceipt({ purchaseTime, transactionNumber: null }),
      ),
    );
    const target = await createAppWithReceipts();

    await restoreBackupJson(target, json);

    expect(await exportBackupJson(target)).toEqual(json);
  });
});

describe('a restore', () => {
  test('is previewed without a write', async () => {
    const { services } = await createAppWithReceipts(shared);
    const { backup } = await parseBackup(await createBackupJson(shared, other));

    expect(await services.backup.previewRestore(backup)).toMatchObject({
      newCount: 1,
      duplicateCount: 1,
      dateRange: { first: '2026-11-01', last: '2026-12-28' },
    });
    expect(await services.archive.countReceipts()).toBe(1);
  });

  test("merges another phone's receipts by key", async () => {
    const app = await createAppWithReceipts(shared);

    const result = await restoreBackupJson(
      app,
      await createBackupJson(shared, other),
    );

    expect(result).toMatchObject({ addedCount: 1, duplicateCount: 1 });
    expect(await app.services.archive.listReceipts()).toMatchObject([
      { source: 'backup' },
      { source: 'text' },
    ]);
  });

  test('keeps the hide flag of a stored receipt', async () => {
    const app = await createAppWithReceipts(shared);
    const json = await exportBackupJson(app);
    const [{ id }] = await app.services.archive.listReceipts();
    await app.services.archive.setHiddenFromTotals(id, true);

    await restoreBackupJson(app, json);

    expect((await app.services.archive.getReceipt(id)).hiddenFromTotals).toBe(
      true,
    );
  });

  test('starts the Plus preview on a fresh install', async () => {
    const app = await createAppWithReceipts();

    await restoreBackupJson(app, await createBackupJson(shared));

    expect((await app.services.entitlement.getEntitlement()).status).toBe(
      'preview',
    );
  });

  test('is completed by a second one after an abort', async () => {
    const json = await createBackupJson(range(210).map(() => buildReceipt()));
    const app = await createAppWithReceipts();
    const controller = new AbortController();

    const first = await restoreBackupJson(app, json, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    const second = await restoreBackupJson(app, json);

    expect(first.addedCount).toBeLessThan(210);
    expect(second).toMatchObject({
      addedCount: 210 - first.addedCount,
      duplicateCount: first.addedCount,
    });
  });
});

describe('parseBackup', () => {
  test.each([
    ['newerVersion', { version: 2, receipts: 'another shape' }],
    ['damaged', { version: 0 }],
    ['damaged', { receipts: null }],
    ['damaged', { receipts: [null, {}] }],
  ])('reports %s for %j', async (status, overrides) => {
    const json = { ...(await createBackupJson(shared)), ...overrides };

    expect(await parseBackup(json)).toEqual({ status });
  });

  const barcodeFact = { field: 'barcode', value: '2101' };

  test.each([
    ['a total that contradicts its key', { total: 1 }],
    ['an invalid line', { lines: [{ kind: 'product' }] }],
    ['a repeated fact', { receiptFacts: [barcodeFact, barcodeFact] }],
  ])('skips and counts a receipt with %s', async (_, overrides) => {
    const json = await createBackupJson(shared, other);
    Object.assign(json.receipts[0], overrides);

    expect((await parseBackup(json)).backup).toMatchObject({
      receipts: [json.receipts[1]],
      damagedCount: 1,
    });
  });

  test('skips and counts an invalid section row', async () => {
    const json = await createBackupJson(shared);
    json.sections.preferences.push({ name: 'period', value: 'decade' });

    expect((await parseBackup(json)).backup).toMatchObject({
      rowsBySection: { preferences: [] },
      damagedCount: 1,
    });
  });

  test('stops on an abort', async () => {
    const json = await createBackupJson(shared);

    expect(await parseBackup(json, { signal: AbortSignal.abort() })).toEqual({
      status: 'cancelled',
    });
  });
});

test.each([[null], [[]], [{ receipts: [] }]])('isBackup rejects %j', json => {
  expect(isBackup(json)).toBe(false);
});
