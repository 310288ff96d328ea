import fc from 'fast-check';
import { parseCatalog } from '../../../src/libs/offers/parseCatalog';
import { offerSchema } from '../../../src/types/offer';
import sampleCatalog from '../../fixtures/samples/catalog.json';

const TODAY = '2027-01-07';

function buildRow(overrides = {}) {
  return {
    itemNumber: '123456',
    name: 'Paper Towels',
    channel: 'warehouse',
    offerPrice: 1199,
    validFrom: '2026-12-21',
    validTo: '2027-01-31',
    ...overrides,
  };
}

function parseJson(json) {
  return parseCatalog(JSON.stringify(json), TODAY);
}

function parseOffers(...rowOverrides) {
  return parseJson(rowOverrides.map(buildRow)).offers;
}

describe('a JSON list', () => {
  test('the sample catalog gives 13 offers and drops one row', () => {
    const { offers, droppedCount } = parseJson(sampleCatalog);

    expect([offers.length, droppedCount]).toEqual([13, 1]);
  });

  test('a list under "offers" equals the bare list', () => {
    expect(parseJson({ offers: sampleCatalog })).toEqual(
      parseJson(sampleCatalog),
    );
  });

  test('a byte order mark is ignored', () => {
    const body = `\uFEFF${JSON.stringify([buildRow()])}`;

    expect(parseCatalog(body, TODAY).offers).toHaveLength(1);
  });

  test.each([
    [{ itemNumber: '0123456' }, { itemNumber: '123456' }],
    [{ itemNumber: 123456 }, { itemNumber: '123456' }],
    [{ itemNumber: ' 123456 ' }, { itemNumber: '123456' }],
    [{ itemNumber: undefined }, { itemNumber: null }],
    [{ channel: 'Online' }, { channels: ['online'] }],
    [{ channel: 'warehouse_only' }, { channels: ['warehouse'] }],
    [{ channel: ['weekly', 'online'] }, { channels: ['online', 'weekly'] }],
    [{ offerPrice: '1199' }, { offerPrice: 1199 }],
    [{ offerPrice: 0, discount: 400 }, { offerPrice: null }],
    [{ limit: '5' }, { limit: 5 }],
    [{ limit: 0 }, { limit: null }],
    [{ validTo: '2027-01-31T23:59:59-10:00' }, { validTo: '2027-01-31' }],
    [{ validTo: '1/31/27' }, { validTo: '2027-01-31' }],
    [{ region: ' ' }, { region: null }],
    [{ region: 'Northwest' }, { region: 'Northwest' }],
  ])('%j is read as %j', (row, expected) => {
    expect(parseOffers(row)).toMatchObject([expected]);
  });

  test.each([
    { offerPrice: 11.99 },
    { offerPrice: '11.99' },
    { offerPrice: '$12' },
    { offerPrice: -1199 },
    { offerPrice: 1e300 },
    { offerPrice: null },
    { discount: '20%' },
    { itemNumber: '12-34' },
    { name: ' ' },
    { channel: 'mail' },
    { channel: undefined },
    { validTo: '2027-02-30' },
    { validTo: '2026-12-20' },
    { validFrom: undefined },
  ])('a row with %p is dropped and the others are kept', overrides => {
    const rows = [buildRow({ itemNumber: '7' }), buildRow(overrides)];

    expect(parseJson(rows)).toMatchObject({
      offers: [{ itemNumber: '7' }],
      droppedCount: 1,
    });
  });

  test('a list written in dollars is rejected, including its whole amounts', () => {
    const rows = [11.99, 5.49, 380].map(offerPrice => buildRow({ offerPrice }));

    expect(parseJson(rows).failure).toBe('malformed');
  });

  test.each([
    ['', 'empty'],
    ['[]', 'empty'],
    ['{"offers": []}', 'empty'],
    ['{"error": "denied"}', 'malformed'],
    ['[{"name": "Only a bad row"}, null]', 'malformed'],
    ['[{"name": "Trunc', 'malformed'],
  ])('the body %j fails as %s', (body, failure) => {
    expect(parseCatalog(body, TODAY)).toEqual({ status: 'failure', failure });
  });

  test('any value in any field gives a valid offer or none', () => {
    const fields = [...Object.keys(buildRow()), 'discount', 'limit', 'region'];
    fc.assert(
      fc.property(
        fc.constantFrom(...fields),
        fc.jsonValue(),
        (field, value) => {
          const offers = parseOffers({ [field]: value }) ?? [];
          expect(offerSchema.array().parse(offers)).toEqual(offers);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('offer ids', () => {
  const getId = overrides => parseOffers(overrides)[0].id;

  test.each([
    { name: 'Renamed' },
    { validTo: '2027-03-01' },
    { channel: 'online' },
    { itemNumber: '00123456' },
  ])('%j keeps the id', overrides => {
    expect(getId(overrides)).toBe(getId({}));
  });

  test.each([
    { offerPrice: 999 },
    { discount: 300 },
    { offerPrice: null, discount: 1199 },
    { validFrom: '2027-01-04' },
    { itemNumber: '654321' },
  ])('%j changes the id', overrides => {
    expect(getId(overrides)).not.toBe(getId({}));
  });

  test('offers without an item number are told apart by name', () => {
    expect(getId({ itemNumber: null, name: 'Tires' })).not.toBe(
      getId({ itemNumber: null, name: 'Blinds' }),
    );
  });
});

describe('rows with one id', () => {
  test('they form one offer in all their channels', () => {
    expect(parseOffers({ channel: 'online' }, {})).toMatchObject([
      { channels: ['warehouse', 'online'] },
    ]);
  });

  test('their regions are listed together', () => {
    expect(parseOffers({ region: 'Texas' }, { region: 'Ohio' })).toMatchObject([
      { region: 'Texas, Ohio' },
    ]);
  });

  test('a nationwide row removes the region', () => {
    expect(parseOffers({ region: 'Texas' }, {})).toMatchObject([
      { region: null },
    ]);
  });

  test('the later end date applies within one channel', () => {
    expect(parseOffers({ validTo: '2027-01-10' }, {})).toMatchObject([
      { validTo: '2027-01-31' },
    ]);
  });

  test('an online row does not extend the terms of the warehouse row', () => {
    const warehouseTerms = { validTo: '2027-01-10', region: 'Texas', limit: 2 };

    expect(parseOffers({ channel: 'online' }, warehouseTerms)).toMatchObject([
      warehouseTerms,
    ]);
  });

  test('a row that has ended does not add its channel', () => {
    expect(
      parseOffers({ validTo: '2027-01-06' }, { channel: 'online' }),
    ).toMatchObject([{ channels: ['online'], validTo: '2027-01-31' }]);
  });
});
