import { Banner } from '../../components/Banner';
import { DividedRows } from '../../components/DividedRows';
import { Header } from '../../components/Header';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useUsageCounters } from '../../hooks/useUsage';
import { formatInteger } from '../../libs/text';
import type { UsageCounterName } from '../../types/usage';

const counterRows: Record<UsageCounterName, { icon: IconName; title: string }> =
  {
    receiptsAdded: { icon: 'receipt-outline', title: 'Receipts added' },
    searches: { icon: 'search-outline', title: 'Searches' },
    catalogRefreshes: { icon: 'pricetags-outline', title: 'Offer updates' },
    alertsShown: { icon: 'notifications-outline', title: 'Deal alerts' },
    barcodesShown: { icon: 'barcode-outline', title: 'Barcodes shown' },
    backupsExported: { icon: 'share-outline', title: 'Backups exported' },
    syncsCompleted: { icon: 'sync-outline', title: 'Account syncs' },
  };

export function UsageScreen() {
  const query = useUsageCounters();
  return (
    <Screen header={<Header title="Usage" />}>
      <QueryView query={query}>
        {counters => (
          <ScrollContent>
            <Banner
              icon="phone-portrait-outline"
              title="Only you can see these"
              message="The counts stay on this phone and are never sent anywhere."
            />
            <DividedRows>
              {counters.map(({ name, count }) => (
                <ListRow
                  key={name}
                  {...counterRows[name]}
                  value={formatInteger(count)}
                />
              ))}
            </DividedRows>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
