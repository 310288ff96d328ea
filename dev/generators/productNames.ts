import { getGlossary } from '../../src/libs/glossary';
import type { TermRole } from '../../src/libs/glossary/types';
import { createRandomInt, pickRandom, type RandomInt } from './random';

const RECEIPT_NAME_LENGTH = 12;
const SYLLABLES = 'ba del fi gor ka lun mi nor pa qui ros ta ve wil zo'.split(
  ' ',
);

function listTermNames(role: TermRole): string[] {
  return Array.from(new Set(getGlossary().termsByKey.values()))
    .filter(term => term.role === role)
    .map(term => term.names[0].text);
}

function abbreviateWord(word: string, randomInt: RandomInt): string {
  const truncated = word.slice(0, 4 + randomInt(3));
  const withoutVowels = word.charAt(0) + word.slice(1).replace(/[aeiou]/g, '');
  return pickRandom([word, word, truncated, withoutVowels], randomInt);
}

/**
 * `count` distinct, seeded names: four in five as receipts print them (abbreviated,
 * sometimes run together, 12 characters), the rest in full as offers have them.
 */
export function generateProductNames(count: number): string[] {
  const randomInt = createRandomInt(5);
  const products = listTermNames('product');
  const brands = listTermNames('brand');
  const descriptors = listTermNames('descriptor');
  const names = new Set<string>();
  while (names.size < count) {
    const unknownBrand = [0, 1, 2]
      .map(() => pickRandom(SYLLABLES, randomInt))
      .join('');
    const brand = pickRandom(brands, randomInt);
    const descriptor = pickRandom(descriptors, randomInt);
    const product = pickRandom(products, randomInt);
    if (randomInt(5) === 0) {
      names.add(`${brand} ${descriptor} ${product}, ${1 + randomInt(96)} ct`);
      continue;
    }
    const prefix = pickRandom(
      ['ks', 'org', brand, descriptor, unknownBrand],
      randomInt,
    );
    const receiptName = `${prefix} ${product}`
      .split(' ')
      .map(word => abbreviateWord(word, randomInt))
      .join(randomInt(4) === 0 ? '' : ' ');
    names.add(receiptName.slice(0, RECEIPT_NAME_LENGTH).toUpperCase());
  }
  return Array.from(names);
}
