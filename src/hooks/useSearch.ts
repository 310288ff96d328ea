import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import { showSaveError } from './toastStore';
import { useServices } from './useServices';

/** Results stay on screen until the next keystroke's replace them, and are not cached. */
const KEYSTROKE_OPTIONS = {
  placeholderData: keepPreviousData,
  gcTime: 0,
  structuralSharing: false,
  meta: { topics: ['archive', 'catalog', 'date', 'entitlement', 'saved'] },
} as const;

/** A blank `query` has no results, but builds the index ahead of the first keystroke. */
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
