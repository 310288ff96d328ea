import { isEqual } from 'es-toolkit';
import { preloadGlossary } from '../glossary';
import { tokenizeText } from '../glossary/tokens';
import { yieldToEventLoop } from '../scheduling';
import { createInvertedIndex } from './invertedIndex';
import { generalizeWords, listQueryVariants, removeDescriptors } from './queryVariants';
import { rankEntries } from './ranking';
import { scoreEntries } from './scoring';
import { correctTypo } from './typos';

export interface NamedDocument {
  id: string;
  names: readonly string[];
  purchaseCount: number;
}

export interface NameResults<Document> {
  /** Best first. */
  documents: Document[];
  /** The index keys that the query matched; see `findHighlights`. */
  matchedKeys: ReadonlySet<string>;
  /** The query that was used because the typed one matched nothing. */
  fallbackQuery: string | null;
}

const MAX_QUERY_WORD_COUNT = 12;
/** Names analyzed per task: a few milliseconds on Hermes. */
const NAMES_PER_TASK = 20;

export type NameIndex<Document extends NamedDocument> = ReturnType<
  typeof createNameIndex<Document>
>;

export function createNameIndex<Document extends NamedDocument>() {
  /** Keeps its postings when the document changes in anything but its names. */
  interface Entry {
    document: Document;
  }

  const index = createInvertedIndex<Entry>();
  const entriesById = new Map<string, Entry>();

  /**
   * Makes the index hold exactly `documents`, analyzing only new and changed
   * names, in short tasks. Calls must not overlap.
   */
  async function setDocuments(documents: readonly Document[]): Promise<void> {
    await preloadGlossary();
    const documentsById = new Map(documents.map(item => [item.id, item]));
    let changeCount = 0;
    for (const [id, entry] of entriesById) {
      const document = documentsById.get(id);
      if (document && isEqual(document.names, entry.document.names)) {
        entry.document = document;
        continue;
      }
      index.removeEntry(entry, entry.document.names);
      entriesById.delete(id);
      if (++changeCount % NAMES_PER_TASK === 0) {
        await yieldToEventLoop();
      }
    }
    for (const document of documents.filter(({ id }) => !entriesById.has(id))) {
      const entry = { document };
      index.addEntry(entry, document.names);
      entriesById.set(document.id, entry);
      if (++changeCount % NAMES_PER_TASK === 0) {
        await yieldToEventLoop();
      }
    }
  }

  function searchWords(words: string[]) {
    const results = listQueryVariants(words, index.vocabulary).map(variant =>
      scoreEntries(variant, index),
    );
    const scores = results
      .map(result => result.scores)
      .reduce((merged, variantScores) => {
        variantScores.forEach((score, entry) =>
          merged.set(entry, Math.max(score, merged.get(entry) ?? 0)),
        );
        return merged;
      });
    const entries = rankEntries(scores, entry => entry.document.purchaseCount);
    return {
      documents: entries.map(entry => entry.document),
      matchedKeys: new Set(results.flatMap(result => result.matchedKeys)),
    };
  }

  /** If `query` matches nothing, corrects typos, drops descriptors and generalizes, in turn. */
  function searchNames(query: string): NameResults<Document> {
    let words = tokenizeText(query)
      .slice(0, MAX_QUERY_WORD_COUNT)
      .map(token => token.text);
    const exactResults = { ...searchWords(words), fallbackQuery: null };
    if (exactResults.documents.length > 0) {
      return exactResults;
    }
    const correctTypos = (typedWords: string[]) =>
      typedWords.map(word => correctTypo(word, index.vocabulary));
    for (const rewriteWords of [correctTypos, removeDescriptors, generalizeWords]) {
      const previousWords = words;
      words = rewriteWords(previousWords);
      const results = isEqual(words, previousWords) ? null : searchWords(words);
      if (results && results.documents.length > 0) {
        return { ...results, fallbackQuery: words.join(' ') };
      }
    }
    return exactResults;
  }

  return { setDocuments, searchNames };
}
