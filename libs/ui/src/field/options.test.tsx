import { fireEvent, screen } from '@testing-library/react-native';

import { ChipGroup, ColorSwatches, GlyphGrid, SegmentedControl } from '..';
import { renderWithUi } from '../../testing/renderWithUi';

const options = [
  { value: '#FF0000', label: 'Red' },
  { value: '#0000FF', label: 'Blue' },
];

describe.each(
  Object.entries({ ChipGroup, ColorSwatches, GlyphGrid, SegmentedControl })
)('%s', (_name, OptionGroup) => {
  async function renderGroup() {
    const onChange = jest.fn();
    await renderWithUi(
      <OptionGroup
        label="Colour"
        options={options}
        value="#FF0000"
        onChange={onChange}
      />
    );
    return onChange;
  }

  test('checks only the selected option', async () => {
    await renderGroup();

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Red'
    );
  });

  test('reports the value of a pressed option', async () => {
    const onChange = await renderGroup();

    await fireEvent.press(screen.getByRole('radio', { name: 'Blue' }));

    expect(onChange).toHaveBeenCalledWith('#0000FF');
  });
});
