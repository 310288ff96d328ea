import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { CatalogBanner } from '../../components/CatalogBanner';
import { CatalogCaption } from '../../components/CatalogCaption';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { List } from '../../components/List';
import { LockedList } from '../../components/LockedList';
import { OfferRow } from '../../components/OfferRow';
import { QueryView } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { useOffers } from '../../hooks/useOffers';
import { useOfferSearch } from '../../hooks/useSearch';
import { AVAILABILITY_DISCLAIMER } from '../../libs/disclaimers';
import { formatCount } from '../../libs/text';
import { spacing } from '../../libs/theme/layout';
import type { LoadedCatalogStatus } from '../../types/catalog';
import type { Channel, OfferList, OfferListEntry } from '../../types/offer';
import { NoOffers } from './NoOffers';

interface Props {
  channel: Channel;
  query: string;
  status: LoadedCatalogStatus;
}

/** The entries that `query` finds, best first. Null for a blank `query`. */
function useFoundEntries(entries: OfferListEntry[], query: string) {
  const offerIds = useOfferSearch(query).data;
  return useMemo(() => {
    if (!offerIds) {
      return null;
    }
    const entriesById = new Map(entries.map(entry => [entry.offer.id, entry]));
    return offerIds.flatMap(id => entriesById.get(id) ?? []);
  }, [entries, offerIds]);
}

function OfferRows({
  channel,
  query,
  status,
  entries,
  lockedCount,
}: Props & OfferList) {
  const results = useFoundEntries(entries, query);
  const listRef = useRef<FlashListRef<OfferListEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [channel, query]);

  if (entries.length === 0) {
    return <NoOffers channel={channel} status={status} />;
  }
  if (results?.length === 0 && lockedCount === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={`No ${channel} offers found`}
        message="Try another tab, a shorter name or the item number."
      />
    );
  }
  const countText = results
    ? formatCount(results.length, 'result')
    : formatCount(entries.length + lockedCount, 'offer');
  return (
    <List
      ref={listRef}
      data={results ?? entries}
      keyExtractor={entry => entry.offer.id}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <OfferRow {...item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <Column gap="md">
          {!results && <CatalogBanner status={status} />}
          <CatalogCaption countText={countText} fetchedAt={status.fetchedAt} />
        </Column>
      }
      ListFooterComponent={
        <>
          {lockedCount > 0 && (
            <LockedList
              title={formatCount(lockedCount, 'more offer')}
              message={`${
                results ? 'Search' : 'See'
              } the whole catalog with Plus.`}
            />
          )}
          <Column style={styles.footnote}>
            <Footnote>{AVAILABILITY_DISCLAIMER}</Footnote>
          </Column>
        </>
      }
    />
  );
}

/** Mounts once a catalog is cached, so it never shows the empty list from before that. */
export function OfferListSection(props: Props) {
  return (
    <QueryView query={useOffers(props.channel)}>
      {list => <OfferRows {...props} {...list} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: spacing.lg },
});
