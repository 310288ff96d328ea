import { StyleSheet, View } from 'react-native';
import { AlertToggle } from '../../components/AlertToggle';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { spacing } from '../../libs/theme/layout';
import type { SavedEntry } from '../../types/saved';
import { ProductSummary } from './ProductSummary';

export function SavedCard({ entry }: { entry: SavedEntry }) {
  const { isNarrow } = useBreakpoints();
  const navigation = useAppNavigation();
  const { itemNumber, displayName, barcode } = entry;
  const barcodeLabel = barcode ? 'Show barcode' : 'Add barcode';

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Column fill>
          <ProductSummary entry={entry} />
        </Column>
        <View style={styles.editButton}>
          <IconButton
            icon="ellipsis-vertical"
            size={18}
            color="secondaryText"
            label={`Edit ${displayName}`}
            onPress={() => navigation.navigate('EditProduct', { itemNumber })}
          />
        </View>
      </Row>
      <Row wrap justify="space-between" style={styles.actions}>
        <Button
          variant="link"
          icon={barcode ? 'barcode-outline' : 'add'}
          label={barcodeLabel}
          accessibilityLabel={`${barcodeLabel} for ${displayName}`}
          onPress={() =>
            navigation.navigate(barcode ? 'Barcode' : 'AddBarcode', {
              itemNumber,
            })
          }
        />
        <Row gap="sm">
          <Text aria-hidden variant="caption">
            {isNarrow ? 'Alerts' : 'Deal alerts'}
          </Text>
          {/* The key resets the switch when the list recycles this card. */}
          <AlertToggle key={itemNumber} entry={entry} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    marginBottom: spacing.md,
  },
  editButton: {
    marginTop: spacing.md,
    marginLeft: -spacing.xs,
    marginRight: -spacing.md,
  },
  actions: { marginTop: -spacing.sm, marginBottom: spacing.xs },
});
