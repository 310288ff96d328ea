import type { Offer } from '../../types/offer';
import { formatRegion } from '../offers/offerText';
import { isOnlineOnly } from '../offers/terms';
import { joinDetails } from '../text';

/** "Online only · Region: Texas". Empty for an offer that any warehouse honors. */
export function formatRestrictions(offer: Offer): string {
  return joinDetails(isOnlineOnly(offer) && 'Online only', formatRegion(offer));
}
