import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { createTestApp } from '../../support/testApp';
import { createAppWithReceipts, selectDerivedRows } from './support/archiveApp';
import { layoutGroupsArbitrary } from './support/layouts';

const PARAMETERS = { seed: 3, numRuns: 30 };

function selectReceiptRows({ services }) {
  return services.database.selectAll(
    `SELECT purchase_time, item_number, warehouse_id, warehouse_name,
       receipts.purchase_date, transaction_number, barcode, total, category,
       sum(line_total) AS net_amount
     FROM resolved_receipts AS receipts JOIN resolved_lines ON receipt_id = receipts.id
     GROUP BY receipts.id, item_number, category ORDER BY 1, 2`,
  );
}

test('any order, repetition and batching of imports gives the same archive', async () => {
  const property = fc.asyncProperty(
    layoutGroupsArbitrary,
    fc.integer({ min: 1, max: 8 }),
    fc.gen(),
    async (groups, batchSize, generate) => {
      const receipts = groups.flat();
      const repeated = [...receipts, ...generate(fc.subarray, receipts)];
      const shuffled = generate(fc.shuffledSubarray, repeated, {
        minLength: repeated.length,
      });

      const expected = await createAppWithReceipts(receipts);
      const actual = await createAppWithReceipts(...chunk(shuffled, batchSize));

      expect(await actual.services.archive.countReceipts()).toBe(groups.length);
      expect(await selectReceiptRows(actual)).toEqual(
        await selectReceiptRows(expected),
      );
      expect(await selectDerivedRows(actual)).toEqual(
        await selectDerivedRows(expected),
      );
    },
  );

  await fc.assert(property, PARAMETERS);
});

test('findDuplicates predicts which receipts an append adds', async () => {
  const property = fc.asyncProperty(layoutGroupsArbitrary, async groups => {
    const { archive } = (await createTestApp()).services;
    await archive.appendReceipts(groups[0].slice(0, 1));

    const checks = await archive.findDuplicates(groups.flat());
    const results = await archive.appendReceipts(groups.flat());

    expect(checks.map(check => check.status === 'new')).toEqual(
      results.map(result => result.status === 'added'),
    );
  });

  await fc.assert(property, { ...PARAMETERS, numRuns: 15 });
});
