import { fireEvent, screen } from '@testing-library/react-native';

import { MenuSheet } from '..';
import { renderWithUi } from '../../testing/renderWithUi';

test('closes before it runs the chosen item', async () => {
  const calls = [];
  await renderWithUi(
    <MenuSheet
      isOpen
      title="Work"
      onClose={() => calls.push('close')}
      items={[{ title: 'Rename', onPress: () => calls.push('rename') }]}
    />
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Rename' }));

  expect(calls).toEqual(['close', 'rename']);
});
