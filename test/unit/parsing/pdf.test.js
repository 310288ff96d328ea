import { PDFDocument } from 'pdf-lib';
import { parseReceiptPdf } from '../../../src/libs/receipts/pdfParser';
import { readSample } from '../../support/samples';
import { extractPdf, getOnlyReceipt, parsePdfBytes } from './support';

const BROWSER_FONT_HEIGHT = 8;

let pages;
let expectedReceipt;

beforeAll(async () => {
  ({ pages } = await extractPdf(readSample('weekly-shop.pdf')));
  expectedReceipt = getOnlyReceipt(parseReceiptPdf(pages));
});

function parseTransformedPages(transformPage) {
  return getOnlyReceipt(parseReceiptPdf(pages.map(transformPage)));
}

test('a name that wraps above and below its row is read whole', () => {
  expect(expectedReceipt.lines.map(line => line.name)).toEqual(
    expect.arrayContaining(['ORG CUCUMBER', 'CA REDEMP VAL N EE/1800300']),
  );
});

test('a wrapped part that starts with a digit is not a new item', () => {
  const receipt = parseTransformedPages(items =>
    items.map(item => ({
      ...item,
      text: item.text.replace('CUCUMBER', '1200 CT'),
    })),
  );

  expect(receipt.lines[2]).toMatchObject({
    itemNumber: '568001',
    name: 'ORG 1200 CT',
  });
});

test.each([0.5, 1.6])('printing at a scale of %d changes nothing', scale => {
  const receipt = parseTransformedPages(items =>
    items.map(({ text, x, y, width, height }) => ({
      text,
      x: x * scale + 30,
      y: y * scale - 100,
      width: width * scale,
      height: height * scale,
    })),
  );

  expect(receipt).toEqual(expectedReceipt);
});

test('browser lines may come first in the stream', () => {
  const receipt = parseTransformedPages(items => [
    ...items.filter(item => item.height <= BROWSER_FONT_HEIGHT),
    ...items.filter(item => item.height > BROWSER_FONT_HEIGHT),
  ]);

  expect(receipt).toEqual(expectedReceipt);
});

test('text split into single glyphs changes nothing', () => {
  const receipt = parseTransformedPages(items =>
    items.flatMap(item => {
      const width = item.width / item.text.length;
      return [...item.text].map((text, index) => ({
        ...item,
        text,
        x: item.x + index * width,
        width,
      }));
    }),
  );

  expect(receipt).toEqual(expectedReceipt);
});

test('the print date is never taken for the purchase date', () => {
  const rows = ['2027-01-05 21:14', '123456 TOWELS 14.99', 'TOTAL 14.99'];
  const items = rows.map((text, index) => ({
    text,
    x: 20,
    y: 700 - 16 * index,
    width: 100,
    height: 12,
  }));

  expect(getOnlyReceipt(parseReceiptPdf([items])).purchaseDate).toBeNull();
});

test('a PDF without its last page fails for lack of a total', async () => {
  const extraction = await extractPdf(
    readSample('three-pages-hidden-quantity.pdf'),
  );

  expect(parseReceiptPdf(extraction.pages.slice(0, 2))).toEqual({
    status: 'failed',
    reason: 'noTotal',
  });
});

test('merged PDFs give one receipt each', async () => {
  const merged = await PDFDocument.create();
  for (const name of ['weekly-shop.pdf', 'return.pdf']) {
    const source = await PDFDocument.load(readSample(name).toString('base64'));
    const copies = await merged.copyPages(source, source.getPageIndices());
    copies.forEach(page => merged.addPage(page));
  }

  expect((await parsePdfBytes(await merged.save())).receipts).toMatchObject([
    { total: 10407, warnings: [] },
    { total: -9741, warnings: [] },
  ]);
});
