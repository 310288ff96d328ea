import { compact, difference, groupBy, uniq } from 'es-toolkit';
import { getGlossary } from '../../../src/libs/glossary';
import { parseDataLines } from '../../../src/libs/glossary/compiler';
import { dataByCategory } from '../../../src/libs/glossary/data';
import { abbreviations } from '../../../src/libs/glossary/data/abbreviations';
import { descriptors } from '../../../src/libs/glossary/data/descriptors';
import { synonyms } from '../../../src/libs/glossary/data/synonyms';
import { listAncestors } from '../../../src/libs/glossary/terms';
import { stemWord, tokenizeText } from '../../../src/libs/glossary/tokens';

const TERM_LISTS = [
  ...Object.values(dataByCategory).flatMap(Object.values),
  descriptors,
  synonyms,
];

function listEntries(data) {
  return parseDataLines(data).flatMap(line => line.entries);
}

function getKey(entry) {
  return tokenizeText(entry)
    .map(token => stemWord(token.text))
    .join(' ');
}

test('an indented line continues the line above', () => {
  expect(parseDataLines('\nnut: almond,\n  pine nut\ntofu, miso\n')).toEqual([
    { label: 'nut', entries: ['almond', 'pine nut'] },
    { label: null, entries: ['tofu', 'miso'] },
  ]);
});

test('every entry is lowercase words with single spaces', () => {
  const entries = [...TERM_LISTS, abbreviations].flatMap(listEntries);

  expect(
    entries.filter(entry => !/^[a-z\d&]+( [a-z\d]+)*$/.test(entry)),
  ).toEqual([]);
});

test('no term is defined in two lists', () => {
  const keys = TERM_LISTS.flatMap(data => uniq(listEntries(data).map(getKey)));

  const groups = Object.values(groupBy(keys, key => key));

  expect(groups.filter(group => group.length > 1)).toEqual([]);
});

test('a kind that several categories use is an entry of one of them', () => {
  const entries = TERM_LISTS.flatMap(listEntries);
  const labels = Object.values(dataByCategory).flatMap(({ products }) =>
    uniq(compact(parseDataLines(products).map(line => line.label))),
  );

  const sharedLabels = labels.filter(
    (label, index) => labels.indexOf(label) !== index,
  );

  expect(difference(sharedLabels, entries)).toEqual([]);
});

test('no term is its own ancestor', () => {
  const terms = [...getGlossary().termsByKey.values()];

  const cyclicTerms = terms.filter(term => listAncestors(term).includes(term));

  expect(cyclicTerms.map(term => term.names[0].text)).toEqual([]);
});

test.each([
  ['berry', 'berries'],
  ['cookie', 'cookies'],
  ['tomato', 'tomatoes'],
  ['peach', 'peaches'],
  ['glass', 'glasses'],
  ['shoe', 'shoes'],
  ['pie', 'pies'],
  ['knife', 'knives'],
])('%s and %s have one stem', (singular, plural) => {
  expect(stemWord(plural)).toBe(stemWord(singular));
});
