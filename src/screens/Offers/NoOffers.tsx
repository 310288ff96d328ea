import { CatalogBanner } from '../../components/CatalogBanner';
import { EmptyState } from '../../components/EmptyState';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../libs/dateFormat';
import { MAX_WEEKLY_DAY_COUNT } from '../../libs/offers/terms';
import type { LoadedCatalogStatus } from '../../types/catalog';
import type { Channel } from '../../types/offer';

interface Props {
  channel: Channel;
  status: LoadedCatalogStatus;
}

export function NoOffers({ channel, status }: Props) {
  const age = formatAge(status.fetchedAt, useNow());
  const reason =
    channel === 'weekly'
      ? `Deals that run for ${MAX_WEEKLY_DAY_COUNT} days or less appear here, and many weeks have none.`
      : 'None is running or coming up.';
  return (
    <EmptyState
      icon={channel === 'weekly' ? 'calendar-outline' : 'pricetags-outline'}
      title={`No ${channel} offers`}
      message={`${reason} The catalog was updated ${age}.`}
    >
      <CatalogBanner status={status} />
    </EmptyState>
  );
}
