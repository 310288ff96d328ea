import type { InvertedIndex, PostingList } from './invertedIndex';
import { matchWord, type WordMatches } from './wordMatches';

/** A posting list that one query word matches. */
interface ListMatch<Entry> {
  list: PostingList<Entry>;
  score: number;
  /** Added to MENTION_FACTOR for the entries whose identity the list names. */
  identityBonus: number;
}

interface EntryScore {
  wordScore: number;
  identityBonus: number;
}

interface ScoredEntries<Entry> {
  /** From 0 to 1, for each entry that matches every query word. */
  scores: Map<Entry, number>;
  matchedKeys: string[];
}

const MENTION_FACTOR = 0.6;
const IDENTITY_BONUS = 0.1;
const LAST_WORD_BONUS = 0.2;
const COVERAGE_BONUS = 0.1;
/** For a phrase of which only the first words are typed: "toilet" for toilet paper. */
const PARTIAL_PHRASE_FACTOR = 0.8;
/** As prefixes, shorter queries would match most of the index through kinds and synonyms. */
const MIN_IMPLIED_QUERY_LENGTH = 3;

/** The indexes of distinct query words that match `stems` in turn, up to the first miss. */
function assignWords(stems: string[], wordMatches: WordMatches[]): number[] {
  const wordIndexes: number[] = [];
  for (const stem of stems) {
    const wordIndex = wordMatches.findIndex(
      (matches, index) => matches.has(stem) && !wordIndexes.includes(index),
    );
    if (wordIndex < 0) {
      break;
    }
    wordIndexes.push(wordIndex);
  }
  return wordIndexes;
}

/** Favors the phrase that ends the query ("chocolate milk" is milk) and covers most of it. */
function getIdentityBonus(wordIndexes: number[], wordCount: number): number {
  const hasLastWord = wordIndexes.at(-1) === wordCount - 1;
  return (
    IDENTITY_BONUS +
    (hasLastWord ? LAST_WORD_BONUS : 0) +
    (COVERAGE_BONUS * wordIndexes.length) / wordCount
  );
}

/** For each of `words`, the posting lists that it matches. */
function matchLists<Entry>(
  words: string[],
  index: InvertedIndex<Entry>,
): ListMatch<Entry>[][] {
  const wordMatches = words.map(word => matchWord(word, index.vocabulary));
  const listMatches = words.map((): ListMatch<Entry>[] => []);
  const stems = new Set(wordMatches.flatMap(matches => [...matches.keys()]));
  for (const list of [...stems].flatMap(index.getListsStartingWith)) {
    const wordIndexes = assignWords(list.stems, wordMatches);
    const isComplete = wordIndexes.length === list.stems.length;
    const factor = isComplete ? 1 : PARTIAL_PHRASE_FACTOR;
    const identityBonus = isComplete
      ? getIdentityBonus(wordIndexes, words.length)
      : 0;
    list.stems.forEach((stem, stemIndex) => {
      const wordIndex = wordIndexes[stemIndex];
      if (wordIndex !== undefined) {
        const score = factor * (wordMatches[wordIndex]?.get(stem) ?? 0);
        listMatches[wordIndex]?.push({ list, score, identityBonus });
      }
    });
  }
  return listMatches;
}

/** Each entry's best match for one query word, among `candidates` if given. */
function scoreWord<Entry>(
  listMatches: ListMatch<Entry>[],
  candidates: Map<Entry, EntryScore> | null,
  isShortQuery: boolean,
): Map<Entry, EntryScore> {
  const entryScores = new Map<Entry, EntryScore>();
  for (const { list, score, identityBonus: listBonus } of listMatches) {
    list.postings.forEach((posting, entry) => {
      if (
        (posting.isImplied && isShortQuery && score < 1) ||
        (candidates && !candidates.has(entry))
      ) {
        return;
      }
      const wordScore = score * posting.weight;
      const identityBonus = posting.identity * listBonus * wordScore;
      const best = entryScores.get(entry);
      if (best) {
        best.wordScore = Math.max(best.wordScore, wordScore);
        best.identityBonus = Math.max(best.identityBonus, identityBonus);
      } else {
        entryScores.set(entry, { wordScore, identityBonus });
      }
    });
  }
  return entryScores;
}

/** Scores the entries that match all of `words`, in any order. */
export function scoreEntries<Entry>(
  words: string[],
  index: InvertedIndex<Entry>,
): ScoredEntries<Entry> {
  const isShortQuery = words.join('').length < MIN_IMPLIED_QUERY_LENGTH;
  const listMatchesByWord = matchLists(words, index);
  let totals: Map<Entry, EntryScore> | null = null;
  for (const listMatches of listMatchesByWord) {
    const previousTotals: Map<Entry, EntryScore> | null = totals;
    totals = scoreWord(listMatches, previousTotals, isShortQuery);
    totals.forEach((total, entry) => {
      const previous = previousTotals?.get(entry);
      if (previous) {
        total.wordScore += previous.wordScore;
        total.identityBonus = Math.max(
          total.identityBonus,
          previous.identityBonus,
        );
      }
    });
  }

  const scores = new Map<Entry, number>();
  totals?.forEach(({ wordScore, identityBonus }, entry) => {
    scores.set(
      entry,
      (MENTION_FACTOR * wordScore) / words.length + identityBonus,
    );
  });
  const matchedKeys = listMatchesByWord.flat().map(match => match.list.key);
  return { scores, matchedKeys };
}
