import { omit } from 'es-toolkit';
import { readSample } from '../../support/samples';
import { parseRows } from './support';

const RECEIPT_ROWS = [
  'SAMPLETOWN #901',
  '123456 TOWELS 14.99',
  '222222 TEA 2.00',
  'SUBTOTAL 16.99',
  'TOTAL 16.99',
];

test.each([
  ['Member 111000000042', '111000000042'],
  ['9X Member 111000000042', '111000000042'],
  ['111000000042', '111000000042'],
  ['731024 RENEW 111000000042 65.00', '111000000042'],
  ['XXXXXXXXXXXX9876 CHIP 16.99', '9876'],
  ['**** **** **** 9876 $16.99', '9876'],
  ['4000 1234 5678 9876', '9876'],
  ['VISA 9876 16.99', '9876'],
  ['Card #9876', '9876'],
  ['Paid with card ending in 9876 $16.99', '9876'],
  ['Seq# 12044 App#: 04417D', '04417D'],
  ['Approval code 554417 $16.99', '554417'],
  ['Jordan Quill', 'Quill'],
  ['Name: Jordan Quill', 'Quill'],
  ['Date: 2026-08-15 Cashier: Jordan Quill', 'Quill'],
  ['Warehouse: Sampletown, cashier Jordan Quill', 'Quill'],
  ['Warehouse: Sampletown #901, 10450 Example Rd', 'Example'],
  ['10450 Example Rd', 'Example'],
  ['10450 El Camino Real', 'Camino'],
  ['Anytown, OH 40000', 'Anytown'],
  ['555 010 0199', '0199'],
  ['jordan@example.com', 'jordan'],
])('nothing private of "%s" is stored, wherever it stands', (row, secret) => {
  for (let index = 0; index <= RECEIPT_ROWS.length; index += 1) {
    const receipt = parseRows(...RECEIPT_ROWS.toSpliced(index, 0, row));

    expect(JSON.stringify(receipt)).not.toContain(secret);
  }
});

test('an unparsed item row is kept in the source text', () => {
  const receipt = parseRows(
    ...RECEIPT_ROWS.toSpliced(2, 0, '333333 SALT 2.9g'),
  );

  expect(receipt.sourceText).toContain('333333 SALT 2.9g');
});

test.each(['weekly-shop-pasted.txt', 'paper-layout.txt', 'typed.txt'])(
  'the source text of %s parses to the same receipt',
  name => {
    const receipt = parseRows(readSample(name).toString());

    expect(parseRows(receipt.sourceText)).toMatchObject(
      omit(receipt, ['sourceText']),
    );
  },
);
