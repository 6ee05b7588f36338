import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '@tiledrop/dev/testing/pressButton';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

import { ServiceError } from '../../services/serviceError';

async function saveWidth(width) {
  await pressButton(/^800 × 600/);
  await fireEvent.changeText(screen.getByLabelText('Width (px)'), width);
  await pressButton('Save');
}

test('renames a preset that is named after its size', async () => {
  await renderApp({ route: ['Presets'] });

  await saveWidth('900');

  expect(await screen.findByText('900 × 600')).toBeOnTheScreen();
});

test('refuses a width above the limit', async () => {
  await renderApp({ route: ['Presets'] });

  await saveWidth('8001');

  expect(await screen.findByText(/from 16 to 8000/)).toBeOnTheScreen();
});

test('keeps the typed values when saving fails', async () => {
  const { services } = await renderApp({ route: ['Presets'] });
  services.process.setInterceptor((operationName) => {
    if (operationName === 'database.executeStatement') {
      throw new ServiceError('storageFull', 'The disk is full');
    }
  });

  await saveWidth('900');

  expect(await screen.findByText(/enough free space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Width (px)')).toHaveDisplayValue('900');
});
