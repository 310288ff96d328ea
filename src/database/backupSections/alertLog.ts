import { omit } from 'es-toolkit';
import { alertSchema, type Alert } from '../../types/alert';
import type { BackupSection } from '../../types/backupSection';
import { selectShownEntries, upsertAlerts } from '../alertLog';

/** Holds shown alerts only: the restoring phone plans the others for itself. */
export const alertLogSection: BackupSection<Alert> = {
  name: 'alertLog',
  rowSchema: alertSchema,
  async exportRows(sql) {
    const entries = await selectShownEntries(sql);
    return entries.map(entry => omit(entry, ['status']));
  },
  mergeRows: (transaction, rows) => upsertAlerts(transaction, rows, 'shown'),
};
