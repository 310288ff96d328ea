import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ImportButton } from '../../components/ImportButton';
import { List } from '../../components/List';
import { LockedFeature } from '../../components/LockedFeature';
import { QueryView } from '../../components/QueryView';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { Text } from '../../components/Text';
import { useRepeatBuys } from '../../hooks/useRepeatBuys';
import { useRowLimit } from '../../hooks/useRowLimit';
import { formatCount } from '../../libs/text';
import { spacing } from '../../libs/theme/layout';
import type { RepeatBuyList } from '../../types/item';
import type { ItemNumber } from '../../types/primitives';
import { RepeatBuyCard } from './RepeatBuyCard';

const PLUS_FEATURES = [
  'How often you buy each one',
  'What you paid for it each time',
  'Which ones are due and on offer',
];

function NoRepeatBuys() {
  return (
    <EmptyState
      icon="repeat-outline"
      title="No repeat buys yet"
      message="Anything on two or more of your receipts shows up here, with its price history."
    >
      <ImportButton />
    </EmptyState>
  );
}

function RepeatBuyCards({
  repeatBuys,
  totalCount,
  onShowMore,
}: RepeatBuyList & { onShowMore(): void }) {
  // Held here because the list recycles its cards.
  const [historyLimits, setHistoryLimits] = useState<
    Record<ItemNumber, number>
  >({});
  return (
    <List
      data={repeatBuys}
      extraData={historyLimits}
      keyExtractor={item => item.itemNumber}
      renderItem={({ item }) => (
        <RepeatBuyCard
          repeatBuy={item}
          historyLimit={historyLimits[item.itemNumber] ?? 0}
          onHistoryLimitChange={limit =>
            setHistoryLimits({ ...historyLimits, [item.itemNumber]: limit })
          }
        />
      )}
      ListHeaderComponent={
        <Text variant="caption" style={styles.header}>
          {formatCount(totalCount, 'item')} bought more than once
        </Text>
      }
      ListFooterComponent={
        repeatBuys.length < totalCount ? (
          <ShowMoreButton onPress={onShowMore} />
        ) : null
      }
    />
  );
}

export function RepeatBuysSection() {
  const { rowLimit, showMoreRows } = useRowLimit();
  return (
    <QueryView query={useRepeatBuys(rowLimit)}>
      {list => {
        if (list.isLocked) {
          return (
            <LockedFeature
              icon="repeat-outline"
              title="Repeat buys are part of Plus"
              message="Keep track of your household essentials."
              features={PLUS_FEATURES}
            />
          );
        }
        return list.value.totalCount === 0 ? (
          <NoRepeatBuys />
        ) : (
          <RepeatBuyCards {...list.value} onShowMore={showMoreRows} />
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
