import { formatDeal } from '../libs/offers/offerText';
import type { Offer } from '../types/offer';
import { Text } from './Text';

interface Props {
  offer: Offer;
  caption: string | null;
}

/** An offer's price or discount above a caption, for the trailing edge of a row. */
export function DealText({ offer, caption }: Props) {
  const hasAmount = offer.offerPrice !== null || offer.discount !== null;
  return (
    <>
      <Text
        variant={hasAmount ? 'bodyStrong' : 'captionStrong'}
        color="saving"
        align="right"
        isNumeric
      >
        {formatDeal(offer)}
      </Text>
      {caption ? (
        <Text variant="caption" align="right">
          {caption}
        </Text>
      ) : null}
    </>
  );
}
