import { noop } from 'es-toolkit';

/** Never completes and ignores `timeout`, as on iOS while packets keep arriving. */
class StalledXmlHttpRequest {
  static instances = [];

  open = noop;
  setRequestHeader = noop;
  send = noop;
  abort = jest.fn();
  withCredentials = true;

  constructor() {
    StalledXmlHttpRequest.instances.push(this);
  }
}

// axios looks for XMLHttpRequest when it loads. React Native's Request has no `redirect`.
globalThis.XMLHttpRequest = StalledXmlHttpRequest;
const { createTransport } = require('../../../src/services/retailer/transport');
globalThis.Request = class {};

const TIMING = { timeoutMs: 30_000, retryDelaysMs: [] };

async function sendUntilTimeout() {
  const onError = jest.fn();
  createTransport({
    buildSettings: { userAgent: null, retailer: { timing: TIMING } },
    connectivity: { isOnline: async () => true },
  })
    .postRequest({ url: 'http://127.0.0.1/receipts', headers: {}, body: '' })
    .catch(onError);
  await jest.advanceTimersByTimeAsync(TIMING.timeoutMs);
  return { onError, request: StalledXmlHttpRequest.instances.at(-1) };
}

describe("over React Native's XMLHttpRequest", () => {
  beforeAll(() => jest.useFakeTimers());

  test('a response that never completes is aborted after timeoutMs', async () => {
    const { onError, request } = await sendUntilTimeout();

    expect(request.abort).toHaveBeenCalled();
    expect(onError.mock.calls).toMatchObject([[{ failure: 'unavailable' }]]);
  });

  test('a request sends no cookies', async () => {
    const { request } = await sendUntilTimeout();

    expect(request.withCredentials).toBe(false);
  });
});
