import { StyleSheet } from 'react-native';
import { formatFullDate } from '../libs/dateFormat';
import { formatMoney } from '../libs/money';
import { describeContents, describeKind } from '../libs/receipts/captions';
import { formatCount } from '../libs/text';
import { spacing } from '../libs/theme/layout';
import type { ReceiptSummary } from '../types/archive';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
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
      <Column fill style={styles.description}>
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
      </Column>
      <Text
        isNumeric
        variant="bodyStrong"
        color={hiddenFromTotals ? 'secondaryText' : 'ink'}
        style={hiddenFromTotals && styles.excluded}
      >
        {formatMoney(receipt.total)}
      </Text>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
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
  description: { gap: 2 },
  heading: { columnGap: spacing.sm, rowGap: 2 },
  excluded: { textDecorationLine: 'line-through' },
});
