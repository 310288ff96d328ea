import { StyleSheet, View } from 'react-native';
import { useNotificationPermission } from '../hooks/useAlerts';
import { spacing } from '../libs/theme/layout';
import { Banner } from './Banner';

interface Props {
  /** Alerts can be on before any prompt, as after restoring a backup. */
  hasAlertsOn: boolean;
}

/** Renders nothing while alerts can be shown. */
export function NotificationBanner({ hasAlertsOn }: Props) {
  const { permission, changePermission } = useNotificationPermission();
  const isDenied = permission === 'denied';
  const isPromptRequired = permission === 'undetermined' && hasAlertsOn;
  if (!isDenied && !isPromptRequired) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Banner
        icon="notifications-off-outline"
        title="Notifications are off."
        action={{
          label: isDenied ? 'Open settings' : 'Turn on',
          onPress: changePermission,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: spacing.lg },
});
