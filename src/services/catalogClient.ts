import { AxiosError, HttpStatusCode, isAxiosError } from 'axios';
import { parseCatalog } from '../libs/offers/parseCatalog';
import type { CatalogFailure, CatalogResult } from '../types/catalog';
import type { LocalDate } from '../types/primitives';
import { createHttpClient } from './httpClient';

export const CATALOG_TIMEOUT_MS = 30_000;

/** About three times the size of the savings page. */
export const MAX_CATALOG_BYTES = 12_000_000;

function classifyRequestError(error: unknown): CatalogFailure {
  if (!isAxiosError(error)) {
    return 'unreachable';
  }
  const status = error.response?.status ?? 0;
  if (status >= HttpStatusCode.InternalServerError) {
    return 'serverError';
  }
  if (status === HttpStatusCode.NotFound || status === HttpStatusCode.Gone) {
    return 'notFound';
  }
  if (status >= HttpStatusCode.BadRequest) {
    return 'refused';
  }
  return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
}

/** Requests the whole catalog with a plain GET that says nothing about the member. */
export async function fetchCatalog(
  url: string,
  userAgent: string | null,
  today: LocalDate,
): Promise<CatalogResult> {
  const client = createHttpClient({ userAgent, timeoutMs: CATALOG_TIMEOUT_MS });
  const controller = new AbortController();
  // React Native's AbortSignal has no `reason`.
  let abortReason: CatalogFailure | undefined;
  function abortRequest(reason: CatalogFailure) {
    abortReason = reason;
    controller.abort();
  }
  // On iOS, `timeout` limits only the pause between two packets.
  const deadline = setTimeout(
    () => abortRequest('timeout'),
    CATALOG_TIMEOUT_MS,
  );

  let body: string;
  try {
    ({ data: body } = await client.get<string>(url, {
      headers: { Accept: 'application/json, text/html' },
      responseType: 'text',
      signal: controller.signal,
      // axios does not apply `maxContentLength` to XMLHttpRequest.
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > MAX_CATALOG_BYTES) {
          abortRequest('oversized');
        }
      },
    }));
  } catch (error) {
    const failure = abortReason ?? classifyRequestError(error);
    return { status: 'failure', failure };
  } finally {
    clearTimeout(deadline);
  }
  // Progress events are throttled, so a fast download can finish between two.
  if (body.length > MAX_CATALOG_BYTES) {
    return { status: 'failure', failure: 'oversized' };
  }
  const result = parseCatalog(body, today);
  // A page that has lost its current dates falls back to a range that ended long ago.
  const hasOnlyEndedOffers =
    result.status === 'success' &&
    result.offers.every(offer => offer.validTo < today);
  return hasOnlyEndedOffers ? { status: 'failure', failure: 'empty' } : result;
}
