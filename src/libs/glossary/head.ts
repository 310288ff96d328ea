import { maxBy } from 'es-toolkit';
import { isContradictory, isIngredient, listAncestors } from './terms';
import type { Term, TermMatch } from './types';

const ROLE_WEIGHTS = { product: 1, brand: 0.9, hint: 0.4, descriptor: 0 };
const INGREDIENT_WEIGHT = 0.7;
const CONTAINER_WEIGHT = 0.6;
/** English puts the head noun last: "chicken broth" is broth. */
const PRECEDING_FACTOR = 0.8;
const LATER_CLAUSE_FACTOR = 0.5;
/** For an inferred non-food word beside a certain food, and the reverse. */
const CONTRADICTED_FACTOR = 0.6;
const SAME_CATEGORY_BONUS = 0.1;
const MIN_HEAD_CONFIDENCE = 0.55;
/** Less certain matches do not affect the choice among the others. */
const MIN_CONTEXT_CONFIDENCE = 0.75;
const CERTAIN_CONFIDENCE = 0.9;
const CLAUSE_BOUNDARY = /[,(]|\b(with|for|in)\b|\bw\//i;

function getTermWeight(term: Term): number {
  if (term.secondaryUse === 'container') {
    return CONTAINER_WEIGHT;
  }
  return isIngredient(term) ? INGREDIENT_WEIGHT : ROLE_WEIGHTS[term.role];
}

/** Whether `term` reads as a modifier when `next` follows it. */
function isModifier(term: Term, next: Term): boolean {
  return (
    next.role === 'product' &&
    (getTermWeight(next) >= getTermWeight(term) ||
      term.category === next.category)
  );
}

function isCertainProduct({ term, confidence }: TermMatch): boolean {
  return term.role === 'product' && confidence >= CERTAIN_CONFIDENCE;
}

function scoreCandidate(
  candidate: TermMatch,
  context: TermMatch[],
  firstClauseEnd: number,
): number {
  const { term, confidence, start, end } = candidate;
  const others = context.filter(other => other.start !== start);
  const siblings = others.filter(
    other => other.term.category === term.category,
  );
  // "Kerrygold cheese" is cheese, whatever else the brand makes.
  if (term.role === 'brand' && siblings.some(isCertainProduct)) {
    return 0;
  }
  const isPreceding = others.some(
    other =>
      other.start >= end &&
      other.start < firstClauseEnd &&
      isModifier(term, other.term),
  );
  const isContradicted = others.some(
    other =>
      other.confidence > confidence &&
      other.term.secondaryUse !== 'container' &&
      isContradictory(other.term, term),
  );
  const weight = confidence ** 2 * getTermWeight(term);
  return (
    (weight + (siblings.length > 0 ? SAME_CATEGORY_BONUS : 0)) *
    (isPreceding ? PRECEDING_FACTOR : 1) *
    (isContradicted ? CONTRADICTED_FACTOR : 1) *
    (start > firstClauseEnd ? LATER_CLAUSE_FACTOR : 1)
  );
}

/** Whether `term` says more precisely what `head` says: "cheddar cheese", "Dawn soap". */
function isRefinement(term: Term, head: TermMatch): boolean {
  return listAncestors(term).some(
    ancestor =>
      ancestor === head.term ||
      (term.role === 'brand' &&
        ancestor.names[0].key.endsWith(` ${head.phrase.key}`)),
  );
}

/** Picks the match that says what the product called `name` is. */
export function selectHead(
  name: string,
  matches: TermMatch[],
): TermMatch | null {
  const candidates = matches.filter(
    ({ term, confidence }) =>
      term.category !== null && confidence >= MIN_HEAD_CONFIDENCE,
  );
  const context = candidates.filter(
    ({ confidence }) => confidence >= MIN_CONTEXT_CONFIDENCE,
  );
  const boundaryIndex = name.search(CLAUSE_BOUNDARY);
  const firstClauseEnd = boundaryIndex < 0 ? name.length : boundaryIndex;
  const head = maxBy(candidates, candidate =>
    scoreCandidate(candidate, context, firstClauseEnd),
  );
  if (!head) {
    return null;
  }
  const refinement = context.find(
    ({ term, start }) => start !== head.start && isRefinement(term, head),
  );
  return refinement ?? head;
}
