import { createNodePdfText } from '../../../dev/node/pdfText';
import { parseReceiptPdf } from '../../../src/libs/receipts/pdfParser';
import { parseReceiptText } from '../../../src/libs/receipts/textParser';

export function extractPdf(bytes) {
  return createNodePdfText(globalThis.esmLoaders).extractText(
    Buffer.from(bytes).toString('base64'),
  );
}

export async function parsePdfBytes(bytes) {
  return parseReceiptPdf((await extractPdf(bytes)).pages);
}

export function getOnlyReceipt(result) {
  expect(result).toMatchObject({ status: 'ok', failedCount: 0 });
  expect(result.receipts).toHaveLength(1);
  return result.receipts[0];
}

export function parseRows(...rows) {
  return getOnlyReceipt(parseReceiptText(rows.join('\n')));
}

export function sumNetByItem(lines) {
  const netByItem = {};
  for (const { itemNumber, lineTotal } of lines) {
    netByItem[itemNumber] = (netByItem[itemNumber] ?? 0) + lineTotal;
  }
  return netByItem;
}
