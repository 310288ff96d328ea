import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Category } from '../types/category';
import type { LocalMonth } from '../types/primitives';
import type { Period } from '../types/settings';
import { useServices } from './useServices';

const meta = { topics: ['archive', 'date'] } as const;

export function useCoverage() {
  const { spending } = useServices();
  return useQuery({
    queryKey: ['spending', 'coverage'],
    queryFn: spending.getCoverage,
    meta,
  });
}

export function useSpendSummary(period: Period) {
  const { spending } = useServices();
  return useQuery({
    queryKey: ['spending', 'summary', period],
    queryFn: () => spending.getSummary(period),
    placeholderData: keepPreviousData,
    meta,
  });
}

export function useSpendingReport(period: Period) {
  const { spending } = useServices();
  return useQuery({
    queryKey: ['spending', 'report', period],
    queryFn: () => spending.getReport(period),
    placeholderData: keepPreviousData,
    meta,
  });
}

export function useReturns(period: Period, limit: number) {
  const { spending } = useServices();
  return useQuery({
    queryKey: ['spending', 'returns', period, limit],
    queryFn: () => spending.listReturns(period, limit),
    placeholderData: keepPreviousData,
    meta,
  });
}

export function useMonthReceipts(period: Period, month: LocalMonth) {
  const { spending } = useServices();
  return useQuery({
    queryKey: ['spending', 'month', period, month],
    queryFn: () => spending.getMonthDetail(period, month),
    meta,
  });
}

export function useCategoryItems(period: Period, category: Category) {
  const { spending } = useServices();
  return useQuery({
    queryKey: ['spending', 'category', period, category],
    queryFn: () => spending.listCategoryItems(period, category),
    meta,
  });
}
