import type { ReactNode } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCatalogStatus, useRetryCatalogRefresh } from '../hooks/useCatalog';
import { useIsOnline } from '../hooks/useIsOnline';
import { catalogFailureMessages } from '../libs/offers/catalogText';
import type { CatalogStatus, LoadedCatalogStatus } from '../types/catalog';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { QueryView } from './QueryView';

function getMessage({ url, failure }: CatalogStatus, isOnline: boolean) {
  if (url === null) {
    return 'Enter a catalog address to load offers.';
  }
  return isOnline && failure
    ? catalogFailureMessages[failure]
    : 'Connect to the internet once, and offers stay on your phone after that.';
}

function CatalogUnavailable({ status }: { status: CatalogStatus }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const retry = useRetryCatalogRefresh();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Offers unavailable offline"
      message={getMessage(status, isOnline)}
    >
      {isOnline && (
        <>
          {status.url !== null && (
            <Button
              label="Retry"
              isBusy={retry.isPending}
              onPress={retry.mutate}
            />
          )}
          <Button
            variant="link"
            label="Catalog address"
            onPress={() => navigation.navigate('CatalogAddress')}
          />
        </>
      )}
    </EmptyState>
  );
}

interface Props {
  children(status: LoadedCatalogStatus): ReactNode;
}

/** Renders `children` once a catalog is cached, and otherwise why there is none. */
export function CatalogView({ children }: Props) {
  return (
    <QueryView query={useCatalogStatus()}>
      {status => {
        const { fetchedAt, isRefreshing } = status;
        if (fetchedAt !== null) {
          return children({ ...status, fetchedAt });
        }
        return isRefreshing ? (
          <LoadingState />
        ) : (
          <CatalogUnavailable status={status} />
        );
      }}
    </QueryView>
  );
}
