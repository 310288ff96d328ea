import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

/** Keeps the rows of the previous `limit` on screen while more load. */
export function useRepeatBuys(limit: number) {
  const { repeatBuys } = useServices();
  return useQuery({
    queryKey: ['repeatBuys', limit],
    queryFn: () => repeatBuys.listRepeatBuys(limit),
    placeholderData: keepPreviousData,
    meta: { topics: ['archive', 'catalog', 'date', 'entitlement'] },
  });
}
