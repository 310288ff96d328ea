import { parseRows } from './support';

const parseSaleLines = (...rows) => parseRows(...rows, 'TOTAL 1.00').lines;
const parseReturnLines = (...rows) => parseRows(...rows, 'TOTAL 1.00-').lines;

describe('an item row', () => {
  test.each([
    ['E 2 WHOLE MILK 6.49 N', '2', 'WHOLE MILK', 649],
    ['1900700 55 QLED 4K 1,429.99 Y', '1900700', '55 QLED 4K', 142999],
    ['F 1900800 AO 8.8 -2.50 18.99 4', '1900800', 'AO 8.8 -2.50', 1899],
    ['E 1800300 ***WTR40PK 3.99 N', '1800300', '***WTR40PK', 399],
    ['55 1000 ISLAND 4.99 N', '55', '1000 ISLAND', 499],
    ['610148 TOTAL 16.39 N', '610148', 'TOTAL', 1639],
    ['610149 TURBO TAX 39.99 Y', '610149', 'TURBO TAX', 3999],
    ['610150 VISA CASH 50.00 N', '610150', 'VISA CASH', 5000],
    ['610151 #2 PENCILS 7.99 Y', '610151', '#2 PENCILS', 799],
    ['0123456 SODA .69', '123456', 'SODA', 69],
    ['123456 TOWELS 14,99 A', '123456', 'TOWELS', 1499],
    ['123456 Paper towels $15', '123456', 'Paper towels', 1500],
    ['123456 - Paper towels - $14.99', '123456', 'Paper towels', 1499],
    ['123456,Paper towels,14.99', '123456', 'Paper towels', 1499],
    ['| 123456 | Paper towels | 14.99 |', '123456', 'Paper towels', 1499],
    ['Paper towels (#123456) $14.99', '123456', 'Paper towels', 1499],
    ['Item 123456: Paper towels 14.99 USD', '123456', 'Paper towels', 1499],
    ['1. 123456 Paper towels 14.99', '123456', 'Paper towels', 1499],
    ['"123456","Towels, paper","14.99"', '123456', 'Towels, paper', 1499],
    ['12 eggs 123456 14.99', '123456', '12 eggs', 1499],
    ['- 123456 Paper towels 14.99', '123456', 'Paper towels', 1499],
  ])('"%s" is a product', (row, itemNumber, name, lineTotal) => {
    expect(parseSaleLines(row)).toMatchObject([
      { kind: 'product', itemNumber, name, lineTotal },
    ]);
  });

  test('with an amount of zero is dropped', () => {
    expect(parseSaleLines('111111 RICE 1.00', '222222 PORK 0.00')).toHaveLength(
      1,
    );
  });
});

describe('a quantity', () => {
  test('applies only to the item below it', () => {
    const lines = parseSaleLines(
      '111111 RICE 10.98',
      '2 @ 5.49',
      '222222 COFFEE 10.98',
      '333333 TEA 10.98',
    );

    expect(lines.map(line => [line.quantity, line.unitPrice])).toEqual([
      [1, 1098],
      [2, 549],
      [1, 1098],
    ]);
  });

  test.each([
    '222222 Coffee 2 @ $5.49 $10.98',
    '222222 Coffee 2 x 5.49 = 10.98',
    '222222 Coffee qty 2 10.98',
    '2 x 222222 Coffee 10.98',
    '2 x Coffee #222222 10.98',
    '222222\tCoffee\t2\t$5.49\t$10.98',
    '222222,Coffee,2,5.49,10.98',
  ])('is read from the typed row "%s"', row => {
    expect(parseSaleLines(row)).toMatchObject([
      { itemNumber: '222222', name: 'Coffee', quantity: 2, unitPrice: 549 },
    ]);
  });

  test('applies to the item above it if only that total fits', () => {
    expect(
      parseSaleLines('222222 COFFEE 10.98', '2 @ 5.49', '30001 BANANAS 1.99'),
    ).toMatchObject([
      { quantity: 2, rate: null },
      { quantity: 1, rate: null },
    ]);
  });

  test('is not read from a package size', () => {
    expect(parseSaleLines('222222 OJ 2X1.89 8.99 N')).toMatchObject([
      { name: 'OJ 2X1.89', quantity: 1 },
    ]);
  });

  test('in pounds gives one package and its rate', () => {
    expect(parseSaleLines('5.47 lb @ 8.99', '29001 BEEF 49.18')).toMatchObject([
      { quantity: 1, unitPrice: 4918, rate: { mills: 8990, unit: 'lb' } },
    ]);
  });
});

