import { useEffect, type ReactNode } from 'react';
import { Header } from '../components/Header';
import { dismissToast } from '../hooks/toastStore';
import { DemoGuard } from './DemoGuard';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

interface Props {
  routeName: string;
  children: ReactNode;
}

export function StackScreenLayout({ routeName, children }: Props) {
  // An earlier toast would read as if it were about the new screen, and its
  // Undo must not outlive a switch into or out of the demo.
  useEffect(dismissToast, []);

  return (
    <ScreenErrorBoundary fallbackHeader={<Header title="Haulbook" />}>
      <DemoGuard routeName={routeName}>{children}</DemoGuard>
    </ScreenErrorBoundary>
  );
}
