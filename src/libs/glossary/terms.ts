import type { Category } from '../../types/category';
import type { Term } from './types';

const FOOD_CATEGORIES = new Set<Category | null>([
  'produce',
  'meat',
  'dairy',
  'bakery',
  'deli',
  'frozen',
  'pantry',
  'drinks',
]);

/** The parents of `term`, their parents and so on, nearest first. */
export function listAncestors(term: Term): Term[] {
  const ancestors = new Set(term.parents);
  // Set iteration also visits the values added during it.
  ancestors.forEach(ancestor =>
    ancestor.parents.forEach(parent => ancestors.add(parent)),
  );
  return Array.from(ancestors);
}

/** Whether `term` or one of its ancestors has one of `kinds` as its main name. */
export function isOfKind(term: Term, kinds: string[]): boolean {
  return [term, ...listAncestors(term)].some(({ names }) =>
    kinds.includes(names[0].text),
  );
}

/** Whether `term` is a product that more often describes another: lemon, chicken, honey. */
export function isIngredient({ role, category, secondaryUse }: Term): boolean {
  return (
    role === 'product' &&
    (secondaryUse === 'flavor' || category === 'produce' || category === 'meat')
  );
}

/** Whether `term` is a product or brand of food while `other` is not food, or the reverse. */
export function isContradictory(term: Term, other: Term): boolean {
  return (
    term.category !== null &&
    term.role !== 'hint' &&
    FOOD_CATEGORIES.has(term.category) !== FOOD_CATEGORIES.has(other.category)
  );
}
