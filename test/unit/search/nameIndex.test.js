import fc from 'fast-check';
import { buildDocument, createIndex, searchIds } from './support';

describe('matching', () => {
  test.each([
    ['an unfinished word', 'aspar', 'ASPARAGUS'],
    ['several unfinished words', 'pap tow', 'PAPER TOWEL'],
    ['words in another order', 'oil olive', 'OLIVE OIL'],
    ['an accent in the query', 'jalapeño', 'JALAPENO'],
    ['an accent in the name', 'haagen', 'Häagen-Dazs Bars'],
    ['a decomposed accent', 'jalapen\u0303o', 'JALAPENO'],
    ['punctuation', 'reese’s', 'REESES CUPS'],
    ['a plural', 'batteries', 'BATTERY 9V'],
    ['a singular', 'tomato', 'TOMATOES'],
    ['a compound typed as two words', 'tooth paste', 'TOOTHPASTE'],
    ['two words typed as one', 'oliveoil', 'OLIVE OIL'],
    ['an abbreviation in the query', 'evoo', 'Extra Virgin Olive Oil'],
    ['a truncated name', 'asparagus', 'ASPARAGU'],
    ['dropped vowels', 'laundry', 'LNDRY'],
    ['a dropped consonant', 'sparkling', 'SPKLNG'],
    ['run-together words', 'whole milk', 'KSORGWHLEMLK'],
    ['a phrase cut off by the column', 'olive oil', 'KS ORG OLV O'],
    ['a compound printed as two words', 'cheesecake', 'CHS CAKE'],
    ['a phrase that starts with two letters', 'sour cream', 'SR CREAM'],
    ['a phrase that starts with another word', 'canada dry', 'CAN DRY'],
    ['initials', 'boneless', 'B/S THIGH'],
    ['a synonym', 'toilet paper', '**KS BATH**'],
    ['an unfinished synonym', 'toilet pa', '**KS BATH**'],
    ['what a cut is of', 'chicken thighs', 'ORGNC BS THG'],
    ['what a brand is', 'diapers', 'HUGGIES 4'],
    ['frozen food that is not called so', 'frozen waffles', 'EGGO 72CT'],
    ['a kind of product', 'cheese', 'MANCHEGO'],
    ['a truncated word outside the glossary', 'zorblatt', 'ZORBLA'],
    ['an abbreviated word outside the glossary', 'zorblatt', 'ZRBLT'],
    ['a run-together word outside the glossary', 'zorblatt', 'KSZORBLATT'],
    ['another alphabet', 'моло', 'Молоко'],
  ])('handles %s', async (_, query, name) => {
    const index = await createIndex([name, 'GARDEN HOSE']);

    expect(searchIds(index, query)).toEqual([name]);
  });

  test('every query word must match', async () => {
    const index = await createIndex(['CHICKEN THIGH', 'CHICKEN BROTH']);

    expect(searchIds(index, 'chicken broth')).toEqual(['CHICKEN BROTH']);
  });

  test('a flavor does not give a product its kind', async () => {
    const index = await createIndex(['LEMON CAKE', 'LEMONS']);

    expect(searchIds(index, 'fruit')).toEqual(['LEMONS']);
  });

  test('a query of any characters returns only indexed documents', async () => {
    const index = await createIndex(['MILK']);

    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 100 }), query => {
        expect([[], ['MILK']]).toContainEqual(searchIds(index, query));
      }),
      { seed: 1 },
    );
  });
});

