import { QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { LoadingState } from '../components/LoadingState';
import { useAppStore } from '../hooks/appStore';
import { useDevice } from '../hooks/useDevice';
import {
  EntitlementContext,
  useEntitlementQuery,
} from '../hooks/useEntitlement';
import { ServicesContext } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { SettingsContext, useSettingsQuery } from '../hooks/useSettings';
import { StorageErrorScreen } from '../screens/StorageError/StorageErrorScreen';
import { RootNavigator } from './RootNavigator';

interface Props {
  isDemo: boolean;
  onRetry(): void;
}

/** Loads what every screen needs before the first one mounts. */
function PreloadedNavigator({ onRetry }: Pick<Props, 'onRetry'>) {
  const settings = useSettingsQuery();
  const entitlement = useEntitlementQuery();

  const appearance = settings.data?.appearance;
  useLayoutEffect(() => {
    if (appearance) {
      useAppStore.setState({ appearance });
    }
  }, [appearance]);

  if (settings.data && entitlement.data) {
    return (
      <SettingsContext value={settings.data}>
        <EntitlementContext value={entitlement.data}>
          <RootNavigator />
        </EntitlementContext>
      </SettingsContext>
    );
  }
  const error = settings.error ?? entitlement.error;
  return error ? (
    <StorageErrorScreen error={error} onRetry={onRetry} />
  ) : (
    <LoadingState />
  );
}

/** Runs the screens over the member's archive or the demo. Remount it to switch. */
export function SessionRoot({ isDemo, onRetry }: Props) {
  const state = useSession(useDevice(), isDemo);

  if (state.status === 'opening') {
    return <LoadingState />;
  }
  if (state.status === 'failed') {
    return <StorageErrorScreen error={state.error} onRetry={onRetry} />;
  }
  return (
    <ServicesContext value={state.session.services}>
      <QueryClientProvider client={state.session.queryClient}>
        <PreloadedNavigator onRetry={onRetry} />
      </QueryClientProvider>
    </ServicesContext>
  );
}
