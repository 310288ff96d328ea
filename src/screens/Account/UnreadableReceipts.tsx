import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { formatFullDate } from '../../libs/dateFormat';
import { formatMoney } from '../../libs/money';
import { formatCount } from '../../libs/text';
import type { ReceiptListing } from '../../types/sync';

const MAX_ROW_COUNT = 20;

export function UnreadableReceipts({
  receipts,
}: {
  receipts: ReceiptListing[];
}) {
  const count = formatCount(receipts.length, 'receipt');
  const isTruncated = receipts.length > MAX_ROW_COUNT;
  return (
    <Column>
      <SectionHeader
        title="Couldn't read"
        caption={isTruncated ? `${MAX_ROW_COUNT} of ${count}` : count}
      />
      {receipts
        .slice(0, MAX_ROW_COUNT)
        .map(({ purchaseDate, isFuel, total }, index) => (
          <ListRow
            key={index}
            icon="document-outline"
            title={purchaseDate ? formatFullDate(purchaseDate) : 'No date'}
            subtitle={isFuel ? 'Gas receipt' : 'Warehouse receipt'}
            value={total === null ? undefined : formatMoney(total)}
          />
        ))}
      <Footnote>
        The next sync tries again. You can also save a warehouse receipt from
        the retailer's website and import it.
      </Footnote>
    </Column>
  );
}
