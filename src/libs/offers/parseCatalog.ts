import type { CatalogResult } from '../../types/catalog';
import type { LocalDate } from '../../types/primitives';
import { parseJsonList } from './jsonList';
import { mergeListings } from './mergeListings';
import { parseSavingsPage } from './savingsPage';

/** Parses a JSON list or a savings page. A success has at least one offer. */
export function parseCatalog(body: string, today: LocalDate): CatalogResult {
  const text = body.trim();
  const format = /^[[{]/.test(text) ? 'jsonList' : 'savingsPage';
  const result =
    format === 'jsonList' ? parseJsonList(text) : parseSavingsPage(text, today);
  if (result.status === 'failure') {
    return result;
  }
  const { listings, droppedCount } = result;
  if (listings.length === 0) {
    const failure = droppedCount === 0 ? 'empty' : 'malformed';
    return { status: 'failure', failure };
  }
  const offers = mergeListings(listings, today);
  return { status: 'success', format, offers, droppedCount };
}
