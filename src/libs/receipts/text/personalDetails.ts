const MEMBER_ROW =
  /^(?:\w{1,2} )?(?:(?:executive|gold star|business) )?member|^\d{11,13}$/i;
const PAYMENT_OR_PERSON =
  /[x*•]{4} ?\d{4}\b|\b(?:visa|master ?card|amex|discover|debit|credit card|ebt|tender|payment|paid|ending in|acct|account|approv\w+|auth|authorization|cashier|customer|cardholder|phone|tel|address)\b|\b(?:app|seq|aid|op|id) ?[#:]|^(?:card|cash|change|amount|name)(?: ?[:#]| \W?\d| ending|$)|\w@\w+\.[a-z]/i;
const STREET =
  /\b\d+ .*\b(?:rd|road|st|street|ave|avenue|blvd|boulevard|dr|drive|way|hwy|highway|pkwy|parkway|ln|lane|ct|court|pl|place|cir|circle|ter|terrace)\b/i;
const CITY =
  /[a-z],? [a-z]{2},? (?:\d{5}(?:-\d{4})?|[a-z]\d[a-z] ?\d[a-z]\d)$/i;
/** Longer than any item or coupon number: a member or card number. */
const ACCOUNT_NUMBER = /\d{11,}|\d{4}(?:[ -]\d{4}){2,}|[x*•]{4,} ?\d{4}\b/gi;

export function isMemberRow(text: string): boolean {
  return MEMBER_ROW.test(text);
}

export function isPaymentOrPersonRow(text: string): boolean {
  return PAYMENT_OR_PERSON.test(text);
}

export function hasStreetAddress(text: string): boolean {
  return STREET.test(text);
}

export function isCityRow(text: string): boolean {
  return CITY.test(text);
}

export function maskAccountNumbers(text: string): string {
  return text.replace(ACCOUNT_NUMBER, '[removed]');
}
