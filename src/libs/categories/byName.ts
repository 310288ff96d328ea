import { memoize } from 'es-toolkit';
import type { Category } from '../../types/category';
import { analyzeName } from '../glossary/analyzer';
import { isReceiptName } from '../glossary/segments';
import { isIngredient, isOfKind, listAncestors } from '../glossary/terms';
import type { NameAnalysis } from '../glossary/types';
import {
  CATEGORY_OVERRIDES,
  NOTATION_PATTERNS,
  type CategoryOverride,
} from './nameRules';

const MIN_HEAD_CONFIDENCE = 0.8;
const MIN_BRAND_CONFIDENCE = 0.76;
const MIN_CONTEXT_CONFIDENCE = 0.85;
/** Receipts flag cases of drinks and paper goods, which stay in the cart at checkout. */
const BULKY_ITEM_MARKER = '**';
/** Gas is never matched to offers, so "GAS GRILL" and "FUEL STABIL" must not pass for it. */
const FUEL_GRADE_NAME =
  /^[^a-z]*((gas|gasoline|fuel|diesel|unl|unleaded|reg|regular|prem|premium)\b[^a-z]*)+$/i;

/** Raw meat and produce are sold plain: "GARLIC PORK" is a dish, "CHILI LIME" a snack. */
function findMixtureCategory({ head, matches }: NameAnalysis) {
  if (!head || !isIngredient(head.term)) {
    return undefined;
  }
  const otherCategories = matches
    .filter(
      ({ term, confidence, start }) =>
        start !== head.start &&
        confidence > MIN_CONTEXT_CONFIDENCE &&
        isIngredient(term) &&
        !listAncestors(head.term).includes(term),
    )
    .map(({ term }) => term.category);
  const categories = new Set([head.term.category, ...otherCategories]);
  if (categories.has('meat')) {
    return categories.size > 1 ? 'deli' : undefined;
  }
  return head.term.category === 'produce' && otherCategories.length > 0
    ? 'pantry'
    : undefined;
}

/** After a brand, a single word of a receipt name is mostly a flavor or shape: "REESES EGGS". */
function findBrandCategory(name: string, { head, matches }: NameAnalysis) {
  if (!isReceiptName(name) || head?.phrase.words.length !== 1) {
    return undefined;
  }
  return matches.find(
    ({ term, confidence, end }) =>
      term.role === 'brand' &&
      term.parents.length > 0 &&
      confidence >= MIN_BRAND_CONFIDENCE &&
      end <= head.start,
  )?.term.category;
}

function findNotationCategory(name: string, { head }: NameAnalysis) {
  const hasCertainHead =
    head && head.term.role !== 'hint' && head.confidence >= MIN_HEAD_CONFIDENCE;
  return hasCertainHead
    ? undefined
    : NOTATION_PATTERNS.find(([pattern]) => pattern.test(name))?.[1];
}

/** A receipt name of descriptors alone is mostly a variety of a packaged food: "SPICY TRIO". */
function getFallbackCategory(
  name: string,
  { matches }: NameAnalysis,
): Category {
  const hasKnownWord = matches.some(
    ({ confidence }) => confidence > MIN_CONTEXT_CONFIDENCE,
  );
  return isReceiptName(name) && hasKnownWord ? 'pantry' : 'other';
}

function getBaseCategory(name: string, analysis: NameAnalysis): Category {
  return (
    findBrandCategory(name, analysis) ??
    findMixtureCategory(analysis) ??
    findNotationCategory(name, analysis) ??
    analysis.head?.term.category ??
    getFallbackCategory(name, analysis)
  );
}

function findOverride(
  category: Category,
  { head, segments }: NameAnalysis,
): CategoryOverride | undefined {
  const nameWords = segments
    .flatMap(segment => segment.expansions[0]?.phrase.words ?? [])
    .map(word => word.spelling);
  return CATEGORY_OVERRIDES.find(
    ({ words, from, kinds }) =>
      from.includes(category) &&
      words.split(' ').some(word => nameWords.includes(word)) &&
      (!kinds || (head !== null && isOfKind(head.term, kinds))),
  );
}

/** Categorizes an abbreviated receipt name or a full product name. */
export const getCategoryByName = memoize((name: string): Category => {
  const analysis = analyzeName(name);
  const category = getBaseCategory(name, analysis);
  if (category === 'gas' && !FUEL_GRADE_NAME.test(name)) {
    return 'home';
  }
  if (category !== 'drinks' && name.includes(BULKY_ITEM_MARKER)) {
    return 'household';
  }
  return findOverride(category, analysis)?.to ?? category;
});
