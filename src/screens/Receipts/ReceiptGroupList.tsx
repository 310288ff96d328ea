import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { List } from '../../components/List';
import { showToast } from '../../hooks/toastStore';
import { useSetHiddenFromTotals } from '../../hooks/useArchive';
import { sizes, spacing } from '../../libs/theme/layout';
import type { ReceiptGroup, ReceiptSummary } from '../../types/archive';
import { SwipeableReceiptRow } from './SwipeableReceiptRow';
import { WarehouseHeader } from './WarehouseHeader';

type ListItem = ReceiptGroup | ReceiptSummary;

function isGroup(item: ListItem): item is ReceiptGroup {
  return 'receipts' in item;
}

interface SeparatorProps {
  leadingItem: ListItem;
  trailingItem: ListItem;
}

function Separator({ leadingItem, trailingItem }: SeparatorProps) {
  return isGroup(leadingItem) || isGroup(trailingItem) ? null : (
    <View style={styles.separator}>
      <Divider />
    </View>
  );
}

function useToggleHiddenWithUndo() {
  const setHidden = useSetHiddenFromTotals();
  return useCallback(
    ({ id: receiptId, hiddenFromTotals: isHidden }: ReceiptSummary) => {
      const offerUndo = () =>
        showToast(isHidden ? 'Included in totals' : 'Hidden from totals', {
          label: 'Undo',
          onPress: () => setHidden({ receiptId, isHidden }),
        });
      setHidden({ receiptId, isHidden: !isHidden }, { onSuccess: offerUndo });
    },
    [setHidden],
  );
}

interface Props {
  groups: ReceiptGroup[];
  onToggleGroup(warehouseId: string): void;
  onEndReached(): void;
}

export function ReceiptGroupList({
  groups,
  onToggleGroup,
  onEndReached,
}: Props) {
  const toggleHidden = useToggleHiddenWithUndo();
  const items = useMemo(
    () => groups.flatMap((group): ListItem[] => [group, ...group.receipts]),
    [groups],
  );
  return (
    <List
      data={items}
      keyExtractor={item => (isGroup(item) ? item.warehouseId : item.id)}
      getItemType={item => (isGroup(item) ? 'group' : 'receipt')}
      renderItem={({ item }) =>
        isGroup(item) ? (
          <WarehouseHeader group={item} onToggle={onToggleGroup} />
        ) : (
          <SwipeableReceiptRow receipt={item} onToggleHidden={toggleHidden} />
        )
      }
      ItemSeparatorComponent={Separator}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // Rows swipe from the screen edge, and the last one clears the floating button.
  content: {
    paddingHorizontal: 0,
    paddingBottom: sizes.button + 2 * spacing.xl,
  },
  // Adds no height: FlashList ignores a 1 px change, and the next row would cover it.
  separator: { marginTop: -1, paddingHorizontal: spacing.lg },
});
