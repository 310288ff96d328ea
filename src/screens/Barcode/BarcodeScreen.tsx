import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { SavedLocked } from '../../components/SavedLocked';
import { Screen } from '../../components/Screen';
import { useReceipt } from '../../hooks/useArchive';
import { useSavedEntry } from '../../hooks/useSaved';
import { createReceiptBarcode } from '../../libs/barcodes/receiptBarcode';
import { formatFullDate } from '../../libs/dateFormat';
import { formatMoney } from '../../libs/money';
import { formatWarehouse } from '../../libs/warehouse';
import type { ScreenProps } from '../../types/navigation';
import type { ItemNumber } from '../../types/primitives';
import { BarcodeTicket } from './BarcodeTicket';

function MissingBarcode() {
  return (
    <EmptyState
      icon="barcode-outline"
      title="No barcode"
      message="There's no barcode stored for this. Close this screen to go back."
    />
  );
}

function ProductBarcode({ itemNumber }: { itemNumber: ItemNumber }) {
  return (
    <QueryView query={useSavedEntry(itemNumber)}>
      {entry => {
        if (entry.isLocked) {
          return <SavedLocked />;
        }
        return entry.value?.barcode ? (
          <BarcodeTicket
            caption="Saved product"
            title={entry.value.displayName}
            headline={`#${itemNumber}`}
            barcode={entry.value.barcode}
          />
        ) : (
          <MissingBarcode />
        );
      }}
    </QueryView>
  );
}

function ReceiptBarcode({ receiptId }: { receiptId: string }) {
  return (
    <QueryView query={useReceipt(receiptId)}>
      {receipt =>
        receipt?.barcode ? (
          <BarcodeTicket
            caption={formatWarehouse(receipt)}
            title={`Receipt from ${formatFullDate(receipt.purchaseDate)}`}
            headline={formatMoney(receipt.total)}
            barcode={createReceiptBarcode(receipt.barcode)}
          />
        ) : (
          <MissingBarcode />
        )
      }
    </QueryView>
  );
}

export function BarcodeScreen({ route: { params } }: ScreenProps<'Barcode'>) {
  return (
    <Screen header={<Header isModal title="Barcode" />}>
      {'receiptId' in params ? (
        <ReceiptBarcode receiptId={params.receiptId} />
      ) : (
        <ProductBarcode itemNumber={params.itemNumber} />
      )}
    </Screen>
  );
}
