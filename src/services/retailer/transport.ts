import { isAxiosError } from 'axios';
import { retryAfter } from 'axios-retry';
import { delay } from 'es-toolkit';
import { classifyHttpStatus, SyncError } from '../../libs/sync/failures';
import {
  getRetryDelayMs,
  type FailedAttempt,
} from '../../libs/sync/requestTiming';
import type { BuildSettings } from '../../types/device/buildSettings';
import type { RetailerSettings } from '../../types/device/retailerSettings';
import type { Connectivity } from '../../types/device/system';
import { createHttpClient } from '../httpClient';

export interface TransportDependencies {
  buildSettings: BuildSettings;
  connectivity: Connectivity;
}

interface PostRequest {
  url: string;
  headers: Record<string, string>;
  body: string;
}

/**
 * Only a standard fetch honors `maxRedirects`. React Native's polyfill does not,
 * and would also send cookies, so a phone uses XMLHttpRequest and its native
 * project disables redirects for POST; see docs/account-sync.md.
 */
function selectAdapter(): 'fetch' | 'xhr' {
  return 'redirect' in Request.prototype ? 'fetch' : 'xhr';
}

function describeFailedAttempt(error: unknown): FailedAttempt {
  if (!isAxiosError(error)) {
    return { failure: 'unknown', retryAfterMs: 0 };
  }
  return {
    failure: classifyHttpStatus(error.response?.status),
    retryAfterMs: retryAfter(error),
  };
}

/** Sends every request that carries a token. No axios error leaves this module. */
export function createTransport({
  buildSettings,
  connectivity,
}: TransportDependencies) {
  function getSettings(): RetailerSettings {
    if (!buildSettings.retailer) {
      throw new Error('buildSettings.retailer is null');
    }
    return buildSettings.retailer;
  }

  async function assertOnline(): Promise<void> {
    if (!(await connectivity.isOnline())) {
      throw new SyncError('offline');
    }
  }

  async function postOnce({ url, headers, body }: PostRequest) {
    const { timeoutMs } = getSettings().timing;
    const { userAgent } = buildSettings;
    const client = createHttpClient({ userAgent, timeoutMs });
    // On iOS, `timeoutMs` alone limits only the pause between two packets.
    const controller = new AbortController();
    const deadline = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await client.post<unknown>(url, body, {
        headers,
        adapter: selectAdapter(),
        maxRedirects: 0,
        signal: controller.signal,
      });
      return response.data;
    } finally {
      clearTimeout(deadline);
    }
  }

  /**
   * Returns the response body, retrying transient failures. `signal` aborts a
   * back-off but, unlike axios-retry, never a request in flight: its response
   * may hold the only copy of a rotated refresh token.
   */
  async function postRequest(
    request: PostRequest,
    signal?: AbortSignal,
  ): Promise<unknown> {
    const { timing } = getSettings();
    for (let attemptIndex = 0; ; attemptIndex += 1) {
      await assertOnline();
      try {
        return await postOnce(request);
      } catch (error) {
        const attempt = describeFailedAttempt(error);
        const delayMs = getRetryDelayMs(attempt, attemptIndex, timing);
        if (delayMs === null) {
          await assertOnline();
          throw new SyncError(attempt.failure);
        }
        await delay(delayMs, { signal });
      }
    }
  }

  return { getSettings, postRequest };
}
