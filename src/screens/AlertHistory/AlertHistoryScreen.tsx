import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { List } from '../../components/List';
import { NotificationBanner } from '../../components/NotificationBanner';
import { QueryView } from '../../components/QueryView';
import { SavedLocked } from '../../components/SavedLocked';
import { Screen } from '../../components/Screen';
import { useAlertHistory } from '../../hooks/useAlerts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { QUIET_HOURS_NOTICE } from '../../libs/alerts/deliveryTime';
import { getNotificationId } from '../../libs/alerts/notification';
import type { AlertLogEntry } from '../../types/alert';
import { AlertRow } from './AlertRow';

function AlertList({ entries }: { entries: AlertLogEntry[] }) {
  const navigation = useAppNavigation();
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="notifications-outline"
        title="No alerts yet"
        message={`When a saved product goes on offer, its alert is kept here. ${QUIET_HOURS_NOTICE}`}
      >
        <Button
          variant="outlined"
          label="Go to Saved"
          onPress={() => navigation.popTo('Tabs', { screen: 'Saved' })}
        />
      </EmptyState>
    );
  }
  const hasPending = entries.some(entry => entry.status === 'pending');
  return (
    <List
      data={entries}
      keyExtractor={getNotificationId}
      renderItem={({ item }) => <AlertRow entry={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<NotificationBanner hasAlertsOn={hasPending} />}
    />
  );
}

export function AlertHistoryScreen() {
  return (
    <Screen header={<Header title="Alert history" />}>
      <QueryView query={useAlertHistory()}>
        {history =>
          history.isLocked ? (
            <SavedLocked />
          ) : (
            <AlertList entries={history.value} />
          )
        }
      </QueryView>
    </Screen>
  );
}
