/** 1234567 → "1,234,567" */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 receipt", "2,500 receipts" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts of a caption with middle dots. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Strips leading zeros from an item, warehouse or transaction number. */
export function normalizeNumber(digits: string): string {
  return digits.replace(/^0+(?=\d)/, '');
}
