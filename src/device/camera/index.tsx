import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  getDefaultCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import type {
  Camera,
  CameraAccess,
  ScannerViewProps,
} from '../../types/device/camera';
import { useBarcodeOutput } from './useBarcodeOutput';

async function requestAccess(): Promise<CameraAccess> {
  if (!(await getDefaultCameraDevice('back'))) {
    return 'unavailable';
  }
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  return VisionCamera.cameraPermissionStatus === 'authorized'
    ? 'granted'
    : 'denied';
}

function ScannerView({ onScan, onError }: ScannerViewProps) {
  const barcodeOutput = useBarcodeOutput({ onScan, onError });
  return (
    <CameraView
      isActive
      device="back"
      outputs={[barcodeOutput]}
      orientationSource="interface"
      // Android's default SurfaceView ignores clipping and screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = { requestAccess, ScannerView };
