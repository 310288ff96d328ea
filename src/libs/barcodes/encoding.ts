import JsBarcode from 'jsbarcode';
import type { Barcode, Symbology } from '../../types/barcode';

/**
 * JsBarcode appends a missing check digit and upper-cases Code 39. The patterns
 * reject such values, so that the bars always encode exactly `Barcode.value`.
 */
const encoders: Record<Symbology, { format: string; pattern: RegExp }> = {
  upcA: { format: 'UPC', pattern: /^\d{12}$/ },
  upcE: { format: 'UPCE', pattern: /^[01]\d{7}$/ },
  ean8: { format: 'EAN8', pattern: /^\d{8}$/ },
  ean13: { format: 'EAN13', pattern: /^\d{13}$/ },
  code39: { format: 'CODE39', pattern: /^[\dA-Z .$/+%-]+$/ },
  code128: { format: 'CODE128', pattern: /^[ -~]+$/ },
  itf: { format: 'ITF', pattern: /^(\d\d)+$/ },
};

/** Checks the length and the character set, but not the check digit. */
export function hasValidFormat({ symbology, value }: Barcode): boolean {
  return encoders[symbology].pattern.test(value);
}

/**
 * Returns one character per module, "1" for a bar and "0" for a space, without
 * quiet zones. Returns null for an invalid format or check digit.
 */
export function encodeBarcode(barcode: Barcode): string | null {
  if (!hasValidFormat(barcode)) {
    return null;
  }
  const target: { encodings?: { data: string }[] } = {};
  JsBarcode(target, barcode.value, {
    format: encoders[barcode.symbology].format,
    flat: true,
    // With this callback, invalid input leaves `target` empty and does not throw.
    valid: () => {},
  });
  return target.encodings?.map(({ data }) => data).join('') ?? null;
}

export function isEncodable(barcode: Barcode): boolean {
  return encodeBarcode(barcode) !== null;
}
