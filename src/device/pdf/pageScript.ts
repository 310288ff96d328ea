// The entry point of the page that scripts/buildPdfPage.ts bundles. It runs in
// the WebView, not in Hermes.
import * as pdfJs from 'pdfjs-dist/legacy/build/pdf.mjs';
// Registers the worker in this page, so that pdf.js requests no script URL.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { extractPdfText } from './extractPdfText';
import type { PageMessage } from './protocol';

interface MessageTarget {
  addEventListener(
    type: 'message',
    listener: (event: { data: unknown }) => void,
  ): void;
}

declare const window: MessageTarget & {
  ReactNativeWebView: { postMessage(message: string): void };
  atob(base64: string): string;
};
declare const document: MessageTarget;

function postToHost(message: PageMessage) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

async function handleMessage({ data }: { data: unknown }) {
  if (typeof data === 'string') {
    const extraction = await extractPdfText(pdfJs, window.atob(data));
    postToHost({ type: 'result', extraction });
  }
}

// react-native-webview dispatches on `window` on iOS and on `document` on Android.
window.addEventListener('message', handleMessage);
document.addEventListener('message', handleMessage);
postToHost({ type: 'ready' });
