import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CatalogView } from '../../components/CatalogView';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Column } from '../../components/Stack';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { spacing } from '../../libs/theme/layout';
import type { Channel } from '../../types/offer';
import { OfferListSection } from './OfferListSection';

const channels = [
  { value: 'warehouse', label: 'Warehouse' },
  { value: 'online', label: 'Online' },
  { value: 'weekly', label: 'Weekly' },
] as const;

export function OffersScreen() {
  const [channel, setChannel] = useState<Channel>('warehouse');
  const [query, setQuery] = useState('');

  return (
    <Screen header={<TabHeader title="Offers" />}>
      <UnderlineTabs<Channel>
        options={channels}
        value={channel}
        onChange={setChannel}
      />
      <CatalogView>
        {status => (
          <>
            <Column style={styles.search}>
              <SearchField value={query} onChange={setQuery} />
            </Column>
            <OfferListSection
              channel={channel}
              query={query.trim()}
              status={status}
            />
          </>
        )}
      </CatalogView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.lg, paddingBottom: spacing.md },
});
