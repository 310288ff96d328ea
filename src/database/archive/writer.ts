import { planAppend } from '../../libs/archive/appendPlan';
import { updateWarehouses } from '../../libs/archive/warehouses';
import type { AppendResult, ArchiveEntry } from '../../types/archive';
import type { IdGenerator } from '../../types/device/system';
import type { SqlExecutor } from '../../types/sql';
import { insertFacts, insertRecords } from './inserts';
import { createItemWriter } from './items';
import { selectDuplicateCandidates } from './records';
import { selectWarehouses, upsertWarehouses } from './warehouses';

/** Appends batches within one transaction. Call `finishWriting` before it commits. */
export function createArchiveWriter(
  transaction: SqlExecutor,
  ids: IdGenerator,
  isRestored: boolean,
) {
  const itemWriter = createItemWriter(transaction);

  async function addEntries(entries: ArchiveEntry[]): Promise<AppendResult[]> {
    const candidates = await selectDuplicateCandidates(transaction, entries);
    const plan = planAppend(entries, candidates, () => ids.createUuid());
    await insertRecords(transaction, plan.newRecords, isRestored);
    await insertFacts(transaction, plan.factBatches);
    const warehouses = await selectWarehouses(transaction);
    await upsertWarehouses(transaction, updateWarehouses(warehouses, plan));
    await itemWriter.addPlan(plan);
    return plan.results;
  }

  return { addEntries, finishWriting: itemWriter.writeItems };
}
