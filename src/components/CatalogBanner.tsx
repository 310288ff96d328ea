import { useRetryCatalogRefresh } from '../hooks/useCatalog';
import { useIsOnline } from '../hooks/useIsOnline';
import { useNow } from '../hooks/useNow';
import { catalogFailureMessages } from '../libs/offers/catalogText';
import { hasRefreshIntervalElapsed } from '../libs/offers/refreshPolicy';
import type { LoadedCatalogStatus } from '../types/catalog';
import { Banner } from './Banner';

/** Says why the cached catalog may be out of date. Null while it is current. */
export function CatalogBanner({ status }: { status: LoadedCatalogStatus }) {
  const isOnline = useIsOnline();
  const isStale = hasRefreshIntervalElapsed(status.fetchedAt, useNow());
  const retry = useRetryCatalogRefresh();

  if (!isOnline) {
    return isStale && status.url !== null ? (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        title="You're offline"
        message="Offers will update when you reconnect."
      />
    ) : null;
  }
  if (retry.isPending) {
    return (
      <Banner
        tone="neutral"
        icon="sync-outline"
        title="Updating offers…"
        message="This can take a few seconds."
      />
    );
  }
  return status.failure ? (
    <Banner
      icon="alert-circle-outline"
      title="Couldn't update offers"
      message={catalogFailureMessages[status.failure]}
      action={{ label: 'Retry', onPress: retry.mutate }}
    />
  ) : null;
}
