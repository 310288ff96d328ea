import { useMutation, useQuery } from '@tanstack/react-query';
import type { AdjustmentCandidate, MarkStatus } from '../types/adjustment';
import { showSaveError, showToast } from './toastStore';
import { useServices } from './useServices';

export function useAdjustments() {
  const { adjustments } = useServices();
  return useQuery({
    queryKey: ['adjustments'],
    queryFn: adjustments.listAdjustments,
    meta: {
      topics: ['adjustmentMarks', 'archive', 'catalog', 'date', 'entitlement'],
    },
  });
}

const markMessages: Record<MarkStatus, string> = {
  received: 'Marked as received',
  dismissed: 'Adjustment dismissed',
};

/** Offers Undo in a toast. */
export function useMarkCandidate(candidate: AdjustmentCandidate) {
  const { adjustments } = useServices();
  return useMutation({
    mutationFn: (status: MarkStatus) =>
      adjustments.markCandidate(candidate, status),
    onSuccess: (_, status) =>
      showToast(markMessages[status], {
        label: 'Undo',
        onPress: () =>
          adjustments.unmarkCandidate(candidate.key).catch(showSaveError),
      }),
    onError: showSaveError,
  });
}

export function useUnmarkCandidate() {
  const { adjustments } = useServices();
  return useMutation({
    mutationFn: adjustments.unmarkCandidate,
    onError: showSaveError,
  });
}
