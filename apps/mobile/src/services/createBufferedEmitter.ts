import type { Emitter } from './createEmitter';

/** Creates an emitter that holds its values until it has a listener. */
export function createBufferedEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  const pendingValues: Value[] = [];

  return {
    emit(value) {
      if (listeners.size === 0) {
        pendingValues.push(value);
      }
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      pendingValues.splice(0).forEach((value) => listener(value));
      return () => listeners.delete(listener);
    },
  };
}
