import type { Subscribe } from '@tiledrop/mobile/src/services/events';

interface Emitter<Value> {
  subscribe: Subscribe<Value>;
  emit: (value: Value) => void;
}

/**
 * Creates an event source. With `isBuffered`, values that arrive while nobody
 * listens go to the next listener, as the intent of a cold start does.
 */
export function createEmitter<Value = void>({
  isBuffered = false,
} = {}): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  const bufferedValues: Value[] = [];
  return {
    subscribe(listener) {
      listeners.add(listener);
      bufferedValues.splice(0).forEach((value) => listener(value));
      return () => void listeners.delete(listener);
    },
    emit(value) {
      if (isBuffered && listeners.size === 0) bufferedValues.push(value);
      [...listeners].forEach((listener) => listener(value));
    },
  };
}
