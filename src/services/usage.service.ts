import { noop } from 'es-toolkit';
import { incrementUsageCounter, selectUsageCounters } from '../database/usage';
import type { EventBus } from '../types/events';
import type { Database } from '../types/sql';
import {
  usageCounterNames,
  type UsageCounter,
  type UsageCounterName,
} from '../types/usage';

interface Dependencies {
  database: Database;
  events: EventBus;
}

export type UsageService = ReturnType<typeof createUsageService>;

export function createUsageService({ database, events }: Dependencies) {
  /** Never rejects: a lost count must not fail the action that was counted. */
  function incrementCounter(name: UsageCounterName, amount = 1): Promise<void> {
    return incrementUsageCounter(database, name, amount).then(
      () => events.publish('usage'),
      noop,
    );
  }

  async function listCounters(): Promise<UsageCounter[]> {
    const stored = await selectUsageCounters(database);
    return usageCounterNames.map(name => ({
      name,
      count: stored.find(counter => counter.name === name)?.count ?? 0,
    }));
  }

  return { incrementCounter, listCounters };
}
