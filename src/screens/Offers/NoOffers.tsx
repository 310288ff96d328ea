import { EmptyState } from '../../components/EmptyState';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../libs/dateFormat';
import { MAX_WEEKLY_DAY_COUNT } from '../../libs/offers/terms';
import type { Channel } from '../../types/offer';
import type { Timestamp } from '../../types/primitives';

interface Props {
  channel: Channel;
  fetchedAt: Timestamp;
}

export function NoOffers({ channel, fetchedAt }: Props) {
  const age = formatAge(fetchedAt, useNow());
  const reason =
    channel === 'weekly'
      ? `Deals that run for ${MAX_WEEKLY_DAY_COUNT} days or less appear here, and many weeks have none.`
      : 'None is running or coming up.';
  return (
    <EmptyState
      icon={channel === 'weekly' ? 'calendar-outline' : 'pricetags-outline'}
      title={`No ${channel} offers`}
      message={`${reason} The catalog was updated ${age}.`}
    />
  );
}
