import type { ComponentType } from 'react';
import { useStore } from 'zustand';
import type { PdfText } from '../../types/device/pdfText';
import { createPdfBridge, type PageViewProps } from './bridge';

/** A PdfText that runs the bundled page in `PageView`, mounted only while needed. */
export function createHostedPdfText(
  PageView: ComponentType<PageViewProps>,
): PdfText {
  const { store, extractText } = createPdfBridge();

  function WorkerHost() {
    const { page } = useStore(store);
    return page && <PageView key={page.id} {...page.viewProps} />;
  }

  return { extractText, WorkerHost };
}
