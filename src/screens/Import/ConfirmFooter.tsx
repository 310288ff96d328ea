import { Banner } from '../../components/Banner';
import { Button, type ButtonAction } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { classifyStorageError } from '../../database/errors';
import type { ImportSave } from '../../hooks/useImport';
import { formatInteger } from '../../libs/text';

interface Props extends ButtonAction {
  save: ImportSave;
}

export function ConfirmFooter({ save, label, onPress }: Props) {
  const { isSaving, progress, error, cancelSave } = save;

  // A save that fits in one transaction reports no progress before it ends.
  if (isSaving && progress.completed < progress.total) {
    const completed = formatInteger(progress.completed);
    const total = formatInteger(progress.total);
    return (
      <>
        <Text isNumeric variant="caption" align="center">
          {`Saved ${completed} of ${total} receipts`}
        </Text>
        <ProgressBar label="Saving receipts" {...progress} />
        <Button variant="link" label="Cancel" onPress={cancelSave} />
      </>
    );
  }
  return (
    <>
      {error && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title="Couldn't finish saving"
          message={
            classifyStorageError(error) === 'diskFull'
              ? 'This phone is out of space. Nothing was lost: free some up and try again.'
              : 'Nothing was lost, and trying again adds no receipt twice.'
          }
        />
      )}
      <Button
        label={error ? 'Try again' : label}
        isBusy={isSaving}
        onPress={onPress}
      />
    </>
  );
}
