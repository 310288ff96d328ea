import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useToday } from '../../hooks/useToday';
import { createDetailsSchema } from '../../libs/imports/detailsSchema';
import type { ReceiptReview } from '../../types/imports';
import type { ParsedReceipt } from '../../types/receipt';

export type DetailsForm = ReturnType<typeof useDetailsForm>;

/** The form for a receipt's date and warehouse, and the receipt with its valid values. */
export function useDetailsForm({ receipt, missingDetails }: ReceiptReview) {
  const today = useToday();
  const { purchaseDate, warehouseId } = receipt;
  const schema = createDetailsSchema(missingDetails, today);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      purchaseDate: purchaseDate ?? '',
      warehouseId: warehouseId ?? '',
    },
  });
  const values = useWatch({ control });

  const previewedReceipt: ParsedReceipt = {
    ...receipt,
    purchaseDate:
      schema.shape.purchaseDate.safeParse(values.purchaseDate).data ?? null,
    warehouseId:
      schema.shape.warehouseId.safeParse(values.warehouseId).data ?? null,
  };
  const { isDirty } = formState;
  return { control, handleSubmit, setValue, isDirty, previewedReceipt };
}
