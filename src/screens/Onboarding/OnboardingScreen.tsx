import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { InfoRow } from '../../components/InfoRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { enterDemo } from '../../hooks/appStore';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { useSetSetting } from '../../hooks/useSettings';
import { INDEPENDENCE_DISCLAIMER } from '../../libs/disclaimers';
import { spacing } from '../../libs/theme/layout';
import type { ScreenProps, StackParamList } from '../../types/navigation';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const setCompleted = useSetSetting('hasCompletedOnboarding');
  const { isNarrow } = useBreakpoints();
  const circleSize = isNarrow ? 80 : 140;
  const gap = isNarrow ? 'lg' : 'xl';

  /** Opens `route` over Home, so that finishing or cancelling it ends there. */
  function openOverHome(route: {
    name: keyof StackParamList;
    params?: object;
  }) {
    navigation.reset({ routes: [{ name: 'Tabs' }, route] });
    setCompleted(true);
  }

  function startDemo() {
    setCompleted(true);
    enterDemo();
  }

  return (
    <Screen>
      <ScrollContent>
        <Column gap={gap} justify="center" style={styles.introduction}>
          <Column gap={gap} align="center">
            <IconCircle size={circleSize}>
              <Logo size={circleSize / 2} />
            </IconCircle>
            <Text role="heading" variant="headline" align="center">
              {'Keep every receipt.\nSpot the price drops.'}
            </Text>
          </Column>
          <Column gap="lg">
            <InfoRow
              icon="phone-portrait-outline"
              title="Stays on your phone"
              message="Your receipts are never uploaded to us. Your phone's own backup may include them."
            />
            <InfoRow
              icon="key-outline"
              title="No password, ever"
              message="You sign in only on the retailer's own page."
            />
            <InfoRow
              icon="archive-outline"
              title="Your archive is free"
              message="Export a backup whenever you like."
            />
          </Column>
        </Column>
        <Column gap="sm">
          <Button
            label="Import receipt"
            onPress={() =>
              openOverHome({ name: 'Import', params: { returnsToHome: true } })
            }
          />
          <Button
            variant="outlined"
            label="Connect account"
            onPress={() => openOverHome({ name: 'Account' })}
          />
          <Button variant="link" label="Try demo" onPress={startDemo} />
          <Text variant="caption" align="center">
            {INDEPENDENCE_DISCLAIMER}
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
