import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';
import type { EventBus, Topic } from '../types/events';
import type { Unsubscribe } from '../types/primitives';

declare module '@tanstack/react-query' {
  interface Register {
    /** `topics` lists the events that make the query's data stale. */
    queryMeta: { topics: readonly Topic[] };
  }
}

// The default, a timer, lets a double tap land before `isPending` disables the button.
notifyManager.setScheduler(queueMicrotask);

/** Queries read local data, so they run offline and go stale only on an event. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function invalidateQueriesOnEvents(
  queryClient: QueryClient,
  events: EventBus,
): Unsubscribe {
  return events.subscribeToAll(async topic => {
    const predicate = (query: Query) =>
      query.meta?.topics.includes(topic) ?? false;
    // A screen opened later must not flash stale rows, which may now be locked.
    queryClient.removeQueries({
      predicate: query => predicate(query) && query.getObserversCount() === 0,
    });
    // invalidateQueries would reuse a first fetch that began before the change.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  });
}
