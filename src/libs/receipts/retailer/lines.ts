import { sumBy } from 'es-toolkit';
import type { Cents } from '../../../types/primitives';
import type { ParsedLine } from '../../../types/receipt';
import { convertDollarsToCents } from '../../money';
import {
  attributeCoupons,
  findReference,
  isCouponLine,
  type UnattributedLine,
} from '../coupons';
import { FEE_DEPARTMENT } from '../lineTraits';
import type { RetailerCoupon, RetailerItem } from './schema';

export const GAS_DEPARTMENT = 53;
/** Elsewhere, a unit price that disagrees with the amount is a price override. */
const FRESH_FOOD_DEPARTMENTS = new Set([17, 18, 19, 61, 62, 63, 65, 88]);

function getLineKind(
  item: RetailerItem,
  isReturn: boolean,
): ParsedLine['kind'] {
  const name = item.itemDescription01 ?? '';
  const isFee = item.itemDepartmentNumber === FEE_DEPARTMENT;
  const hasCouponReference =
    !isFee && /^\/ ?\d+$/.test(item.frenchItemDescription1 ?? '');
  const evidence = {
    name,
    lineTotal: convertDollarsToCents(item.amount),
    // A coupon's unit price is 0. Older exports state no unit prices.
    hasTaxFlag: Boolean(item.taxFlag) && item.itemUnitPriceAmount !== 0,
  };
  if (hasCouponReference || isCouponLine(evidence, isReturn)) {
    return 'coupon';
  }
  return isFee ? 'fee' : 'product';
}

function resolvePricing(
  item: RetailerItem,
  kind: ParsedLine['kind'],
  department: number | null,
): Pick<ParsedLine, 'quantity' | 'unitPrice' | 'rate'> {
  const amount = Math.abs(convertDollarsToCents(item.amount));
  const mills = Math.round(Math.abs(item.itemUnitPriceAmount ?? 0) * 1000);
  const hasPrice = kind === 'product' && mills > 0;

  if (hasPrice && department === GAS_DEPARTMENT) {
    return {
      quantity: Math.abs(item.fuelUnitQuantity ?? 0) || 1,
      unitPrice: Math.round(mills / 10),
      rate: { mills, unit: 'gal' },
    };
  }
  const quantity = Math.round(Math.abs(item.unit ?? 0)) || 1;
  const isWeighed =
    hasPrice &&
    (department === null || FRESH_FOOD_DEPARTMENTS.has(department)) &&
    quantity * mills !== amount * 10;
  return {
    quantity,
    unitPrice: Math.round(amount / quantity),
    rate: isWeighed ? { mills, unit: 'lb' } : null,
  };
}

interface ReceiptTraits {
  isReturn: boolean;
  isGas: boolean;
}

function createEntry(
  item: RetailerItem,
  { isReturn, isGas }: ReceiptTraits,
): UnattributedLine {
  const kind = getLineKind(item, isReturn);
  const name = item.itemDescription01 ?? item.itemDescription02 ?? '';
  const department =
    item.itemDepartmentNumber ?? (isGas ? GAS_DEPARTMENT : null);
  return {
    line: {
      kind,
      itemNumber: item.itemNumber,
      name,
      lineTotal: convertDollarsToCents(item.amount),
      department,
      ...resolvePricing(item, kind, department),
    },
    reference:
      findReference(name) ?? findReference(item.frenchItemDescription1 ?? ''),
  };
}

function isVoided(item: RetailerItem): boolean {
  return item.amount === 0 && !item.unit;
}

export function buildItemLines(
  items: RetailerItem[],
  traits: ReceiptTraits,
): ParsedLine[] {
  return attributeCoupons(
    items
      .filter(item => !isVoided(item))
      .map(item => createEntry(item, traits)),
  );
}

function createCouponLine(coupon: RetailerCoupon): ParsedLine {
  const lineTotal = convertDollarsToCents(coupon.amountCoupon);
  const quantity = Math.round(Math.abs(coupon.unitCoupon ?? 0)) || 1;
  // The service writes 0 for a coupon whose product it does not state.
  const productNumber =
    coupon.associatedItemNumber === '0' ? null : coupon.associatedItemNumber;
  return {
    kind: 'coupon',
    itemNumber: productNumber ?? coupon.couponNumber ?? '0',
    name: 'COUPON',
    quantity,
    unitPrice: Math.round(Math.abs(lineTotal) / quantity),
    lineTotal,
    department: null,
    rate: null,
  };
}

/**
 * `couponArray` usually repeats coupon lines, but in old receipts it is their
 * only record. It is used only if it brings `lines` closer to `subtotal`.
 */
export function appendMissingCoupons(
  lines: ParsedLine[],
  coupons: RetailerCoupon[],
  subtotal: Cents,
): ParsedLine[] {
  if (lines.some(line => line.kind === 'coupon')) {
    return lines;
  }
  const getError = (candidate: ParsedLine[]) =>
    Math.abs(sumBy(candidate, line => line.lineTotal) - subtotal);
  const extendedLines = [...lines, ...coupons.map(createCouponLine)];
  return getError(extendedLines) < getError(lines) ? extendedLines : lines;
}
