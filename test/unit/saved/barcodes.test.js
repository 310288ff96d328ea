import fc from 'fast-check';
import { encodeBarcode } from '../../../src/libs/barcodes/encoding';
import { layOutBars } from '../../../src/libs/barcodes/layout';
import { createReceiptBarcode } from '../../../src/libs/barcodes/receiptBarcode';
import { barcodeFormSchema } from '../../../src/libs/barcodes/validation';

function parseInput(value, symbology = 'automatic') {
  const { data, error } = barcodeFormSchema.safeParse({ symbology, value });
  return data ?? error.issues[0].message;
}

describe('a typed barcode', () => {
  test.each([
    ['012345678905', 'upcA'],
    ['01234565', 'upcE'],
    ['96385074', 'ean8'],
    ['0012345678905', 'ean13'],
    ['00012345678905', 'itf'],
    ['0001234', 'code128'],
    ['Club-0042 b', 'code128'],
  ])('%s is kept unchanged as %s', (value, symbology) => {
    expect(parseInput(value)).toEqual({ symbology, value });
  });

  test('may be grouped as it is printed', () => {
    expect(parseInput(' 0 12345-67890 5')).toEqual({
      symbology: 'upcA',
      value: '012345678905',
    });
  });

  test.each(['012345678905', '5901234123457', '00012345678905'])(
    'is rejected for every single-digit error in %s',
    value => {
      for (let index = 0; index < value.length; index += 1) {
        for (const digit of '0123456789'.replace(value[index], '')) {
          const typed = value.slice(0, index) + digit + value.slice(index + 1);
          expect(parseInput(typed)).toMatch(/last digit doesn't match/);
        }
      }
    },
  );

  test.each(['01234566', '96385075'])(
    'is rejected for the wrong check digit in %s',
    value => expect(parseInput(value)).toMatch(/last digit doesn't match/),
  );

  test('is rejected if it is a UPC-A without its outer digits', () => {
    expect(parseInput('1234567890')).toMatch(/UPC-A has 12 digits/);
  });

  test('takes the selected symbology over the inferred one', () => {
    expect(parseInput('012345678900', 'code128')).toEqual({
      symbology: 'code128',
      value: '012345678900',
    });
  });

  test.each([
    ['  ', 'automatic', /Enter the number/],
    ['café', 'automatic', /only plain letters/],
    ['9'.repeat(31), 'automatic', /more than 30 characters/],
    ['123', 'itf', /even number of digits/],
    ['club', 'code39', /only capital letters/],
  ])('"%s" as %s gives the error %s', (value, symbology, expected) => {
    expect(parseInput(value, symbology)).toMatch(expected);
  });
});

test('UPC-E encodes check digit 5 as the parity pattern EOOEEO', () => {
  const expected = '101 0110011 0010011 0111101 0011101 0111001 0101111 010101';
  expect(encodeBarcode({ symbology: 'upcE', value: '01234565' })).toBe(
    expected.replaceAll(' ', ''),
  );
});

test('a missing check digit is not appended', () => {
  expect(encodeBarcode({ symbology: 'upcA', value: '01234567890' })).toBeNull();
});

test("a receipt's 23 digits become ITF with one leading zero", () => {
  expect(createReceiptBarcode('21090100503032612281745')).toEqual({
    symbology: 'itf',
    value: '021090100503032612281745',
    caption: '21090100503032612281745',
  });
});

describe('bar layout', () => {
  const modules = encodeBarcode(
    createReceiptBarcode('21090100503032612281745'),
  );

  function checkAllDisplays(assertLayout) {
    fc.assert(
      fc.property(
        fc.integer({ min: 256, max: 640 }),
        fc.constantFrom(1, 2, 2.625, 3),
        (width, pixelRatio) =>
          assertLayout(
            layOutBars(modules, width, pixelRatio),
            width,
            pixelRatio,
          ),
      ),
      { seed: 4 },
    );
  }

  test('leaves a quiet zone of ten modules on each side', () => {
    checkAllDisplays((bars, width) => {
      const [first, last] = [bars[0], bars.at(-1)];
      expect(first.x).toBeGreaterThanOrEqual(10 * first.width);
      expect(width - last.x - last.width).toBeGreaterThanOrEqual(
        10 * first.width,
      );
    });
  });

  test('puts every edge on a physical pixel', () => {
    checkAllDisplays((bars, _, pixelRatio) => {
      const offsets = bars
        .flatMap(({ x, width }) => [x * pixelRatio, (x + width) * pixelRatio])
        .map(edge => Math.abs(edge - Math.round(edge)));
      expect(Math.max(...offsets)).toBeCloseTo(0);
    });
  });
});