describe('a coupon', () => {
  const products = ['6660 RICE 9.99 N', '1234567 BEEF 19.99 N'];

  test.each([
    ['390011 /6660 4.00-', '6660'],
    ['390011 /   6660 4.00-', '6660'],
    ['390011 TPD/6660 4.00-', '6660'],
    ['390011 #6660 4.00-', '6660'],
    ['0000390011 / 6660 4.00-A', '6660'],
    ['0000390011/6660 4.00-A', '6660'],
    ['6660 COUPON -4.00', '6660'],
    ['6660 Instant savings ($4.00)', '6660'],
    ['390011 /BEEF 4.00-', '1234567'],
    ['390011 / MULTIPLE 4.00-', '1234567'],
    ['390011 TPD/7UP 4.00-', '1234567'],
    ['0000390011 BEEF 4.00-A', '1234567'],
  ])('"%s" reduces item %s', (row, itemNumber) => {
    expect(parseSaleLines(...products, row)[2]).toMatchObject({
      kind: 'coupon',
      itemNumber,
      lineTotal: -400,
    });
  });

  test('below a fee reduces the product above the fee', () => {
    const lines = parseSaleLines(
      '306657 SODA 9.99 Y',
      '9490 DEPOSIT/306 1.20',
      '390011 TPD/SODA 2.00-',
    );

    expect(lines[2].itemNumber).toBe('306657');
  });

  test('reaches its product across a repeated member heading', () => {
    const lines = parseSaleLines(
      '29001 BEEF 49.18 N',
      'Member',
      '111000000042',
      '390012 /BEEF 7.00-',
    );

    expect(lines[1].itemNumber).toBe('29001');
  });

  test('is reversed with a product exchanged on a sale', () => {
    expect(
      parseSaleLines('29001 BEEF 49.18- N', '390012 /BEEF 7.00')[1],
    ).toMatchObject({ kind: 'coupon', itemNumber: '29001', lineTotal: 700 });
  });

  test('is not confused with a product exchanged on a sale', () => {
    expect(
      parseSaleLines(...products, '1900500 AIR FRYER 8.99- Y')[2],
    ).toMatchObject({ kind: 'product', itemNumber: '1900500' });
  });
});

describe('a line below product 1353948', () => {
  test.each([
    ['4469 CA REDEMP VAL N EE/1353948 2.00', 'fee'],
    ['4469 CA OIL FEE/1353948 0.60', 'fee'],
    ['4469 DEPOSIT/135 2.00', 'fee'],
    ['4469 DEPOSIT/135 2.00-', 'fee'],
    ['4469 CA REDEMP VA 2.00', 'fee'],
    ['E 446900000000 CA REDEMP VA 2.00', 'fee'],
    ['4469 BATTERY/135 2.00 Y', 'product'],
    ['4469 BATTERY/48 2.00', 'product'],
    ['4469 SHRIMP 11/13 2.00', 'product'],
    ['4469 COFFEE 2.00', 'product'],
  ])('"%s" is a %s', (row, kind) => {
    expect(parseSaleLines('1353948 WATER 3.99 N', row)[1]).toMatchObject({
      kind,
      itemNumber: '4469',
    });
  });
});

