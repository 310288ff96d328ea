import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePlan, useStoreAction } from '../../hooks/useBilling';
import { useDevice } from '../../hooks/useDevice';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { formatPlanPeriod } from '../../libs/entitlementText';
import type { Plan } from '../../types/device/billing';
import type { ScreenProps } from '../../types/navigation';
import { PlanCard } from './PlanCard';
import { StoreNotice } from './StoreNotice';

function formatRenewalTerms(plan: Plan): string {
  const period = formatPlanPeriod(plan);
  return `Your store account is charged ${plan.displayPrice} when you confirm. The subscription renews automatically every ${period} unless you cancel at least 24 hours before the period ends. Manage or cancel it in your store account.`;
}

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { buildSettings } = useDevice();
  const { status } = useEntitlement();
  const plan = usePlan();
  const action = useStoreAction();
  const openUrl = useOpenUrl();
  const header = <Header isModal title="Plus" />;
  const runningAction = action.isPending ? action.variables : null;

  if (status === 'active') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="checkmark-circle"
          title="You have Plus"
          message="Every offer, match, price adjustment and deal alert is open."
        >
          <Button label="Done" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <>
      <View aria-live="polite">
        <StoreNotice action={action} />
      </View>
      <Button
        label="Subscribe"
        isDisabled={!plan.isSuccess || runningAction === 'restore'}
        isBusy={runningAction === 'purchase'}
        onPress={() => action.mutate('purchase')}
      />
      <Button
        variant="outlined"
        label="Restore"
        isDisabled={runningAction === 'purchase'}
        isBusy={runningAction === 'restore'}
        onPress={() => action.mutate('restore')}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <Column gap="xs">
          <Text role="heading" variant="headline">
            See every match
          </Text>
          <Text color="secondaryText">
            Your receipt archive always stays free.
          </Text>
        </Column>
        {plan.isError && (
          <Banner
            tone="error"
            icon="cloud-offline-outline"
            title="Couldn't reach the store"
            message="Your current plan is unchanged."
            action={{ label: 'Retry', onPress: plan.refetch }}
          />
        )}
        <PlanCard plan={plan.data} isLoading={plan.isFetching} />
        <Column>
          {plan.data && (
            <Text variant="caption">{formatRenewalTerms(plan.data)}</Text>
          )}
          <Row wrap gap="xl">
            <Button
              variant="link"
              label="Terms of use"
              onPress={() => openUrl(buildSettings.termsUrl)}
            />
            <Button
              variant="link"
              label="Privacy policy"
              onPress={() => navigation.navigate('Privacy')}
            />
          </Row>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
