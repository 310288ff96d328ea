import { formatReadableName } from '../../../src/libs/glossary/readableName';
import { findHighlights } from '../../../src/libs/search/highlights';
import { countResults, listSections } from '../../../src/libs/search/sections';
import { createIndex } from './support';

describe('findHighlights', () => {
  test.each([
    ['chicken thi', 'ORGNC BS THG', 'ORGNC BS [THG]'],
    ['chicken thi', 'Smoked Chicken Thighs', 'Smoked [Chicken Thighs]'],
    ['organic', 'KSORGWHLEMLK', 'KS[ORG]WHLEMLK'],
    ['toilet paper', '**KS BATH**', '**KS [BATH]**'],
    ['creme', 'Vanilla Crème Wafers', 'Vanilla [Crème] Wafers'],
    ['butter', 'PEANUT BUTTER', 'PEANUT [BUTTER]'],
  ])('marks "%s" in %s', async (query, name, expected) => {
    const { matchedKeys } = (await createIndex([name])).searchNames(query);

    const spans = findHighlights(name, matchedKeys).map(
      ({ text, isHighlighted }) => (isHighlighted ? `[${text}]` : text),
    );

    expect(spans.join('')).toBe(expected);
  });
});

describe('formatReadableName', () => {
  test.each([
    ['ORGNC BS THG', 'Organic boneless skinless thigh'],
    ['KSORGWHLMILK', 'Kirkland Signature organic whole milk'],
    ['ORG 2% MLK', 'Organic 2% milk'],
    ['VIT D3 600CT', 'Vitamin D3 600 ct'],
  ])('expands %s', (name, expected) => {
    expect(formatReadableName(name)).toBe(expected);
  });

  test.each([
    ['has no abbreviation', 'FRYER THIGHS'],
    ['has an unknown part', 'ORG XQZT'],
    ['is ambiguous', 'ORG GRN'],
    ['rests on two letters', 'HD DRONE'],
    ['would put a food in a non-food product', 'GILLETTE CRRT'],
  ])('is null for a name that %s', (_, name) => {
    expect(formatReadableName(name)).toBeNull();
  });
});

describe('sections', () => {
  const bought = { purchase: {}, offers: [], saved: null };
  const offered = { purchase: null, offers: [{}], saved: null };
  const boughtAndOffered = { purchase: {}, offers: [{}], saved: null };

  function buildResults(products, prefixProducts = []) {
    return { products, prefixProducts, receipts: [] };
  }

  function listKinds(results) {
    return listSections(results, 'all').map(section => section.kind);
  }

  test('the section with the best match is first', () => {
    expect(listKinds(buildResults([offered, bought]))).toEqual([
      'offers',
      'bought',
    ]);
  });

  test('number prefixes follow the exact match', () => {
    expect(listKinds(buildResults([offered], [bought]))).toEqual([
      'offers',
      'numberPrefix',
    ]);
  });

  test('a bought product on offer counts once under each filter', () => {
    const results = buildResults([boughtAndOffered]);

    const counts = ['all', 'bought', 'offers', 'saved'].map(filter =>
      countResults(results, filter),
    );

    expect(counts).toEqual([1, 1, 1, 0]);
  });

  test('a long section is shortened when another follows it', () => {
    const results = buildResults([...Array(9).fill(bought), offered]);

    const [section] = listSections(results, 'all');

    expect([section.products.length, section.totalCount]).toEqual([5, 9]);
  });

  test('a filter lists its whole section', () => {
    const results = buildResults([...Array(9).fill(bought), offered]);

    const [section] = listSections(results, 'bought');

    expect(section.products).toHaveLength(9);
  });
});
