import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { useIsDemo } from '../../hooks/appStore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDevice } from '../../hooks/useDevice';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useToday } from '../../hooks/useToday';
import { describeEntitlement } from '../../libs/entitlementText';

export function PlusSettings() {
  const navigation = useAppNavigation();
  const { buildSettings } = useDevice();
  const entitlement = useEntitlement();
  const isDemo = useIsDemo();
  const openUrl = useOpenUrl();
  const { title, message } = describeEntitlement(entitlement, useToday());

  if (isDemo) {
    return (
      <ListRow
        icon="star-outline"
        title="Plus is open in the demo"
        subtitle="Your own plan is not affected."
      />
    );
  }
  return (
    <>
      <ListRow icon="star-outline" title={title} subtitle={message} />
      <Divider />
      {entitlement.status === 'active' ? (
        <ListRow
          icon="open-outline"
          title="Manage subscription"
          onPress={() => openUrl(buildSettings.manageSubscriptionUrl)}
        />
      ) : (
        <ListRow
          icon="lock-open-outline"
          title="Subscribe or restore"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </>
  );
}
