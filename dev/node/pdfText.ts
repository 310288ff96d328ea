import { extractPdfText } from '../../src/device/pdf/extractPdfText';
import type { PdfText } from '../../src/types/device/pdfText';
import type { EsmLoaders } from './esmLoaders';

/** Runs the page's extraction function directly, without a page. */
export function createNodePdfText({ loadPdfJs }: EsmLoaders): PdfText {
  return {
    extractText: async base64 =>
      extractPdfText(await loadPdfJs(), atob(base64)),
    WorkerHost: () => null,
  };
}
