import { applyDetails, isDuplicateEntry } from '../../libs/imports/review';
import type { ReceiptReview } from '../../types/imports';
import { ConfirmFooter } from './ConfirmFooter';
import { ReceiptPreview } from './ReceiptPreview';
import { Step } from './Step';
import type { ReviewProps } from './reviewProps';
import { useDetailsForm } from './useDetailsForm';

interface Props extends ReviewProps {
  entry: ReceiptReview;
}

export function ReceiptStep({ review, entry, save, onBack }: Props) {
  const form = useDetailsForm(entry);
  const confirmReceipt = form.handleSubmit(details =>
    save.confirmReview(applyDetails(review, entry.id, details)),
  );
  return (
    <Step
      title="Preview"
      onBack={onBack}
      isSaving={save.isSaving}
      hasUnsavedInput={form.isDirty}
      footer={
        <ConfirmFooter
          save={save}
          label={isDuplicateEntry(entry) ? 'Done' : 'Confirm'}
          onPress={confirmReceipt}
        />
      }
    >
      <ReceiptPreview entry={entry} form={form} />
    </Step>
  );
}
