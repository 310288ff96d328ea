import { z } from 'zod';
import type { BackupSection } from '../../types/backupSection';
import { appearanceSchema, periodSchema } from '../../types/settings';
import { mergeRows } from '../bulkInsert';

// The catalog URL is excluded: a restored file must not redirect network requests.
const rowSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('appearance'), value: appearanceSchema }),
  z.object({ name: z.literal('period'), value: periodSchema }),
]);

export const preferencesSection: BackupSection<z.infer<typeof rowSchema>> = {
  name: 'preferences',
  rowSchema,
  exportRows: sql =>
    sql.selectAll(
      `SELECT name, value_json ->> '$' AS value FROM settings
       WHERE name IN ('appearance', 'period') ORDER BY name`,
    ),
  mergeRows: (transaction, rows) =>
    mergeRows(transaction, 'settings', rows, {
      name: row => row.name,
      value_json: row => JSON.stringify(row.value),
    }),
};
