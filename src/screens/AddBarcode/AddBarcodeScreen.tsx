import { useState } from 'react';
import {
  BarcodeScanner,
  type CameraFailure,
} from '../../components/BarcodeScanner';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { showToast } from '../../hooks/toastStore';
import { useCloseOnSuccess } from '../../hooks/useCloseOnSuccess';
import { useSetBarcode } from '../../hooks/useSaved';
import { getBarcodeError } from '../../libs/barcodes/validation';
import type { Barcode } from '../../types/barcode';
import type { ScreenProps } from '../../types/navigation';
import { BarcodeForm } from './BarcodeForm';

export function AddBarcodeScreen({ route }: ScreenProps<'AddBarcode'>) {
  const [isScanning, setIsScanning] = useState(true);
  const [cameraFailure, setCameraFailure] = useState<CameraFailure | null>(
    null,
  );
  const setBarcode = useSetBarcode(route.params.itemNumber);
  useCloseOnSuccess(setBarcode);

  function saveBarcode(barcode: Barcode) {
    setBarcode.mutate(barcode, { onSuccess: () => showToast('Barcode saved') });
  }

  function handleScan(barcode: Barcode) {
    if (getBarcodeError(barcode)) {
      showToast("Couldn't use that barcode. Try again, or type the number.");
    } else if (setBarcode.isIdle || setBarcode.isError) {
      saveBarcode(barcode);
    }
  }

  function startTyping(failure: CameraFailure | null) {
    setCameraFailure(failure);
    setIsScanning(false);
  }

  const header = <Header isModal title="Add barcode" />;
  if (!isScanning) {
    return (
      <BarcodeForm
        header={header}
        cameraFailure={cameraFailure}
        isSaving={setBarcode.isPending || setBarcode.isSuccess}
        onSave={saveBarcode}
        onScanInstead={() => setIsScanning(true)}
      />
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          variant="outlined"
          icon="keypad-outline"
          label="Type the number"
          onPress={() => startTyping(null)}
        />
      }
    >
      <BarcodeScanner onScan={handleScan} onUnavailable={startTyping} />
    </Screen>
  );
}
