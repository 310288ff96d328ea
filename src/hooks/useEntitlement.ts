import { useQuery } from '@tanstack/react-query';
import { getAccessPolicy } from '../libs/entitlement';
import type { Entitlement } from '../types/entitlement';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './useServices';

/** The entitlement loads before the first screen, so no screen flashes a lock. */
export const [EntitlementContext, useEntitlement] =
  createRequiredContext<Entitlement>('EntitlementContext');

export function useEntitlementQuery() {
  const { entitlement } = useServices();
  return useQuery({
    queryKey: ['entitlement'],
    queryFn: entitlement.getEntitlement,
    meta: { topics: ['entitlement'] },
  });
}

/** For choosing an action, such as opening the paywall. Services gate the data. */
export function useHasPlus(): boolean {
  return getAccessPolicy(useEntitlement().status).hasPlus;
}
