import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../../libs/emitter';
import type { PdfExtraction } from '../../types/device/pdfText';
import type { PageMessage } from './protocol';

const RESPONSE_TIMEOUT_MS = 30_000;
/** An idle page is unmounted, because its web process holds tens of megabytes. */
const IDLE_TIMEOUT_MS = 60_000;

export interface PagePort {
  postMessage(message: string): void;
}

/** The props of the view that shows one instance of the page. */
export interface PageViewProps {
  onPortChange(port: PagePort | null): void;
  onMessage(message: string): void;
  onCrash(): void;
}

function createPage(id: number) {
  const messages = createEmitter<PageMessage | null>();
  let port: PagePort | null = null;
  let hasCrashed = false;

  /** Null if the page crashes or does not answer in time. */
  function waitForMessage(): Promise<PageMessage | null> {
    return new Promise(resolve => {
      const timer = setTimeout(() => messages.emit(null), RESPONSE_TIMEOUT_MS);
      const unsubscribe = messages.subscribe(message => {
        clearTimeout(timer);
        unsubscribe();
        resolve(message);
      });
    });
  }

  const handshake = waitForMessage();

  async function requestExtraction(base64: string) {
    if ((await handshake)?.type !== 'ready') {
      return null;
    }
    const pendingResponse = waitForMessage();
    port?.postMessage(base64);
    const response = await pendingResponse;
    return response?.type === 'result' ? response.extraction : null;
  }

  const viewProps: PageViewProps = {
    onPortChange(nextPort) {
      port = nextPort;
    },
    onMessage: message => messages.emit(JSON.parse(message)),
    onCrash() {
      hasCrashed = true;
      messages.emit(null);
    },
  };

  return { id, viewProps, requestExtraction, isAlive: () => !hasCrashed };
}

/**
 * Sends one PDF at a time to the page. `store.page` is the instance to mount:
 * null until the first PDF, and a new one after a crash or a timeout.
 */
export function createPdfBridge() {
  const store = createStore<{ page: ReturnType<typeof createPage> | null }>(
    () => ({ page: null }),
  );
  const mutex = new Mutex();
  let mountCount = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function unmountPage() {
    store.setState({ page: null });
  }

  function getOrMountPage() {
    const mountedPage = store.getState().page;
    if (mountedPage?.isAlive()) {
      return mountedPage;
    }
    mountCount += 1;
    const page = createPage(mountCount);
    store.setState({ page });
    return page;
  }

  function extractText(base64: string): Promise<PdfExtraction> {
    return mutex.runExclusive(async (): Promise<PdfExtraction> => {
      clearTimeout(idleTimer);
      const extraction = await getOrMountPage().requestExtraction(base64);
      if (!extraction) {
        unmountPage();
        return { status: 'failed', reason: 'timeout' };
      }
      idleTimer = setTimeout(unmountPage, IDLE_TIMEOUT_MS);
      return extraction;
    });
  }

  return { store, extractText };
}
