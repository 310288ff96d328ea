import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
} from 'react-native-vision-camera';
import type { ScannerViewProps } from '../../types/device/camera';
import { convertScannedCode, scannedObjectTypes } from './scannedCode';

export function useBarcodeOutput({ onScan }: ScannerViewProps): CameraOutput {
  return useObjectOutput({
    types: scannedObjectTypes,
    onObjectsScanned(objects) {
      for (const code of objects.filter(isScannedCode)) {
        const barcode = convertScannedCode(code);
        if (barcode) {
          onScan(barcode);
        }
      }
    },
  });
}
