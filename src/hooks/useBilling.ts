import { useMutation, useQuery } from '@tanstack/react-query';
import { useDevice } from './useDevice';

export function usePlan() {
  const { billing } = useDevice();
  // Not cached: the price shown must be the one that the store will charge.
  return useQuery({
    queryKey: ['plan'],
    queryFn: () => billing.getPlan(),
    gcTime: 0,
  });
}

type StoreAction = 'purchase' | 'restore';

/** The entitlement service, not this mutation, applies the result. */
export function useStoreAction() {
  const { billing } = useDevice();
  return useMutation({
    mutationFn: async (action: StoreAction) =>
      action === 'purchase' ? billing.purchase() : billing.restore(),
  });
}
