import { z } from 'zod';
import {
  symbologySchema,
  type Barcode,
  type Symbology,
} from '../../types/barcode';
import { hasValidFormat, isEncodable } from './encoding';
import { symbologyLabels } from './labels';

/** The longest Code 39 value whose modules each get a pixel on a 320 pt, 2× display. */
const MAX_VALUE_LENGTH = 30;

const formatRules: Record<Symbology, string> = {
  upcA: 'has 12 digits, counting the small one at each end',
  upcE: 'has 8 digits and starts with 0 or 1',
  ean8: 'has 8 digits',
  ean13: 'has 13 digits',
  code39: 'takes only capital letters, digits, spaces and - . $ / + %',
  code128: 'takes only plain letters, digits and punctuation',
  itf: 'has an even number of digits',
};

/** ITF has a check digit only at 14 digits, and JsBarcode's ITF encoder ignores it. */
function hasInvalidItf14CheckDigit({ symbology, value }: Barcode): boolean {
  const weightedSum = [...value].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return symbology === 'itf' && value.length === 14 && weightedSum % 10 !== 0;
}

/** Returns a message for the member, or null if `barcode` can be saved. */
export function getBarcodeError(barcode: Barcode): string | null {
  const { symbology, value } = barcode;
  if (value.length > MAX_VALUE_LENGTH) {
    return `A barcode of more than ${MAX_VALUE_LENGTH} characters won't fit on a phone's screen.`;
  }
  if (!hasValidFormat(barcode)) {
    return `${symbologyLabels[symbology]} ${formatRules[symbology]}.`;
  }
  if (!isEncodable(barcode) || hasInvalidItf14CheckDigit(barcode)) {
    return "The last digit doesn't match the others. Check the number for a typo.";
  }
  return null;
}

/**
 * A number with a product code's length never falls back to Code 128, which
 * would accept a typo. 10 or 11 digits are a UPC-A without its outer digits.
 */
function inferSymbology(text: string): Symbology {
  if (/^\d{8}$/.test(text)) {
    // GS1 issues no EAN-8 that starts with 0.
    return text.startsWith('0') ? 'upcE' : 'ean8';
  }
  if (/^\d{10,12}$/.test(text)) {
    return 'upcA';
  }
  if (/^\d{13}$/.test(text)) {
    return 'ean13';
  }
  return /^\d{14}$/.test(text) ? 'itf' : 'code128';
}

export function isAlphanumeric(symbology: Symbology | 'automatic'): boolean {
  return symbology === 'code39' || symbology === 'code128';
}

export const barcodeFormSchema = z
  .object({
    symbology: z.enum(['automatic', ...symbologySchema.options]),
    value: z.string().trim().min(1, 'Enter the number under the barcode.'),
  })
  .transform((form, context): Barcode => {
    const ungrouped = form.value.replace(/[\s-]/g, '');
    const symbology =
      form.symbology === 'automatic'
        ? inferSymbology(ungrouped)
        : form.symbology;
    const barcode = {
      symbology,
      value: isAlphanumeric(symbology) ? form.value : ungrouped,
    };
    const message = getBarcodeError(barcode);
    if (message) {
      context.addIssue({ code: 'custom', path: ['value'], message });
    }
    return barcode;
  });
