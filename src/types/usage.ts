export const usageCounterNames = [
  'receiptsAdded',
  'searches',
  'catalogRefreshes',
  'alertsShown',
  'barcodesShown',
  'backupsExported',
  'syncsCompleted',
] as const;
export type UsageCounterName = (typeof usageCounterNames)[number];

export interface UsageCounter {
  name: UsageCounterName;
  count: number;
}