describe('a query that matches nothing as typed', () => {
  test.each([
    ['a wrong letter', 'salmin', 'SALMON', 'salmon'],
    ['an extra letter', 'bananna', 'BANANAS', 'banana'],
    ['swapped letters', 'mlik', 'MILK', 'milk'],
    [
      'swapped letters in an unfinished word',
      'strwab',
      'STRAWBERRIES',
      'strawberry',
    ],
    ['a wrong initial', 'sinnamon', 'CINNAMON', 'cinnamon'],
    ['two errors in a long word', 'brocolli', 'BROCCOLI', 'broccoli'],
    ['a descriptor that the name lacks', 'organic lemons', 'LEMONS', 'lemons'],
    ['a brand never bought', 'advil', 'KS IBUPROFEN', 'ibuprofen'],
    ['a flavor that the name lacks', 'peach yogurt', 'KS YOGURT', 'yogurt'],
    ['a name without the last word', 'soy milk', 'SOY VANILLA', 'soy'],
    ['a name without the first word', 'dried mango', 'KS MANGO', 'mango'],
    ['a narrower name', 'bottled water', 'KS WATER', 'water'],
  ])('is rewritten for %s', async (_, query, name, fallbackQuery) => {
    const index = await createIndex([name, 'GARDEN HOSE']);

    expect(index.searchNames(query)).toMatchObject({
      documents: [{ id: name }],
      fallbackQuery,
    });
  });

  test('is not corrected when it is a real product', async () => {
    const index = await createIndex(['BEEF']);

    expect(searchIds(index, 'beer')).toEqual([]);
  });

  test('is not answered with another product of its kind', async () => {
    const index = await createIndex(['DOG FOOD']);

    expect(searchIds(index, 'cat food')).toEqual([]);
  });

  test.each([
    ['almond milk', 'KS ALMONDS'],
    ['dried mango', 'MANGOS'],
    ['sour cream', 'CREAM CHEESE'],
    ['soy milk', 'SOY SAUCE'],
  ])('is not shortened from "%s" to find %s', async (query, name) => {
    const index = await createIndex([name]);

    expect(searchIds(index, query)).toEqual([]);
  });

  test('keeps an unknown word', async () => {
    const index = await createIndex(['KS YOGURT']);

    expect(searchIds(index, 'qzxv yogurt')).toEqual([]);
  });

  test('lists the products of its own category first', async () => {
    const index = await createIndex([buildDocument('PEARS', 9), 'KS PEARS']);

    expect(searchIds(index, 'canned pears')).toEqual(['KS PEARS', 'PEARS']);
  });

  test('is not widened to a kind that shares no word with it', async () => {
    const index = await createIndex(['BANANAS']);

    expect(searchIds(index, 'kiwi')).toEqual([]);
  });
});

describe('ranking', () => {
  test.each([
    ['butter', 'KS BUTTER', 'PEANUT BUTTER'],
    ['butter', 'KERRYGOLD', 'BUTTER CROISSANT'],
    ['chicken', 'FRYER THIGHS', 'CHICKEN BROTH'],
    ['mango', 'MANGOS', 'DRIED MANGO'],
    ['egg', 'KS EGGS', 'EGGPLANT'],
    ['chocolate milk', 'CHOC MILK', 'MILK CHOCOLATE'],
  ])(
    '"%s" puts %s above the more often bought %s',
    async (query, product, mention) => {
      const index = await createIndex([buildDocument(mention, 50), product]);

      expect(searchIds(index, query)).toEqual([product, mention]);
    },
  );

  test('of two equally often bought products, the plainer one is first', async () => {
    const index = await createIndex(['LEMON CARROT', 'ORG CARROTS']);

    expect(searchIds(index, 'carrots')).toEqual([
      'ORG CARROTS',
      'LEMON CARROT',
    ]);
  });

  test('of two equally relevant products, the more often bought is first', async () => {
    const index = await createIndex(['MILK', buildDocument('ORG WHL MLK', 9)]);

    expect(searchIds(index, 'milk')).toEqual(['ORG WHL MLK', 'MILK']);
  });
});

describe('setDocuments', () => {
  test('removes a document that is no longer listed', async () => {
    const index = await createIndex(['WHOLE MILK', 'SKIM MILK']);

    await index.setDocuments([buildDocument('SKIM MILK')]);

    expect(searchIds(index, 'milk')).toEqual(['SKIM MILK']);
  });

  test('replaces the names of a renamed document', async () => {
    const index = await createIndex(['MILK']);

    await index.setDocuments([{ ...buildDocument('MILK'), names: ['BREAD'] }]);

    expect(searchIds(index, 'milk')).toEqual([]);
    expect(searchIds(index, 'bread')).toEqual(['MILK']);
  });

  test('applies a new purchase count', async () => {
    const index = await createIndex(['WHOLE MILK', 'SKIM MILK']);

    await index.setDocuments([
      buildDocument('WHOLE MILK'),
      buildDocument('SKIM MILK', 2),
    ]);

    expect(searchIds(index, 'milk')).toEqual(['SKIM MILK', 'WHOLE MILK']);
  });

  test('lets other tasks run while it indexes many names', async () => {
    const index = await createIndex([]);
    const documents = Array.from({ length: 100 }, (_, count) =>
      buildDocument(`EGGS ${count}`),
    );
    const otherTask = jest.fn();
    setTimeout(otherTask, 0);

    await index.setDocuments(documents);

    expect(otherTask).toHaveBeenCalled();
  });
});
