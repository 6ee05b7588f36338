import { fireEvent, screen } from '@testing-library/react-native';

import { SearchField } from '..';
import { renderWithUi } from '../../testing/renderWithUi';

test('empties the query from the clear button', async () => {
  const onChangeText = jest.fn();
  await renderWithUi(
    <SearchField label="Search" value="mail" onChangeText={onChangeText} />
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});
