import { difference } from 'es-toolkit';
import type { AppendPlan } from '../../libs/archive/appendPlan';
import {
  aggregateRecord,
  type ItemAggregate,
  type ItemAggregates,
} from '../../libs/archive/itemAggregates';
import { summarizeItem } from '../../libs/archive/itemSummary';
import type { ArchiveRecord } from '../../types/archive';
import type { ItemNumber } from '../../types/primitives';
import type { SqlExecutor } from '../../types/sql';
import { insertRows, type ColumnMap } from '../bulkInsert';
import { applySlipsToLastPaid } from './lastPaid';
import { selectJson, selectRecordsOfItems } from './records';

const itemColumns: ColumnMap<{
  aggregate: ItemAggregate;
  summary: ReturnType<typeof summarizeItem>;
}> = {
  name: row => row.aggregate.name,
  department: row => row.summary.department,
  category: row => row.summary.category,
  purchase_count: row => row.aggregate.purchaseCount,
  first_purchase_date: row => row.aggregate.firstPurchaseDate,
  last_purchase_date: row => row.aggregate.lastPurchase?.date,
  last_purchase_time: row => row.aggregate.lastPurchase?.time,
  last_receipt_id: row => row.aggregate.lastPurchase?.receiptId,
  last_paid: row => row.summary.lastPaid,
  is_returned: row => row.summary.isReturned,
  is_matchable: row => row.summary.isMatchable,
  is_weighed: row => row.summary.isWeighed,
  is_fee: row => row.summary.isFee,
  former_categories_json: row => row.summary.formerCategories,
};

async function upsertItems(
  transaction: SqlExecutor,
  aggregates: ItemAggregates,
) {
  const assignments = Object.keys(itemColumns).map(
    column => `${column} = excluded.${column}`,
  );
  await insertRows(
    transaction,
    'item_aggregates',
    [...aggregates.values()],
    {
      item_number: aggregate => aggregate.itemNumber,
      aggregate_json: aggregate => JSON.stringify(aggregate),
    },
    'ON CONFLICT DO UPDATE SET aggregate_json = excluded.aggregate_json',
  );
  await insertRows(
    transaction,
    'items',
    Array.from(aggregates.values(), aggregate => ({
      aggregate,
      summary: summarizeItem(aggregate),
    })),
    { item_number: row => row.aggregate.itemNumber, ...itemColumns },
    `ON CONFLICT (item_number) DO UPDATE SET ${assignments.join(', ')}`,
  );
}

function listItemNumbers(records: ArchiveRecord[]): ItemNumber[] {
  const lines = records.flatMap(record => record.lines);
  return [...new Set(lines.map(line => line.itemNumber))];
}

function selectAggregates(transaction: SqlExecutor, itemNumbers: ItemNumber[]) {
  return selectJson<ItemAggregate>(
    transaction,
    `SELECT aggregate_json AS json FROM item_aggregates
     WHERE item_number IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(itemNumbers)],
  );
}

async function rebuildItems(
  transaction: SqlExecutor,
  itemNumbers: ItemNumber[],
) {
  const aggregates: ItemAggregates = new Map();
  const records = await selectRecordsOfItems(transaction, itemNumbers);
  records.forEach(record => aggregateRecord(aggregates, record));
  await upsertItems(transaction, aggregates);
}

/** Collects one transaction's changes to `items`, so that each row is written once. */
export function createItemWriter(transaction: SqlExecutor) {
  const aggregates: ItemAggregates = new Map();
  const revisedRecords: ArchiveRecord[] = [];

  async function addPlan(plan: AppendPlan): Promise<void> {
    const missingNumbers = listItemNumbers(plan.newRecords).filter(
      itemNumber => !aggregates.has(itemNumber),
    );
    for (const item of await selectAggregates(transaction, missingNumbers)) {
      aggregates.set(item.itemNumber, item);
    }
    plan.newRecords.forEach(record => aggregateRecord(aggregates, record));
    const recordsWithFacts = plan.factBatches.map(batch => batch.record);
    revisedRecords.push(...difference(recordsWithFacts, plan.newRecords));
  }

  /** A fact revises a receipt that is already aggregated, so its items are rebuilt. */
  async function writeItems(): Promise<void> {
    const revisedNumbers = listItemNumbers(revisedRecords);
    await upsertItems(transaction, aggregates);
    if (revisedNumbers.length > 0) {
      await rebuildItems(transaction, revisedNumbers);
    }
    await applySlipsToLastPaid(transaction, [
      ...aggregates.keys(),
      ...revisedNumbers,
    ]);
  }

  return { addPlan, writeItems };
}
