import { alertSchema, type Alert } from '../../types/alert';
import type { BackupSection } from '../../types/backupSection';
import { selectAlertsByStatus, upsertAlerts } from '../alertLog';

/** Holds shown alerts only: the restoring phone plans the others for itself. */
export const alertLogSection: BackupSection<Alert> = {
  name: 'alertLog',
  rowSchema: alertSchema,
  exportRows: sql => selectAlertsByStatus(sql, 'shown'),
  mergeRows: (transaction, rows) => upsertAlerts(transaction, rows, 'shown'),
};
