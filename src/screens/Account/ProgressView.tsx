import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconHeading } from '../../components/IconHeading';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollContent } from '../../components/ScrollContent';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCancelSync } from '../../hooks/useSync';
import { describeSyncRun } from '../../libs/sync/statusText';
import { spacing } from '../../libs/theme/layout';
import type { SyncRun } from '../../types/sync';

interface Props {
  run: SyncRun;
  isCancelling: boolean;
}

export function ProgressView({ run, isCancelling }: Props) {
  const cancelSync = useCancelSync();
  return (
    <ScrollContent>
      <Column gap="xl" justify="center" style={styles.progress}>
        <IconHeading icon="sync-outline" {...describeSyncRun(run)} />
        <ProgressBar
          label="Receipts fetched"
          completed={run.fetched}
          total={run.total}
        />
        <Text variant="caption" align="center">
          You can use the rest of Haulbook meanwhile. Each receipt is saved as
          it arrives.
        </Text>
      </Column>
      <Button
        variant="outlined"
        label={isCancelling ? 'Stopping…' : 'Cancel'}
        isBusy={isCancelling}
        onPress={cancelSync}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
