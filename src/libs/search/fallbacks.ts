import { partition, sortBy } from 'es-toolkit';
import { getCategoryByName } from '../categories/byName';
import { getGlossary } from '../glossary';
import { analyzeName } from '../glossary/analyzer';
import { listAncestors } from '../glossary/terms';
import { isNumeric, isWithin, tokenizeText } from '../glossary/tokens';
import type { NameAnalysis, Term, TermMatch, Word } from '../glossary/types';

/** A less specific query, for when the typed one matches nothing. */
export interface Fallback {
  words: string[];
  /** Limits the results to products with such a name. */
  isEligible?: (name: string) => boolean;
}

/** A word in more glossary names than this, such as "white", identifies none of them. */
const MAX_DISTINCTIVE_USE_COUNT = 5;
const MIN_CONFLICT_CONFIDENCE = 0.7;

/** "large organic eggs" → "eggs" */
function removeDescriptors(query: string, { matches }: NameAnalysis): Fallback {
  const optionalMatches = matches.filter(
    ({ term, confidence }) =>
      confidence === 1 && (term.category === null || term.role === 'hint'),
  );
  const words = tokenizeText(query)
    .filter(token => !optionalMatches.some(match => isWithin(token, match)))
    .map(token => token.text);
  return { words };
}

function isDistinctive({ stem, useCount }: Word): boolean {
  return (
    useCount <= MAX_DISTINCTIVE_USE_COUNT ||
    getGlossary().termsByKey.get(stem)?.role === 'product'
  );
}

/** Whether `match` states a product or a brand that is none of `kinds`. Flavors state none. */
function isOtherProduct(
  { term, confidence }: TermMatch,
  kinds: Term[],
): boolean {
  if (confidence < MIN_CONFLICT_CONFIDENCE) {
    return false;
  }
  return term.role === 'brand'
    ? term.parents.length > 0 &&
        !listAncestors(term).some(kind => kinds.includes(kind))
    : term.role === 'product' && !term.secondaryUse && !kinds.includes(term);
}

/** Whether `name` can be `product` shortened to `word`. */
function isShortenedName(
  name: string,
  product: TermMatch,
  word: Word,
): boolean {
  const { term, phrase } = product;
  if (getCategoryByName(name) !== term.category) {
    return false;
  }
  const [[wordMatch], otherMatches] = partition(
    analyzeName(name).matches,
    match => match.phrase.key === word.stem,
  );
  // Almonds are a pantry product of their own, so they are not almond milk.
  const isOwnProduct =
    word !== phrase.words.at(-1) &&
    wordMatch?.term.role === 'product' &&
    wordMatch.term.category === term.category;
  const kinds = [term, ...listAncestors(term)];
  return (
    wordMatch !== undefined &&
    !isOwnProduct &&
    !otherMatches.some(match => isOtherProduct(match, kinds))
  );
}

/** Receipts often print one word of a longer name: "soy milk" → "soy", for `SOY VANILLA`. */
function listSingleWords(product: TermMatch): Fallback[] {
  const { term, phrase } = product;
  if (term.role !== 'product' || phrase.words.length === 1) {
    return [];
  }
  return sortBy(phrase.words.filter(isDistinctive), ['useCount']).map(word => ({
    words: [word.spelling],
    isEligible: name => isShortenedName(name, product, word),
  }));
}

/** Whether `name` states `kind` or a brand of it, and nothing narrower: dog food is no cat food. */
function isPlainKind(name: string, kind: Term): boolean {
  const { head, matches } = analyzeName(name);
  return (
    matches.some(({ term }) => term === kind) ||
    (head?.term.role === 'brand' && head.term.parents.includes(kind))
  );
}

/**
 * The kinds under which a receipt may list `term`: ibuprofen for "advil", water
 * for "bottled water". Never fruit for "kiwi", which shares no word with it.
 */
function listBroaderKinds({ role, names, parents }: Term): Fallback[] {
  return parents
    .filter(
      parent =>
        role === 'brand' ||
        parent.names[0].words.some(word => names[0].key.includes(word.stem)),
    )
    .map(kind => ({
      words: kind.names[0].words.map(word => word.spelling),
      isEligible: name => isPlainKind(name, kind),
    }));
}

/** From the most to the least specific. Empty unless `words` name a product or a brand. */
export function listFallbacks(words: string[]): Fallback[] {
  const query = words.join(' ');
  const analysis = analyzeName(query);
  const { head, segments } = analysis;
  if (!head || head.term.role === 'hint') {
    return [];
  }
  const withoutDescriptors = removeDescriptors(query, analysis);
  // Dropping an unknown word would answer nonsense such as "milk qzxv".
  const isEveryWordKnown = segments.every(
    ({ text, expansions }) =>
      isNumeric(text) || expansions[0]?.confidence === 1,
  );
  return isEveryWordKnown && segments.length === words.length
    ? [
        withoutDescriptors,
        { words: query.slice(head.start, head.end).split(' ') },
        ...listSingleWords(head),
        ...listBroaderKinds(head.term),
      ]
    : [withoutDescriptors];
}
