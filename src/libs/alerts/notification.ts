import type { Alert, AlertKey } from '../../types/alert';
import type { LocalNotification } from '../../types/device/notifications';
import type { Offer } from '../../types/offer';
import type { Timestamp } from '../../types/primitives';
import type { SavedProduct } from '../../types/saved';
import { formatShortDate } from '../dateFormat';
import { formatDeal, listRestrictions } from '../offers/offerText';
import { joinDetails } from '../text';

/** Stable, so that posting an alert again replaces its notification. */
export function getNotificationId({ itemNumber, offerId }: AlertKey): string {
  return `deal:${itemNumber}:${offerId}`;
}

export function createAlert(
  product: SavedProduct,
  offer: Offer,
  sentAt: Timestamp,
): Alert {
  return {
    itemNumber: product.itemNumber,
    offerId: offer.id,
    sentAt,
    title: product.customName ?? offer.name,
    body: joinDetails(
      `${formatDeal(offer)} through ${formatShortDate(offer.validTo)}`,
      ...listRestrictions(offer),
    ),
  };
}

export function createNotification(alert: Alert): LocalNotification {
  const { itemNumber, title, body } = alert;
  return { id: getNotificationId(alert), itemNumber, title, body };
}
