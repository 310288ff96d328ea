import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Divider } from '../../components/Divider';
import { List } from '../../components/List';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { listBatchRows, type BatchRow } from '../../libs/imports/batchRows';
import { listEntries, summarizeReview } from '../../libs/imports/review';
import { formatCount } from '../../libs/text';
import type { ReceiptReview } from '../../types/imports';
import { BatchReceiptStep } from './BatchReceiptStep';
import { BatchRowView } from './BatchRowView';
import { BatchSummary } from './BatchSummary';
import { ConfirmFooter } from './ConfirmFooter';
import { Step } from './Step';
import type { ReviewProps } from './reviewProps';
import { useScrollRestoration } from './useScrollRestoration';

export function BatchStep({ review, save, onChange, onBack }: ReviewProps) {
  const navigation = useAppNavigation();
  const [openedEntry, setOpenedEntry] = useState<ReceiptReview>();
  const [isAskingForDetails, setIsAskingForDetails] = useState(false);
  const scrollProps = useScrollRestoration<BatchRow>();
  const rows = useMemo(() => listBatchRows(review), [review]);
  const summary = useMemo(() => summarizeReview(review), [review]);
  const incompleteEntries = listEntries(review).filter(
    entry => entry.status === 'incomplete',
  );

  function openEntry(entry: ReceiptReview) {
    if (save.isSaving) {
      return;
    }
    if (entry.storedReceiptId) {
      navigation.navigate('ReceiptDetail', {
        receiptId: entry.storedReceiptId,
      });
    } else {
      setOpenedEntry(entry);
    }
  }

  function openIncompleteEntry() {
    setIsAskingForDetails(false);
    setOpenedEntry(incompleteEntries[0]);
  }

  function saveReview() {
    setIsAskingForDetails(false);
    save.confirmReview(review);
  }

  if (openedEntry) {
    return (
      <BatchReceiptStep
        review={review}
        entry={openedEntry}
        onChange={onChange}
        onBack={() => setOpenedEntry(undefined)}
      />
    );
  }
  return (
    <Step
      title="Review"
      onBack={onBack}
      isSaving={save.isSaving}
      footer={
        <ConfirmFooter
          save={save}
          label={summary.hasNewData ? 'Confirm' : 'Done'}
          onPress={
            incompleteEntries.length > 0
              ? () => setIsAskingForDetails(true)
              : saveReview
          }
        />
      }
    >
      <List
        {...scrollProps}
        data={rows}
        getItemType={row => row.type}
        renderItem={({ item }) => (
          <BatchRowView row={item} onOpenEntry={openEntry} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<BatchSummary summary={summary} />}
      />
      {isAskingForDetails && (
        <Dialog
          title={`Add details to ${formatCount(
            incompleteEntries.length,
            'receipt',
          )}?`}
          message="A receipt with no date or warehouse can't be saved, and will be left out."
          onDismiss={() => setIsAskingForDetails(false)}
        >
          <Button label="Add details" onPress={openIncompleteEntry} />
          <Button
            variant="outlined"
            label="Save the rest"
            onPress={saveReview}
          />
        </Dialog>
      )}
    </Step>
  );
}
