import type {
  ScannedCode,
  ScannedObjectType,
} from 'react-native-vision-camera';
import type { Barcode, Symbology } from '../../types/barcode';

const symbologiesByType = new Map<ScannedObjectType, Symbology>([
  ['upc-e', 'upcE'],
  ['ean-8', 'ean8'],
  ['ean-13', 'ean13'],
  ['code-39', 'code39'],
  ['code-128', 'code128'],
  ['interleaved-2-of-5', 'itf'],
  ['itf-14', 'itf'],
]);

export const scannedObjectTypes = [...symbologiesByType.keys()];

/** AVFoundation has no UPC-A type: it reports one as EAN-13 with a leading zero. */
export function convertScannedCode({
  type,
  value,
}: ScannedCode): Barcode | null {
  const symbology = symbologiesByType.get(type);
  if (!symbology || !value) {
    return null;
  }
  return symbology === 'ean13' && value.startsWith('0')
    ? { symbology: 'upcA', value: value.slice(1) }
    : { symbology, value };
}
