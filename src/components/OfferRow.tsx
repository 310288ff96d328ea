import { useAppNavigation } from '../hooks/useAppNavigation';
import { useToday } from '../hooks/useToday';
import { formatDate } from '../libs/dateFormat';
import {
  formatChannels,
  formatLimit,
  formatOfferDates,
  formatRegion,
  formatRegularPrice,
} from '../libs/offers/offerText';
import { joinDetails } from '../libs/text';
import type { OfferListEntry } from '../types/offer';
import { Badge } from './Badge';
import { DealText } from './DealText';
import { ProductRow } from './ProductRow';
import { SaveButton } from './SaveButton';

export function OfferRow({ offer, category, isPurchased }: OfferListEntry) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { itemNumber, name, validFrom } = offer;
  const region = formatRegion(offer);
  const start = validFrom > today && `Starts ${formatDate(validFrom, today)}`;
  return (
    <ProductRow
      category={category}
      title={name}
      details={[
        joinDetails(itemNumber && `#${itemNumber}`, formatChannels(offer)),
        joinDetails(formatOfferDates(offer, today), formatLimit(offer)),
      ]}
      badges={
        <>
          {isPurchased && <Badge label="You buy this" />}
          {start && <Badge tone="neutral" label={start} />}
          {region && <Badge tone="neutral" label={region} />}
        </>
      }
      trailing={<DealText offer={offer} caption={formatRegularPrice(offer)} />}
      {...(itemNumber !== null && {
        accessory: <SaveButton itemNumber={itemNumber} name={name} />,
        onPress: () => navigation.navigate('ItemDetail', { itemNumber }),
      })}
    />
  );
}
