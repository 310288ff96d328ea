import { memoize } from 'es-toolkit';
import { findCompoundWord } from './compounds';
import { expandFragment, scaleConfidence } from './expansions';
import { isNumeric, tokenizeText } from './tokens';
import type { Segment } from './types';

type Part = Pick<Segment, 'text' | 'expansions'>;

interface Split {
  parts: Part[];
  cost: number;
}

/** A longer name comes from an offer or the member, and its words are spelled out. */
const MAX_RECEIPT_NAME_LENGTH = 22;
const MIN_FULL_NAME_CONFIDENCE = 0.9;
const MAX_SPLIT_LENGTH = 24;
const PART_COST = 0.9;
const UNKNOWN_LETTER_COST = 0.5;
const UNKNOWN_REMAINDER_COST = 0.3;
/** Applied to the known parts of a word that also has an unknown part. */
const PARTIAL_SPLIT_FACTOR = 0.75;
/** The store brand and "organic", which begin many run-together words. */
const COMMON_PREFIXES = new Set(['ks', 'org']);

export function isReceiptName(name: string): boolean {
  return name.length <= MAX_RECEIPT_NAME_LENGTH;
}

/** A short end of `word` may be a word that the receipt's column width cut off. */
function isTruncatedEnd(text: string, word: string): boolean {
  return text.length <= 2 && word.endsWith(text);
}

/** Short parts also occur inside longer words by chance, most of all syllables such as "ca". */
function getShortPartFactor(text: string, word: string): number {
  if (text === word || (COMMON_PREFIXES.has(text) && word.startsWith(text))) {
    return 1;
  }
  if (text.length <= 2) {
    return /^[^aeiou]{2}$/.test(text) ? 0.7 : 0.4;
  }
  return text.length === 3 ? 0.85 : 1;
}

function getPartCost({ text, expansions }: Part, word: string): number {
  const confidence = expansions[0]?.confidence;
  if (confidence === undefined) {
    const isRemainder = text !== word && !isTruncatedEnd(text, word);
    return (
      PART_COST +
      UNKNOWN_LETTER_COST * text.length +
      (isRemainder ? UNKNOWN_REMAINDER_COST : 0)
    );
  }
  const factor = getShortPartFactor(text, word);
  return PART_COST + (1 - confidence * factor) * text.length;
}

/** Finds the cheapest split of `word` by dynamic programming over its prefixes. */
function findCheapestSplit(word: string): Part[] {
  const splitsByLength: Split[] = [{ parts: [], cost: 0 }];
  for (let end = 1; end <= word.length; end += 1) {
    let best: Split = { parts: [], cost: Infinity };
    splitsByLength.forEach((prefix, start) => {
      const text = word.slice(start, end);
      const part = { text, expansions: expandFragment(text) };
      const cost = prefix.cost + getPartCost(part, word);
      if (cost < best.cost) {
        best = { parts: [...prefix.parts, part], cost };
      }
    });
    splitsByLength.push(best);
  }
  return splitsByLength[word.length]?.parts ?? [];
}

/** "ksorgwhlemlk" → ks, org, whle, mlk */
const splitWord = memoize((word: string): Part[] => {
  const wholeWord = { text: word, expansions: expandFragment(word) };
  // No split costs less than its two parts' fixed costs.
  const isCheapest = getPartCost(wholeWord, word) <= 2 * PART_COST;
  if (isCheapest || isNumeric(word) || word.length > MAX_SPLIT_LENGTH) {
    return [wholeWord];
  }
  const parts = findCheapestSplit(word);
  const hasUnknownPart = parts.some(
    ({ text, expansions }) =>
      (expansions.length === 0 || text.length === 1) &&
      !isTruncatedEnd(text, word),
  );
  const factor = hasUnknownPart ? PARTIAL_SPLIT_FACTOR : 1;
  return parts.map(({ text, expansions }) => ({
    text,
    expansions: expansions.map(expansion => scaleConfidence(expansion, factor)),
  }));
});

/** Splits only into two certain parts: "Testosterone" has no Oster in it. */
function splitFullWord(word: string): Part[] {
  const parts = splitWord(word);
  const isCertain = parts.every(
    ({ expansions }) =>
      (expansions[0]?.confidence ?? 0) >= MIN_FULL_NAME_CONFIDENCE,
  );
  return isCertain && parts.length <= 2
    ? parts
    : [{ text: word, expansions: [] }];
}

export function segmentName(name: string): Segment[] {
  const splitToken = isReceiptName(name) ? splitWord : splitFullWord;
  const tokens = tokenizeText(name);
  return tokens.flatMap((token, tokenIndex) => {
    // The second half of a compound stays whole: "CORN STARCH" has no star in it.
    if (findCompoundWord(tokens[tokenIndex - 1]?.text ?? '', token.text)) {
      return { ...token, expansions: expandFragment(token.text) };
    }
    let end = token.start;
    return splitToken(token.text).map(({ text, expansions }, index, parts) => {
      const start = end;
      // `token.end` also covers any punctuation that `token.text` omits.
      end = index === parts.length - 1 ? token.end : start + text.length;
      return { text, expansions, start, end };
    });
  });
}
