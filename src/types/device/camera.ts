import type { ComponentType } from 'react';
import type { Barcode } from '../barcode';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface ScannerViewProps {
  /** May fire repeatedly while a barcode stays in view. */
  onScan(barcode: Barcode): void;
  onError(): void;
}

export interface Camera {
  /** Prompts for permission if the user has not been asked yet. */
  requestAccess(): Promise<CameraAccess>;
  /** A live preview that fills its parent. Mount it only with access granted. */
  ScannerView: ComponentType<ScannerViewProps>;
}
