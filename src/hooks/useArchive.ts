import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { xor } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { showSaveError } from './toastStore';
import { useServices } from './useServices';

const INITIAL_ROW_LIMIT = 50;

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

/** The loaded part doubles on each `loadMore`, so scrolling to the end costs linear time. */
export function useReceiptGroups() {
  const { archive } = useServices();
  const [foldedIds, setFoldedIds] = useState<string[]>([]);
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const query = useQuery({
    queryKey: ['archive', 'groups', foldedIds, rowLimit],
    queryFn: () => archive.listReceiptGroups(foldedIds, rowLimit),
    placeholderData: keepPreviousData,
    meta,
  });

  const toggleGroup = useCallback(
    (warehouseId: string) => setFoldedIds(ids => xor(ids, [warehouseId])),
    [],
  );

  function loadMore() {
    if (query.data?.hasMore && !query.isPlaceholderData) {
      setRowLimit(2 * rowLimit);
    }
  }

  return { query, toggleGroup, loadMore };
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
