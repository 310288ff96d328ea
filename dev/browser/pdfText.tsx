import { useLayoutEffect, useRef } from 'react';
import type { PageViewProps } from '../../src/device/pdf/bridge';
import { createHostedPdfText } from '../../src/device/pdf/hostedPdfText';
import { html } from '../../src/device/pdf/page.generated.json';
import type { PdfText } from '../../src/types/device/pdfText';

/** The global that react-native-webview injects. It precedes the page's CSP. */
const WEBVIEW_GLOBAL = `<script>
  window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, '*') };
</script>`;

function PdfFrame({ onPortChange, onMessage }: PageViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useLayoutEffect(() => {
    const frameWindow = frameRef.current?.contentWindow;
    function handleMessage(event: MessageEvent) {
      if (event.source === frameWindow) {
        onMessage(event.data);
      }
    }
    onPortChange({ postMessage: data => frameWindow?.postMessage(data, '*') });
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage, onPortChange]);

  return (
    <iframe
      ref={frameRef}
      hidden
      title="PDF text extraction"
      sandbox="allow-scripts"
      srcDoc={html.replace('<head>', `<head>${WEBVIEW_GLOBAL}`)}
    />
  );
}

/** Runs the phone's page and bridge, with a frame in place of the WebView. */
export function createBrowserPdfText(): PdfText {
  return createHostedPdfText(PdfFrame);
}
