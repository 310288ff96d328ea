import { useAppNavigation } from '../hooks/useAppNavigation';
import { describeContents } from '../libs/receipts/captions';
import { joinDetails } from '../libs/text';
import { formatWarehouseName } from '../libs/warehouse';
import type { ReceiptSummary } from '../types/archive';
import { ReceiptRow } from './ReceiptRow';

/** A receipt in a list that mixes warehouses. Opens the receipt when pressed. */
export function WarehouseReceiptRow({ receipt }: { receipt: ReceiptSummary }) {
  const navigation = useAppNavigation();
  return (
    <ReceiptRow
      receipt={receipt}
      caption={joinDetails(
        formatWarehouseName(receipt),
        describeContents(receipt),
      )}
      onPress={() =>
        navigation.navigate('ReceiptDetail', { receiptId: receipt.id })
      }
    />
  );
}
