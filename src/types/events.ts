import type { Unsubscribe } from './primitives';

/** Published after the named data has changed and the change is committed. */
export type Topic =
  | 'adjustmentMarks'
  | 'alertLog'
  | 'archive'
  | 'catalog'
  | 'catalogRefresh'
  | 'date'
  | 'entitlement'
  | 'foreground'
  | 'notificationPermission'
  | 'recentSearches'
  | 'saved'
  | 'settings'
  | 'sync'
  | 'usage';

export interface EventBus {
  publish(topic: Topic): void;
  subscribe(
    topics: readonly Topic[],
    listener: (topic: Topic) => void,
  ): Unsubscribe;
  subscribeToAll(listener: (topic: Topic) => void): Unsubscribe;
}
