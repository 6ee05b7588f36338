import { useShowToast } from '@tiledrop/ui';
import { useCallback, useMemo, useRef } from 'react';

import { useRunAction } from '../../hooks/useRunAction';
import { useServices, useStores } from '../../hooks/useRuntime';
import { i18n } from '../../i18n';
import type { Grid } from '../../models/grid';
import type { ShelfItem } from '../../models/shelfItem';

/** Returns a `runAction` that ignores a second tap while the first is running. */
function useRunExclusiveAction() {
  const runAction = useRunAction();
  const isRunning = useRef(false);
  return useCallback(
    async (action: () => Promise<unknown>) => {
      if (isRunning.current) return;
      isRunning.current = true;
      await runAction(action);
      isRunning.current = false;
    },
    [runAction]
  );
}

/** Returns the shelf's stable actions, each of which reports in a toast. */
export function useShelfActions() {
  const { commands, input, navigation, shelf } = useStores();
  const { clipboard } = useServices();
  const runAction = useRunExclusiveAction();
  const showToast = useShowToast();

  return useMemo(
    () => ({
      /** Puts the items in the input bar, so the next tap on a tile runs it. */
      sendToTile: (ids: readonly string[]) =>
        runAction(async () => {
          input.getState().addItems(await shelf.getState().getInputItems(ids));
          navigation.getState().requestNavigation({ target: 'grid' });
        }),

      shareItems: (ids: readonly string[]) =>
        runAction(() => shelf.getState().shareItems(ids)),

      removeItems: (ids: readonly string[]) =>
        runAction(async () => {
          const { count, undo } = await shelf.getState().removeItems(ids);
          showToast({
            message: i18n.t('shelf.removed', { count }),
            action: {
              label: i18n.t('common.undo'),
              onPress: () => runAction(undo),
            },
          });
        }),

      moveItems: (ids: readonly string[], grid: Grid) =>
        runAction(async () => {
          await shelf.getState().moveItems(ids, grid.id);
          showToast({
            tone: 'success',
            message: i18n.t('shelf.moved', {
              count: ids.length,
              gridName: grid.name,
            }),
          });
        }),

      openItem: (item: ShelfItem) =>
        runAction(() => shelf.getState().previewItem(item)),

      copyText: (text: string) =>
        runAction(async () => {
          await clipboard.writeText(text);
          showToast({ tone: 'success', message: i18n.t('shelf.copied') });
        }),

      addPickedFiles: (gridId: string) =>
        runAction(async () => {
          const items = await input.getState().pickItems('files');
          if (items.length > 0) await commands.dropOnShelf(gridId, items);
        }),
    }),
    [clipboard, commands, input, navigation, runAction, shelf, showToast]
  );
}
