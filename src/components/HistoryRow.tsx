import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useToday } from '../hooks/useToday';
import { formatDate } from '../libs/dateFormat';
import { formatEntryAmount, formatEntryNotes } from '../libs/prices/priceText';
import { spacing } from '../libs/theme/layout';
import { formatWarehouseName } from '../libs/warehouse';
import type { PriceEntry, ReceiptEntry } from '../types/item';
import type { ItemNumber } from '../types/primitives';
import { AdaptiveRow } from './AdaptiveRow';
import { Chevron } from './Chevron';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  itemNumber: ItemNumber;
  entry: PriceEntry | ReceiptEntry;
}

/** One receipt of an item's history. Opens the receipt with the item highlighted. */
export function HistoryRow({ itemNumber, entry }: Props) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { receipt } = entry;
  const amount = formatEntryAmount(entry);
  const notes = formatEntryNotes(entry);
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ReceiptDetail', {
          receiptId: receipt.id,
          highlightedItemNumber: itemNumber,
        })
      }
    >
      <Row gap="sm" style={styles.row}>
        <AdaptiveRow
          trailing={
            amount ? (
              <Text isNumeric variant="bodyStrong">
                {amount}
              </Text>
            ) : null
          }
        >
          <Row wrap align="baseline" style={styles.heading}>
            <Text style={styles.date}>
              {formatDate(receipt.purchaseDate, today)}
            </Text>
            <Text variant="caption">{formatWarehouseName(receipt)}</Text>
          </Row>
          {notes ? <Text variant="caption">{notes}</Text> : null}
        </AdaptiveRow>
        <Chevron />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  heading: { columnGap: spacing.md },
  date: { minWidth: 52 },
});
