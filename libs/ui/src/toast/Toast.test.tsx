import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button, useShowToast } from '..';
import { renderWithUi } from '../../testing/renderWithUi';

beforeEach(() => jest.useFakeTimers());

const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

function Trigger({ toasts }) {
  const showToast = useShowToast();
  return <Button label="Show" onPress={() => toasts.forEach(showToast)} />;
}

async function showToasts(...toasts) {
  await renderWithUi(<Trigger toasts={toasts} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Show' }));
}

test('announces its message to screen readers', async () => {
  await showToasts({ message: 'Link copied' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Link copied'
  );
});

test('disappears after its timeout', async () => {
  await showToasts({ message: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await advanceTime(4000);
  await advanceTime(500);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('runs its action once on a double press', async () => {
  const onPress = jest.fn();
  await showToasts({ message: 'Removed', action: { label: 'Undo', onPress } });
  const button = screen.getByRole('button', { name: 'Undo' });

  await fireEvent.press(button);
  await fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('is replaced by a newer toast', async () => {
  await showToasts({ message: 'First' }, { message: 'Second' });

  expect(screen.getByRole('status')).toHaveTextContent('Second');
});
