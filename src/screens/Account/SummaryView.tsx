import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DisconnectRow } from '../../components/DisconnectRow';
import { Divider } from '../../components/Divider';
import {
  IconHeading,
  type IconHeadingProps,
} from '../../components/IconHeading';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { Column } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useSyncReceipts } from '../../hooks/useSync';
import { formatAge } from '../../libs/dateFormat';
import { isReconnectRequired } from '../../libs/sync/failures';
import { describeSyncRun } from '../../libs/sync/statusText';
import { spacing } from '../../libs/theme/layout';
import type { SyncRun, SyncSession } from '../../types/sync';
import { RunCounts } from './RunCounts';
import { SignInButton } from './SignInButton';
import { UnreadableReceipts } from './UnreadableReceipts';

interface Props {
  session: SyncSession;
  onImport(): void;
}

function getStatusIcon({
  state,
  failure,
}: SyncRun): Pick<IconHeadingProps, 'icon' | 'isError'> {
  if (failure === 'offline') {
    return { icon: 'cloud-offline-outline' };
  }
  if (state === 'failed') {
    return { icon: 'alert-circle-outline', isError: true };
  }
  return { icon: state === 'done' ? 'checkmark' : 'pause-outline' };
}

export function SummaryView({ session, onImport }: Props) {
  const navigation = useAppNavigation();
  const now = useNow();
  const syncMutation = useSyncReceipts();
  const { state, failure, lastSyncAt, unreadableReceipts } = session;
  const hasFailed = state === 'failed';

  function openReceipts() {
    navigation.popTo('Tabs', {
      screen: 'Receipts',
      params: { section: 'receipts' },
    });
  }

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <IconHeading {...getStatusIcon(session)} {...describeSyncRun(session)} />
      {session.fetched > 0 && <RunCounts progress={session} />}
      <Column gap="sm">
        {isReconnectRequired(failure) ? (
          <SignInButton label="Reconnect" />
        ) : (
          <Button
            icon="sync-outline"
            label={hasFailed ? 'Try again' : 'Sync now'}
            isBusy={syncMutation.isPending}
            onPress={syncMutation.mutate}
          />
        )}
        <Button
          variant="outlined"
          label={hasFailed ? 'Import files instead' : 'View receipts'}
          onPress={hasFailed ? onImport : openReceipts}
        />
      </Column>
      {unreadableReceipts.length > 0 && (
        <UnreadableReceipts receipts={unreadableReceipts} />
      )}
      <Column>
        <ListRow
          icon="time-outline"
          title="Last completed sync"
          value={lastSyncAt === null ? 'not yet' : formatAge(lastSyncAt, now)}
        />
        <Divider />
        <DisconnectRow />
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xxl },
});
