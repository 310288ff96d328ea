import { useMutation, useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { showSaveError } from './toastStore';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/**
 * Asks for a refresh on launch, on return to the app, on reconnect and each
 * minute. The service decides whether a request is due.
 */
export function useCatalogRefresh(): void {
  const { catalog } = useServices();
  useQuery({
    queryKey: ['catalog', 'refresh'],
    queryFn: () => catalog.refreshCatalog().then(() => null),
    enabled: useIsOnline(),
    staleTime: 0,
    refetchInterval: millisecondsInMinute,
    notifyOnChangeProps: [],
    meta: { topics: ['foreground', 'settings'] },
  });
}

export function useCatalogStatus() {
  const { catalog } = useServices();
  return useQuery({
    queryKey: ['catalog', 'status'],
    queryFn: catalog.getStatus,
    meta: { topics: ['catalog', 'catalogRefresh', 'date', 'settings'] },
  });
}

export function useRetryCatalogRefresh() {
  const { catalog } = useServices();
  return useMutation({
    mutationFn: catalog.retryRefresh,
    onError: showSaveError,
  });
}

export function useChangeCatalogUrl() {
  const { catalog } = useServices();
  return useMutation({
    mutationFn: catalog.changeCatalogUrl,
    onError: showSaveError,
  });
}

export function useResetCatalogUrl() {
  const { catalog } = useServices();
  return useMutation({
    mutationFn: catalog.resetCatalogUrl,
    onError: showSaveError,
  });
}
