import { noop, once } from 'es-toolkit';
import { createProviderConfiguration } from '../retailer/account/providerConfiguration';

/**
 * Jest's sandbox cannot import ES modules, so its environment loads this file
 * outside the sandbox and tests pass the result in.
 */
export const esmLoaders = {
  loadSqlite: once(async () => {
    // sqlite-wasm logs a warning for each failed statement before it throws.
    Object.assign(globalThis, { sqlite3ApiConfig: { warn: noop } });
    const { default: initializeSqlite } = await import(
      '@sqlite.org/sqlite-wasm'
    );
    return initializeSqlite();
  }),
  loadPdfJs: once(() => import('pdfjs-dist/legacy/build/pdf.mjs')),
  // oidc-provider rejects configuration objects that were created in the sandbox.
  async createOidcProvider(issuer: string) {
    const { default: Provider } = await import('oidc-provider');
    return new Provider(issuer, createProviderConfiguration());
  },
};

export type EsmLoaders = typeof esmLoaders;
