import type { ComponentType } from 'react';

/** A pdf.js text item in PDF user space; `y` grows upwards. */
export interface PdfTextItem {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export type PdfFailureReason =
  | 'passwordProtected'
  | 'corrupt'
  | 'tooManyPages'
  | 'timeout';

export type PdfExtraction =
  /** One array per page, in content stream order. */
  | { status: 'ok'; pages: PdfTextItem[][] }
  | { status: 'failed'; reason: PdfFailureReason };

export interface PdfText {
  extractText(base64: string): Promise<PdfExtraction>;
  /** The invisible view that runs pdf.js. The app mounts it once. */
  WorkerHost: ComponentType;
}
