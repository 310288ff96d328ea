import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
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
        <Column fill>
          <Text variant="title">{formatWarehouse(group)}</Text>
        </Column>
        <Text variant="caption" align="right" style={styles.count}>
          {formatCount(group.receiptCount, 'receipt')}
        </Text>
        <Icon
          name={group.isFolded ? 'chevron-down' : 'chevron-up'}
          size={18}
          color="secondaryText"
        />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
  count: { maxWidth: '40%' },
});
