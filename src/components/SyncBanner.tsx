import { useAppNavigation } from '../hooks/useAppNavigation';
import { useSyncStatus } from '../hooks/useSync';
import { isReconnectRequired } from '../libs/sync/failures';
import { describeSyncRun } from '../libs/sync/statusText';
import { Banner } from './Banner';

/** Links to Account while a sync runs or after one has failed. */
export function SyncBanner() {
  const navigation = useAppNavigation();
  const { data: status } = useSyncStatus();
  if (!status?.isAvailable || !status.session) {
    return null;
  }

  const { state, failure } = status.session;
  const { title, message } = describeSyncRun(status.session);
  const openAccount = () => navigation.navigate('Account');

  if (state === 'running') {
    return (
      <Banner
        icon="sync-outline"
        tone="neutral"
        title={title}
        message={message}
        onPress={openAccount}
      />
    );
  }
  if (state === 'failed') {
    return (
      <Banner
        icon="alert-circle-outline"
        tone="error"
        title={title}
        message={
          isReconnectRequired(failure)
            ? 'Reconnect to keep syncing'
            : 'Some receipts may be missing'
        }
        onPress={openAccount}
      />
    );
  }
  return null;
}
