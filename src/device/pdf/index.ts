import type { PdfText } from '../../types/device/pdfText';
import { PdfWebView } from './PdfWebView';
import { createHostedPdfText } from './hostedPdfText';

export function createPdfText(): PdfText {
  return createHostedPdfText(PdfWebView);
}
