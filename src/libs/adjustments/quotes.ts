import { sumBy } from 'es-toolkit';
import type { AdjustmentMark, CheckReason } from '../../types/adjustment';
import type { Offer } from '../../types/offer';
import type { Cents } from '../../types/primitives';
import type { Purchase, PurchasedItem } from '../../types/purchase';
import { getDealPrice, isOnlineOnly } from '../offers/terms';
import { countKeptUnits, getPaidAfterRefunds } from '../prices/purchases';
import { MILLS_PER_CENT } from '../prices/series';
import { getPaidPerUnit } from '../receipts/paid';
import { inferQuantity } from '../receipts/quantities';

interface Pairing {
  item: PurchasedItem;
  purchase: Purchase;
  offer: Offer;
}

/** One purchase priced under one offer, before the window and the limit apply. */
export interface Quote extends Pairing {
  paid: Cents;
  /** Null for weighed goods whose rate is unknown. */
  now: Cents | null;
  /** Units that got this offer, at the register or through a slip. */
  discountedUnits: number;
  /** Units kept that cost more than `now`. */
  claimableUnits: number;
  checkReasons: CheckReason[];
  mark: AdjustmentMark | undefined;
}

/** An offer price for weighed goods is a rate; a discount applies to the package. */
function getPackagePrice(
  { unitPrice, rate }: Purchase,
  offerPrice: Cents,
): Cents | null {
  return (
    rate && Math.round((unitPrice * offerPrice * MILLS_PER_CENT) / rate.mills)
  );
}

/** What a slip for the received units would have left as the price of one unit. */
function getPaidAfterMark(
  purchase: Purchase,
  { price, units }: AdjustmentMark,
): Cents {
  const paid = getPaidPerUnit(purchase);
  const share = Math.min(1, units / countKeptUnits(purchase));
  return price === null ? paid : Math.round(paid - (paid - price) * share);
}

function listCheckReasons(
  { item, purchase, offer }: Pairing,
  paid: Cents,
): CheckReason[] {
  // One unit of a row with no coupon is owed the discount, whatever its quantity.
  const isQuantityNeeded =
    offer.offerPrice !== null || paid !== purchase.unitPrice;
  const conditions: [CheckReason, boolean][] = [
    ['onlineOnly', isOnlineOnly(offer)],
    ['regional', offer.region !== null],
    ['weighed', item.isWeighed],
    ['subtotalMismatch', purchase.receipt.hasSubtotalMismatch],
    ['unknownQuantity', !purchase.isQuantityKnown && isQuantityNeeded],
  ];
  return conditions.filter(([, isMet]) => isMet).map(([reason]) => reason);
}

/**
 * A reduction of exactly N times the offer's saving means that N units got the
 * offer, unless it is the sum of more than N smaller coupons.
 */
function countDiscountedUnits(purchase: Purchase, now: Cents): number {
  const saving = purchase.unitPrice - now;
  const couponTotal = purchase.lineTotal - purchase.paidTotal;
  const refundTotal = sumBy(purchase.refunds, refund => refund.amount);
  if (refundTotal === 0 && couponTotal < purchase.couponCount * saving) {
    return 0;
  }
  const reduction = couponTotal - purchase.reversedCouponTotal + refundTotal;
  return inferQuantity(reduction, saving) ?? 0;
}

function countUnits(
  { purchase, offer }: Pairing,
  paid: Cents,
  now: Cents | null,
): Pick<Quote, 'discountedUnits' | 'claimableUnits'> {
  const { receipt, refunds } = purchase;
  const keptUnits = countKeptUnits(purchase);
  const hasSlip = refunds.some(refund => refund.date >= offer.validFrom);
  const isDuringOffer = hasSlip || receipt.purchaseDate >= offer.validFrom;

  if (now === null ? hasSlip : paid <= now) {
    return {
      discountedUnits: isDuringOffer ? keptUnits : 0,
      claimableUnits: 0,
    };
  }
  if (now === null || !isDuringOffer) {
    return { discountedUnits: 0, claimableUnits: keptUnits };
  }
  const discountedUnits = Math.min(
    keptUnits,
    countDiscountedUnits(purchase, now),
  );
  return { discountedUnits, claimableUnits: keptUnits - discountedUnits };
}

/** `marks` are those of the purchase. Returns null if the offer states no usable amount. */
export function createQuote(
  pairing: Pairing,
  marks: AdjustmentMark[],
): Quote | null {
  const { item, purchase, offer } = pairing;
  const dealPrice = getDealPrice(offer, purchase.unitPrice);
  if (dealPrice === null) {
    return null;
  }
  const now =
    item.isWeighed && offer.offerPrice !== null
      ? getPackagePrice(purchase, offer.offerPrice)
      : dealPrice;
  // A minimum, since the slip of a received adjustment may be imported as well.
  const paid = Math.min(
    getPaidAfterRefunds(purchase),
    ...marks
      .filter(mark => mark.status === 'received' && mark.offerId !== offer.id)
      .map(mark => getPaidAfterMark(purchase, mark)),
  );
  return {
    ...pairing,
    ...countUnits(pairing, paid, now),
    paid,
    now,
    checkReasons: listCheckReasons(pairing, paid),
    mark: marks.find(mark => mark.offerId === offer.id),
  };
}

/** The units of the quote's purchase that count towards the offer's limit. */
export function countUsedUnits({
  purchase,
  discountedUnits,
  mark,
}: Quote): number {
  const receivedUnits = mark?.status === 'received' ? mark.units : 0;
  return Math.min(countKeptUnits(purchase), discountedUnits + receivedUnits);
}
