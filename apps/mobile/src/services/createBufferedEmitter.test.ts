import { createBufferedEmitter } from './createBufferedEmitter';

test('delivers an early value only to the first listener', () => {
  const emitter = createBufferedEmitter();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  emitter.emit('early');

  emitter.subscribe(firstListener);
  emitter.subscribe(secondListener);

  expect(firstListener.mock.calls).toEqual([['early']]);
  expect(secondListener).not.toHaveBeenCalled();
});

test('holds a value that arrives between two listeners', () => {
  const emitter = createBufferedEmitter();
  const listener = jest.fn();
  const unsubscribe = emitter.subscribe(jest.fn());
  unsubscribe();
  emitter.emit('between');

  emitter.subscribe(listener);

  expect(listener.mock.calls).toEqual([['between']]);
});
