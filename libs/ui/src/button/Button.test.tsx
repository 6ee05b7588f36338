import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '..';
import { renderWithUi } from '../../testing/renderWithUi';

test('calls onPress when it is pressed', async () => {
  const onPress = jest.fn();
  await renderWithUi(<Button label="Save" onPress={onPress} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each(['isDisabled', 'isLoading'])(
  'ignores a press while %s',
  async (propName) => {
    const onPress = jest.fn();
    await renderWithUi(
      <Button label="Save" onPress={onPress} {...{ [propName]: true }} />
    );

    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  }
);

test('reports the busy state while it is loading', async () => {
  await renderWithUi(<Button label="Save" isLoading />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
