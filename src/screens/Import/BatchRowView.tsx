import { StyleSheet } from 'react-native';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { Badge } from '../../components/Badge';
import { Chevron } from '../../components/Chevron';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatFullDate } from '../../libs/dateFormat';
import type { BatchRow } from '../../libs/imports/batchRows';
import { formatMoney } from '../../libs/money';
import { formatCount, formatInteger, joinDetails } from '../../libs/text';
import { spacing } from '../../libs/theme/layout';
import type { Tone } from '../../libs/theme/tones';
import { formatWarehouse } from '../../libs/warehouse';
import type { ReceiptReview } from '../../types/imports';

interface DescriptionProps {
  title: string;
  badge: { label: string; tone: Tone };
  caption: string;
}

function Description({ title, badge, caption }: DescriptionProps) {
  return (
    <Column style={styles.description}>
      <Row wrap style={styles.heading}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Badge {...badge} />
      </Row>
      <Text variant="caption">{caption}</Text>
    </Column>
  );
}

function getEntryBadge({
  status,
  receipt,
}: ReceiptReview): DescriptionProps['badge'] {
  switch (status) {
    case 'stored':
      return { label: 'Already in archive', tone: 'neutral' };
    case 'repeated':
      return { label: 'Twice in this import', tone: 'neutral' };
    case 'incomplete':
      return { label: 'Needs details', tone: 'accent' };
    case 'new':
      return receipt.warnings.length > 0
        ? {
            label: formatCount(receipt.warnings.length, 'warning'),
            tone: 'accent',
          }
        : { label: 'New', tone: 'saving' };
  }
}

function describeRow(row: BatchRow): DescriptionProps {
  switch (row.type) {
    case 'problem': {
      const label =
        row.file.type === 'failure' ? "Couldn't read this file" : 'Partly read';
      return {
        title: row.file.name,
        badge: { label, tone: 'error' },
        caption: row.message,
      };
    }
    case 'backup':
      return {
        title: row.file.name,
        badge: { label: 'Backup', tone: 'saving' },
        caption: joinDetails(
          formatCount(row.file.preview.newCount, 'new receipt'),
          `${formatInteger(
            row.file.preview.duplicateCount,
          )} already in archive`,
        ),
      };
    case 'receipt': {
      const { purchaseDate, warehouseId, warehouseName } = row.entry.receipt;
      return {
        title: purchaseDate ? formatFullDate(purchaseDate) : 'No date',
        badge: getEntryBadge(row.entry),
        caption: joinDetails(
          warehouseId && formatWarehouse({ warehouseId, warehouseName }),
          row.file.name,
        ),
      };
    }
  }
}

interface Props {
  row: BatchRow;
  onOpenEntry(entry: ReceiptReview): void;
}

export function BatchRowView({ row, onOpenEntry }: Props) {
  const description = <Description {...describeRow(row)} />;
  if (row.type !== 'receipt') {
    return <Column style={styles.row}>{description}</Column>;
  }
  return (
    <Touchable onPress={() => onOpenEntry(row.entry)}>
      <Row gap="sm" style={styles.row}>
        <AdaptiveRow
          trailing={
            <Text isNumeric variant="bodyStrong">
              {formatMoney(row.entry.receipt.total)}
            </Text>
          }
        >
          {description}
        </AdaptiveRow>
        <Chevron />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  description: { gap: 2 },
  heading: { columnGap: spacing.sm, rowGap: 2 },
  title: { maxWidth: '100%' },
});
