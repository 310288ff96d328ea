import { StyleSheet } from 'react-native';
import { formatFullDate } from '../libs/dateFormat';
import { formatMoney } from '../libs/money';
import { describeContents, describeKind } from '../libs/receipts/captions';
import { formatCount } from '../libs/text';
import { spacing } from '../libs/theme/layout';
import type { ReceiptSummary } from '../types/archive';
import { AdaptiveRow } from './AdaptiveRow';
import { Badge } from './Badge';
import { Chevron } from './Chevron';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ContentProps {
  receipt: ReceiptSummary;
  /** Replaces the item count and savings, such as with the warehouse's name. */
  caption?: string;
}

/** A ReceiptRow without its press handling. */
export function ReceiptRowContent({
  receipt,
  caption = describeContents(receipt),
}: ContentProps) {
  const { hiddenFromTotals, warningCount } = receipt;
  const kindLabel = describeKind(receipt);
  return (
    <Row gap="sm" style={styles.row}>
      <AdaptiveRow
        trailing={
          <Text
            isNumeric
            variant="bodyStrong"
            color={hiddenFromTotals ? 'secondaryText' : 'ink'}
            style={hiddenFromTotals && styles.excluded}
          >
            {formatMoney(receipt.total)}
          </Text>
        }
      >
        <Row wrap style={styles.heading}>
          <Text variant="bodyStrong">
            {formatFullDate(receipt.purchaseDate)}
          </Text>
          {kindLabel && <Badge tone="neutral" label={kindLabel} />}
          {hiddenFromTotals && <Badge tone="neutral" label="Hidden" />}
          {warningCount > 0 && (
            <Badge label={formatCount(warningCount, 'warning')} />
          )}
        </Row>
        <Text variant="caption">{caption}</Text>
      </AdaptiveRow>
      <Chevron />
    </Row>
  );
}

export function ReceiptRow({
  onPress,
  ...contentProps
}: ContentProps & { onPress(): void }) {
  return (
    <Touchable onPress={() => onPress()}>
      <ReceiptRowContent {...contentProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  heading: { columnGap: spacing.sm, rowGap: 2, marginBottom: 2 },
  excluded: { textDecorationLine: 'line-through' },
});
