import { screen } from '@testing-library/react-native';

import { Button, ListRow } from '..';
import { renderWithUi } from '../../testing/renderWithUi';

test('keeps its actions outside the pressable area', async () => {
  await renderWithUi(
    <ListRow
      title="Work"
      onPress={jest.fn()}
      actions={<Button label="More" />}
    />
  );

  expect(screen.getByRole('button', { name: 'Work' })).not.toContainElement(
    screen.getByRole('button', { name: 'More' })
  );
});
