import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { Dialog, Sheet, Text } from '..';
import { renderWithUi } from '../../testing/renderWithUi';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));

describe.each(Object.entries({ Dialog, Sheet }))('%s', (_name, Component) => {
  function Example({ text = 'Content', ...props }) {
    return (
      <Component isOpen title="Title" onClose={jest.fn()} {...props}>
        <Text>{text}</Text>
      </Component>
    );
  }

  const queryMountedText = (text) =>
    screen.queryByText(text, { includeHiddenElements: true });

  test('does not mount its content while it is closed', async () => {
    await renderWithUi(<Example isOpen={false} />);

    expect(queryMountedText('Content')).toBeNull();
  });

  test('keeps its last content during the exit animation', async () => {
    await renderWithUi(<Example />);

    await screen.rerender(<Example isOpen={false} text="Changed" />);

    expect(queryMountedText('Content')).not.toBeNull();
  });

  test('unmounts its content after the exit animation', async () => {
    await renderWithUi(<Example />);

    await screen.rerender(<Example isOpen={false} />);
    await finishAnimations();

    expect(queryMountedText('Content')).toBeNull();
  });

  test('stays open when it is reopened during the exit animation', async () => {
    await renderWithUi(<Example />);

    await screen.rerender(<Example isOpen={false} />);
    await screen.rerender(<Example />);
    await finishAnimations();

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });

  test('exposes only the top layer to screen readers', async () => {
    await renderWithUi(
      <>
        <Text>Layer 0</Text>
        <Example text="Layer 1" />
        <Example text="Layer 2" />
      </>
    );

    expect(screen.getByText(/Layer/)).toHaveTextContent('Layer 2');
  });

  test("closes only the top layer on Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const closedLayers = [];
    await renderWithUi(
      <>
        <Example onClose={() => closedLayers.push('bottom')} />
        <Example onClose={() => closedLayers.push('top')} />
      </>
    );

    // BackHandler calls listeners from the newest, until one returns true.
    addListener.mock.calls.findLast(([, listener]) => listener());

    expect(closedLayers).toEqual(['top']);
  });
});

test.each([
  { name: 'Sheet', Component: Sheet, expectedCount: 1 },
  { name: 'Dialog', Component: Dialog, expectedCount: 0 },
])(
  'pressing the scrim of a $name calls onClose $expectedCount times',
  async ({ Component, expectedCount }) => {
    const onClose = jest.fn();
    await renderWithUi(<Component isOpen title="Title" onClose={onClose} />);

    await fireEvent.press(
      screen.getByLabelText('Dismiss', { includeHiddenElements: true })
    );

    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  }
);
