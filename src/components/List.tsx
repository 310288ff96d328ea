import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../libs/theme/layout';

/** Rows added at the top must come into view, which FlashList's default prevents. */
const SCROLL_ANCHORING = { disabled: true };

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list with the screen margins. */
export function List<Item>({
  contentContainerStyle,
  ...listProps
}: Props<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...listProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
