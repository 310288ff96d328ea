import { SHA256 } from 'crypto-es';
import type { Cents, ItemNumber } from '../../types/primitives';
import type { NewReceipt, ParsedReceipt } from '../../types/receipt';
import { normalizeNumber } from '../text';

type IdentityField =
  | 'warehouseId'
  | 'purchaseDate'
  | 'purchaseTime'
  | 'transactionNumber'
  | 'total'
  | 'lines';

export type ReceiptIdentity = Pick<ParsedReceipt, IdentityField>;
type CompleteIdentity = Pick<NewReceipt, IdentityField>;

/** "123456=1499,2=649": independent of line order and of how units are split into rows. */
function serializeNetAmounts({ lines }: ReceiptIdentity): string {
  const amountsByItem = new Map<ItemNumber, Cents>();
  for (const { itemNumber, lineTotal } of lines) {
    amountsByItem.set(
      itemNumber,
      (amountsByItem.get(itemNumber) ?? 0) + lineTotal,
    );
  }
  return [...amountsByItem]
    .filter(([, amount]) => amount !== 0)
    .map(([itemNumber, amount]) => `${itemNumber}=${amount}`)
    .sort()
    .join(',');
}

function serializeIdentity(receipt: CompleteIdentity): string {
  return [
    normalizeNumber(receipt.warehouseId),
    receipt.purchaseDate,
    receipt.total,
    receipt.transactionNumber === null
      ? serializeNetAmounts(receipt)
      : normalizeNumber(receipt.transactionNumber),
  ].join('|');
}

export function createReceiptKey(receipt: CompleteIdentity): string {
  return SHA256(serializeIdentity(receipt)).toString();
}

/**
 * The key of a receipt whose regular key is taken: two receipts without a
 * transaction number can differ in nothing but their time.
 */
export function createCollisionKey(receipt: CompleteIdentity): string {
  return SHA256(
    [serializeIdentity(receipt), receipt.purchaseTime].join('|'),
  ).toString();
}

function hasConflict(first: string | null, second: string | null): boolean {
  return (
    first !== null &&
    second !== null &&
    normalizeNumber(first) !== normalizeNumber(second)
  );
}

function hasAllKeyParts(receipt: ReceiptIdentity): boolean {
  return receipt.warehouseId !== null && receipt.transactionNumber !== null;
}

/** A receipt without a date equals no other: the same basket may be bought weekly. */
export function isSameReceipt(
  first: ReceiptIdentity,
  second: ReceiptIdentity,
): boolean {
  if (
    first.purchaseDate === null ||
    first.purchaseDate !== second.purchaseDate ||
    first.total !== second.total ||
    hasConflict(first.warehouseId, second.warehouseId) ||
    hasConflict(first.transactionNumber, second.transactionNumber)
  ) {
    return false;
  }
  if (hasAllKeyParts(first) && hasAllKeyParts(second)) {
    return true;
  }
  return (
    !hasConflict(first.purchaseTime, second.purchaseTime) &&
    serializeNetAmounts(first) === serializeNetAmounts(second)
  );
}
