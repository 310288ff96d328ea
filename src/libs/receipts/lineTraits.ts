import type { ParsedLine } from '../../types/receipt';
import { resolveCategory } from '../categories';

export const FEE_DEPARTMENT = 0;
const GIFT_OR_MEMBERSHIP_DEPARTMENTS = [80, 95];

const GIFT_OR_MEMBERSHIP_NAME =
  /\b((SHOP|CASH|GIFT) ?CA?RDS?|GIFT OF (MBR|MEMB\w*)|MEMBERSHIP|MBRSHP|(EXGS|EXEC|EXECUTIVE|GO?LD ?STA?R|BUS|BUSINESS) (REN|RENEW|RENEWAL|MBR|MEMBER|UPG|UPGRADE))\b/i;

export const MAX_WEIGHED_NUMBER_LENGTH = 5;

export function isGas({
  name,
  department,
  rate,
}: Pick<ParsedLine, 'name' | 'department' | 'rate'>): boolean {
  return rate?.unit === 'gal' || resolveCategory(name, department) === 'gas';
}

export function isGiftOrMembership({
  name,
  department,
}: Pick<ParsedLine, 'name' | 'department'>): boolean {
  return (
    (department !== null &&
      GIFT_OR_MEMBERSHIP_DEPARTMENTS.includes(department)) ||
    GIFT_OR_MEMBERSHIP_NAME.test(name)
  );
}

/**
 * A source that states the department also states the rate of weighed goods.
 * Print states neither, so short meat and deli numbers are assumed to be weighed.
 */
export function isWeighed({
  itemNumber,
  name,
  department,
  rate,
}: Pick<ParsedLine, 'itemNumber' | 'name' | 'department' | 'rate'>): boolean {
  if (rate !== null || department !== null) {
    return rate?.unit === 'lb';
  }
  return (
    itemNumber.length <= MAX_WEIGHED_NUMBER_LENGTH &&
    ['meat', 'deli'].includes(resolveCategory(name, department))
  );
}
