import fc from 'fast-check';
import { parseCatalog } from '../../../src/libs/offers/parseCatalog';

const TODAY = '2027-01-07';
const BOOK_DATES = 'Valid 12/21/26 - 1/31/27. Prices may vary.';

function buildLabel(overrides = {}) {
  return {
    prepend_text: '',
    add_currency: true,
    value: ['11.99'],
    has_off: false,
    append_text: '',
    ...overrides,
  };
}

function buildCard(overrides = {}) {
  return {
    cardDescription: 'Paper Towels',
    offerDetails: '',
    itemNumber: '123456',
    applicability: 'warehouse_only',
    validDatesOverride: '',
    pricesOffCSObject: [buildLabel()],
    ...overrides,
  };
}

function buildPayload(couponCards, texts = [BOOK_DATES]) {
  const rows = [
    ...texts.map(text => ({ text })),
    { couponSetId: 'Household', couponCards },
  ].map(
    (props, index) => `${index + 2}:["$","$L1",null,${JSON.stringify(props)}]`,
  );
  return ['1:I[4707,[],""]', ...rows, ''].join('\n');
}

function buildPage(...chunks) {
  const scripts = chunks.map(
    chunk =>
      `<script>self.__next_f.push(${JSON.stringify([1, chunk])})</script>`,
  );
  return `<!DOCTYPE html><html><body>${scripts.join('')}</body></html>`;
}

function parseCards(cards, texts) {
  return parseCatalog(buildPage(buildPayload(cards, texts)), TODAY);
}

function parseCard(overrides) {
  return parseCards([buildCard(overrides)]).offers;
}

function parseLabel(overrides) {
  const [offer] = parseCard({ pricesOffCSObject: [buildLabel(overrides)] });
  return [offer.offerPrice, offer.discount, offer.dealText];
}

describe('a price label', () => {
  test.each([
    [{}, 1199, null],
    [{ prepend_text: 'Save', value: ['4'] }, null, 400],
    [{ prepend_text: 'SAVE ', value: [' 4.6'] }, null, 460],
    [{ has_off: true, value: ['4'] }, null, 400],
    [{ append_text: 'After $3.50 OFF' }, 1199, 350],
    [{ value: ['2,999.99'], append_text: 'After $1,500 OFF' }, 299999, 150000],
    [{ value: ['1, 199.99 '] }, 119999, null],
    [{ prepend_text: '$undefined', value: ['9', '$undefined'] }, 900, null],
  ])('%j has the price %p and the discount %p', (label, price, discount) => {
    expect(parseLabel(label)).toEqual([price, discount, null]);
  });

  test.each([
    [{ prepend_text: 'Save', value: ['100', '200'] }, 'Save $100 – $200'],
    [{ prepend_text: 'Save', value: ['20'], add_currency: false }, 'Save 20%'],
    [{ prepend_text: 'Save', value: ['20%'] }, 'Save 20%'],
    [{ prepend_text: 'Save up to', value: ['50'] }, 'Save up to $50'],
    [{ prepend_text: 'Save', append_text: 'on 2' }, 'Save $11.99 on 2'],
    [{ append_text: 'per month' }, '$11.99 per month'],
    [{ value: ['11,99'] }, '11,99'],
  ])('%j keeps the wording %j and gets no amount', (label, dealText) => {
    expect(parseLabel(label)).toEqual([null, null, dealText]);
  });

  test('two labels on one card give no amount', () => {
    const pricesOffCSObject = [buildLabel(), buildLabel({ value: ['15'] })];

    expect(parseCard({ pricesOffCSObject })).toMatchObject([
      { offerPrice: null, discount: null, dealText: '$11.99, $15' },
    ]);
  });
});

