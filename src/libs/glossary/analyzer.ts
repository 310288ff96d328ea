import { convertWordToPhrase } from './expansions';
import { selectHead } from './head';
import { matchPhrases, type PhraseMatch } from './phrases';
import { segmentName } from './segments';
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

/** Resolves a receipt name or a full product name into glossary words and terms. */
export function analyzeName(name: string): NameAnalysis {
  const { termsByKey } = getGlossary();
  const segments = segmentName(name);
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

  return { segments, matches, head: selectHead(name, matches) };
}
