import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useSyncStatus } from '../../hooks/useSync';
import type { ScreenProps } from '../../types/navigation';
import type { SyncStatus } from '../../types/sync';
import { ConnectView } from './ConnectView';
import { ProgressView } from './ProgressView';
import { SignInButton } from './SignInButton';
import { SummaryView } from './SummaryView';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const statusQuery = useSyncStatus();
  const isConnected = Boolean(statusQuery.data?.session);
  const canConnect = statusQuery.data?.isAvailable && !isConnected;
  const openImport = () => navigation.replace('Import');

  function renderStatus({ isAvailable, isCancelling, session }: SyncStatus) {
    if (!isAvailable) {
      return (
        <EmptyState
          icon="unlink-outline"
          title="Account sync isn't available"
          message="This version of Haulbook can't sign in to the retailer. Save your receipts from the retailer's website and import them instead."
        >
          <Button label="Import receipt" onPress={openImport} />
        </EmptyState>
      );
    }
    if (!session) {
      return <ConnectView />;
    }
    return session.state === 'running' ? (
      <ProgressView run={session} isCancelling={isCancelling} />
    ) : (
      <SummaryView session={session} onImport={openImport} />
    );
  }

  return (
    <Screen
      header={
        <Header title={isConnected ? 'Account sync' : 'Connect account'} />
      }
      footer={
        canConnect && (
          <>
            <SignInButton label="Sign in with the retailer" />
            <Button
              variant="link"
              label="Import files instead"
              onPress={openImport}
            />
          </>
        )
      }
    >
      <QueryView query={statusQuery}>{renderStatus}</QueryView>
    </Screen>
  );
}
