import { memoize } from 'es-toolkit';
import type { Category } from '../../types/category';
import { listAncestors } from '../glossary';
import { analyzeName } from '../glossary/analyzer';
import { isIngredient } from '../glossary/head';
import type { NameAnalysis } from '../glossary/types';
import {
  CATEGORY_OVERRIDES,
  SIZE_PATTERNS,
  type CategoryOverride,
} from './nameRules';

const MIN_HEAD_CONFIDENCE = 0.8;
const MIN_INGREDIENT_CONFIDENCE = 0.85;

/** Raw meat is sold plain; with another ingredient, it is a prepared dish. */
function isMeatDish({ head, matches }: NameAnalysis): boolean {
  const categories = matches
    .filter(({ confidence }) => confidence > MIN_INGREDIENT_CONFIDENCE)
    .filter(({ term }) => isIngredient(term))
    .map(({ term }) => term.category);
  return (
    head !== null &&
    isIngredient(head.term) &&
    categories.includes('meat') &&
    categories.some(category => category !== 'meat')
  );
}

function getBaseCategory(name: string, analysis: NameAnalysis): Category {
  if (isMeatDish(analysis)) {
    return 'deli';
  }
  const { head } = analysis;
  const isCertain = head && head.confidence >= MIN_HEAD_CONFIDENCE;
  const sizeCategory = isCertain
    ? null
    : SIZE_PATTERNS.find(([pattern]) => pattern.test(name))?.[1];
  return sizeCategory ?? head?.term.category ?? 'other';
}

function findOverride(
  category: Category,
  { head, segments }: NameAnalysis,
): CategoryOverride | undefined {
  const nameWords = segments
    .flatMap(segment => segment.expansions[0]?.phrase.words ?? [])
    .map(word => word.spelling);
  const headTerms = head ? [head.term, ...listAncestors(head.term)] : [];
  const headKinds = headTerms.map(term => term.names[0].text);
  return CATEGORY_OVERRIDES.find(
    ({ words, from, kinds }) =>
      from.includes(category) &&
      words.split(' ').some(word => nameWords.includes(word)) &&
      (kinds?.some(kind => headKinds.includes(kind)) ?? true),
  );
}

/** Categorizes an abbreviated receipt name or a full product name. */
export const getCategoryByName = memoize((name: string): Category => {
  const analysis = analyzeName(name);
  const category = getBaseCategory(name, analysis);
  return findOverride(category, analysis)?.to ?? category;
});
