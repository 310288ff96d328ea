import { listEntries } from '../../libs/imports/review';
import { BackupStep } from './BackupStep';
import { BatchStep } from './BatchStep';
import { FailureStep } from './FailureStep';
import { ReceiptStep } from './ReceiptStep';
import type { ReviewProps } from './reviewProps';

/** Shows a lone failure, backup or receipt in full, and anything more as a list. */
export function ReviewStep(props: ReviewProps) {
  const { review, onBack } = props;
  const onlyFile = review.length === 1 ? review[0] : undefined;
  const entries = listEntries(review);
  const onlyEntry = entries.length === 1 ? entries[0] : undefined;

  if (onlyFile?.type === 'failure') {
    const { name, reason } = onlyFile;
    return <FailureStep fileName={name} reason={reason} onBack={onBack} />;
  }
  if (onlyFile?.type === 'backup') {
    return <BackupStep {...props} file={onlyFile} />;
  }
  if (onlyFile?.failedCount === 0 && onlyEntry) {
    return <ReceiptStep {...props} entry={onlyEntry} />;
  }
  return <BatchStep {...props} />;
}
