import { compact } from 'es-toolkit';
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
  /** Adds the heart below the price, and a line with the item number. */
  canSave?: boolean;
}

export function MatchRow({ match, canSave = false }: Props) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { offer, itemNumber, isReturned } = match;
  const offerEnd = formatOfferEnd(offer, today);
  const badgeLabels = [
    ...(isReturned ? ['Returned'] : []),
    ...listRestrictions(offer),
  ];
  return (
    <ProductRow
      category={match.category}
      title={offer.name}
      details={compact([
        formatReason(match, today),
        canSave && joinDetails(`#${itemNumber}`, offerEnd),
      ])}
      badges={badgeLabels.map(label => (
        <Badge key={label} tone="neutral" label={label} />
      ))}
      trailing={<DealText offer={offer} caption={canSave ? null : offerEnd} />}
      accessory={
        canSave && <SaveButton itemNumber={itemNumber} name={offer.name} />
      }
      onPress={() => navigation.navigate('ItemDetail', { itemNumber })}
    />
  );
}
