import { isEqual } from 'es-toolkit';
import { tokenizeText } from '../glossary/tokens';
import type { InvertedIndex } from './invertedIndex';
import { findBroaderKind, isPlainKind } from './kinds';
import { listQueryVariants, removeDescriptors } from './queryVariants';
import { rankEntries } from './ranking';
import { scoreEntries } from './scoring';
import { correctTypo } from './typos';

export interface NamedDocument {
  id: string;
  names: readonly string[];
  purchaseCount: number;
}

/** Keeps its postings when the document changes in anything but its names. */
export interface DocumentEntry<Document> {
  document: Document;
}

interface NameResults<Document> {
  /** Best first. */
  documents: Document[];
  /** The index keys that the query matched; see `findHighlights`. */
  matchedKeys: ReadonlySet<string>;
  /** The query that was used because the typed one matched nothing. */
  fallbackQuery: string | null;
}

const MAX_QUERY_WORD_COUNT = 12;

function searchWords<Document extends NamedDocument>(
  words: string[],
  index: InvertedIndex<DocumentEntry<Document>>,
) {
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

function searchBroaderKind<Document extends NamedDocument>(
  words: string[],
  index: InvertedIndex<DocumentEntry<Document>>,
): NameResults<Document> {
  const kind = findBroaderKind(words);
  if (!kind) {
    return { documents: [], matchedKeys: new Set(), fallbackQuery: null };
  }
  const [kindName] = kind.names;
  const { documents, matchedKeys } = searchWords(
    kindName.words.map(word => word.spelling),
    index,
  );
  const plainDocuments = documents.filter(({ names }) =>
    names.some(name => isPlainKind(name, kind)),
  );
  return {
    documents: plainDocuments,
    matchedKeys,
    fallbackQuery: plainDocuments.length > 0 ? kindName.text : null,
  };
}

/** Tries `query` as typed, then without typos, without descriptors, and as a broader kind. */
export function searchIndex<Document extends NamedDocument>(
  query: string,
  index: InvertedIndex<DocumentEntry<Document>>,
): NameResults<Document> {
  const typedWords = tokenizeText(query)
    .slice(0, MAX_QUERY_WORD_COUNT)
    .map(token => token.text);
  const typedResults = searchWords(typedWords, index);
  if (typedResults.documents.length > 0) {
    return { ...typedResults, fallbackQuery: null };
  }
  const correctedWords = typedWords.map(word =>
    correctTypo(word, index.vocabulary),
  );
  const productWords = removeDescriptors(correctedWords);
  for (const words of [correctedWords, productWords]) {
    const results = isEqual(words, typedWords)
      ? typedResults
      : searchWords(words, index);
    if (results.documents.length > 0) {
      return { ...results, fallbackQuery: words.join(' ') };
    }
  }
  return searchBroaderKind(productWords, index);
}
