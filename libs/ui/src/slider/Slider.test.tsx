import { fireEvent, screen } from '@testing-library/react-native';

import { Slider } from '..';
import { renderWithUi } from '../../testing/renderWithUi';

test.each([
  { actionName: 'increment', value: 80, expected: 85 },
  { actionName: 'decrement', value: 80, expected: 75 },
  { actionName: 'increment', value: 98, expected: 100 },
  { actionName: 'decrement', value: 3, expected: 1 },
])(
  'changes $value to $expected on the $actionName action',
  async ({ actionName, value, expected }) => {
    const onChange = jest.fn();
    await renderWithUi(
      <Slider
        label="Quality"
        min={1}
        max={100}
        value={value}
        onChange={onChange}
      />
    );

    await fireEvent(
      screen.getByRole('adjustable', { name: 'Quality' }),
      'accessibilityAction',
      {
        nativeEvent: { actionName },
      }
    );

    expect(onChange).toHaveBeenCalledWith(expected);
  }
);
