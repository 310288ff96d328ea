import { useMutation, useQuery } from '@tanstack/react-query';
import { showSaveError, showToast } from './toastStore';
import { useServices } from './useServices';

export function useSyncStatus() {
  const { sync } = useServices();
  return useQuery({
    queryKey: ['sync'],
    queryFn: sync.getStatus,
    meta: { topics: ['sync'] },
  });
}

export function useConnectAccount() {
  const { sync } = useServices();
  return useMutation({
    mutationFn: sync.connectAccount,
    onError: showSaveError,
  });
}

/** The run belongs to the service, so it outlives the calling screen. */
export function useSyncReceipts() {
  const { sync } = useServices();
  return useMutation({ mutationFn: sync.syncReceipts, onError: showSaveError });
}

export function useCancelSync() {
  return useServices().sync.cancelSync;
}

export function useDisconnectAccount() {
  const { sync } = useServices();
  return useMutation({
    mutationFn: sync.disconnectAccount,
    onSuccess: () => showToast('Account disconnected. Your receipts are kept.'),
    onError: () => showToast("Couldn't disconnect the account. Try again."),
  }).mutate;
}
