import { chunk, isEqual } from 'es-toolkit';
import { preloadGlossary } from '../glossary';
import { yieldToEventLoop } from '../scheduling';
import { createInvertedIndex } from './invertedIndex';
import {
  searchIndex,
  type DocumentEntry,
  type NamedDocument,
} from './nameSearch';

/** About a frame of work on Hermes. Less would idle: a phone runs the next task a frame later. */
const NAMES_PER_TASK = 40;

async function processInTasks<T>(
  values: T[],
  processValue: (value: T) => void,
) {
  for (const batch of chunk(values, NAMES_PER_TASK)) {
    batch.forEach(processValue);
    await yieldToEventLoop();
  }
}

export function createNameIndex<Document extends NamedDocument>() {
  const index = createInvertedIndex<DocumentEntry<Document>>();
  const entriesById = new Map<string, DocumentEntry<Document>>();

  function addDocument(document: Document): void {
    const entry = { document };
    index.addEntry(entry, document.names);
    entriesById.set(document.id, entry);
  }

  function removeEntry(entry: DocumentEntry<Document>): void {
    index.removeEntry(entry, entry.document.names);
    entriesById.delete(entry.document.id);
  }

  /**
   * Makes the index hold exactly `documents`, analyzing only new and changed
   * names, in short tasks. Calls must not overlap.
   */
  async function setDocuments(documents: readonly Document[]): Promise<void> {
    await preloadGlossary();
    const staleEntries = new Set(entriesById.values());
    const newDocuments: Document[] = [];
    for (const document of documents) {
      const entry = entriesById.get(document.id);
      if (entry && isEqual(entry.document.names, document.names)) {
        entry.document = document;
        staleEntries.delete(entry);
      } else {
        newDocuments.push(document);
      }
    }
    await processInTasks([...staleEntries], removeEntry);
    await processInTasks(newDocuments, addDocument);
  }

  return {
    setDocuments,
    searchNames: (query: string) => searchIndex(query, index),
  };
}
