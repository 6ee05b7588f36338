import {
  createEmitter,
  type Emitter,
} from '@tiledrop/mobile/src/services/createEmitter';

/** Keeps values for the first listener, as a cold start keeps its intent. */
export function createBufferedEmitter<Value>(): Emitter<Value> {
  const emitter = createEmitter<Value>();
  const bufferedValues: Value[] = [];
  let isBuffering = true;
  return {
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      isBuffering = false;
      bufferedValues.splice(0).forEach(emitter.emit);
      return unsubscribe;
    },
    emit(value) {
      if (isBuffering) bufferedValues.push(value);
      else emitter.emit(value);
    },
  };
}
