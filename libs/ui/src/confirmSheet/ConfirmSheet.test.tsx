import { fireEvent, screen } from '@testing-library/react-native';

import { ConfirmSheet } from '..';
import { renderWithUi } from '../../testing/renderWithUi';

test.each([
  ['Delete', 'onConfirm'],
  ['Keep', 'onClose'],
])('pressing %s calls only %s', async (name, expectedCallback) => {
  const calls = [];
  await renderWithUi(
    <ConfirmSheet
      isOpen
      title="Delete the grid?"
      message="This is permanent."
      confirmLabel="Delete"
      cancelLabel="Keep"
      onConfirm={() => calls.push('onConfirm')}
      onClose={() => calls.push('onClose')}
    />
  );

  await fireEvent.press(screen.getByRole('button', { name }));

  expect(calls).toEqual([expectedCallback]);
});
