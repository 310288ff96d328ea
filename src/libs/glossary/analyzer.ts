import { MAX_ABBREVIATION_SCORE } from './abbreviation';
import { mergeCompounds } from './compounds';
import { convertWordToPhrase } from './expansions';
import { selectHead } from './head';
import { matchPhrases, type PhraseMatch } from './phrases';
import { segmentName } from './segments';
import { isContradictory } from './terms';
import { isWithin } from './tokens';
import type { Expansion, NameAnalysis, TermMatch, TextRange } from './types';
import { getGlossary } from '.';

/** The expansions that `phraseMatches` give the segment at `index`. */
function listPhraseWords(
  phraseMatches: PhraseMatch[],
  index: number,
): Expansion[] {
  return phraseMatches.flatMap(({ phrase, confidence, firstIndex }) => {
    const word = phrase.words[index - firstIndex];
    return word ? [{ phrase: convertWordToPhrase(word), confidence }] : [];
  });
}

/** Drops inferred food words from a non-food name and the reverse: "GILLETTE CRT" has no carrot. */
function removeContradictions({
  segments,
  matches,
  head,
}: NameAnalysis): NameAnalysis {
  const { termsByKey } = getGlossary();

  function isConsistent({ phrase, confidence }: Expansion): boolean {
    const term = termsByKey.get(phrase.key);
    return (
      confidence > MAX_ABBREVIATION_SCORE ||
      !(term && head && isContradictory(term, head.term))
    );
  }

  return {
    segments: segments.map(segment =>
      head && isWithin(segment, head)
        ? segment
        : { ...segment, expansions: segment.expansions.filter(isConsistent) },
    ),
    matches: matches.filter(
      match => match.start === head?.start || isConsistent(match),
    ),
    head,
  };
}

/** Resolves a receipt name or a full product name into glossary words and terms. */
export function analyzeName(name: string): NameAnalysis {
  const { termsByKey } = getGlossary();
  const segments = mergeCompounds(segmentName(name));
  const phraseMatches = matchPhrases(segments);
  const matches: TermMatch[] = [];

  function addMatch({ phrase, confidence }: Expansion, range: TextRange) {
    const term = termsByKey.get(phrase.key);
    if (term) {
      const { start, end } = range;
      matches.push({ term, phrase, confidence, start, end });
    }
  }

  segments.forEach((segment, index) => {
    const phraseWords = listPhraseWords(phraseMatches, index);
    if (phraseWords.length > 0) {
      segment.expansions = phraseWords;
    } else {
      segment.expansions.forEach(expansion => addMatch(expansion, segment));
    }
  });
  for (const match of phraseMatches) {
    const first = segments[match.firstIndex];
    const last = segments[match.firstIndex + match.phrase.words.length - 1];
    if (first && last) {
      addMatch(match, { start: first.start, end: last.end });
    }
  }

  const head = selectHead(name, matches);
  return removeContradictions({ segments, matches, head });
}
