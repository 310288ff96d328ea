import { getGlossary } from '../glossary';
import { scoreAbbreviation } from '../glossary/abbreviation';
import { isNumeric, stemWord } from '../glossary/tokens';
import type { Vocabulary } from './vocabulary';

/** Scores from 0 to 1 by indexed stem. */
export type WordMatches = Map<string, number>;

const PREFIX_SCORE = 0.9;
/** For a query word that is complete by itself: "egg" is rarely the start of "eggplant". */
const COMPLETE_WORD_PREFIX_SCORE = 0.5;
const SUBSTRING_SCORE = 0.55;
const MIN_SUBSTRING_LENGTH = 4;
const MIN_ABBREVIATION_SCORE = 0.72;
const ABBREVIATION_FACTOR = 0.7;

/** Finds the indexed stems that the query word `word` may mean. */
export function matchWord(word: string, vocabulary: Vocabulary): WordMatches {
  const stem = stemWord(word);
  const matches: WordMatches = new Map();

  function addMatch(candidate: string, score: number) {
    matches.set(candidate, Math.max(score, matches.get(candidate) ?? 0));
  }

  const isComplete = isNumeric(word) || getGlossary().termsByKey.has(stem);
  for (const candidate of vocabulary.findByPrefix(word)) {
    addMatch(candidate, isComplete ? COMPLETE_WORD_PREFIX_SCORE : PREFIX_SCORE);
  }
  if (vocabulary.hasStem(stem)) {
    addMatch(stem, 1);
  }

  // The analyzer expands glossary words only; these rules cover all others.
  if (word.length >= MIN_SUBSTRING_LENGTH && !isNumeric(word)) {
    const text = stem.length >= MIN_SUBSTRING_LENGTH ? stem : word;
    for (const candidate of vocabulary.findUnlistedContaining(text)) {
      addMatch(candidate, SUBSTRING_SCORE);
    }
    for (const candidate of vocabulary.findUnlistedBySkeleton(word)) {
      const score = scoreAbbreviation(candidate, stem);
      if (score >= MIN_ABBREVIATION_SCORE) {
        addMatch(candidate, score * ABBREVIATION_FACTOR);
      }
    }
  }
  return matches;
}
