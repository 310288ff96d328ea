import { convertWordToPhrase } from './expansions';
import { stemWord } from './tokens';
import type { Expansion, Segment, Word } from './types';
import { getGlossary } from '.';

/** Shorter words form from unrelated neighbors by chance. */
const MIN_COMPOUND_LENGTH = 6;

/** The segment as printed, then its best expansion. */
function listSpellings({ text, expansions: [best] }: Segment) {
  const printed = { text, confidence: 1 };
  return best && best.phrase.text !== text
    ? [printed, { text: best.phrase.text, confidence: best.confidence }]
    : [printed];
}

export function findCompoundWord(
  prefix: string,
  suffix: string,
): Word | undefined {
  const text = prefix + suffix;
  return prefix.length > 1 &&
    suffix.length > 1 &&
    text.length >= MIN_COMPOUND_LENGTH
    ? getGlossary().wordsByStem.get(stemWord(text))
    : undefined;
}

function findCompound(first: Segment, second: Segment): Expansion | null {
  for (const prefix of listSpellings(first)) {
    for (const suffix of listSpellings(second)) {
      const word = findCompoundWord(prefix.text, suffix.text);
      if (word) {
        return {
          phrase: convertWordToPhrase(word),
          confidence: Math.min(prefix.confidence, suffix.confidence),
        };
      }
    }
  }
  return null;
}

/** Merges adjacent segments that spell one glossary word: "CHICK PEAS", "CHS CAKE". */
export function mergeCompounds(segments: Segment[]): Segment[] {
  const mergedSegments: Segment[] = [];
  for (const segment of segments) {
    const previous = mergedSegments.at(-1);
    const compound = previous && findCompound(previous, segment);
    if (compound) {
      mergedSegments.splice(-1, 1, {
        text: previous.text + segment.text,
        expansions: [compound],
        start: previous.start,
        end: segment.end,
      });
    } else {
      mergedSegments.push(segment);
    }
  }
  return mergedSegments;
}
