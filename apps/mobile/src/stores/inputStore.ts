import { createStore } from 'zustand/vanilla';

import type { ItemSource } from '../actions/chain';
import { i18n } from '../i18n';
import type { InputItem } from '../models/inputItem';
import { getItemKey } from '../models/itemKind';
import type { Runtime } from '../runtime/createRuntime';
import { logUnexpectedError } from '../services/failures';
import type { Services } from '../services/services';
import type { IncomingItems } from '../services/shareService';
import { identifyItems } from '../storage/fileType';
import { listSourceReleases } from '../storage/releaser';

export interface InputState {
  /** The items in the input bar. */
  items: InputItem[];
  /** The items in the share entry, which is open while there are any. */
  sharedItems: InputItem[];
  /** Returns what the user picks or has copied, without holding it. */
  pickItems(source: ItemSource): Promise<InputItem[]>;
  /** Returns the usable items from another app, and reports the others. */
  receiveItems(incoming: IncomingItems): Promise<InputItem[]>;
  addPickedItems(source: ItemSource): Promise<void>;
  addItems(items: readonly InputItem[]): void;
  addSharedItems(items: readonly InputItem[]): void;
  /** Takes items out of the input bar and share entry, leaving their files. */
  takeItems(items: readonly InputItem[]): void;
  /** Takes items out, and releases their temporary copies and grants. */
  discardItems(items: readonly InputItem[]): Promise<void>;
  clearItems(): Promise<void>;
  closeShareEntry(): Promise<void>;
}

async function readSource(
  { pickers, clipboard }: Services,
  source: ItemSource
) {
  if (source === 'files') return pickers.pickFiles();
  if (source === 'photos') return pickers.pickPhotos();
  const item = await (source === 'directory'
    ? pickers.pickDirectory()
    : clipboard.readItem());
  return item ? [item] : [];
}

function excludeItems(
  items: readonly InputItem[],
  excludedItems: readonly InputItem[]
) {
  const excludedKeys = new Set(excludedItems.map(getItemKey));
  return items.filter((item) => !excludedKeys.has(getItemKey(item)));
}

function listHeldCopies({ items, sharedItems }: InputState) {
  return listSourceReleases([...items, ...sharedItems]).filter(
    ({ kind }) => kind === 'temporaryCopy'
  );
}

export function createInputStore({ services, storage, showNotice }: Runtime) {
  const store = createStore<InputState>((set, get) => ({
    items: [],
    sharedItems: [],

    async pickItems(source) {
      const items = await readSource(services, source);
      if (source === 'clipboard' && items.length === 0) {
        showNotice({
          tone: 'info',
          message: i18n.t('notifications.clipboardEmpty'),
        });
      }
      return identifyItems(services.files, items);
    },

    receiveItems({ items, refusedCount: count }) {
      if (count > 0) {
        showNotice({
          tone: 'error',
          message: i18n.t('notifications.itemsRefused', { count }),
        });
      }
      return identifyItems(services.files, items);
    },

    async addPickedItems(source) {
      get().addItems(await get().pickItems(source));
    },

    addItems: (addedItems) =>
      set(({ items }) => ({
        items: [...items, ...excludeItems(addedItems, items)],
      })),

    addSharedItems: (addedItems) =>
      set(({ sharedItems }) => ({
        sharedItems: [...sharedItems, ...excludeItems(addedItems, sharedItems)],
      })),

    takeItems: (takenItems) =>
      set(({ items, sharedItems }) => ({
        items: excludeItems(items, takenItems),
        sharedItems: excludeItems(sharedItems, takenItems),
      })),

    async discardItems(items) {
      get().takeItems(items);
      await storage.releases.releaseSources(items).catch(logUnexpectedError);
    },

    clearItems: () => get().discardItems(get().items),

    closeShareEntry: () => get().discardItems(get().sharedItems),
  }));

  // After a kill nothing else knows these copies, and iOS never evicts a share's.
  store.subscribe((state, previousState) => {
    const copies = listHeldCopies(state);
    if (copies.length + listHeldCopies(previousState).length === 0) return;
    storage.releases.setDeferredReleases(copies).catch(logUnexpectedError);
  });
  return store;
}
