import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { SavedLocked } from '../../components/SavedLocked';
import { Screen } from '../../components/Screen';
import { useCloseOnSuccess } from '../../hooks/useCloseOnSuccess';
import { useRemoveProduct, useSavedEntry } from '../../hooks/useSaved';
import type { ScreenProps } from '../../types/navigation';
import { EditProductForm } from './EditProductForm';

export function EditProductScreen({ route }: ScreenProps<'EditProduct'>) {
  const { itemNumber } = route.params;
  const removeProduct = useRemoveProduct();
  useCloseOnSuccess(removeProduct);

  return (
    <Screen header={<Header isModal title="Edit product" />}>
      <QueryView query={useSavedEntry(itemNumber)}>
        {entry =>
          entry.isLocked ? (
            <SavedLocked />
          ) : (
            entry.value && (
              <EditProductForm
                entry={entry.value}
                isRemoving={removeProduct.isPending || removeProduct.isSuccess}
                onRemove={() => removeProduct.mutate(itemNumber)}
              />
            )
          )
        }
      </QueryView>
    </Screen>
  );
}
