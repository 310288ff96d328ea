import { meanBy } from 'es-toolkit';
import { scoreAbbreviation } from './abbreviation';
import type { Expansion, Phrase, Segment, Word } from './types';
import { getGlossary } from '.';

/** A name of several words, matched by as many segments from `firstIndex` on. */
export interface PhraseMatch extends Expansion {
  firstIndex: number;
}

/** Words that form a known name confirm each other: this share of the doubt remains. */
const REMAINING_DOUBT = 0.5;
const MIN_TRUNCATION_LENGTH = 4;

function scoreSegment(segment: Segment, word: Word, isLast: boolean): number {
  const { text, expansions } = segment;
  if (text === word.spelling) {
    return 1;
  }
  const expansion = expansions.find(({ phrase }) => phrase.key === word.stem);
  if (expansion) {
    return expansion.confidence;
  }
  // The receipt's column width can cut the last word anywhere.
  const isTruncated =
    word.spelling.startsWith(text) &&
    (isLast || text.length >= MIN_TRUNCATION_LENGTH);
  const isAbbreviation =
    expansions.length === 0
      ? text.length > 1
      : text.length > 2 && expansions[0]?.confidence !== 1;
  return isTruncated || isAbbreviation
    ? scoreAbbreviation(text, word.spelling)
    : 0;
}

function scorePhrase(
  phrase: Phrase,
  segments: Segment[],
  firstIndex: number,
): number {
  const scores = phrase.words.map((word, offset) => {
    const index = firstIndex + offset;
    const segment = segments[index];
    return segment
      ? scoreSegment(segment, word, index === segments.length - 1)
      : 0;
  });
  return scores.includes(0)
    ? 0
    : 1 - REMAINING_DOUBT * meanBy(scores, score => 1 - score);
}

function listCandidates(segments: Segment[]): PhraseMatch[] {
  const { phrasesByFirstStem } = getGlossary();
  const candidates: PhraseMatch[] = [];
  segments.slice(0, -1).forEach((segment, firstIndex) => {
    for (const expansion of segment.expansions) {
      for (const phrase of phrasesByFirstStem.get(expansion.phrase.key) ?? []) {
        const confidence = scorePhrase(phrase, segments, firstIndex);
        if (confidence > 0) {
          candidates.push({ phrase, confidence, firstIndex });
        }
      }
    }
  });
  return candidates;
}

function getEndIndex(match: PhraseMatch): number {
  return match.firstIndex + match.phrase.words.length;
}

function isConflicting(first: PhraseMatch, second: PhraseMatch): boolean {
  const isOverlapping =
    first.firstIndex < getEndIndex(second) &&
    second.firstIndex < getEndIndex(first);
  // "CHKN BR" stays both chicken breast and chicken broth.
  const isAlternative =
    first.firstIndex === second.firstIndex &&
    getEndIndex(first) === getEndIndex(second) &&
    Math.abs(first.confidence - second.confidence) < 0.05;
  return isOverlapping && !isAlternative;
}

/** Finds multi-word names. Where two overlap, the longer, surer or later one wins. */
export function matchPhrases(segments: Segment[]): PhraseMatch[] {
  const candidates = listCandidates(segments).sort(
    (first, second) =>
      second.phrase.words.length - first.phrase.words.length ||
      second.confidence - first.confidence ||
      second.firstIndex - first.firstIndex,
  );
  const accepted: PhraseMatch[] = [];
  for (const candidate of candidates) {
    if (!accepted.some(match => isConflicting(match, candidate))) {
      accepted.push(candidate);
    }
  }
  return accepted;
}
