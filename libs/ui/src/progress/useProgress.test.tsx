import { screen } from '@testing-library/react-native';

import { ProgressBar, ProgressRing } from '..';
import { renderWithUi } from '../../testing/renderWithUi';

test.each(Object.entries({ ProgressBar, ProgressRing }))(
  '%s reports its progress as a percentage',
  async (_name, Indicator) => {
    await renderWithUi(<Indicator label="Upload" progress={0.624} />);

    expect(
      screen.getByRole('progressbar', { name: 'Upload' })
    ).toHaveAccessibilityValue({ now: 62, max: 100 });
  }
);
