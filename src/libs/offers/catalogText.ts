import type { CatalogFailure } from '../../types/catalog';

export const catalogFailureMessages: Record<CatalogFailure, string> = {
  unreachable: "The catalog's server couldn't be reached.",
  timeout: 'The catalog took too long to answer.',
  refused: "The catalog's server turned down the request.",
  notFound: "There's no catalog at this address.",
  serverError: "The catalog's server is having trouble.",
  oversized: 'The reply was too large to be a catalog.',
  empty: 'The reply had no current offers in it.',
  malformed: "The reply isn't in a form that Haulbook can read.",
  interrupted: "The last update didn't finish.",
};
