import { z } from 'zod';
import type { BackupSection } from '../../types/backupSection';
import { itemNumberSchema } from '../../types/primitives';
import { mergeRows } from '../bulkInsert';

const rowSchema = z.object({ itemNumber: itemNumberSchema, name: z.string() });

/** Search finds a purchase by these full names long after its offer has ended. */
export const offerNamesSection: BackupSection<z.infer<typeof rowSchema>> = {
  name: 'offerNames',
  rowSchema,
  // Current offers are fetched again, and would show a free user their locked matches.
  exportRows: sql =>
    sql.selectAll(
      `SELECT item_number AS itemNumber, name FROM offer_names
       WHERE item_number IN (SELECT item_number FROM items
                             EXCEPT SELECT item_number FROM offers)
       ORDER BY id`,
    ),
  mergeRows: (transaction, rows) =>
    mergeRows(transaction, 'offer_names', rows, {
      item_number: row => row.itemNumber,
      name: row => row.name,
    }),
};
