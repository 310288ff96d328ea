import type * as PdfJs from 'pdfjs-dist';
import type { TextContent } from 'pdfjs-dist/types/src/display/api';
import { MAX_PDF_PAGE_COUNT } from '../../libs/imports/limits';
import type { PdfExtraction, PdfTextItem } from '../../types/device/pdfText';

/** Uses a stream reader because WebKit cannot iterate a ReadableStream. */
async function extractPageItems(page: PdfJs.PDFPageProxy) {
  const reader = page.streamTextContent().getReader();
  const items: PdfTextItem[] = [];
  let chunk: { done: boolean; value?: TextContent } = await reader.read();
  while (chunk.value) {
    for (const item of chunk.value.items) {
      if ('str' in item && item.str.trim() !== '') {
        const { str: text, transform, width, height } = item;
        items.push({ text, x: transform[4], y: transform[5], width, height });
      }
    }
    chunk = await reader.read();
  }
  return items;
}

/** Runs wherever pdf.js can: in the bundled page and in Node. Never rejects. */
export async function extractPdfText(
  { getDocument, VerbosityLevel }: typeof PdfJs,
  binaryString: string,
): Promise<PdfExtraction> {
  const loadingTask = getDocument({
    data: binaryString,
    isEvalSupported: false,
    // Otherwise a damaged content stream silently yields partial text.
    stopAtErrors: true,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loadingTask.promise;
    if (pdf.numPages > MAX_PDF_PAGE_COUNT) {
      return { status: 'failed', reason: 'tooManyPages' };
    }
    const pages: PdfTextItem[][] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      pages.push(await extractPageItems(await pdf.getPage(pageNumber)));
    }
    return { status: 'ok', pages };
  } catch (error) {
    // pdf.js does not export the PasswordException class.
    const isEncrypted = String(error).startsWith('PasswordException');
    return {
      status: 'failed',
      reason: isEncrypted ? 'passwordProtected' : 'corrupt',
    };
  } finally {
    await loadingTask.destroy();
  }
}
