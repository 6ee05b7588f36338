import type { InputItem } from '../models/inputItem';
import { getShelfItemId } from '../models/shelfItem';
import { logUnexpectedError } from '../services/failures';
import type { DataStores } from './dataStores';

const listShelfItemIds = (items: readonly InputItem[]) =>
  items.flatMap((item) => getShelfItemId(item) ?? []);

/**
 * Takes a shelf item out of the input bar once it is on no shelf. Returns the
 * function that unsubscribes.
 */
export function syncInputWithShelf({ input, shelf }: DataStores) {
  async function takeMissingItems() {
    const { items, takeItems } = input.getState();
    const missingIds = new Set(listShelfItemIds(items));
    if (missingIds.size === 0) return;
    const foundItems = await shelf.getState().getInputItems([...missingIds]);
    for (const id of listShelfItemIds(foundItems)) missingIds.delete(id);
    if (missingIds.size === 0) return;
    takeItems(
      items.filter((item) => missingIds.has(getShelfItemId(item) ?? ''))
    );
  }

  return shelf.subscribe((state, previousState) => {
    if (state.summaries !== previousState.summaries)
      takeMissingItems().catch(logUnexpectedError);
  });
}
