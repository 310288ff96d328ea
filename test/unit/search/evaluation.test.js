import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { meanBy, uniq } from 'es-toolkit';
import { getCategoryByName } from '../../../src/libs/categories/byName';
import { createIndex, searchIds } from './support';

function readFixtureLines(fileName) {
  return readFileSync(
    join(__dirname, '../../fixtures/search', fileName),
    'utf8',
  )
    .split('\n')
    .filter(line => line !== '' && !line.startsWith('#'));
}

const products = readFixtureLines('products.txt').map(line => {
  const [name, category, queries] = line.split(' | ');
  return { name, category, queries: queries.split(', ') };
});

let index;

beforeAll(async () => {
  index = await createIndex(products.map(product => product.name));
});

function isFirstResultCorrect(query) {
  const [firstName] = searchIds(index, query);
  return products.some(
    ({ name, queries }) => name === firstName && queries.includes(query),
  );
}

test('a correct product comes first for at least 95% of the queries', () => {
  const queries = uniq(products.flatMap(product => product.queries));

  const accuracy = meanBy(queries, query =>
    Number(isFirstResultCorrect(query)),
  );

  expect(accuracy).toBeGreaterThanOrEqual(0.95);
});

test('nonsense and products never bought have no results', () => {
  const queries = readFixtureLines('unmatched-queries.txt');

  expect(queries.filter(query => searchIds(index, query).length > 0)).toEqual(
    [],
  );
});

test('every product is found by its own receipt name', () => {
  const names = products.map(product => product.name);

  expect(names.filter(name => !searchIds(index, name).includes(name))).toEqual(
    [],
  );
});

test('at least 95% of the names get their labelled category', () => {
  const accuracy = meanBy(products, ({ name, category }) =>
    Number(getCategoryByName(name) === category),
  );

  expect(accuracy).toBeGreaterThanOrEqual(0.95);
});
