import { Banner } from '../../components/Banner';
import { DividedRows } from '../../components/DividedRows';
import { Footnote } from '../../components/Footnote';
import { IconHeading } from '../../components/IconHeading';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { formatFullDate } from '../../libs/dateFormat';
import { toLocalDate } from '../../libs/dates';
import { describeFileProblem } from '../../libs/imports/messages';
import { formatInteger } from '../../libs/text';
import type { RestorePreview } from '../../types/backup';
import type { BackupReview } from '../../types/imports';
import { ConfirmFooter } from './ConfirmFooter';
import { Step } from './Step';
import type { ReviewProps } from './reviewProps';

function describeDateRange({ dateRange }: RestorePreview): string {
  if (!dateRange) {
    return 'It holds no receipts.';
  }
  const dates = [...new Set([dateRange.first, dateRange.last])];
  return `Receipts dated\n${dates.map(formatFullDate).join(' to ')}`;
}

interface Props extends ReviewProps {
  file: BackupReview;
}

export function BackupStep({ review, file, save, onBack }: Props) {
  const { backup, preview } = file;
  const exportDate = formatFullDate(toLocalDate(backup.exportedAt));
  const problem = describeFileProblem(file);
  const counts = [
    { title: 'New receipts', count: preview.newCount },
    { title: 'Already in archive', count: preview.duplicateCount },
    {
      title: 'Saved products',
      count: preview.sectionCounts.savedProducts ?? 0,
    },
  ];
  return (
    <Step
      title="Preview"
      onBack={onBack}
      isSaving={save.isSaving}
      footer={
        <ConfirmFooter
          save={save}
          label="Confirm"
          onPress={() => save.confirmReview(review)}
        />
      }
    >
      <ScrollContent>
        <IconHeading
          icon="archive-outline"
          title={`Backup of ${exportDate}`}
          message={describeDateRange(preview)}
        />
        {problem && (
          <Banner
            tone="error"
            icon="warning-outline"
            title="Part of this backup can't be read"
            message={problem}
          />
        )}
        <DividedRows>
          {counts.map(({ title, count }) => (
            <ListRow key={title} title={title} value={formatInteger(count)} />
          ))}
        </DividedRows>
        <Footnote>
          The backup is merged with what's on this phone. No receipt is removed
          or added twice.
        </Footnote>
      </ScrollContent>
    </Step>
  );
}
