import { createNameIndex } from '../../../src/libs/search/nameIndex';

export function buildDocument(name, purchaseCount = 1) {
  return { id: name, names: [name], purchaseCount };
}

/** `entries` are names or documents. */
export async function createIndex(entries) {
  const index = createNameIndex();
  await index.setDocuments(
    entries.map(entry =>
      typeof entry === 'string' ? buildDocument(entry) : entry,
    ),
  );
  return index;
}

export function searchIds(index, query) {
  return index.searchNames(query).documents.map(document => document.id);
}
