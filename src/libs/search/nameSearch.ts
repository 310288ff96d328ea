import { isEqual, partition } from 'es-toolkit';
import type { Category } from '../../types/category';
import { getCategoryByName } from '../categories/byName';
import { tokenizeText } from '../glossary/tokens';
import { listFallbacks, type Fallback } from './fallbacks';
import type { InvertedIndex } from './invertedIndex';
import { listQueryVariants } from './queryVariants';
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
/** Each check analyzes a name, and a keystroke has about one frame. */
const MAX_ELIGIBILITY_CHECK_COUNT = 40;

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

/** Puts `category` first, so that "canned peaches" → "peaches" does not begin with fresh ones. */
function selectFallbackDocuments<Document extends NamedDocument>(
  documents: Document[],
  category: Category,
  { isEligible }: Fallback,
): Document[] {
  const sortedDocuments = partition(documents, ({ names }) =>
    names.some(name => getCategoryByName(name) === category),
  ).flat();
  return isEligible
    ? sortedDocuments
        .slice(0, MAX_ELIGIBILITY_CHECK_COUNT)
        .filter(({ names }) => names.some(isEligible))
    : sortedDocuments;
}

/** Tries `query` as typed, then with typos corrected, then each of its fallbacks. */
export function searchIndex<Document extends NamedDocument>(
  query: string,
  index: InvertedIndex<DocumentEntry<Document>>,
): NameResults<Document> {
  const typedWords = tokenizeText(query)
    .slice(0, MAX_QUERY_WORD_COUNT)
    .map(token => token.text);
  const typedResults = {
    ...searchWords(typedWords, index),
    fallbackQuery: null,
  };
  if (typedResults.documents.length > 0) {
    return typedResults;
  }
  const correctedWords = typedWords.map(word =>
    correctTypo(word, index.vocabulary),
  );
  const category = getCategoryByName(correctedWords.join(' '));
  const fallbacks = [
    { words: correctedWords },
    ...listFallbacks(correctedWords),
  ].filter(({ words }) => !isEqual(words, typedWords));
  for (const fallback of fallbacks) {
    const results = searchWords(fallback.words, index);
    const documents = selectFallbackDocuments(
      results.documents,
      category,
      fallback,
    );
    if (documents.length > 0) {
      return { ...results, documents, fallbackQuery: fallback.words.join(' ') };
    }
  }
  return typedResults;
}
