import { fireEvent, screen } from '@testing-library/react-native';

import { TextField } from '..';
import { renderWithUi } from '../../testing/renderWithUi';

test('replaces the hint with the error', async () => {
  await renderWithUi(
    <TextField label="Port" value="" hint="Usually 22" error="Enter a port" />
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a port');
  expect(screen.queryByText('Usually 22')).toBeNull();
});

test('counts a surrogate pair as one character', async () => {
  await renderWithUi(
    <TextField label="Label" value="чек🧾" characterLimit={30} />
  );

  expect(screen.getByText('4/30')).toBeOnTheScreen();
});

test('masks a secure value until it is revealed', async () => {
  await renderWithUi(<TextField label="Password" value="secret" isSecure />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await fireEvent.press(screen.getByRole('button', { name: 'Reveal' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false
  );
});

test('forwards the blur event', async () => {
  const onBlur = jest.fn();
  await renderWithUi(<TextField label="Host" value="" onBlur={onBlur} />);

  await fireEvent(screen.getByLabelText('Host'), 'blur');

  expect(onBlur).toHaveBeenCalledTimes(1);
});
