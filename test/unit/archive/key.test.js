import { createHash } from 'node:crypto';
import {
  createReceiptKey,
  isSameReceipt,
} from '../../../src/libs/receipts/key';
import { buildCoupon, buildLine, buildReceipt } from '../../support/builders';

const hashText = text => createHash('sha256').update(text).digest('hex');

const milk = buildLine({ itemNumber: '2', unitPrice: 649 });
const receipt = buildReceipt({
  transactionNumber: '303',
  lines: [milk, buildLine(), buildCoupon('123456', 300)],
});
const unnumbered = { ...receipt, transactionNumber: null };

describe('createReceiptKey', () => {
  test('hashes the warehouse, date, total and transaction number', () => {
    expect(createReceiptKey(receipt)).toBe(hashText('901|2026-12-28|1848|303'));
  });

  test('uses the net amounts without a transaction number', () => {
    expect(createReceiptKey(unnumbered)).toBe(
      hashText('901|2026-12-28|1848|123456=1199,2=649'),
    );
  });

  test('ignores leading zeros', () => {
    const padded = {
      ...receipt,
      warehouseId: '00901',
      transactionNumber: '0303',
    };

    expect(createReceiptKey(padded)).toBe(createReceiptKey(receipt));
  });

  test('distinguishes a return from a sale of the same amount', () => {
    expect(createReceiptKey({ ...receipt, total: -1848 })).not.toBe(
      createReceiptKey(receipt),
    );
  });
});

describe('isSameReceipt', () => {
  const freeSample = buildLine({ itemNumber: '5000', unitPrice: 0 });

  test.each([
    ['has no transaction number', unnumbered],
    ['has no warehouse', { ...receipt, warehouseId: null }],
    ['has no time', { ...unnumbered, purchaseTime: null }],
    [
      'lists a $0 line too',
      { ...unnumbered, lines: [freeSample, ...receipt.lines] },
    ],
    [
      'has the same key parts and another time',
      { ...receipt, purchaseTime: '09:00' },
    ],
    ['has the same key parts and fewer lines', { ...receipt, lines: [milk] }],
  ])('accepts a copy that %s', (_, copy) => {
    expect(isSameReceipt(receipt, copy)).toBe(true);
    expect(isSameReceipt(copy, receipt)).toBe(true);
  });

  test.each([
    ['warehouse', { ...unnumbered, warehouseId: '1902' }],
    ['time', { ...unnumbered, purchaseTime: '09:00' }],
    [
      'transaction number',
      { ...receipt, warehouseId: null, transactionNumber: '304' },
    ],
    ['date', { ...unnumbered, purchaseDate: '2026-12-29' }],
    ['total', { ...unnumbered, total: 1849 }],
    ['basket', { ...unnumbered, lines: [buildLine({ unitPrice: 1848 })] }],
  ])('rejects a receipt with another %s', (_, other) => {
    expect(isSameReceipt(receipt, other)).toBe(false);
    expect(isSameReceipt(other, receipt)).toBe(false);
  });

  test('rejects two equal receipts without a date', () => {
    const undated = { ...unnumbered, purchaseDate: null };

    expect(isSameReceipt(undated, undated)).toBe(false);
  });
});
