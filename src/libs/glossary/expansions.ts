import { memoize, uniqBy } from 'es-toolkit';
import { appendValue } from '../multimap';
import {
  getSkeleton,
  MAX_ABBREVIATION_SCORE,
  scoreAbbreviation,
} from './abbreviation';
import { isNumeric, stemWord } from './tokens';
import type { Expansion, Phrase, Word } from './types';
import { getGlossary } from '.';

const MIN_FRAGMENT_LENGTH = 3;
const MIN_CONFIDENCE = 0.55;
const MAX_EXPANSION_COUNT = 6;
const LISTED_CONFIDENCE = 0.96;
const TWO_LETTER_PRODUCT_CONFIDENCE = 0.8;
const BOUND_WORD_CONFIDENCE = 0.78;
const UNIQUE_PREFIX_CONFIDENCE = 0.75;
/** Applied to every expansion after the best one. */
const ALTERNATIVE_FACTOR = 0.85;
/** Unlisted meanings of a listed abbreviation count only if a phrase confirms them. */
const UNLISTED_FACTOR = 0.55;

/** Every prefix of the skeleton, and the skeleton without one inner consonant. */
function listSkeletonKeys(word: Word): Set<string> {
  const skeleton = getSkeleton(word.spelling);
  const keys = new Set([skeleton]);
  for (let index = 1; index < skeleton.length; index += 1) {
    keys.add(skeleton.slice(0, index));
    keys.add(skeleton.slice(0, index) + skeleton.slice(index + 1));
  }
  return keys;
}

/** Built per initial on first use, which spreads the cost over many names. */
const getWordsBySkeleton = memoize((initial: string) => {
  const wordsBySkeleton = new Map<string, Word[]>();
  for (const word of getGlossary().wordsByInitial.get(initial) ?? []) {
    listSkeletonKeys(word).forEach(key =>
      appendValue(wordsBySkeleton, key, word),
    );
  }
  return wordsBySkeleton;
});

export function convertWordToPhrase(word: Word): Phrase {
  return { text: word.spelling, words: [word], key: word.stem };
}

/** From -0.04 for a word that only brands use to +0.08 for the most common words. */
function getFrequencyBonus(word: Word): number {
  return Math.min(0.08, 0.04 * (Math.log2(word.useCount + 1) - 1));
}

function inferExpansions(fragment: string): Expansion[] {
  if (fragment.length < MIN_FRAGMENT_LENGTH || isNumeric(fragment)) {
    return [];
  }
  const words = getWordsBySkeleton(fragment.charAt(0));
  const expansions: Expansion[] = [];
  for (const word of words.get(getSkeleton(fragment)) ?? []) {
    const score = scoreAbbreviation(fragment, word.spelling);
    const confidence =
      score &&
      Math.min(score + getFrequencyBonus(word), MAX_ABBREVIATION_SCORE);
    if (confidence >= MIN_CONFIDENCE) {
      expansions.push({ phrase: convertWordToPhrase(word), confidence });
    }
  }
  const [first, second] = expansions;
  if (first && !second && first.phrase.key.startsWith(fragment)) {
    first.confidence = Math.max(first.confidence, UNIQUE_PREFIX_CONFIDENCE);
  }
  return expansions;
}

function getListedExpansions(fragment: string): Expansion[] {
  const { expansionsByAbbreviation, termsByKey } = getGlossary();
  return (expansionsByAbbreviation.get(fragment) ?? []).map(phrase => ({
    phrase,
    confidence:
      fragment.length === 2 && termsByKey.get(phrase.key)?.category
        ? TWO_LETTER_PRODUCT_CONFIDENCE
        : LISTED_CONFIDENCE,
  }));
}

export function scaleConfidence(
  { phrase, confidence }: Expansion,
  factor: number,
): Expansion {
  return { phrase, confidence: confidence * factor };
}

function listCandidates(fragment: string): Expansion[] {
  const { wordsByStem, termsByKey } = getGlossary();
  const word = wordsByStem.get(stemWord(fragment));
  const listed = getListedExpansions(fragment);
  if (word) {
    // "straw" is a word only within longer names, so strawberry comes first.
    const isAbbreviation = listed.length > 0 && !termsByKey.has(word.stem);
    const confidence = isAbbreviation ? BOUND_WORD_CONFIDENCE : 1;
    return [{ phrase: convertWordToPhrase(word), confidence }, ...listed];
  }
  if (listed.length > 0) {
    const unlisted = inferExpansions(fragment).map(expansion =>
      scaleConfidence(expansion, UNLISTED_FACTOR),
    );
    return [...listed, ...unlisted];
  }
  const singular = fragment.endsWith('s') ? fragment.slice(0, -1) : '';
  return [
    ...inferExpansions(fragment),
    ...getListedExpansions(singular),
    ...inferExpansions(singular),
  ];
}

/** What the lowercase `fragment` may stand for, best first, without context. */
export const expandFragment = memoize((fragment: string): Expansion[] => {
  const candidates = listCandidates(fragment).sort(
    (first, second) => second.confidence - first.confidence,
  );
  return uniqBy(candidates, ({ phrase }) => phrase.key)
    .slice(0, MAX_EXPANSION_COUNT)
    .map((expansion, index) =>
      scaleConfidence(expansion, index === 0 ? 1 : ALTERNATIVE_FACTOR),
    );
});
