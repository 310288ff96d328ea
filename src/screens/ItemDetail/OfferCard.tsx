import { AdaptiveRow } from '../../components/AdaptiveRow';
import { Card } from '../../components/Card';
import { DealText } from '../../components/DealText';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useToday';
import {
  formatIncludedDiscount,
  formatLimit,
  formatOfferDates,
  formatRegion,
} from '../../libs/offers/offerText';
import { isOfferValid, isOnlineOnly } from '../../libs/offers/terms';
import { formatComparison } from '../../libs/prices/priceText';
import { joinDetails } from '../../libs/text';
import type { ItemOffer } from '../../types/item';
import type { Offer } from '../../types/offer';

function describeChannels(offer: Offer): string {
  if (isOnlineOnly(offer)) {
    return 'online only';
  }
  return offer.channels.includes('online')
    ? 'in the warehouse and online'
    : 'in the warehouse';
}

export function OfferCard({ offer, comparison }: ItemOffer) {
  const today = useToday();
  const isValid = isOfferValid(offer, today);
  return (
    <Card color={isValid ? 'accentWash' : 'card'}>
      <Row accessible>
        <AdaptiveRow
          trailing={
            <DealText offer={offer} caption={formatIncludedDiscount(offer)} />
          }
        >
          <Text variant="bodyStrong">
            {isValid ? 'On offer' : 'Coming soon'} {describeChannels(offer)}
          </Text>
          <Text variant="caption">
            {joinDetails(
              formatOfferDates(offer, today),
              formatLimit(offer),
              formatRegion(offer),
            )}
          </Text>
          {comparison && (
            <Text
              variant="caption"
              color={comparison.millsAboveLowest < 0 ? 'saving' : undefined}
            >
              {formatComparison(comparison)}
            </Text>
          )}
        </AdaptiveRow>
      </Row>
    </Card>
  );
}
