import { appendValue } from '../multimap';
import { listNameKeys, type NameKey } from './nameKeys';
import { createVocabulary } from './vocabulary';

type Posting = Pick<NameKey, 'weight' | 'identity' | 'isImplied'>;

export interface PostingList<Entry> {
  key: string;
  stems: string[];
  postings: Map<Entry, Posting>;
}

export type InvertedIndex<Entry> = ReturnType<
  typeof createInvertedIndex<Entry>
>;

/** Maps each word and phrase to the entries whose names give it. */
export function createInvertedIndex<Entry>() {
  const vocabulary = createVocabulary();
  const listsByKey = new Map<string, PostingList<Entry>>();
  const listsByFirstStem = new Map<string, PostingList<Entry>[]>();

  function getPostings(key: string): Map<Entry, Posting> {
    let list = listsByKey.get(key);
    if (!list) {
      const stems = key.split(' ');
      list = { key, stems, postings: new Map() };
      listsByKey.set(key, list);
      appendValue(listsByFirstStem, stems[0], list);
      stems.forEach(vocabulary.addStem);
    }
    return list.postings;
  }

  function addEntry(entry: Entry, names: readonly string[]): void {
    for (const nameKey of names.flatMap(listNameKeys)) {
      const postings = getPostings(nameKey.key);
      const previous = postings.get(entry) ?? nameKey;
      postings.set(entry, {
        weight: Math.max(previous.weight, nameKey.weight),
        identity: Math.max(previous.identity, nameKey.identity),
        isImplied: previous.isImplied && nameKey.isImplied,
      });
    }
  }

  /** `names` must be those with which `entry` was added. */
  function removeEntry(entry: Entry, names: readonly string[]): void {
    for (const { key } of names.flatMap(listNameKeys)) {
      listsByKey.get(key)?.postings.delete(entry);
    }
  }

  function getListsStartingWith(stem: string): PostingList<Entry>[] {
    return listsByFirstStem.get(stem) ?? [];
  }

  return { vocabulary, addEntry, removeEntry, getListsStartingWith };
}
