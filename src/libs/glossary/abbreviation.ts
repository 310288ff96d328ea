const VOWELS = 'aeiouy';

/** By fragment length: a longer fragment is less likely to match by chance. */
const BASE_SCORES = [0, 0.1, 0.3, 0.45, 0.6, 0.7];
const LONG_FRAGMENT_SCORE = 0.75;
const COVERAGE_WEIGHT = 0.25;
const NO_VOWEL_BONUS = 0.05;
const MIXED_VOWEL_PENALTY = 0.5;
const DROPPED_CONSONANT_PENALTY = 0.15;
export const MAX_ABBREVIATION_SCORE = 0.95;

/** The initial and the distinct consonant sounds: "chicken" and "chkn" → "chcn". */
export function getSkeleton(word: string): string {
  const consonants = word
    .slice(1)
    .replace(/[aeiouy]/g, '')
    .replace(/k/g, 'c');
  return word.charAt(0) + consonants.replace(/(.)\1+/g, '$1');
}

/** Whether the consonant at `index` repeats a neighbor's sound, as in "tt" or "ck". */
function isRedundantConsonant(word: string, index: number): boolean {
  return (
    word[index] === word[index - 1] ||
    word.startsWith('ck', index) ||
    word.startsWith('ck', index - 1)
  );
}

/** Matches `fragment` as a subsequence of `word` from their shared initial. */
function alignFragment(fragment: string, word: string) {
  let matchedCount = 1;
  let droppedVowelCount = 0;
  let droppedConsonantCount = 0;
  let index = 1;
  for (; index < word.length && matchedCount < fragment.length; index += 1) {
    if (word[index] === fragment[matchedCount]) {
      matchedCount += 1;
    } else if (VOWELS.includes(word.charAt(index))) {
      droppedVowelCount += 1;
    } else if (!isRedundantConsonant(word, index)) {
      droppedConsonantCount += 1;
    }
  }
  return fragment[0] === word[0] && matchedCount === fragment.length
    ? { droppedVowelCount, droppedConsonantCount, coveredLength: index }
    : null;
}

/**
 * How likely `fragment` is `word` truncated, or without some vowels and at most
 * one consonant. Returns 0 when it cannot be.
 */
export function scoreAbbreviation(fragment: string, word: string): number {
  const alignment = alignFragment(fragment, word);
  if (!alignment || alignment.droppedConsonantCount > 1) {
    return 0;
  }
  const { droppedVowelCount, droppedConsonantCount, coveredLength } = alignment;
  let score =
    (BASE_SCORES[fragment.length] ?? LONG_FRAGMENT_SCORE) +
    (COVERAGE_WEIGHT * coveredLength) / word.length -
    DROPPED_CONSONANT_PENALTY * droppedConsonantCount;
  if (!/.[aeiou]./.test(fragment)) {
    score += NO_VOWEL_BONUS;
  } else {
    // A fragment that keeps a vowel may be a word of its own: "bold", "boiled".
    score -=
      (MIXED_VOWEL_PENALTY * (droppedVowelCount + droppedConsonantCount)) /
      fragment.length;
  }
  return Math.min(score, MAX_ABBREVIATION_SCORE);
}
