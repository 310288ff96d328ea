import { Button } from '../../components/Button';
import { useRecheckReview } from '../../hooks/useImport';
import { applyDetails, isDuplicateEntry } from '../../libs/imports/review';
import type { ReceiptReview } from '../../types/imports';
import { ReceiptPreview } from './ReceiptPreview';
import { Step } from './Step';
import type { ReviewProps } from './reviewProps';
import { useDetailsForm } from './useDetailsForm';

interface Props extends Omit<ReviewProps, 'save'> {
  entry: ReceiptReview;
}

/** One receipt of a batch. Details entered here are stored when the batch is confirmed. */
export function BatchReceiptStep({ review, entry, onChange, onBack }: Props) {
  const form = useDetailsForm(entry);
  const { mutate: recheckReview, isPending } = useRecheckReview();
  const submitDetails = form.handleSubmit(details =>
    recheckReview(applyDetails(review, entry.id, details), {
      onSuccess(checkedReview) {
        onChange(checkedReview);
        onBack();
      },
    }),
  );
  const hasFields = entry.missingDetails.length > 0 && !isDuplicateEntry(entry);
  return (
    <Step
      title="Preview"
      onBack={onBack}
      hasUnsavedInput={form.isDirty}
      footer={
        hasFields && (
          <Button
            label="Add details"
            isBusy={isPending}
            onPress={submitDetails}
          />
        )
      }
    >
      <ReceiptPreview entry={entry} form={form} />
    </Step>
  );
}
