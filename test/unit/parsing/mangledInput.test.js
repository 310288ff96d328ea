import fc from 'fast-check';
import { parseReceiptPdf } from '../../../src/libs/receipts/pdfParser';
import { parseRetailerExport } from '../../../src/libs/receipts/retailerParser';
import { parseReceiptText } from '../../../src/libs/receipts/textParser';
import { newReceiptSchema } from '../../../src/types/receipt';
import { readSample } from '../../support/samples';
import { extractPdf } from './support';

const OPTIONS = { seed: 1, numRuns: 300 };

/** The archive rejects a whole transaction if one receipt in it is invalid. */
function expectOnlyValidReceipts({ receipts = [] }) {
  for (const receipt of receipts) {
    const { error } = newReceiptSchema.safeParse({
      ...receipt,
      warehouseId: receipt.warehouseId ?? '1',
      purchaseDate: receipt.purchaseDate ?? '2026-01-01',
    });
    expect(error).toBeUndefined();
  }
}

const editArbitrary = fc.record({
  offset: fc.nat(700),
  deleteCount: fc.nat(12),
  insertion: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      '\n',
      '-',
      ' ',
      '/',
      '.',
      '0',
      '9'.repeat(30),
      '\n0 @ 0.00\n',
      '\nTOTAL\n',
    ),
  ),
});

function applyEdit(text, { offset, deleteCount, insertion }) {
  return text.slice(0, offset) + insertion + text.slice(offset + deleteCount);
}

test('mangled text gives a failure or valid receipts', () => {
  const texts = ['weekly-shop-pasted.txt', 'paper-layout.txt', 'typed.txt'].map(
    name => readSample(name).toString(),
  );

  fc.assert(
    fc.property(
      fc.constantFrom(...texts),
      fc.array(editArbitrary),
      (text, edits) =>
        expectOnlyValidReceipts(
          parseReceiptText(edits.reduce(applyEdit, text)),
        ),
    ),
    OPTIONS,
  );
});

test('shuffled and missing PDF items give a failure or valid receipts', async () => {
  const { pages } = await extractPdf(readSample('weekly-shop.pdf'));

  fc.assert(
    fc.property(fc.shuffledSubarray(pages.flat()), items =>
      expectOnlyValidReceipts(parseReceiptPdf([items])),
    ),
    OPTIONS,
  );
});

test('JSON with arbitrary field values gives a failure or valid receipts', () => {
  const [sale, , , , gas] = JSON.parse(readSample('retailer-export.json'));
  const createOverrides = record =>
    fc.dictionary(
      fc.constantFrom(...Object.keys(record)),
      fc.oneof(
        fc.jsonValue({ maxDepth: 1 }),
        fc.constantFrom(0, 0.0001, -1, 1e30, '', '.', '-$'),
      ),
      { maxKeys: 3 },
    );

  fc.assert(
    fc.property(
      fc.constantFrom(sale, gas),
      createOverrides(gas),
      createOverrides(gas.itemArray[0]),
      (receipt, overrides, itemOverrides) => {
        const itemArray = [{ ...receipt.itemArray[0], ...itemOverrides }];
        expectOnlyValidReceipts(
          parseRetailerExport([{ ...receipt, itemArray, ...overrides }]),
        );
      },
    ),
    OPTIONS,
  );
});

// A parser that backtracks over a whole row would exceed the test timeout here.
test.each(['1', ' ', '1 ', '1,', 'a ', '- ', '*', '1.00 '])(
  'a megabyte row of %j is rejected',
  unit => {
    const text = unit.repeat(1_000_000 / unit.length);

    expect(parseReceiptText(text).status).toBe('failed');
  },
);
