import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../hooks/useDevice';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../libs/theme/layout';
import type { Barcode } from '../types/barcode';
import type { CameraAccess } from '../types/device/camera';
import { Spinner } from './Spinner';
import { Text } from './Text';

export type CameraFailure = Exclude<CameraAccess, 'granted'>;

interface Props {
  /** Called once per barcode, however long it stays in view. */
  onScan(barcode: Barcode): void;
  /** The caller should unmount the scanner and offer typing. */
  onUnavailable(failure: CameraFailure): void;
}

/** Asks for camera access on mount, then fills its parent with a viewfinder. */
export function BarcodeScanner({ onScan, onUnavailable }: Props) {
  const { camera } = useDevice();
  const { colors } = useTheme();
  const [access, setAccess] = useState<CameraAccess | null>(null);
  const lastValue = useRef<string | null>(null);
  const reportFailure = useEffectEvent(onUnavailable);

  useEffect(() => {
    camera.requestAccess().then(setAccess, () => setAccess('unavailable'));
  }, [camera]);

  useEffect(() => {
    if (access === 'denied' || access === 'unavailable') {
      reportFailure(access);
    }
  }, [access]);

  function handleScan(barcode: Barcode) {
    if (barcode.value !== lastValue.current) {
      lastValue.current = barcode.value;
      onScan(barcode);
    }
  }

  return (
    <View style={[styles.scanner, { backgroundColor: colors.black }]}>
      {access === 'granted' ? (
        <>
          <View style={StyleSheet.absoluteFill}>
            <camera.ScannerView
              onScan={handleScan}
              onError={() => setAccess('unavailable')}
            />
          </View>
          <View style={[styles.frame, { borderColor: colors.white }]}>
            <View style={[styles.line, { backgroundColor: colors.accent }]} />
          </View>
          <View style={[styles.hint, { backgroundColor: colors.backdrop }]}>
            <Text color="white" align="center">
              Line up the barcode in the frame
            </Text>
          </View>
        </>
      ) : (
        <Spinner size="large" color="white" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    overflow: 'hidden',
  },
  frame: {
    width: '100%',
    maxWidth: 320,
    aspectRatio: 1.8,
    justifyContent: 'center',
    padding: spacing.lg,
    borderWidth: 3,
    borderRadius: radius.dialog,
  },
  line: { height: 2 },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.dialog,
  },
});
