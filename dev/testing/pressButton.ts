import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the button with the accessible name `name`, once it is enabled. */
export async function pressButton(name: string | RegExp) {
  await fireEvent.press(
    await screen.findByRole('button', { name, disabled: false })
  );
}
