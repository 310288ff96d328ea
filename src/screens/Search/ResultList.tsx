import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { Divider } from '../../components/Divider';
import { List } from '../../components/List';
import { ReceiptRow } from '../../components/ReceiptRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecordSearch } from '../../hooks/useSearch';
import type { SearchFilter } from '../../libs/search/sections';
import { formatWarehouse } from '../../libs/warehouse';
import type { ItemNumber } from '../../types/primitives';
import type { SearchResults } from '../../types/search';
import { PlusNotice } from './PlusNotice';
import { ResultRow } from './ResultRow';
import { listResultRows, type ResultListRow } from './listRows';

interface Props {
  results: SearchResults;
  filter: SearchFilter;
  onChangeFilter(filter: SearchFilter): void;
}

export function ResultList({ results, filter, onChangeFilter }: Props) {
  const navigation = useAppNavigation();
  const recordSearch = useRecordSearch();
  const listRef = useRef<FlashListRef<ResultListRow>>(null);
  const rows = useMemo(
    () => listResultRows(results, filter),
    [results, filter],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results.query, filter]);

  function openItem(itemNumber: ItemNumber) {
    recordSearch(results.query);
    navigation.navigate('ItemDetail', { itemNumber });
  }

  function openReceipt(receiptId: string) {
    recordSearch(results.query);
    navigation.navigate('ReceiptDetail', { receiptId });
  }

  function renderRow(row: ResultListRow) {
    switch (row.type) {
      case 'header': {
        const { title, expandingFilter } = row;
        const action = expandingFilter
          ? { label: 'See all', onPress: () => onChangeFilter(expandingFilter) }
          : undefined;
        return <SectionHeader title={title} action={action} />;
      }
      case 'receipt':
        return (
          <ReceiptRow
            receipt={row.receipt}
            caption={formatWarehouse(row.receipt)}
            onPress={() => openReceipt(row.receipt.id)}
          />
        );
      case 'product':
        return (
          <>
            {row.hasDivider && <Divider />}
            <ResultRow
              product={row.product}
              source={row.source}
              matchedKeys={results.matchedKeys}
              onOpen={openItem}
            />
          </>
        );
    }
  }

  return (
    <List
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item }) => renderRow(item)}
      keyboardDismissMode="on-drag"
      ListFooterComponent={PlusNotice}
    />
  );
}
