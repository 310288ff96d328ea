import type { CameraOutput } from 'react-native-vision-camera';
import type { ScannerViewProps } from '../../types/device/camera';

/** Implemented per platform, because the ML Kit scanner is linked on Android only. */
export function useBarcodeOutput(props: ScannerViewProps): CameraOutput;
