import type { PdfText } from '../../src/types/device/pdfText';
import type { EsmLoaders } from './esmLoaders';

export function createNodePdfText(_loaders: EsmLoaders): PdfText {
  return {
    extractText: () => Promise.reject(new Error('Not implemented')),
    WorkerHost: () => null,
  };
}
