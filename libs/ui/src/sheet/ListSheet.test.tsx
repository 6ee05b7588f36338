import { screen } from '@testing-library/react-native';

import { Button, ListSheet, Text } from '..';
import { renderWithUi } from '../../testing/renderWithUi';

beforeEach(() => jest.useFakeTimers());

function renderList(props) {
  return renderWithUi(
    <ListSheet
      isOpen
      onClose={jest.fn()}
      title="Shelf"
      getItemKey={String}
      renderItem={(item) => <Text>Item {item}</Text>}
      {...props}
    />
  );
}

test('mounts only the first rows of a long list', async () => {
  await renderList({ items: [...Array(5000).keys()] });

  expect(screen.getAllByText(/Item/).length).toBeLessThan(30);
});

test('shows the empty state without items', async () => {
  await renderList({ items: [], emptyState: <Text>Nothing here</Text> });

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

test('does not merge its controls into one screen-reader element', async () => {
  await renderList({ items: [1], footer: <Button label="Select" /> });

  const accessibleAncestors = [];
  const button = screen.getByRole('button', { name: 'Select' });
  for (let node = button.parent; node; node = node.parent) {
    if (node.props.accessible) {
      accessibleAncestors.push(node.type);
    }
  }

  expect(accessibleAncestors).toEqual([]);
});
