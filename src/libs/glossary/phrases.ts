import { mean } from 'es-toolkit';
import { scoreAbbreviation } from './abbreviation';
import type { Expansion, Phrase, Segment, Word } from './types';
import { getGlossary } from '.';

/** A name of several words, matched by as many segments from `firstIndex` on. */
export interface PhraseMatch extends Expansion {
  firstIndex: number;
}

/** Words that form a known name confirm each other: this share of the uncertainty remains. */
const UNCERTAINTY_FACTOR = 0.5;

/** Whether the other words of a name can make `segment` mean `word`: "CAN DRY", "BR CRUMBS". */
function canAbbreviate(segment: Segment, word: Word, isLast: boolean): boolean {
  const { text, expansions } = segment;
  const [best] = expansions;
  const isPrefix = word.spelling.startsWith(text);
  // The receipt's column width can cut the last word anywhere.
  if (isPrefix && isLast) {
    return true;
  }
  if (best?.confidence === 1) {
    return isPrefix && text.length > 2;
  }
  return text.length > 2 || (text.length === 2 && (isPrefix || !best));
}

function scoreSegment(segment: Segment, word: Word, isLast: boolean): number {
  const { text, expansions } = segment;
  if (text === word.spelling) {
    return 1;
  }
  const expansion = expansions.find(({ phrase }) => phrase.key === word.stem);
  if (expansion) {
    return expansion.confidence;
  }
  return text[0] === word.spelling[0] && canAbbreviate(segment, word, isLast)
    ? scoreAbbreviation(text, word.spelling)
    : 0;
}

function scorePhrase(
  phrase: Phrase,
  segments: Segment[],
  firstIndex: number,
): number {
  const scores: number[] = [];
  for (const word of phrase.words) {
    const index = firstIndex + scores.length;
    const segment = segments[index];
    const isLast = index === segments.length - 1;
    const score = segment ? scoreSegment(segment, word, isLast) : 0;
    if (score <= 0) {
      return 0;
    }
    scores.push(score);
  }
  return 1 - UNCERTAINTY_FACTOR * (1 - mean(scores));
}

/** The names of which any segment expands to a word. A name can occur once per word. */
function listCandidates(segments: Segment[]): PhraseMatch[] {
  const { phrasesByStem } = getGlossary();
  const candidates: PhraseMatch[] = [];
  segments.forEach(({ expansions }, index) => {
    for (const stem of expansions.map(({ phrase }) => phrase.key)) {
      for (const phrase of phrasesByStem.get(stem) ?? []) {
        const firstIndex =
          index - phrase.words.findIndex(word => word.stem === stem);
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
    first.phrase !== second.phrase &&
    first.firstIndex === second.firstIndex &&
    getEndIndex(first) === getEndIndex(second) &&
    Math.abs(first.confidence - second.confidence) < 0.05;
  return isOverlapping && !isAlternative;
}

/** Finds multi-word names. Where two overlap, the longer, more confident or later one wins. */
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
