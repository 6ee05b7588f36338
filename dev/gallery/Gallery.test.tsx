import { fireEvent, render, screen } from '@testing-library/react-native';

import { Gallery } from './Gallery';

beforeEach(() => jest.useFakeTimers());

test.each(['Tiles', 'Lists', 'Forms', 'Feedback', 'Overlays'])(
  'renders the %s page',
  async (name) => {
    await render(<Gallery />);

    await fireEvent.press(await screen.findByRole('button', { name }));

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
);
