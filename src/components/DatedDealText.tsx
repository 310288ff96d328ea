import { useToday } from '../hooks/useToday';
import { formatDate } from '../libs/dateFormat';
import { formatOfferEnd } from '../libs/offers/offerText';
import { isOfferValid } from '../libs/offers/terms';
import type { Offer } from '../types/offer';
import { DealText } from './DealText';

/** A deal above its first day while it is upcoming, and its last day after that. */
export function DatedDealText({ offer }: { offer: Offer }) {
  const today = useToday();
  const caption = isOfferValid(offer, today)
    ? formatOfferEnd(offer, today)
    : `from ${formatDate(offer.validFrom, today)}`;
  return <DealText offer={offer} caption={caption} />;
}
