import { useEffect } from 'react';
import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../../src/libs/emitter';
import type { Barcode } from '../../src/types/barcode';
import type {
  CameraAccess,
  ScannerViewProps,
} from '../../src/types/device/camera';

export function createFakeCamera() {
  const store = createStore<{ access: CameraAccess }>(() => ({
    access: 'granted',
  }));
  const scans = createEmitter<Barcode>();

  function ScannerView({ onScan }: ScannerViewProps) {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    return null;
  }

  return {
    store,
    ScannerView,
    requestAccess: async () => store.getState().access,
    emitScan: scans.emit,
  };
}
