import { uniqBy } from 'es-toolkit';
import { analyzeName } from '../glossary/analyzer';
import { stemWord } from '../glossary/tokens';
import type { Vocabulary } from './vocabulary';

const MIN_EXPANSION_CONFIDENCE = 0.8;
const MIN_PART_LENGTH = 3;

/** "tp" → toilet, paper; "papertowels" → paper, towel */
function expandWord(word: string): string[] {
  const spellings: string[] = [];
  for (const { text, expansions } of analyzeName(word).segments) {
    const [best] = expansions;
    const isShortPart = text !== word && text.length < MIN_PART_LENGTH;
    if (!best || best.confidence < MIN_EXPANSION_CONFIDENCE || isShortPart) {
      return [word];
    }
    spellings.push(...best.phrase.words.map(({ spelling }) => spelling));
  }
  return spellings;
}

/** blue, berries → "blueberries" */
function joinCompounds(words: string[], vocabulary: Vocabulary): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const previous = joinedWords.at(-1);
    if (previous && vocabulary.hasStem(stemWord(previous + word))) {
      joinedWords.splice(-1, 1, previous + word);
    } else {
      joinedWords.push(word);
    }
  }
  return joinedWords;
}

/** The distinct ways to read the query `words`, starting with `words` as typed. */
export function listQueryVariants(
  words: string[],
  vocabulary: Vocabulary,
): string[][] {
  return uniqBy(
    [words, words.flatMap(expandWord), joinCompounds(words, vocabulary)],
    variant => variant.map(stemWord).join(' '),
  );
}
