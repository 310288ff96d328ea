import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import type { Progress } from '../../types/primitives';
import { Step } from './Step';

interface Props {
  progress: Progress;
  onCancel(): void;
}

export function ReadingStep({ progress, onCancel }: Props) {
  const { completed, total } = progress;
  const fileNumber = Math.min(Math.floor(completed) + 1, total);
  const title =
    total > 1 ? `Reading file ${fileNumber} of ${total}` : 'Reading your file';
  return (
    <Step
      title="Import"
      onBack={onCancel}
      footer={<Button variant="outlined" label="Cancel" onPress={onCancel} />}
    >
      <EmptyState
        icon="document-text-outline"
        title={title}
        message="Nothing is saved until you confirm."
      >
        <ProgressBar label={title} {...progress} />
      </EmptyState>
    </Step>
  );
}
