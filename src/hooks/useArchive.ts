import { useMutation, useQuery } from '@tanstack/react-query';
import { showSaveError } from './toastStore';
import { useServices } from './useServices';

const meta = { topics: ['archive'] } as const;

export function useReceipt(receiptId: string) {
  const { archive } = useServices();
  return useQuery({
    queryKey: ['archive', 'receipt', receiptId],
    queryFn: () => archive.getReceipt(receiptId),
    meta,
  });
}

export function useReceiptText(receiptId: string) {
  const { archive } = useServices();
  return useQuery({
    queryKey: ['archive', 'text', receiptId],
    queryFn: () => archive.getReceiptText(receiptId),
  });
}

interface HiddenChange {
  receiptId: string;
  isHidden: boolean;
}

export function useSetHiddenFromTotals() {
  const { archive } = useServices();
  return useMutation({
    mutationFn: ({ receiptId, isHidden }: HiddenChange) =>
      archive.setHiddenFromTotals(receiptId, isHidden),
    onError: showSaveError,
  }).mutate;
}
