import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FormScreen, Text } from '..';
import { renderWithUi } from '../../testing/renderWithUi';

test.each([
  { height: 568, expected: true },
  { height: 390, expected: false },
])(
  'keeps the footer above the keyboard at a height of $height: $expected',
  async ({ height, expected }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), height } });

    await renderWithUi(<FormScreen footer={<Text>Save</Text>} />);

    const [stickyView] = screen.container.queryAll(
      ({ props }) => 'offset' in props
    );
    expect(stickyView).toHaveProp('enabled', expected);
  }
);
