import { Badge } from '../../components/Badge';
import { DatedDealText } from '../../components/DatedDealText';
import { ProductRow } from '../../components/ProductRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../libs/dateFormat';
import { toLocalDate } from '../../libs/dates';
import { formatMoney } from '../../libs/money';
import { listRestrictions } from '../../libs/offers/offerText';
import { joinDetails } from '../../libs/text';
import type { LocalDate } from '../../types/primitives';
import type { SavedEntry } from '../../types/saved';

function formatDetails(
  { itemNumber, lastPaid, lastAlertAt }: SavedEntry,
  today: LocalDate,
): string[] {
  const purchase = joinDetails(
    `#${itemNumber}`,
    lastPaid !== null && `last paid ${formatMoney(lastPaid)}`,
  );
  return lastAlertAt === null
    ? [purchase]
    : [purchase, `Alerted ${formatDate(toLocalDate(lastAlertAt), today)}`];
}

export function ProductSummary({ entry }: { entry: SavedEntry }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { itemNumber, offer } = entry;
  const restrictions = offer ? listRestrictions(offer) : [];

  return (
    <ProductRow
      category={entry.category}
      title={entry.displayName}
      details={formatDetails(entry, today)}
      badges={restrictions.map(label => (
        <Badge key={label} tone="neutral" label={label} />
      ))}
      trailing={offer && <DatedDealText offer={offer} />}
      onPress={() => navigation.navigate('ItemDetail', { itemNumber })}
    />
  );
}
