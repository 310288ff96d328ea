import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { InfoRow } from '../../components/InfoRow';
import { Text } from '../../components/Text';
import { useChooseFiles } from '../../hooks/useImport';
import { failureMessages } from '../../libs/imports/messages';

import type { ImportFailureReason } from '../../types/imports';
import { Step } from './Step';

interface Props {
  fileName: string;
  reason: ImportFailureReason;
  onBack(): void;
}

export function FailureStep({ fileName, reason, onBack }: Props) {
  const chooseFiles = useChooseFiles();
  const { cause, advice } = failureMessages[reason];
  return (
    <Step
      title="Import"
      onBack={onBack}
      footer={
        <>
          <Button label="Choose another file" onPress={chooseFiles} />
          <Button
            variant="link"
            label="Other ways to import"
            onPress={onBack}
          />
        </>
      }
    >
      <EmptyState
        isError
        icon="document-outline"
        title="Couldn't read this file"
        message={cause}
      >
        <Card>
          <InfoRow icon="bulb-outline" title="What to try" message={advice} />
        </Card>
        <Text variant="caption" align="center">
          {`${fileName}\nNothing was saved.`}
        </Text>
      </EmptyState>
    </Step>
  );
}
