import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { Barcode } from '../types/barcode';
import type { Topic } from '../types/events';
import type { ItemNumber } from '../types/primitives';
import type { SavedProduct } from '../types/saved';
import { showSaveError, showToast } from './toastStore';
import { useServices } from './useServices';

const ENTRY_TOPICS: Topic[] = [
  'alertLog',
  'archive',
  'catalog',
  'date',
  'entitlement',
  'saved',
];

export function useSavedList() {
  const { saved } = useServices();
  return useQuery({
    queryKey: ['saved', 'list'],
    queryFn: saved.listEntries,
    meta: { topics: ENTRY_TOPICS },
  });
}

export function useSavedEntry(itemNumber: ItemNumber) {
  const { saved } = useServices();
  return useQuery({
    queryKey: ['saved', 'entry', itemNumber],
    queryFn: () => saved.getEntry(itemNumber),
    meta: { topics: ENTRY_TOPICS },
  });
}

export function useItemLookup(itemNumber: ItemNumber) {
  const { saved } = useServices();
  return useQuery({
    queryKey: ['saved', 'lookup', itemNumber],
    queryFn: () => saved.lookUpItem(itemNumber),
    placeholderData: keepPreviousData,
    meta: { topics: ENTRY_TOPICS },
  });
}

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

export function useSetAlertsOn(itemNumber: ItemNumber) {
  const { saved } = useServices();
  return useMutation({
    mutationFn: (alertsOn: boolean) => saved.setAlertsOn(itemNumber, alertsOn),
    onError: showSaveError,
  });
}

export function useSetCustomName(itemNumber: ItemNumber) {
  const { saved } = useServices();
  return useMutation({
    mutationFn: (name: string | null) => saved.setCustomName(itemNumber, name),
    onError: showSaveError,
  });
}

export function useSetBarcode(itemNumber: ItemNumber) {
  const { saved } = useServices();
  return useMutation({
    mutationFn: (barcode: Barcode) => saved.setBarcode(itemNumber, barcode),
    onError: showSaveError,
  });
}

/** Offers Undo in a toast. */
export function useRemoveBarcode() {
  const { saved } = useServices();
  return useMutation({
    mutationFn: ({ itemNumber }: SavedProduct) =>
      saved.setBarcode(itemNumber, null),
    onSuccess: (_, { itemNumber, barcode }) =>
      showToast('Barcode removed', {
        label: 'Undo',
        onPress: () =>
          saved.setBarcode(itemNumber, barcode).catch(showSaveError),
      }),
    onError: showSaveError,
  });
}
