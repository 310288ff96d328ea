import {
  createHttpClient,
  isSecureUrl,
} from '../../../src/services/httpClient';

test.each([
  'https://offers.example/catalog.json?book=1',
  'HTTPS://Offers.Example:8443',
  'http://localhost:5393/catalog.json',
  'http://127.0.0.1/catalog.json',
  'http://[::1]:5393/',
])('%s is a secure URL', url => {
  expect(isSecureUrl(url)).toBe(true);
});

test.each([
  'http://offers.example/catalog.json',
  'http://localhost.offers.example/',
  'http://127.0.0.1.offers.example/',
  'http://localhost@offers.example/',
  'https://member:secret@offers.example/',
  'https://',
  'https://offers.example/a b',
  'file:///catalog.json',
  'offers.example',
])('%s is not a secure URL', url => {
  expect(isSecureUrl(url)).toBe(false);
});

test('the client rejects an insecure URL before it reaches the adapter', async () => {
  const client = createHttpClient({ userAgent: null, timeoutMs: 1000 });
  const adapter = jest.fn();

  await expect(
    client.get('http://offers.example/', { adapter }),
  ).rejects.toThrow('HTTPS');
  expect(adapter).not.toHaveBeenCalled();
});
