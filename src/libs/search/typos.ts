import { sortBy } from 'es-toolkit';
import Fuse from 'fuse.js';
import { getGlossary } from '../glossary';
import { isNumeric, stemWord } from '../glossary/tokens';
import type { Vocabulary } from './vocabulary';

const ALPHABET = Array.from('abcdefghijklmnopqrstuvwxyz');
const MIN_WORD_LENGTH = 4;
/** From this length, a word may also be unfinished or have a wrong initial. */
const LONG_WORD_LENGTH = 6;
const TWO_ERROR_LENGTH = 8;

function isGlossaryPrefix(word: string): boolean {
  const { wordsByStem, wordsByInitial } = getGlossary();
  const words = wordsByInitial.get(word.charAt(0)) ?? [];
  return (
    wordsByStem.has(stemWord(word)) ||
    words.some(({ spelling }) => spelling.startsWith(word))
  );
}

/** fuse.js counts two swapped letters as two errors, so swaps are tried first. */
function findTransposition(word: string, vocabulary: Vocabulary) {
  const stems = Array.from(word.slice(1), (letter, index) =>
    stemWord(
      word.slice(0, index) + letter + word[index] + word.slice(index + 2),
    ),
  );
  const [completion] =
    word.length >= LONG_WORD_LENGTH
      ? stems.flatMap(vocabulary.findByPrefix)
      : [];
  return stems.find(vocabulary.hasStem) ?? completion;
}

/** A cheap filter that leaves fuse.js a few dozen stems at most. */
function listCandidates(
  stem: string,
  maxErrorCount: number,
  vocabulary: Vocabulary,
): string[] {
  const isLong = stem.length >= LONG_WORD_LENGTH;
  const prefixes = [
    stem.charAt(0),
    ...(isLong ? ALPHABET.map(letter => letter + stem.slice(1, 4)) : []),
  ];
  const letters = Array.from(stem);
  return prefixes.flatMap(vocabulary.findByPrefix).filter(candidate => {
    const extraLength = candidate.length - stem.length;
    const hasSameEnd =
      extraLength === 0 ||
      (Math.abs(extraLength) === 1 && candidate.endsWith(stem.slice(-1)));
    if (extraLength < -maxErrorCount || !(isLong || hasSameEnd)) {
      return false;
    }
    const start = candidate.slice(0, stem.length + maxErrorCount);
    const missingLetters = letters.filter(letter => !start.includes(letter));
    return (
      candidate.length >= MIN_WORD_LENGTH &&
      missingLetters.length <= maxErrorCount
    );
  });
}

function findNearestStem(stem: string, vocabulary: Vocabulary) {
  const maxErrorCount = stem.length >= TWO_ERROR_LENGTH ? 2 : 1;
  const fuse = new Fuse(listCandidates(stem, maxErrorCount, vocabulary), {
    includeScore: true,
    ignoreFieldNorm: true,
    // With distance 0, a match must begin at the first letter.
    distance: 0,
    threshold: (maxErrorCount + 0.5) / stem.length,
  });
  const { wordsByStem } = getGlossary();
  const candidates = fuse
    .search(stem)
    .map(({ item, score = 0 }) => ({
      item,
      errorCount: Math.round(score * stem.length),
    }))
    // Two errors at the end make another word: "organism", "organic".
    .filter(
      ({ item, errorCount }) =>
        errorCount <= 1 || item.endsWith(stem.slice(-1)),
    );
  // Among equally near stems, prefers a glossary word, then a similar length.
  const [nearest] = sortBy(candidates, [
    'errorCount',
    ({ item }) => !wordsByStem.has(item),
    ({ item }) => Math.abs(item.length - stem.length),
  ]);
  return nearest?.item;
}

/** Returns the indexed word nearest to `word`, or `word`. Never changes a number or a real word. */
export function correctTypo(word: string, vocabulary: Vocabulary): string {
  const stem = stemWord(word);
  if (
    word.length < MIN_WORD_LENGTH ||
    isNumeric(word) ||
    vocabulary.findByPrefix(stem).length > 0 ||
    isGlossaryPrefix(word)
  ) {
    return word;
  }
  const nearestStem =
    findTransposition(word, vocabulary) ?? findNearestStem(stem, vocabulary);
  return nearestStem
    ? getGlossary().wordsByStem.get(nearestStem)?.spelling ?? nearestStem
    : word;
}
