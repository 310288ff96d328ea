import { useAppNavigation } from '../hooks/useAppNavigation';
import { useToday } from '../hooks/useToday';
import { formatDate } from '../libs/dateFormat';
import { formatOfferEnd, listRestrictions } from '../libs/offers/offerText';
import { formatCount, joinDetails } from '../libs/text';
import type { Match } from '../types/match';
import type { LocalDate } from '../types/primitives';
import { Badge } from './Badge';
import { DealText } from './DealText';
import { ProductRow } from './ProductRow';
import { SaveButton } from './SaveButton';

/** "Bought 9 times · last Dec 28" */
function formatReason(match: Match, today: LocalDate): string {
  const date = formatDate(match.lastPurchaseDate, today);
  return match.purchaseCount === 1
    ? joinDetails('Bought once', date)
    : joinDetails(
        `Bought ${formatCount(match.purchaseCount, 'time')}`,
        `last ${date}`,
      );
}

interface Props {
  match: Match;
  canSave?: boolean;
}

export function MatchRow({ match, canSave = false }: Props) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { offer, itemNumber, isReturned } = match;
  const badgeLabels = [
    ...(isReturned ? ['Returned'] : []),
    ...listRestrictions(offer),
  ];
  return (
    <ProductRow
      category={match.category}
      title={offer.name}
      details={[formatReason(match, today)]}
      badges={
        badgeLabels.length > 0 &&
        badgeLabels.map(label => (
          <Badge key={label} tone="neutral" label={label} />
        ))
      }
      trailing={
        <DealText offer={offer} caption={formatOfferEnd(offer, today)} />
      }
      accessory={
        canSave && <SaveButton itemNumber={itemNumber} name={offer.name} />
      }
      onPress={() => navigation.navigate('ItemDetail', { itemNumber })}
    />
  );
}
