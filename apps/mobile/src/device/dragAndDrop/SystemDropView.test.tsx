import {
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { createIncomingItems } from '../incomingItems';
import { SystemDropView } from './SystemDropView';

jest.mock('../../../modules/tiledrop-system/dragAndDrop', () => ({
  DropTargetView: 'DropTargetView',
}));
jest.mock('../incomingItems', () => ({ createIncomingItems: jest.fn() }));

const onDrop = jest.fn();
const onHoverChange = jest.fn();

async function dropItems(items) {
  await fireEvent(screen.getByTestId('target'), 'itemsDropped', {
    nativeEvent: { items },
  });
  await waitFor(() => expect(onDrop).toHaveBeenCalled());
}

beforeEach(async () => {
  jest.clearAllMocks();
  await render(
    <SystemDropView
      testID="target"
      onDrop={onDrop}
      onHoverChange={onHoverChange}
    >
      <Text>Resize</Text>
    </SystemDropView>
  );
});

test('wraps the target on iOS and lies behind it on Android', () => {
  const wrappedTargets = within(screen.getByTestId('target')).queryAllByText(
    'Resize'
  );

  expect(screen.getByText('Resize')).toBeOnTheScreen();
  expect(wrappedTargets).toHaveLength(Platform.select({ android: 0, ios: 1 }));
});

test('reports hovering', async () => {
  await fireEvent(screen.getByTestId('target'), 'hoverChanged', {
    nativeEvent: { isHovering: true },
  });

  expect(onHoverChange).toHaveBeenCalledWith(true);
});

test('checks dropped files and text as it checks shared ones', async () => {
  const file = { kind: 'file', uri: 'content://photos/1' };
  const incoming = {
    items: [{ kind: 'text', text: 'Notes' }],
    refusedCount: 1,
  };
  createIncomingItems.mockResolvedValue(incoming);

  await dropItems([file, { kind: 'text', text: 'Notes' }]);

  expect(createIncomingItems).toHaveBeenCalledWith([file], ['Notes']);
  expect(onDrop).toHaveBeenCalledWith(incoming);
});

test('counts an item that the system could not load as refused', async () => {
  createIncomingItems.mockResolvedValue({ items: [], refusedCount: 0 });

  await dropItems([{ kind: 'unreadable' }]);

  expect(onDrop).toHaveBeenCalledWith({ items: [], refusedCount: 1 });
});
