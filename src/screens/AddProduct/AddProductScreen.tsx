import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormField } from '../../components/FormField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { showToast } from '../../hooks/toastStore';
import { useCloseOnSuccess } from '../../hooks/useCloseOnSuccess';
import { useIsSaved, useSaveProduct } from '../../hooks/useSaved';
import { addProductFormSchema } from '../../libs/saved/forms';
import { ProductPreview } from './ProductPreview';

export function AddProductScreen() {
  const { control, formState, handleSubmit, setError, setFocus, watch } =
    useForm({
      resolver: zodResolver(addProductFormSchema),
      defaultValues: { itemNumber: '', customName: '' },
    });
  const draft = addProductFormSchema.safeParse(watch()).data;
  const isAlreadySaved = useIsSaved(draft?.itemNumber ?? '');
  const saveProduct = useSaveProduct();
  const isSaving = saveProduct.isPending || saveProduct.isSuccess;
  useCloseOnSuccess(saveProduct);

  const submitForm = handleSubmit(product => {
    if (isAlreadySaved) {
      setError('itemNumber', { message: 'This product is already saved.' });
    } else {
      saveProduct.mutate(product, {
        onSuccess: () => showToast('Added to Saved'),
      });
    }
  });

  return (
    <Screen
      header={<Header isModal title="Add product" />}
      footer={
        <Button label="Save product" isBusy={isSaving} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <FormField
          control={control}
          name="itemNumber"
          label="Item number"
          hint="It's on the shelf tag, and before the name on a receipt."
          autoFocus
          inputMode="numeric"
          onSubmitEditing={() => setFocus('customName')}
        />
        <FormField
          control={control}
          name="customName"
          label="Your name for it (optional)"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        {draft && <ProductPreview draft={draft} />}
      </ScrollContent>
      <DiscardGuard hasUnsavedInput={formState.isDirty && !isSaving} />
    </Screen>
  );
}
