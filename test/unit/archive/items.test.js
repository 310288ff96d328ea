import { buildCoupon, buildLine, buildReceipt } from '../../support/builders';
import { buildReturnLine, buildSlip } from '../../support/purchases';
import { createAppWithReceipts, selectDerivedRows } from './support/archiveApp';

async function deriveItem(...receipts) {
  const app = await createAppWithReceipts(...receipts);
  return (await selectDerivedRows(app)).items[0];
}

function buildReturn(unitPrice) {
  return buildReceipt({
    purchaseDate: '2027-01-02',
    lines: [buildLine({ unitPrice, lineTotal: -unitPrice })],
  });
}

const hiddenPair = buildReceipt({
  itemsSoldCount: 2,
  lines: [buildLine({ unitPrice: 2998 })],
});

test('purchase_count counts receipts, not rows', async () => {
  const lines = [buildLine(), buildLine({ unitPrice: 999 })];

  const item = await deriveItem(buildReceipt({ lines }), buildReceipt());

  expect(item.purchase_count).toBe(2);
});

test('the last purchase is the latest by date, after coupons', async () => {
  const lines = [buildLine({ quantity: 2 }), buildCoupon('123456', 600)];

  const item = await deriveItem(
    buildReceipt({ lines }),
    buildReceipt({ purchaseDate: '2026-01-05' }),
  );

  expect(item).toMatchObject({
    first_purchase_date: '2026-01-05',
    last_purchase_date: '2026-12-28',
    last_paid: 1199,
  });
});

test('an earlier shelf price resolves a hidden quantity', async () => {
  const earlier = buildReceipt({ purchaseDate: '2026-01-05' });

  expect((await deriveItem(hiddenPair, earlier)).last_paid).toBe(1499);
});

test("a duplicate of one receipt leaves another receipt's quantities certain", async () => {
  const earlier = buildReceipt({ purchaseDate: '2026-01-05' });
  const later = buildReceipt({
    itemsSoldCount: 2,
    lines: [buildLine({ unitPrice: 2998 }), buildLine({ itemNumber: '9000' })],
  });

  const item = await deriveItem(earlier, later, { ...earlier, barcode: '21' });

  expect(item.last_paid).toBe(2998);
});

test('a fully returned item keeps its purchase and stays matchable', async () => {
  expect(await deriveItem(buildReceipt(), buildReturn(1499))).toMatchObject({
    purchase_count: 1,
    last_purchase_date: '2026-12-28',
    is_returned: 1,
    is_matchable: 1,
  });
});

test('a return at a lower price still returns the unit', async () => {
  expect(
    (await deriveItem(buildReceipt(), buildReturn(1199))).is_returned,
  ).toBe(1);
});

test('returning one of two hidden units is not a full return', async () => {
  expect((await deriveItem(hiddenPair, buildReturn(1499))).is_returned).toBe(0);
});

test('a price adjustment slip changes only the price last paid', async () => {
  const purchase = buildReceipt();
  const slip = buildReceipt({
    purchaseDate: '2027-01-03',
    lines: [{ ...buildCoupon('123456', 1000), department: 0 }],
  });

  expect(await deriveItem(purchase, slip)).toEqual({
    ...(await deriveItem(purchase)),
    last_paid: 499,
  });
});

test('a slip imported before its purchase lowers the price last paid', async () => {
  const item = await deriveItem(buildSlip('2027-01-03', 300), buildReceipt());

  expect(item.last_paid).toBe(1199);
});

test('a purchase after a slip is paid in full', async () => {
  const item = await deriveItem(
    buildReceipt(),
    buildSlip('2027-01-03', 300),
    buildReceipt({ purchaseDate: '2027-01-03', purchaseTime: '18:30' }),
  );

  expect(item.last_paid).toBe(1499);
});

test('an item voided at the register is not a purchase', async () => {
  const lines = [buildLine(), buildReturnLine()];

  expect(await deriveItem(buildReceipt({ lines }))).toMatchObject({
    purchase_count: 0,
    is_returned: 0,
    is_matchable: 0,
  });
});

test('a voided unit takes no share of the coupon in the price last paid', async () => {
  const lines = [
    buildLine({ quantity: 2 }),
    buildReturnLine(),
    buildCoupon('123456', 300),
  ];

  expect((await deriveItem(buildReceipt({ lines }))).last_paid).toBe(1199);
});

test.each([
  ['a fee', { kind: 'fee' }],
  ['gas', { department: 53 }],
  ['a gift card', { name: 'SHOP CARD' }],
  ['a membership', { department: 95 }],
  ['an item that was only returned', { lineTotal: -1499 }],
])('%s is not matchable', async (_, overrides) => {
  const item = await deriveItem(
    buildReceipt({ lines: [buildLine(overrides)] }),
  );

  expect(item.is_matchable).toBe(0);
});

test("a line takes its own department, or else its item's latest", async () => {
  const { services } = await createAppWithReceipts(
    [
      ['2026-03-01', null],
      ['2026-02-01', 19],
      ['2026-01-01', 17],
    ].map(([purchaseDate, department]) =>
      buildReceipt({ purchaseDate, lines: [buildLine({ department })] }),
    ),
  );

  const receipts = await services.archive.listReceipts();

  expect(receipts.map(receipt => receipt.lines[0].category)).toEqual([
    'deli',
    'deli',
    'dairy',
  ]);
});
