import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useReceipt } from '../../hooks/useArchive';
import type { ScreenProps } from '../../types/navigation';
import { ReceiptContent } from './ReceiptContent';

export function ReceiptDetailScreen({
  navigation,
  route,
}: ScreenProps<'ReceiptDetail'>) {
  const { receiptId, highlightedItemNumber } = route.params;
  const query = useReceipt(receiptId);
  return (
    <Screen header={<Header title="Receipt" />}>
      <QueryView query={query}>
        {receipt =>
          receipt ? (
            <ReceiptContent
              receipt={receipt}
              highlightedItemNumber={highlightedItemNumber}
            />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title="Receipt not found"
              message="This receipt isn't in your archive."
            >
              <Button label="Go back" onPress={navigation.goBack} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
