import { createBufferedEvent } from './createBufferedEvent';

test('delivers an early value only to the first listener', () => {
  const event = createBufferedEvent();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  event.emit('early');

  event.subscribe(firstListener);
  event.subscribe(secondListener);

  expect(firstListener.mock.calls).toEqual([['early']]);
  expect(secondListener).not.toHaveBeenCalled();
});

test('holds a value that arrives between two listeners', () => {
  const event = createBufferedEvent();
  const listener = jest.fn();
  const unsubscribe = event.subscribe(jest.fn());
  unsubscribe();
  event.emit('between');

  event.subscribe(listener);

  expect(listener.mock.calls).toEqual([['between']]);
});
