import { Base64, Latin1 } from 'crypto-es';
import type { FileFormat } from './limits';

/** A PDF's signature may stand anywhere in this many leading bytes. */
export const HEADER_BYTE_COUNT = 1024;

const JSON_START = /^(?:\xef\xbb\xbf)?\s*(?:\{\s*["}]|\[\s*(?:[{\]]|null))/;

/** Goes by content, because files from other apps may have any name. Null for binary data. */
export function detectFileFormat(headerBase64: string): FileFormat | null {
  const header = Base64.parse(headerBase64).toString(Latin1);
  if (header.includes('%PDF-')) {
    return 'pdf';
  }
  if (header.includes('\0')) {
    return null;
  }
  return JSON_START.test(header) ? 'json' : 'text';
}
