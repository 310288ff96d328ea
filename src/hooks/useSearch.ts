import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useDeferredValue, useEffect } from 'react';
import { showSaveError } from './toastStore';
import { useServices } from './useServices';

/** Results stay on screen until the next keystroke's replace them, and are not cached. */
const KEYSTROKE_OPTIONS = {
  placeholderData: keepPreviousData,
  gcTime: 0,
  structuralSharing: false,
  meta: { topics: ['archive', 'catalog', 'date', 'entitlement', 'saved'] },
} as const;

/** Leaves the first screen time to load and draw. */
const INDEX_PRELOAD_DELAY_MS = 2000;

/** Builds the index in time slices after launch, so that the first search does not wait for it. */
export function useSearchIndexPreload(): void {
  const { search } = useServices();
  useEffect(() => {
    // A search repeats a failed build and reports the error.
    const timer = setTimeout(
      () => search.updateIndex().catch(noop),
      INDEX_PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [search]);
}

/** A blank `query` has no results, but updates the index ahead of the first keystroke. */
export function useSearchResults(query: string) {
  const { search } = useServices();
  const deferredQuery = useDeferredValue(query.trim());
  return useQuery({
    queryKey: ['search', 'all', deferredQuery],
    queryFn: () => search.searchAll(deferredQuery),
    ...KEYSTROKE_OPTIONS,
  });
}

/** The data is offer ids, best first, or null for a blank `query`, which builds no index. */
export function useOfferSearch(query: string) {
  const { search } = useServices();
  const deferredQuery = useDeferredValue(query.trim());
  return useQuery({
    queryKey: ['search', 'offers', deferredQuery],
    queryFn: () =>
      deferredQuery === '' ? null : search.searchOfferIds(deferredQuery),
    ...KEYSTROKE_OPTIONS,
  });
}

export function useRecentSearches() {
  const { search } = useServices();
  return useQuery({
    queryKey: ['search', 'recent'],
    queryFn: search.listRecentSearches,
    meta: { topics: ['recentSearches'] },
  });
}

export function useRecordSearch() {
  const { search } = useServices();
  return useMutation({ mutationFn: search.recordSearch }).mutate;
}

export function useClearRecentSearches() {
  const { search } = useServices();
  return useMutation({
    mutationFn: search.clearRecentSearches,
    onError: showSaveError,
  }).mutate;
}
