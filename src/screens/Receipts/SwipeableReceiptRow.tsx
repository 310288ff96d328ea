import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { ReceiptRowContent } from '../../components/ReceiptRow';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../libs/theme/layout';
import type { ReceiptSummary } from '../../types/archive';

function SwipeHint({ isHidden }: { isHidden: boolean }) {
  const { colors } = useTheme();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.hint, { backgroundColor: colors.accentWash }]}
    >
      <Icon
        name={isHidden ? 'eye-outline' : 'eye-off-outline'}
        size={22}
        color="accentText"
      />
      <Text variant="captionStrong" color="accentText">
        {isHidden ? 'Unhide' : 'Hide'}
      </Text>
    </Column>
  );
}

interface Props {
  receipt: ReceiptSummary;
  onToggleHidden(receipt: ReceiptSummary): void;
}

/** Uses gesture-handler's Pressable, whose press is cancelled when a swipe starts. */
function SwipeableRow({ receipt, onToggleHidden }: Props) {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const swipeable = useRef<SwipeableMethods>(null);
  const isHidden = receipt.hiddenFromTotals;

  function completeSwipe() {
    swipeable.current?.close();
    onToggleHidden(receipt);
  }

  return (
    <Swipeable
      // A recycled row must not inherit another receipt's swipe offset.
      key={receipt.id}
      ref={swipeable}
      overshootRight={false}
      renderRightActions={() => <SwipeHint isHidden={isHidden} />}
      onSwipeableWillOpen={completeSwipe}
    >
      <Pressable
        role="button"
        accessibilityActions={[
          {
            name: 'toggleHidden',
            label: isHidden ? 'Include in totals' : 'Hide from totals',
          },
        ]}
        onAccessibilityAction={() => onToggleHidden(receipt)}
        onPress={() =>
          navigation.navigate('ReceiptDetail', { receiptId: receipt.id })
        }
      >
        {({ pressed }) => (
          <View
            style={[
              styles.row,
              { backgroundColor: pressed ? colors.card : colors.background },
            ]}
          >
            <ReceiptRowContent receipt={receipt} />
          </View>
        )}
      </Pressable>
    </Swipeable>
  );
}

export const SwipeableReceiptRow = memo(SwipeableRow);

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  hint: { minWidth: 96, paddingHorizontal: spacing.lg },
});
