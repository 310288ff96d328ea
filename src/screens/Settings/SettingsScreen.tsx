import { Chips } from '../../components/Chips';
import { Divider } from '../../components/Divider';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useDevice } from '../../hooks/useDevice';
import { useSetSetting, useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../types/navigation';
import { AccountSettings } from './AccountSettings';
import { BackupSettings } from './BackupSettings';
import { DemoSettings } from './DemoSettings';
import { NotificationSettings } from './NotificationSettings';
import { PlusSettings } from './PlusSettings';
import { SettingsSection } from './SettingsSection';

const appearanceOptions = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { buildSettings } = useDevice();
  const { appearance, catalogUrl } = useSettings();
  const setAppearance = useSetSetting('appearance');

  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollContent>
        <SettingsSection title="Your archive">
          <BackupSettings />
        </SettingsSection>
        <SettingsSection title="Retailer account">
          <AccountSettings />
        </SettingsSection>
        <SettingsSection title="Offers and alerts">
          <ListRow
            icon="globe-outline"
            title="Catalog address"
            value={catalogUrl === null ? 'Default' : 'Custom'}
            onPress={() => navigation.navigate('CatalogAddress')}
          />
          <Divider />
          <NotificationSettings />
        </SettingsSection>
        <SettingsSection title="Plus">
          <PlusSettings />
        </SettingsSection>
        <SettingsSection title="Appearance">
          <Chips
            options={appearanceOptions}
            value={appearance}
            onChange={value => setAppearance(value)}
          />
        </SettingsSection>
        <SettingsSection title="Haulbook">
          <DemoSettings />
          <Divider />
          <ListRow
            icon="stats-chart-outline"
            title="Usage on this phone"
            onPress={() => navigation.navigate('Usage')}
          />
          <Divider />
          <ListRow
            icon="information-circle-outline"
            title="About and disclaimer"
            onPress={() => navigation.navigate('About')}
          />
        </SettingsSection>
        <Text variant="caption" align="center">
          Version {buildSettings.appVersion}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
