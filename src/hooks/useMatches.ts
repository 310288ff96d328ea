import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

export function useMatches() {
  const { matches } = useServices();
  return useQuery({
    queryKey: ['matches'],
    queryFn: matches.listMatches,
    meta: { topics: ['archive', 'catalog', 'date', 'entitlement'] },
  });
}
