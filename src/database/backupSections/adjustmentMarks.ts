import {
  adjustmentMarkSchema,
  type AdjustmentMark,
} from '../../types/adjustment';
import type { BackupSection } from '../../types/backupSection';
import { insertMarks, selectMarks } from '../adjustmentMarks';

export const adjustmentMarksSection: BackupSection<AdjustmentMark> = {
  name: 'adjustmentMarks',
  rowSchema: adjustmentMarkSchema,
  exportRows: selectMarks,
  mergeRows: insertMarks,
};
