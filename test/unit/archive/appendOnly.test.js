import { buildLine, buildReceipt } from '../../support/builders';
import { createAppWithReceipts } from './support/archiveApp';

const TABLES = [
  'receipts',
  'line_items',
  'receipt_texts',
  'receipt_facts',
  'item_facts',
];

describe.each(['ON', 'OFF'])('with recursive_triggers %s', setting => {
  let database;

  async function listColumns(table) {
    const columns = await database.selectAll(`PRAGMA table_info(${table})`);
    return columns.map(column => column.name);
  }

  function expectRefusal(statement) {
    return expect(database.execute(statement)).rejects.toThrow('append-only');
  }

  beforeAll(async () => {
    const receipt = buildReceipt();
    const lines = [buildLine({ department: 14 })];
    const app = await createAppWithReceipts(receipt, {
      ...receipt,
      barcode: '2101',
      lines,
    });
    database = app.services.database;
    await database.execute(`PRAGMA recursive_triggers = ${setting}`);
    await database.execute(`PRAGMA foreign_keys = ${setting}`);
  });

  describe.each(TABLES)('%s', table => {
    test('refuses DELETE', () => expectRefusal(`DELETE FROM ${table}`));

    test('refuses UPDATE of every column but the hide flag', async () => {
      const columns = await listColumns(table);

      for (const column of columns.filter(
        name => name !== 'hidden_from_totals',
      )) {
        await expectRefusal(`UPDATE ${table} SET ${column} = ${column}`);
      }
    });

    test('refuses REPLACE', async () => {
      const columns = (await listColumns(table)).join(', ');

      await expectRefusal(
        `REPLACE INTO ${table} (${columns}) SELECT ${columns} FROM ${table}`,
      );
    });

    test('refuses an upsert', async () => {
      const columns = await listColumns(table);
      const columnList = columns.join(', ');

      await expectRefusal(
        `INSERT INTO ${table} (${columnList}) SELECT ${columnList} FROM ${table}
         WHERE true ON CONFLICT DO UPDATE SET ${columns[1]} = '7'`,
      );
    });
  });

  test('receipts refuses REPLACE through a conflict on the key alone', async () => {
    const columns = (await listColumns('receipts')).slice(1).join(', ');

    await expectRefusal(
      `REPLACE INTO receipts (id, ${columns}) SELECT 'other', ${columns} FROM receipts`,
    );
  });

  test('receipt_texts refuses REPLACE through a conflict on the rowid', () =>
    expectRefusal(
      "REPLACE INTO receipt_texts (rowid, receipt_id, text) VALUES (1, 'other', '')",
    ));

  test('a stored receipt takes no further line', async () => {
    const columns = (await listColumns('line_items')).join(', ');

    await expectRefusal(
      `INSERT INTO line_items (${columns})
       SELECT ${columns.replace('position', '99')} FROM line_items`,
    );
  });

  test('the hide flag can change', async () => {
    const rows = await database.selectAll(
      'UPDATE receipts SET hidden_from_totals = 1 RETURNING hidden_from_totals',
    );

    expect(rows).toEqual([{ hidden_from_totals: 1 }]);
  });
});
