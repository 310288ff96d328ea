import { convertScannedCode } from '../../../src/device/camera/scannedCode';

test('an EAN-13 with a leading zero becomes the UPC-A that is printed', () => {
  expect(
    convertScannedCode({ type: 'ean-13', value: '0096619123452' }),
  ).toEqual({ symbology: 'upcA', value: '096619123452' });
});

test.each([
  ['ean-13', '4006381333931', 'ean13'],
  ['interleaved-2-of-5', '0012345678', 'itf'],
  ['code-128', '0042', 'code128'],
])('%s %s keeps every digit', (type, value, symbology) => {
  expect(convertScannedCode({ type, value })).toEqual({ symbology, value });
});

test('a code of an unsupported type is ignored', () => {
  expect(convertScannedCode({ type: 'qr', value: '123456' })).toBeNull();
});

test('a code without a value is ignored', () => {
  expect(convertScannedCode({ type: 'ean-13' })).toBeNull();
});
