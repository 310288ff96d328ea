import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import type { CameraFailure } from '../../components/BarcodeScanner';
import { BarcodeView } from '../../components/BarcodeView';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOpenAppSettings } from '../../hooks/useOpenAppSettings';
import { symbologyLabels } from '../../libs/barcodes/labels';
import {
  barcodeFormSchema,
  isAlphanumeric,
} from '../../libs/barcodes/validation';
import { symbologySchema, type Barcode } from '../../types/barcode';

const symbologyOptions = [
  { value: 'automatic' as const, label: 'Automatic' },
  ...symbologySchema.options.map(value => ({
    value,
    label: symbologyLabels[value],
  })),
];

function CameraBanner({ failure }: { failure: CameraFailure }) {
  const openAppSettings = useOpenAppSettings();
  return failure === 'denied' ? (
    <Banner
      icon="camera-outline"
      title="Camera access is off."
      action={{ label: 'Open settings', onPress: openAppSettings }}
    />
  ) : (
    <Banner
      tone="neutral"
      icon="camera-outline"
      title="The camera isn't available. Type the number instead."
    />
  );
}

interface Props {
  header: ReactNode;
  cameraFailure: CameraFailure | null;
  isSaving: boolean;
  onSave(barcode: Barcode): void;
  onScanInstead(): void;
}

export function BarcodeForm({
  header,
  cameraFailure,
  isSaving,
  onSave,
  onScanInstead,
}: Props) {
  const { control, formState, handleSubmit, setValue, trigger, watch } =
    useForm({
      resolver: zodResolver(barcodeFormSchema),
      defaultValues: { symbology: 'automatic' as const, value: '' },
    });
  const form = watch();
  const hasInput = form.value !== '';
  const preview = barcodeFormSchema.safeParse(form).data;
  const submitForm = handleSubmit(barcode => onSave(barcode));

  return (
    <Screen
      header={header}
      footer={
        <Button label="Save barcode" isBusy={isSaving} onPress={submitForm} />
      }
    >
      <ScrollContent>
        {cameraFailure && <CameraBanner failure={cameraFailure} />}
        <FormField
          control={control}
          name="value"
          label="Barcode number"
          hint="Type every digit under the bars, leading zeros too."
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          inputMode={isAlphanumeric(form.symbology) ? 'text' : 'numeric'}
          onSubmitEditing={submitForm}
        />
        <Column>
          <Text variant="captionStrong">Barcode type</Text>
          <Chips
            options={symbologyOptions}
            value={form.symbology}
            onChange={symbology => {
              setValue('symbology', symbology);
              if (formState.isSubmitted) {
                trigger();
              }
            }}
          />
          <Text variant="caption">
            For a code with letters, choose Code 128.
          </Text>
        </Column>
        {preview && (
          <Card>
            <Text variant="caption" align="center">
              {symbologyLabels[preview.symbology]} preview
            </Text>
            <BarcodeView barcode={preview} barHeight={72} />
          </Card>
        )}
        {cameraFailure !== 'unavailable' && !hasInput && (
          <Button
            variant="link"
            icon="scan-outline"
            label="Scan with the camera"
            onPress={onScanInstead}
          />
        )}
      </ScrollContent>
      <DiscardGuard hasUnsavedInput={hasInput && !isSaving} />
    </Screen>
  );
}
