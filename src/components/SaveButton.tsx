import { useAppNavigation } from '../hooks/useAppNavigation';
import { useHasPlus } from '../hooks/useEntitlement';
import {
  useIsSaved,
  useRemoveProduct,
  useSaveProduct,
} from '../hooks/useSaved';
import type { ItemNumber } from '../types/primitives';
import { IconButton } from './IconButton';

interface Props {
  itemNumber: ItemNumber;
  name: string;
}

/** Saves or removes a product. Opens the paywall without Plus. */
export function SaveButton({ itemNumber, name }: Props) {
  const navigation = useAppNavigation();
  const hasPlus = useHasPlus();
  const isSaved = useIsSaved(itemNumber);
  const { mutate: saveProduct } = useSaveProduct();
  const { mutate: removeProduct } = useRemoveProduct();

  function toggleSaved() {
    if (!hasPlus) {
      navigation.navigate('Paywall');
    } else if (isSaved) {
      removeProduct(itemNumber);
    } else {
      saveProduct({ itemNumber, name });
    }
  }

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'accent' : 'secondaryText'}
      label={isSaved ? `Remove ${name} from Saved` : `Save ${name}`}
      onPress={toggleSaved}
    />
  );
}
