import type { Unsubscribe } from '../types/primitives';

interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** Buffers values while there is no listener and delivers them to the next one. */
export function createBufferedEmitter<Value>(): Emitter<Value> {
  const emitter = createEmitter<Value>();
  const buffer: Value[] = [];
  let listenerCount = 0;
  return {
    emit(value) {
      if (listenerCount === 0) {
        buffer.push(value);
      } else {
        emitter.emit(value);
      }
    },
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      listenerCount += 1;
      buffer.splice(0).forEach(value => listener(value));
      return () => {
        listenerCount -= 1;
        unsubscribe();
      };
    },
  };
}
