import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { useNotificationPermission } from '../../hooks/useAlerts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PermissionStatus } from '../../types/device/system';

const permissionLabels: Record<PermissionStatus, string> = {
  undetermined: 'Not set up',
  granted: 'On',
  denied: 'Off',
};

export function NotificationSettings() {
  const navigation = useAppNavigation();
  const { permission, changePermission } = useNotificationPermission();
  return (
    <>
      <ListRow
        icon="notifications-outline"
        title="Notifications"
        value={permission && permissionLabels[permission]}
        onPress={changePermission}
      />
      <Divider />
      <ListRow
        icon="time-outline"
        title="Alert history"
        onPress={() => navigation.navigate('AlertHistory')}
      />
    </>
  );
}
