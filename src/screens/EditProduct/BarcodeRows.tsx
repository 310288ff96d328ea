import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRemoveBarcode } from '../../hooks/useSaved';
import { symbologyLabels } from '../../libs/barcodes/labels';
import { joinDetails } from '../../libs/text';
import type { SavedProduct } from '../../types/saved';

export function BarcodeRows({ product }: { product: SavedProduct }) {
  const { itemNumber, barcode } = product;
  const navigation = useAppNavigation();
  const { mutate: removeBarcode } = useRemoveBarcode();
  const openAddBarcode = () =>
    navigation.navigate('AddBarcode', { itemNumber });

  if (!barcode) {
    return (
      <ListRow
        icon="barcode-outline"
        title="Add barcode"
        onPress={openAddBarcode}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="barcode-outline"
        title="Replace barcode"
        subtitle={joinDetails(
          symbologyLabels[barcode.symbology],
          barcode.value,
        )}
        onPress={openAddBarcode}
      />
      <Divider />
      <ListRow
        icon="trash-outline"
        title="Remove barcode"
        hasChevron={false}
        onPress={() => removeBarcode(product)}
      />
    </>
  );
}
