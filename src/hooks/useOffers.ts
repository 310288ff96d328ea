import { useQuery } from '@tanstack/react-query';
import type { Channel } from '../types/offer';
import { useServices } from './useServices';

export function useOffers(channel: Channel) {
  const { offers } = useServices();
  return useQuery({
    queryKey: ['offers', channel],
    queryFn: () => offers.listOffers(channel),
    meta: { topics: ['archive', 'catalog', 'date', 'entitlement'] },
  });
}
