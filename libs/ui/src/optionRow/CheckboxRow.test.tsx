import { fireEvent, screen } from '@testing-library/react-native';

import { CheckboxRow } from '..';
import { renderWithUi } from '../../testing/renderWithUi';

test('reports the opposite state when it is pressed', async () => {
  const onChange = jest.fn();
  await renderWithUi(
    <CheckboxRow title="Keep proportions" isChecked onChange={onChange} />
  );

  await fireEvent.press(screen.getByRole('checkbox', { checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});
