import { useMutation, useQuery } from '@tanstack/react-query';
import type { ItemNumber } from '../types/primitives';
import { showSaveError, showToast } from './toastStore';
import { useServices } from './useServices';

/** The data is null if the product is not saved, and always without Plus. */
export function useSavedProduct(itemNumber: ItemNumber) {
  const { saved } = useServices();
  return useQuery({
    queryKey: ['saved', 'product', itemNumber],
    queryFn: () => saved.getProduct(itemNumber),
    meta: { topics: ['saved', 'entitlement'] },
  });
}

/** All callers share one query, so that a list row costs no database read. */
export function useIsSaved(itemNumber: ItemNumber): boolean {
  const { saved } = useServices();
  const { data: isSaved = false } = useQuery({
    queryKey: ['saved', 'itemNumbers'],
    queryFn: saved.listItemNumbers,
    select: itemNumbers => itemNumbers.includes(itemNumber),
    meta: { topics: ['saved', 'entitlement'] },
  });
  return isSaved;
}

export function useSaveProduct() {
  const { saved } = useServices();
  return useMutation({ mutationFn: saved.saveProduct, onError: showSaveError });
}

/** Offers Undo in a toast. */
export function useRemoveProduct() {
  const { saved } = useServices();
  return useMutation({
    mutationFn: saved.removeProduct,
    onSuccess(product) {
      if (product) {
        showToast('Removed from Saved', {
          label: 'Undo',
          onPress: () => saved.saveProduct(product).catch(showSaveError),
        });
      }
    },
    onError: showSaveError,
  });
}
