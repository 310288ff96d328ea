import { useQuery } from '@tanstack/react-query';
import type { ItemNumber } from '../types/primitives';
import { useServices } from './useServices';

export function useItemDetail(itemNumber: ItemNumber) {
  const { items } = useServices();
  return useQuery({
    queryKey: ['item', itemNumber],
    queryFn: () => items.getItemDetail(itemNumber),
    meta: { topics: ['archive', 'catalog', 'date', 'entitlement'] },
  });
}
