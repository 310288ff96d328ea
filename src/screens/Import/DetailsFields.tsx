import { Banner } from '../../components/Banner';
import { Chips } from '../../components/Chips';
import { FormField } from '../../components/FormField';
import { Column } from '../../components/Stack';
import { useWarehouses } from '../../hooks/useImport';
import { detailLabels } from '../../libs/imports/messages';
import { formatWarehouse } from '../../libs/warehouse';
import type { ReceiptReview } from '../../types/imports';
import type { DetailsForm } from './useDetailsForm';

function WarehouseField({ form }: { form: DetailsForm }) {
  const { data: warehouses = [] } = useWarehouses();
  return (
    <Column gap="xs">
      <FormField
        control={form.control}
        name="warehouseId"
        label="Warehouse number"
        hint="It follows the # at the top of the receipt."
        inputMode="numeric"
      />
      {warehouses.length > 0 && (
        <Chips
          options={warehouses.map(warehouse => ({
            value: warehouse.warehouseId,
            label: formatWarehouse(warehouse),
          }))}
          value={form.previewedReceipt.warehouseId ?? ''}
          onChange={warehouseId =>
            form.setValue('warehouseId', warehouseId, { shouldValidate: true })
          }
        />
      )}
    </Column>
  );
}

interface Props extends Pick<ReceiptReview, 'missingDetails'> {
  form: DetailsForm;
}

export function DetailsFields({ missingDetails, form }: Props) {
  const labels = missingDetails.map(name => detailLabels[name]);
  return (
    <>
      <Banner
        icon="create-outline"
        title={`Add the ${labels.join(' and ')}`}
        message="A saved receipt can't be edited, so check what you enter."
      />
      {missingDetails.includes('purchaseDate') && (
        <FormField
          control={form.control}
          name="purchaseDate"
          label="Purchase date"
          placeholder="MM/DD/YYYY"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
      )}
      {missingDetails.includes('warehouseId') && <WarehouseField form={form} />}
    </>
  );
}
