import { Button } from '../../components/Button';
import { DividedRows } from '../../components/DividedRows';
import { HistoryRow } from '../../components/HistoryRow';
import { QueryView } from '../../components/QueryView';
import { useItemDetail } from '../../hooks/useItemDetail';
import type { RepeatBuy } from '../../types/item';

interface Props {
  repeatBuy: RepeatBuy;
  rowLimit: number;
  onShowMore(): void;
}

export function RepeatBuyHistory({ repeatBuy, rowLimit, onShowMore }: Props) {
  const { itemNumber, name } = repeatBuy;
  return (
    <QueryView query={useItemDetail(itemNumber)}>
      {({ history }) => {
        const entries = history.isLocked ? [] : history.value.entries;
        return (
          <>
            <DividedRows>
              {entries.slice(0, rowLimit).map(entry => (
                <HistoryRow
                  key={entry.receipt.id}
                  itemNumber={itemNumber}
                  entry={entry}
                />
              ))}
            </DividedRows>
            {entries.length > rowLimit && (
              <Button
                variant="link"
                label="Show more"
                accessibilityLabel={`Show more prices: ${name}`}
                onPress={onShowMore}
              />
            )}
          </>
        );
      }}
    </QueryView>
  );
}
