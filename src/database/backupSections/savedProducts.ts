import { isEncodable } from '../../libs/barcodes/encoding';
import type { BackupSection } from '../../types/backupSection';
import { savedProductSchema, type SavedProduct } from '../../types/saved';
import { insertSavedProducts, selectSavedProducts } from '../savedProducts';

export const savedProductsSection: BackupSection<SavedProduct> = {
  name: 'savedProducts',
  rowSchema: savedProductSchema.refine(
    ({ barcode }) => barcode === null || isEncodable(barcode),
    'barcode.value is not valid for barcode.symbology',
  ),
  exportRows: selectSavedProducts,
  mergeRows: insertSavedProducts,
};
