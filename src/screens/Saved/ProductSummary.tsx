import { Badge } from '../../components/Badge';
import { DealText } from '../../components/DealText';
import { ProductRow } from '../../components/ProductRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../libs/dateFormat';
import { toLocalDate } from '../../libs/dates';
import { formatMoney } from '../../libs/money';
import { formatOfferEnd, listRestrictions } from '../../libs/offers/offerText';
import { isOfferValid } from '../../libs/offers/terms';
import { joinDetails } from '../../libs/text';
import type { Offer } from '../../types/offer';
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

function formatOfferCaption(offer: Offer, today: LocalDate): string {
  return isOfferValid(offer, today)
    ? formatOfferEnd(offer, today)
    : `from ${formatDate(offer.validFrom, today)}`;
}

export interface ProductSummaryProps {
  entry: SavedEntry;
  /** Moves the deal from beside the name to below it. */
  isNarrow: boolean;
}

export function ProductSummary({ entry, isNarrow }: ProductSummaryProps) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { itemNumber, offer } = entry;
  const restrictions = offer ? listRestrictions(offer) : [];
  const deal = offer && (
    <DealText offer={offer} caption={formatOfferCaption(offer, today)} />
  );
  const hasBadgeRow = restrictions.length > 0 || (isNarrow && offer !== null);

  return (
    <ProductRow
      category={entry.category}
      title={entry.displayName}
      details={formatDetails(entry, today)}
      badges={
        hasBadgeRow && (
          <>
            {isNarrow && deal}
            {restrictions.map(label => (
              <Badge key={label} tone="neutral" label={label} />
            ))}
          </>
        )
      }
      trailing={!isNarrow && deal}
      onPress={() => navigation.navigate('ItemDetail', { itemNumber })}
    />
  );
}
