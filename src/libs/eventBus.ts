import type { EventBus, Topic } from '../types/events';
import { createEmitter } from './emitter';

export function createEventBus(): EventBus {
  const emitter = createEmitter<Topic>();
  return {
    publish: emitter.emit,
    subscribeToAll: emitter.subscribe,
    subscribe: (topics, listener) =>
      emitter.subscribe(topic => {
        if (topics.includes(topic)) {
          listener(topic);
        }
      }),
  };
}
