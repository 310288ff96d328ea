import { createPdfBridge } from '../../../src/device/pdf/bridge';

const EXTRACTION = { status: 'ok', pages: [] };
const TIMEOUT_FAILURE = { status: 'failed', reason: 'timeout' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Mounts the page that the bridge asks for, as the host view does. */
async function mountPage(bridge) {
  await flushPromises();
  const { id, viewProps } = bridge.store.getState().page;
  const postMessage = jest.fn();
  viewProps.onPortChange({ postMessage });
  const sendMessage = message => {
    viewProps.onMessage(JSON.stringify(message));
    return flushPromises();
  };
  return {
    id,
    postMessage,
    crash: viewProps.onCrash,
    sendReady: () => sendMessage({ type: 'ready' }),
    sendResult: () => sendMessage({ type: 'result', extraction: EXTRACTION }),
  };
}

async function startExtraction() {
  const bridge = createPdfBridge();
  const extraction = bridge.extractText('first');
  const page = await mountPage(bridge);
  await page.sendReady();
  return { bridge, page, extraction };
}

test('no page is mounted before the first PDF', () => {
  expect(createPdfBridge().store.getState().page).toBeNull();
});

test('a PDF is not sent before the handshake', async () => {
  const bridge = createPdfBridge();
  bridge.extractText('first');

  const page = await mountPage(bridge);
  await flushPromises();

  expect(page.postMessage).not.toHaveBeenCalled();
});

test("an extraction resolves to the page's result", async () => {
  const { page, extraction } = await startExtraction();

  await page.sendResult();

  expect(await extraction).toEqual(EXTRACTION);
});

test('PDFs are sent one at a time to the same page', async () => {
  const { bridge, page } = await startExtraction();
  bridge.extractText('second');
  await flushPromises();
  expect(page.postMessage.mock.calls).toEqual([['first']]);

  await page.sendResult();

  expect(page.postMessage.mock.calls).toEqual([['first'], ['second']]);
});

test('a page that never loads times out', async () => {
  const extraction = createPdfBridge().extractText('first');

  await jest.runAllTimersAsync();

  expect(await extraction).toEqual(TIMEOUT_FAILURE);
});

test('a crash fails the extraction without waiting for the timeout', async () => {
  const { page, extraction } = await startExtraction();

  page.crash();

  expect(await extraction).toEqual(TIMEOUT_FAILURE);
});

test('a late result from a timed-out page does not answer the next PDF', async () => {
  const { bridge, page } = await startExtraction();
  await jest.runAllTimersAsync();
  const nextExtraction = bridge.extractText('second');
  await (await mountPage(bridge)).sendReady();

  await page.sendResult();
  await jest.runAllTimersAsync();

  expect(await nextExtraction).toEqual(TIMEOUT_FAILURE);
});

test('a page that crashed while idle is remounted for the next PDF', async () => {
  const { bridge, page } = await startExtraction();
  await page.sendResult();
  page.crash();

  bridge.extractText('second');

  expect((await mountPage(bridge)).id).not.toBe(page.id);
});

test('an idle page is unmounted', async () => {
  const { bridge, page } = await startExtraction();
  await page.sendResult();

  await jest.runAllTimersAsync();

  expect(bridge.store.getState().page).toBeNull();
});
