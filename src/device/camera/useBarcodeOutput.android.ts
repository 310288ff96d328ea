import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { Symbology } from '../../types/barcode';
import type { ScannerViewProps } from '../../types/device/camera';

const symbologiesByFormat = new Map<TargetBarcodeFormat, Symbology>([
  ['upc-a', 'upcA'],
  ['upc-e', 'upcE'],
  ['ean-8', 'ean8'],
  ['ean-13', 'ean13'],
  ['code-39', 'code39'],
  ['code-128', 'code128'],
  ['itf', 'itf'],
]);

// A new array on each render would reconfigure the camera.
const barcodeFormats = [...symbologiesByFormat.keys()];

export function useBarcodeOutput({
  onScan,
  onError,
}: ScannerViewProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats,
    onError,
    onBarcodeScanned(barcodes) {
      for (const { format, rawValue } of barcodes) {
        const symbology =
          format !== 'unknown' && symbologiesByFormat.get(format);
        if (symbology && rawValue) {
          onScan({ symbology, value: rawValue });
        }
      }
    },
  });
}
