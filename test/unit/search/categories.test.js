import fc from 'fast-check';
import { getCategoryByName } from '../../../src/libs/categories/byName';
import { categorySchema } from '../../../src/types/category';

test.each([
  ['a truncated word', 'ORG ASPARAGU', 'produce'],
  ['dropped vowels', 'LNDRY DTRGNT', 'household'],
  ['run-together words', 'KSORGWHLEMLK', 'dairy'],
  ['a brand alone', 'DURACELL 40', 'home'],
  ['the last product word', 'CHICKEN BROTH', 'pantry'],
  ['a name of two words', 'PEANUT BUTTER', 'pantry'],
  ['the brand rather than its flavor', 'CELSIUS PEACH', 'drinks'],
  ['the product rather than its brand', 'Tillamook Ice Cream', 'frozen'],
  ['the food rather than its container', 'ACAI BOWL', 'frozen'],
  ['a hint when nothing else is known', 'LADIES ZORBA', 'clothing'],
  ['a full offer name', 'Dual Basket Air Fryer', 'home'],
  [
    'the first clause',
    'Daily Lotion with Vitamin C, Lemon Cake Scent',
    'health',
  ],
  ['a word that overrides the product', 'DRIED CHERRY', 'pantry'],
  ['a meat with another ingredient', 'GARLIC PORK', 'deli'],
  ['the store brand on berries', 'KS BLUEBERRY', 'frozen'],
  ['a size when nothing else is known', 'QUVO 24/12OZ', 'drinks'],
])('the category follows %s', (_, name, expected) => {
  expect(getCategoryByName(name)).toBe(expected);
});

test('an unknown name is Other', () => {
  expect(getCategoryByName('XQZ 4410')).toBe('other');
});

test('a word of a full name is not split into unrelated terms', () => {
  expect(getCategoryByName('Advanced Testosterone Support')).not.toBe('home');
});

test('letter case does not change the category', () => {
  expect(getCategoryByName('orgnc bs thg')).toBe('meat');
});

test('any text has a category', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60 }), name => {
      expect(categorySchema.options).toContain(getCategoryByName(name));
    }),
    { seed: 1 },
  );
});
