import { encodeBase64 } from '../../../src/device/files/base64';

test.each([
  ['empty text', ''],
  ['ASCII', '{"name":"PAPER TOWEL"}\r\n'],
  ['two-byte characters', 'Jalapeño crème'],
  ['a byte order mark', '\ufeffDate,Item'],
  ['surrogate pairs', 'Eggs 🥚🥚'],
  ['an unpaired surrogate', 'Eggs \ud83e'],
  ['a long non-ASCII sequence', '米'.repeat(100_000)],
])('the encoding of %s equals that of Node', (_, text) => {
  expect(encodeBase64(text)).toBe(Buffer.from(text).toString('base64'));
});
