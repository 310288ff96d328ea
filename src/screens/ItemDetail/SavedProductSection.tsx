import { BarcodeView } from '../../components/BarcodeView';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SavedProduct } from '../../types/saved';

export function SavedProductSection({ product }: { product: SavedProduct }) {
  const navigation = useAppNavigation();
  const { itemNumber, barcode, alertsOn } = product;
  return (
    <Column>
      <SectionHeader title="Saved product" />
      {barcode ? (
        <Card onPress={() => navigation.navigate('Barcode', { itemNumber })}>
          <BarcodeView barcode={barcode} barHeight={56} />
          <Text variant="caption" align="center">
            Tap to show full screen
          </Text>
        </Card>
      ) : (
        <>
          <ListRow
            icon="barcode-outline"
            title="Add barcode"
            onPress={() => navigation.navigate('AddBarcode', { itemNumber })}
          />
          <Divider />
        </>
      )}
      <ListRow
        icon="create-outline"
        title="Edit saved product"
        value={alertsOn ? 'Alerts on' : 'Alerts off'}
        onPress={() => navigation.navigate('EditProduct', { itemNumber })}
      />
    </Column>
  );
}
