import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Stack';
import { formatInteger } from '../../libs/text';
import type { SyncProgress } from '../../types/sync';

export function RunCounts({ progress }: { progress: SyncProgress }) {
  const { addedCount, duplicateCount, unreadableReceipts } = progress;
  return (
    <Card>
      <Row wrap gap="sm">
        <Figure
          align="center"
          label="Added"
          value={formatInteger(addedCount)}
        />
        <Figure
          align="center"
          label="Already had"
          value={formatInteger(duplicateCount)}
        />
        <Figure
          align="center"
          label="Unreadable"
          value={formatInteger(unreadableReceipts.length)}
        />
      </Row>
    </Card>
  );
}
