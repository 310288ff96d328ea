import { useState } from 'react';

export const PAGE_SIZE = 5;

/** The number of rows to show in a list that grows with "Show more". */
export function useRowLimit() {
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  return {
    rowLimit,
    showMoreRows: () => setRowLimit(limit => limit + PAGE_SIZE),
  };
}
