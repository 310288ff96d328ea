import type { PdfText } from '../../src/types/device/pdfText';

export function createBrowserPdfText(): PdfText {
  return {
    extractText: () => Promise.reject(new Error('Not implemented')),
    WorkerHost: () => null,
  };
}
