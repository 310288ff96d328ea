import { DisconnectRow } from '../../components/DisconnectRow';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useSyncStatus } from '../../hooks/useSync';
import { formatAge } from '../../libs/dateFormat';
import { isReconnectRequired } from '../../libs/sync/failures';
import { describeSyncRun } from '../../libs/sync/statusText';
import type { Timestamp } from '../../types/primitives';
import type { SyncSession } from '../../types/sync';

function formatSubtitle(session: SyncSession, now: Timestamp): string {
  if (session.state === 'done' && session.lastSyncAt !== null) {
    return `Synced ${formatAge(session.lastSyncAt, now)}`;
  }
  const { title, message } = describeSyncRun(session);
  return session.state === 'running' ? message : title;
}

export function AccountSettings() {
  const navigation = useAppNavigation();
  const now = useNow();
  const session = useSyncStatus().data?.session;
  const openAccount = () => navigation.navigate('Account');

  if (!session) {
    return (
      <ListRow
        icon="link-outline"
        title="Connect account"
        subtitle="Fetch your receipts from the retailer"
        onPress={openAccount}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="sync-outline"
        title="Account sync"
        subtitle={formatSubtitle(session, now)}
        value={isReconnectRequired(session.failure) ? 'Reconnect' : undefined}
        onPress={openAccount}
      />
      <Divider />
      <DisconnectRow />
    </>
  );
}
