import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Header } from '../../components/Header';
import { IconCircle } from '../../components/IconCircle';
import { InfoRow } from '../../components/InfoRow';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDevice } from '../../hooks/useDevice';
import {
  ADJUSTMENT_DISCLAIMER,
  AVAILABILITY_DISCLAIMER,
  INDEPENDENCE_DISCLAIMER,
} from '../../libs/disclaimers';
import type { ScreenProps } from '../../types/navigation';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { buildSettings } = useDevice();
  return (
    <Screen header={<Header title="About" />}>
      <ScrollContent>
        <Column gap="sm" align="center">
          <IconCircle size={112}>
            <Logo size={56} />
          </IconCircle>
          <Text variant="headline">Haulbook</Text>
          <Text color="secondaryText" align="center">
            A private archive for your warehouse club receipts.
          </Text>
          <Text variant="caption">Version {buildSettings.appVersion}</Text>
        </Column>
        <Card>
          <InfoRow
            icon="flag-outline"
            title="Independent"
            message={INDEPENDENCE_DISCLAIMER}
          />
          <InfoRow
            icon="pricetags-outline"
            title="Offers"
            message={AVAILABILITY_DISCLAIMER}
          />
          <InfoRow
            icon="trending-down-outline"
            title="Price adjustments"
            message={ADJUSTMENT_DISCLAIMER}
          />
        </Card>
        <Column>
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <Divider />
          <ListRow
            icon="code-slash-outline"
            title="Open-source licenses"
            onPress={() => navigation.navigate('Licenses')}
          />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
