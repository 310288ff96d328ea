import { once } from 'es-toolkit';

/**
 * Jest's sandbox cannot import ES modules, so its environment loads this file
 * outside the sandbox and tests pass the result in.
 */
export const esmLoaders = {
  loadSqlite: once(async () => {
    const { default: initializeSqlite } = await import(
      '@sqlite.org/sqlite-wasm'
    );
    return initializeSqlite();
  }),
  loadPdfJs: once(() => import('pdfjs-dist/legacy/build/pdf.mjs')),
  loadOidcProvider: once(() => import('oidc-provider')),
};

export type EsmLoaders = typeof esmLoaders;
