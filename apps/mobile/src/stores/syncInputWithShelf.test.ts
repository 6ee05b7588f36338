import { createTestApp, waitUntil } from '@tiledrop/dev/testing/createTestApp';

test('takes only the removed shelf item out of the input bar', async () => {
  const { stores, gridId, listShelf } = await createTestApp();
  const { input, shelf } = stores;
  const pastedItem = { kind: 'text', text: 'Pasted' };
  await shelf.getState().addShelfItems(gridId, [
    { kind: 'text', text: 'Removed' },
    { kind: 'text', text: 'Kept' },
  ]);
  const [removedItem, keptItem] = await listShelf();
  input.getState().addItems([pastedItem, removedItem, keptItem]);

  await shelf.getState().removeItems([removedItem.shelfItemId]);

  await waitUntil(() => input.getState().items.length < 3);
  expect(input.getState().items).toEqual([pastedItem, keptItem]);
});
