import {
  BarcodeFormat,
  BinaryBitmap,
  DecodeHintType,
  HybridBinarizer,
  MultiFormatOneDReader,
  RGBLuminanceSource,
} from '@zxing/library';
import { PNG } from 'pngjs';
import { buildReceipt } from '../support/builders';
import { expect, test } from './support/fixtures';
import { openSavedTab } from './support/saved';

/** This ZXing port cannot decode UPC-E; a unit test checks that encoding. */
const PRODUCT_CASES = [
  { symbology: 'upcA', value: '012345678905', format: 'UPC_A' },
  { symbology: 'ean8', value: '96385074', format: 'EAN_8' },
  { symbology: 'ean13', value: '5901234123457', format: 'EAN_13' },
  { symbology: 'code39', value: 'CLUB-0042', format: 'CODE_39' },
  { symbology: 'code128', value: 'Item-00123456', format: 'CODE_128' },
];
const RECEIPT_DIGITS = '21090100503032612281745';

/** Decodes a screenshot of the whole viewport with ZXing. Throws if it finds no barcode. */
async function decodeScreenshot(page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const greenChannel = Uint8ClampedArray.from(
    { length: width * height },
    (_, index) => data[index * 4 + 1],
  );
  const source = new RGBLuminanceSource(greenChannel, width, height);
  const hints = new Map([[DecodeHintType.TRY_HARDER, true]]);
  const result = new MultiFormatOneDReader(hints).decode(
    new BinaryBitmap(new HybridBinarizer(source)),
  );
  return {
    format: BarcodeFormat[result.getBarcodeFormat()],
    value: result.getText(),
  };
}

/** Retries, because the bars appear one frame after the layout. */
function expectDecodedBarcode(page, expected) {
  return expect(async () => {
    expect(await decodeScreenshot(page)).toEqual(expected);
  }).toPass({ timeout: 20_000 });
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`at 320 pt in the ${colorScheme} theme`, () => {
    test.use({
      colorScheme,
      viewport: { width: 320, height: 568 },
      deviceScaleFactor: 2,
    });

    test('each product symbology decodes from a screenshot', async ({
      app,
      page,
      retailer,
    }) => {
      const products = PRODUCT_CASES.map(
        ({ symbology, value, format }, index) => ({
          itemNumber: String(index + 1),
          name: format,
          barcode: { symbology, value },
          createdAt: PRODUCT_CASES.length - index,
        }),
      );
      await openSavedTab({ app, retailer }, products);

      for (const { format, value } of PRODUCT_CASES) {
        await app.pressButton(`Show barcode for ${format}`);
        await expectDecodedBarcode(page, { format, value });
        await app.pressButton('Close');
      }
    });

    test("a receipt's barcode decodes from a screenshot, without Plus", async ({
      app,
      page,
    }) => {
      await app.openHome({
        receipts: [buildReceipt({ barcode: RECEIPT_DIGITS })],
        status: 'expired',
      });
      await app.openTab('Receipts');
      await page
        .getByRole('button', { name: /Dec 28/ })
        .first()
        .click();
      await app.pressButton('Show the barcode at the counter');
      await expect(app.getByText('Receipt from Dec 28, 2026')).toBeVisible();

      await expectDecodedBarcode(page, {
        format: 'ITF',
        value: `0${RECEIPT_DIGITS}`,
      });
    });
  });
}
