import axios, { type AxiosInstance } from 'axios';

// React Native's URL class does not validate its input, so these are patterns.
const HTTPS_ORIGIN = /https:\/\/(?:[a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:]+\])/;
const LOOPBACK_ORIGIN = /http:\/\/(?:localhost|127(?:\.\d{1,3}){3}|\[::1\])/;
const SECURE_URL = new RegExp(
  `^(?:${HTTPS_ORIGIN.source}|${LOOPBACK_ORIGIN.source})(?::\\d{1,5})?(?:[/?#]\\S*)?$`,
  'i',
);

/** True for HTTPS, and for HTTP on loopback. A URL with credentials is rejected. */
export function isSecureUrl(url: string): boolean {
  return SECURE_URL.test(url);
}

interface Options {
  /** Null sends the platform's own User-Agent. */
  userAgent: string | null;
  timeoutMs: number;
}

/** An axios instance that sends no cookies and requests only secure URLs. */
export function createHttpClient({
  userAgent,
  timeoutMs,
}: Options): AxiosInstance {
  const client = axios.create({
    headers: userAgent === null ? {} : { 'User-Agent': userAgent },
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
    // React Native's XMLHttpRequest sends and stores cookies by default.
    withCredentials: false,
  });
  client.interceptors.request.use(config => {
    const url = client.getUri(config);
    if (!isSecureUrl(url)) {
      throw new Error(`url must use HTTPS or a loopback host: ${url}`);
    }
    return config;
  });
  return client;
}
