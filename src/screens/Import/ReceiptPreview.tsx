import { Banner } from '../../components/Banner';
import { ReceiptPaper } from '../../components/ReceiptPaper';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isDuplicateEntry } from '../../libs/imports/review';
import { formatMoney } from '../../libs/money';
import { describeWarning } from '../../libs/receipts/warningText';
import { formatCount } from '../../libs/text';
import type { ReceiptReview } from '../../types/imports';
import type { ParsedReceipt } from '../../types/receipt';
import { DetailsFields } from './DetailsFields';
import type { DetailsForm } from './useDetailsForm';

function DuplicateBanner({ receiptId }: { receiptId: string | null }) {
  const navigation = useAppNavigation();
  const action = receiptId
    ? {
        label: 'Open',
        onPress: () => navigation.navigate('ReceiptDetail', { receiptId }),
      }
    : undefined;
  return (
    <Banner
      icon="archive-outline"
      title={receiptId ? 'Already in archive' : 'Twice in this import'}
      message="It won't be added again."
      action={action}
    />
  );
}

function WarningsBanner({ receipt }: { receipt: ParsedReceipt }) {
  if (receipt.warnings.length === 0) {
    return (
      <Banner
        tone="saving"
        icon="checkmark-circle-outline"
        title="No warnings"
        message={`Everything adds up to the total of ${formatMoney(
          receipt.total,
        )}.`}
      />
    );
  }
  const sentences = [
    ...receipt.warnings.map(
      warning => `• ${describeWarning(warning, receipt)}`,
    ),
    'You can still save it with its printed total.',
  ];
  return (
    <Banner
      icon="warning-outline"
      title={formatCount(receipt.warnings.length, 'warning')}
      message={sentences.join('\n')}
    />
  );
}

interface Props {
  entry: ReceiptReview;
  form: DetailsForm;
}

export function ReceiptPreview({ entry, form }: Props) {
  const { receipt, missingDetails, storedReceiptId } = entry;
  return (
    <ScrollContent>
      {isDuplicateEntry(entry) ? (
        <DuplicateBanner receiptId={storedReceiptId} />
      ) : (
        <>
          {missingDetails.length > 0 && (
            <DetailsFields missingDetails={missingDetails} form={form} />
          )}
          <WarningsBanner receipt={receipt} />
        </>
      )}
      <ReceiptPaper receipt={form.previewedReceipt} />
    </ScrollContent>
  );
}
