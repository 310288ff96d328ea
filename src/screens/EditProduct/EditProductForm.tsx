import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { AlertToggle } from '../../components/AlertToggle';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Divider } from '../../components/Divider';
import { FormField } from '../../components/FormField';
import { ListRow } from '../../components/ListRow';
import { ProductRow } from '../../components/ProductRow';
import { ScrollContent } from '../../components/ScrollContent';
import { useCloseOnSuccess } from '../../hooks/useCloseOnSuccess';
import { useSetCustomName } from '../../hooks/useSaved';
import { editProductFormSchema } from '../../libs/saved/forms';
import type { SavedEntry } from '../../types/saved';
import { BarcodeRows } from './BarcodeRows';

interface Props {
  entry: SavedEntry;
  isRemoving: boolean;
  onRemove(): void;
}

export function EditProductForm({ entry, isRemoving, onRemove }: Props) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(editProductFormSchema),
    defaultValues: { customName: entry.customName ?? '' },
  });
  const setCustomName = useSetCustomName(entry.itemNumber);
  const isSaving = setCustomName.isPending || setCustomName.isSuccess;
  useCloseOnSuccess(setCustomName);
  const submitForm = handleSubmit(form =>
    setCustomName.mutate(form.customName),
  );

  return (
    <ScrollContent>
      <View>
        <ProductRow
          category={entry.category}
          title={entry.name}
          details={[`#${entry.itemNumber}`]}
        />
        <Divider />
      </View>
      <FormField
        control={control}
        name="customName"
        label="Your name for it"
        hint="Leave it empty to use the name above."
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Save name"
        isDisabled={!formState.isDirty}
        isBusy={isSaving}
        onPress={submitForm}
      />
      <View>
        <Divider />
        <ListRow
          icon="notifications-outline"
          title="Deal alerts"
          trailing={<AlertToggle entry={entry} />}
        />
        <Divider />
        <BarcodeRows product={entry} />
        <Divider />
        <ListRow
          icon="heart-dislike-outline"
          color="error"
          title="Remove from Saved"
          hasChevron={false}
          onPress={onRemove}
        />
      </View>
      <DiscardGuard
        hasUnsavedInput={formState.isDirty && !isSaving && !isRemoving}
      />
    </ScrollContent>
  );
}
