import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';

interface Props {
  /** Keeps navigation available when the screen itself has failed. */
  fallbackHeader: ReactNode;
  children: ReactNode;
}

export function ScreenErrorBoundary({ fallbackHeader, children }: Props) {
  function renderFallback({ resetErrorBoundary }: FallbackProps) {
    return (
      <Screen header={fallbackHeader}>
        <ErrorState onRetry={resetErrorBoundary} />
      </Screen>
    );
  }

  return (
    <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>
  );
}
