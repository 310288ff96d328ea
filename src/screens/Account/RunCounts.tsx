import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatInteger } from '../../libs/text';
import { spacing } from '../../libs/theme/layout';
import type { SyncProgress } from '../../types/sync';

export function RunCounts({ progress }: { progress: SyncProgress }) {
  const counts = [
    { label: 'Added', count: progress.addedCount },
    { label: 'Already had', count: progress.duplicateCount },
    { label: 'Unreadable', count: progress.unreadableReceipts.length },
  ];
  return (
    <Row wrap gap="sm" align="stretch">
      {counts.map(({ label, count }) => (
        <Card key={label} style={styles.tile}>
          <Text variant="caption">{label}</Text>
          <Text isNumeric variant="title">
            {formatInteger(count)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '28%', gap: 0, paddingHorizontal: spacing.md },
});