describe('on a return', () => {
  test.each([
    ['1900500 INSTANT POT 89.99- Y', 'product', '1900500', -8999],
    ['390011 /1353948 1.00', 'coupon', '1353948', 100],
    ['390011 TPD/WATER 1.00', 'coupon', '1353948', 100],
    ['4469 DEPOSIT/135 2.00-', 'fee', '4469', -200],
  ])('"%s" is a %s', (row, kind, itemNumber, lineTotal) => {
    expect(parseReturnLines('1353948 WATER 3.99-', row)[1]).toMatchObject({
      kind,
      itemNumber,
      lineTotal,
    });
  });
});

describe('cells on separate rows', () => {
  const expectedLines = [
    { itemNumber: '111111', name: 'ORG RICE', lineTotal: 100 },
    { itemNumber: '222222', name: 'TEA', lineTotal: 200 },
    { itemNumber: '333333', name: 'SALT', lineTotal: 300 },
  ];

  test.each([
    [
      'amounts follow their names',
      '111111 ORG RICE;1.00 A;222222 TEA;2.00;333333 SALT 3.00',
    ],
    [
      'amounts form a column',
      '111111 ORG RICE;222222 TEA;333333 SALT;1.00;2.00;3.00',
    ],
    [
      'names and amounts interleave',
      '111111 ORG RICE;222222 TEA;1.00;333333 SALT;2.00;3.00',
    ],
    ['a name wraps', '111111 ORG;RICE 1.00 N;222222 TEA 2.00;333333 SALT 3.00'],
    [
      'a name is centered on its row',
      'ORG;E 111111 1.00 N;RICE;222222 TEA 2.00;333333 SALT 3.00',
    ],
    [
      'every cell has a row',
      'E;111111;ORG RICE;1.00 N;E;222222;TEA;2.00 N;333333;SALT;3.00 Y',
    ],
  ])('are joined when %s', (_, rows) => {
    expect(parseSaleLines(...rows.split(';'))).toMatchObject(expectedLines);
  });

  test('do not shift when an amount is missing', () => {
    const receipt = parseRows(
      ...'111111 RICE;1.00;222222 TEA;333333 SALT;3.00;TOTAL;6.00'.split(';'),
    );

    expect(receipt.lines).toMatchObject([
      { itemNumber: '111111', lineTotal: 100 },
      { itemNumber: '333333', lineTotal: 300 },
    ]);
  });

  test('stay unparsed when a column lacks an amount', () => {
    expect(
      parseSaleLines(
        ...'444444 OIL 4.00;111111 RICE;222222 TEA;333333 SALT;1.00;2.00'.split(
          ';',
        ),
      ),
    ).toMatchObject([{ itemNumber: '444444' }]);
  });

  test('of an unparsed column are kept in the source text', () => {
    const receipt = parseRows(
      ...'111111 RICE;222222 TEA;333333 SALT;1.00;2.00;444444 OIL 4.00;TOTAL 10.00'.split(
        ';',
      ),
    );

    expect(receipt.sourceText).toContain('111111 RICE');
  });

  test('give a fee whose name is centered on its row', () => {
    expect(
      parseSaleLines(
        '135394 WATER 3.99 N',
        'CA REDEMP',
        '4469 VAL N 2.00',
        'EE/135394',
      )[1],
    ).toMatchObject({ kind: 'fee', name: 'CA REDEMP VAL N EE/135394' });
  });

  test('keep a name that starts with a number', () => {
    expect(parseSaleLines('111111', '3 BERRY', '5.00 N')).toMatchObject([
      { itemNumber: '111111', name: '3 BERRY' },
    ]);
  });

  test('keep a name that ends like an amount', () => {
    expect(parseSaleLines('1900800 READER -2.50', '18.99 A')).toMatchObject([
      { name: 'READER -2.50', lineTotal: 1899 },
    ]);
  });

  test('never include the street address', () => {
    expect(
      parseSaleLines('10450 EXAMPLE RD', '111111 RICE', '1.00'),
    ).toMatchObject([{ itemNumber: '111111' }]);
  });
});
