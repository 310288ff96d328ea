import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

export function useUsageCounters() {
  const { usage } = useServices();
  return useQuery({
    queryKey: ['usage'],
    queryFn: usage.listCounters,
    meta: { topics: ['usage'] },
  });
}
