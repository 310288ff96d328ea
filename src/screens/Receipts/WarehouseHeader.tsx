import { StyleSheet } from 'react-native';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { Chevron } from '../../components/Chevron';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../libs/text';
import { spacing } from '../../libs/theme/layout';
import { formatWarehouse } from '../../libs/warehouse';
import type { ReceiptGroup } from '../../types/archive';

interface Props {
  group: ReceiptGroup;
  onToggle(warehouseId: string): void;
}

export function WarehouseHeader({ group, onToggle }: Props) {
  return (
    <Touchable
      aria-expanded={!group.isFolded}
      onPress={() => onToggle(group.warehouseId)}
      style={styles.header}
    >
      <Row gap="sm">
        <AdaptiveRow
          trailing={
            <Text variant="caption">
              {formatCount(group.receiptCount, 'receipt')}
            </Text>
          }
        >
          <Text variant="title">{formatWarehouse(group)}</Text>
        </AdaptiveRow>
        <Chevron direction={group.isFolded ? 'down' : 'up'} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
