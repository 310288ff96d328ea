import type { PdfExtraction } from '../../types/device/pdfText';

/**
 * What the page posts, as JSON: `ready` once after loading, then one `result`
 * for each message that it receives. A received message is a base64 PDF.
 */
export type PageMessage =
  | { type: 'ready' }
  | { type: 'result'; extraction: PdfExtraction };
