import { maxBy } from 'es-toolkit';
import type { Term, TermMatch } from './types';
import { listAncestors } from '.';

const ROLE_WEIGHTS = { product: 1, brand: 0.9, hint: 0.45, descriptor: 0 };
const INGREDIENT_WEIGHT = 0.72;
/** English puts the head noun last: "chicken broth" is broth. */
const PRECEDING_FACTOR = 0.85;
const LATER_CLAUSE_FACTOR = 0.5;
const SAME_CATEGORY_BONUS = 0.1;
const CLAUSE_BOUNDARY = /[,(]|\b(with|for|in)\b|\bw\//i;

function getTermWeight({ role, category, isFlavor }: Term): number {
  const isIngredient =
    isFlavor || category === 'produce' || category === 'meat';
  return role === 'product' && isIngredient
    ? INGREDIENT_WEIGHT
    : ROLE_WEIGHTS[role];
}

function scoreCandidate(
  candidate: TermMatch,
  candidates: TermMatch[],
  firstClauseEnd: number,
): number {
  const { term, confidence, start, end } = candidate;
  const others = candidates.filter(other => other.start !== start);
  const isBeforeProduct = others.some(
    other =>
      other.term.role === 'product' &&
      other.start >= end &&
      other.start < firstClauseEnd,
  );
  const hasCategorySupport = others.some(
    other => other.term.category === term.category && other.confidence > 0.8,
  );
  return (
    (confidence * getTermWeight(term) +
      (hasCategorySupport ? SAME_CATEGORY_BONUS : 0)) *
    (isBeforeProduct ? PRECEDING_FACTOR : 1) *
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
  const candidates = matches.filter(match => match.term.category !== null);
  const boundaryIndex = name.search(CLAUSE_BOUNDARY);
  const firstClauseEnd = boundaryIndex < 0 ? name.length : boundaryIndex;
  const head = maxBy(candidates, candidate =>
    scoreCandidate(candidate, candidates, firstClauseEnd),
  );
  if (!head) {
    return null;
  }
  const refinement = candidates.find(
    ({ term, confidence, start }) =>
      start !== head.start && confidence > 0.8 && isRefinement(term, head),
  );
  return refinement ?? head;
}
