import { getGlossary } from '../glossary';
import { getSkeleton } from '../glossary/abbreviation';
import { isNumeric } from '../glossary/tokens';
import { appendValue } from '../multimap';

const MAX_PREFIX_LENGTH = 3;

export type Vocabulary = ReturnType<typeof createVocabulary>;

/** The distinct stems of the index, searchable by prefix. It only grows. */
export function createVocabulary() {
  const stems = new Set<string>();
  const stemsByPrefix = new Map<string, string[]>();
  // Unlisted stems are those that the glossary has neither as word nor as abbreviation.
  const unlistedStems: string[] = [];
  const unlistedStemsBySkeleton = new Map<string, string[]>();

  function addStem(stem: string): void {
    if (stems.has(stem)) {
      return;
    }
    stems.add(stem);
    const prefixCount = Math.min(stem.length, MAX_PREFIX_LENGTH);
    for (let length = 1; length <= prefixCount; length += 1) {
      appendValue(stemsByPrefix, stem.slice(0, length), stem);
    }
    const { wordsByStem, expansionsByAbbreviation } = getGlossary();
    const isListed =
      wordsByStem.has(stem) || expansionsByAbbreviation.has(stem);
    if (!isListed && !isNumeric(stem)) {
      unlistedStems.push(stem);
      appendValue(unlistedStemsBySkeleton, getSkeleton(stem), stem);
    }
  }

  function findByPrefix(prefix: string): string[] {
    const bucket = stemsByPrefix.get(prefix.slice(0, MAX_PREFIX_LENGTH)) ?? [];
    return bucket.filter(stem => stem.startsWith(prefix));
  }

  function findUnlistedContaining(text: string): string[] {
    return unlistedStems.filter(stem => stem.includes(text));
  }

  /** The unlisted stems whose consonants begin those of `word`. */
  function findUnlistedBySkeleton(word: string): string[] {
    const skeleton = getSkeleton(word);
    return Array.from(skeleton).flatMap(
      (_, index) =>
        unlistedStemsBySkeleton.get(skeleton.slice(0, index + 1)) ?? [],
    );
  }

  return {
    addStem,
    hasStem: (stem: string) => stems.has(stem),
    findByPrefix,
    findUnlistedContaining,
    findUnlistedBySkeleton,
  };
}
