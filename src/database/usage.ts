import type { SqlExecutor } from '../types/sql';
import type { UsageCounter, UsageCounterName } from '../types/usage';

export function selectUsageCounters(sql: SqlExecutor): Promise<UsageCounter[]> {
  return sql.selectAll('SELECT name, count FROM usage_counters');
}

export function incrementUsageCounter(
  sql: SqlExecutor,
  name: UsageCounterName,
  amount: number,
): Promise<void> {
  return sql.execute(
    `INSERT INTO usage_counters (name, count) VALUES (?, ?)
     ON CONFLICT (name) DO UPDATE SET count = count + excluded.count`,
    [name, amount],
  );
}