describe('a card', () => {
  test.each([
    ['1700100, 0700101', ['1700100', '700101']],
    ['', [null]],
    ['$undefined', [null]],
    ['4000123456', [null]],
  ])('the item number %j gives offers for %j', (itemNumber, expected) => {
    const offers = parseCard({ itemNumber });

    expect(offers.map(offer => offer.itemNumber)).toEqual(expected);
  });

  test.each([
    [{ applicability: 'warehouse_online' }, ['warehouse', 'online']],
    [{ applicability: 'online_only' }, ['online']],
    [{ validDatesOverride: 'Valid through 12/30/26' }, ['warehouse', 'weekly']],
    [{ validDatesOverride: 'Valid through 12/31/26' }, ['warehouse']],
  ])('%j is listed under %j', (overrides, channels) => {
    expect(parseCard(overrides)).toMatchObject([{ channels }]);
  });

  test('its terms give the limit and its own end date', () => {
    const validDatesOverride = 'Limit 5 each. Valid through 1/10/27. ';

    expect(parseCard({ validDatesOverride })).toMatchObject([
      { limit: 5, validFrom: '2026-12-21', validTo: '2027-01-10' },
    ]);
  });

  test.each([
    [' 2/1.7 fl oz\n', 'Paper Towels, 2/1.7 fl oz'],
    ['Available in 3 colors.', 'Paper Towels'],
  ])('the details %j give the name %j', (offerDetails, name) => {
    expect(parseCard({ offerDetails })).toMatchObject([{ name }]);
  });

  test.each([
    { cardDescription: '' },
    { applicability: 'business_center' },
    { validDatesOverride: 'Valid through 2/30/27' },
  ])('%j is dropped and the others are kept', overrides => {
    const cards = [buildCard({ itemNumber: '7' }), buildCard(overrides)];

    expect(parseCards(cards)).toMatchObject({
      offers: [{ itemNumber: '7' }],
      droppedCount: 1,
    });
  });
});

describe('the page', () => {
  test('the range that holds today wins over stale and later ones', () => {
    const texts = [
      'Valid 10/23/24 - 11/17/24',
      'Valid 2/1/27 - 2/28/27',
      BOOK_DATES,
    ];

    expect(parseCards([buildCard()], texts).offers).toMatchObject([
      { validFrom: '2026-12-21', validTo: '2027-01-31' },
    ]);
  });

  test('with no range that holds today, the one that ends last applies', () => {
    const texts = ['Valid 2/1/27 - 2/28/27', 'Valid 10/23/24 - 11/17/24'];

    expect(parseCards([buildCard()], texts).offers).toMatchObject([
      { validFrom: '2027-02-01' },
    ]);
  });

  test("a card's own range does not date the other cards", () => {
    const cards = [
      buildCard({ validDatesOverride: 'Valid 1/4/27 - 1/10/27' }),
      buildCard({ itemNumber: '7' }),
    ];

    expect(parseCards(cards, ['Valid 2/1/27 - 2/28/27']).offers).toMatchObject([
      { validFrom: '2027-01-04' },
      { validFrom: '2027-02-01' },
    ]);
  });

  test('a repeated set adds no offer', () => {
    const payload = buildPayload([buildCard()]);

    expect(
      parseCatalog(buildPage(payload, payload), TODAY).offers,
    ).toHaveLength(1);
  });

  test('a set that follows an unterminated text row is found', () => {
    const payload = buildPayload([buildCard()]).replace(
      '\n3:',
      '\n9:T4,a"[b3:',
    );

    expect(parseCatalog(buildPage(payload), TODAY).offers).toHaveLength(1);
  });

  test('a chunk may end at any character', () => {
    const name = '55" TV ] with \\ and (brackets) [';
    const payload = buildPayload([buildCard({ cardDescription: name })]);
    fc.assert(
      fc.property(fc.nat(payload.length), index => {
        const page = buildPage(payload.slice(0, index), payload.slice(index));
        expect(parseCatalog(page, TODAY).offers).toMatchObject([{ name }]);
      }),
      { seed: 1 },
    );
  });

  test('a page without cards fails as empty', () => {
    expect(parseCatalog('<html></html>', TODAY).failure).toBe('empty');
  });

  test('a page without dates fails as malformed', () => {
    expect(parseCards([buildCard()], []).failure).toBe('malformed');
  });

  test('a page that ends inside a set fails instead of giving some offers', () => {
    const payload = buildPayload([buildCard()]);
    const page = buildPage(payload, payload.slice(0, -20));

    expect(parseCatalog(page, TODAY).failure).toBe('malformed');
  });
});
