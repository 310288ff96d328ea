import type { AdjustmentCandidate, CheckReason } from '../../types/adjustment';
import type { LocalDate } from '../../types/primitives';
import { formatShortDate } from '../dateFormat';
import { formatMoney } from '../money';
import { formatDeal } from '../offers/offerText';
import { formatCount } from '../text';

/** "$11.99", or the offer's rate where the package price is unknown. */
export function formatNow({ now, offer }: AdjustmentCandidate): string {
  return now === null ? `${formatDeal(offer)}/lb` : formatMoney(now);
}

/** "$3.00" or "$3.00 × 2"; null where the difference is unknown. */
export function formatDifference({
  difference,
  units,
}: AdjustmentCandidate): string | null {
  if (difference === null) {
    return null;
  }
  const amount = formatMoney(difference);
  return units === 1 ? amount : `${amount} × ${units}`;
}

/** "20 days left" or "Last day" */
export function formatDaysLeft(daysLeft: number): string {
  return daysLeft === 0 ? 'Last day' : `${formatCount(daysLeft, 'day')} left`;
}

/** "Ask by Jan 27" or "Offer ends Jan 10" */
export function formatDeadline(
  { deadline, isOfferEndingFirst }: AdjustmentCandidate,
  today: LocalDate,
): string {
  if (deadline === today) {
    return isOfferEndingFirst ? 'Offer ends today' : 'Ask today';
  }
  const date = formatShortDate(deadline);
  return isOfferEndingFirst ? `Offer ends ${date}` : `Ask by ${date}`;
}

export function formatCheckReason(
  reason: CheckReason,
  { offer, now }: AdjustmentCandidate,
): string {
  switch (reason) {
    case 'onlineOnly':
      return 'This offer is online only, and you bought in a warehouse.';
    case 'regional':
      return `This offer is regional (${offer.region}) and may not apply at your warehouse.`;
    case 'weighed':
      return now === null
        ? 'Sold by weight. Compare the price per pound on your package label.'
        : 'Sold by weight, so these amounts are an estimate for your package.';
    case 'subtotalMismatch':
      return "This receipt's lines don't add up. Check the price on the original.";
    case 'unknownQuantity':
      return "The receipt doesn't show how many you bought, so Paid may be for more than one.";
  }
}
