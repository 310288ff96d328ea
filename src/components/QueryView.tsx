import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's loading and error states, and `children` once it has data. */
export function QueryView<Data>({ query, children }: Props<Data>) {
  if (query.isPending) {
    return <LoadingState />;
  }
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return children(query.data);
}
