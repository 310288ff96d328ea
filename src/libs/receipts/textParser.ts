import type { DocumentParseResult } from '../../types/parsing';
import { parseDocument } from './text/document';

/** Parses text pasted from the website, recognized from paper, or typed. */
export function parseReceiptText(text: string): DocumentParseResult {
  return parseDocument(text, 'text');
}
