import fc from 'fast-check';
import { resolveCategory } from '../../../src/libs/categories';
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
  ['a leading weight', '5LB QUVO', 'produce'],
  ['a count of wash loads', 'QUVO 120LDS', 'household'],
  ['a garment size', 'QUVO 4PK XL', 'clothing'],
  ['who wears a set', 'GIRLS 4PC SET', 'clothing'],
  ['a model number', 'UN55DU7200', 'electronics'],
  ['the marker of a bulky item', '**QUVO**', 'household'],
  ['a compound printed as two words', 'CORN STARCH', 'pantry'],
  ['a name whose first word is cut short', 'MAP SYRUP', 'pantry'],
  ['the store brand before an abbreviation', 'KSWTR', 'drinks'],
  ['the brand rather than the shape after it', 'REESES EGGS', 'pantry'],
  ["the first word of a brand's name", 'VEUVE ROSE', 'drinks'],
  ['a food rather than an inferred non-food', 'HAM SLCKS', 'deli'],
  ['produce with another ingredient', 'MANGO LIME', 'pantry'],
  ['a compound with two meanings', 'BEEF STEAK', 'meat'],
  ['a fuel grade', 'REGULAR GAS', 'gas'],
  ['a product that burns fuel', 'GAS GRILL', 'home'],
  ['descriptors alone', 'SPICY TRIO', 'pantry'],
])('the category follows %s', (_, name, expected) => {
  expect(getCategoryByName(name)).toBe(expected);
});

test.each([
  ['TURKEY BACON', 17],
  ['BEEF FRANKS', 17],
  ['APPLE JUICE', 13],
  ['ORG PASTA', 13],
])('the name %s gives the category of department %i', (name, department) => {
  expect(resolveCategory(name, null)).toBe(resolveCategory(name, department));
});

test.each([
  ['SPRING WATER', 'drinks'],
  ['GREEN TEA', 'drinks'],
  ['BLACK CHERRY', 'drinks'],
  ['LEMON WIPES', 'household'],
  ['PLEDGE LEMON', 'household'],
])('%s in the household department is %s', (name, expected) => {
  expect(resolveCategory(name, 14)).toBe(expected);
});

test('a full name of descriptors alone is Other', () => {
  expect(getCategoryByName('Deluxe Premium Holiday Collection')).toBe('other');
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
