import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../libs/theme/layout';

/** Rows added at the top must come into view, which FlashList's default prevents. */
const SCROLL_ANCHORING = { disabled: true };

interface Props<Item> extends FlashListProps<Item> {
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** `rows` below their heading, or nothing if there are no rows. */
export function createSection<Heading, Item>(
  heading: Heading,
  rows: Item[],
): (Heading | Item)[] {
  return rows.length > 0 ? [heading, ...rows] : [];
}

/** A virtualized list with the screen margins. Pressing its active tab scrolls it to the top. */
export function List<Item>({
  ref,
  contentContainerStyle,
  ...listProps
}: Props<Item>) {
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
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
