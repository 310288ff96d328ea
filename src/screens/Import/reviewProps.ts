import type { ImportSave } from '../../hooks/useImport';
import type { ImportReview } from '../../types/imports';

/** The props of every step that ends in Confirm. */
export interface ReviewProps {
  review: ImportReview;
  save: ImportSave;
  onChange(review: ImportReview): void;
  onBack(): void;
}
