import { pick } from 'es-toolkit';
import fc from 'fast-check';
import { renderPaperText } from '../../../dev/samples/layouts/paper';
import { renderPdf } from '../../../dev/samples/layouts/pdf';
import { renderRetailerJson } from '../../../dev/samples/layouts/retailerJson';
import { renderTypedText } from '../../../dev/samples/layouts/typed';
import { renderPastedText } from '../../../dev/samples/layouts/website';
import {
  computeTotals,
  personalDetails,
} from '../../../dev/samples/sampleReceipt';
import { createReceiptKey } from '../../../src/libs/receipts/key';
import { parseRetailerExport } from '../../../src/libs/receipts/retailerParser';
import { parseReceiptText } from '../../../src/libs/receipts/textParser';
import { receiptArbitrary } from './arbitraries';
import { getOnlyReceipt, parsePdfBytes, sumNetByItem } from './support';

const layouts = [
  ['a PDF', 12, async sample => parsePdfBytes(await renderPdf(sample))],
  ['pasted text', 60, sample => parseReceiptText(renderPastedText(sample))],
  ['paper', 60, sample => parseReceiptText(renderPaperText(sample))],
  [
    'paper with detached amounts',
    60,
    sample => parseReceiptText(renderPaperText(sample, '\n')),
  ],
  ['typed text', 60, sample => parseReceiptText(renderTypedText(sample))],
  ['JSON', 60, sample => parseRetailerExport([renderRetailerJson(sample)])],
];

/** Sums by kind and item, so that a misclassified line shows as well as a wrong amount. */
function sumByKindAndItem(lines) {
  return sumNetByItem(
    lines.map(line => ({
      ...line,
      itemNumber: `${line.kind} ${line.itemNumber}`,
    })),
  );
}

function getExpectedValues(sample) {
  const totals = pick(computeTotals(sample), ['subtotal', 'tax', 'total']);
  const lines = sample.lines.map(line => ({
    ...line,
    itemNumber:
      line.kind === 'coupon' ? line.name.replace(/\D/g, '') : line.number,
  }));
  const key = createReceiptKey({
    warehouseId: String(sample.warehouseId),
    purchaseDate: sample.date,
    transactionNumber: String(sample.transaction),
    total: totals.total,
  });
  return { ...totals, key, amounts: sumByKindAndItem(lines), warnings: [] };
}

describe.each(layouts)(
  'a generated receipt as %s',
  (_, numRuns, parseSample) => {
    function assertForReceipts(checkReceipt) {
      return fc.assert(
        fc.asyncProperty(receiptArbitrary, async sample =>
          checkReceipt(getOnlyReceipt(await parseSample(sample)), sample),
        ),
        { seed: 1, numRuns },
      );
    }

    test('has the key and the amounts that it has in every layout', () =>
      assertForReceipts((receipt, sample) => {
        expect({
          ...pick(receipt, ['subtotal', 'tax', 'total', 'warnings']),
          key: createReceiptKey(receipt),
          amounts: sumByKindAndItem(receipt.lines),
        }).toEqual(getExpectedValues(sample));
      }));

    test('keeps no personal detail', () =>
      assertForReceipts(receipt => {
        const storedText = JSON.stringify(receipt);

        expect(
          Object.values(personalDetails).filter(detail =>
            storedText.includes(detail),
          ),
        ).toEqual([]);
      }));
  },
);
