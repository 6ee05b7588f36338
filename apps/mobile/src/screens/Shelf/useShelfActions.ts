import { useShowToast } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import { useServices, useStores } from '../../hooks/useRuntime';
import type { Grid } from '../../models/grid';
import type { ShelfItem } from '../../models/shelfItem';

/** Returns the shelf's actions, each of which reports in a toast. */
export function useShelfActions() {
  const { t } = useTranslation();
  const { commands, input, navigation, shelf } = useStores();
  const { clipboard, launcher } = useServices();
  const [runAction] = useRunExclusiveAction();
  const showToast = useShowToast();

  return {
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
          message: t('shelf.removed', { count }),
          action: {
            label: t('common.undo'),
            onPress: () => runAction(undo),
          },
        });
      }),

    moveItems: (ids: readonly string[], grid: Grid) =>
      runAction(async () => {
        await shelf.getState().moveItems(ids, grid.id);
        showToast({
          tone: 'success',
          message: t('shelf.moved', {
            count: ids.length,
            gridName: grid.name,
          }),
        });
      }),

    openItem: (item: ShelfItem) =>
      runAction(() => shelf.getState().previewItem(item)),

    openUrl: (url: string) => runAction(() => launcher.openUrl(url)),

    copyText: (text: string) =>
      runAction(async () => {
        await clipboard.writeText(text);
        showToast({ tone: 'success', message: t('shelf.copied') });
      }),

    addPickedFiles: (gridId: string) =>
      runAction(async () => {
        const items = await input.getState().pickItems('files');
        if (items.length > 0) await commands.dropOnShelf(gridId, items);
      }),
  };
}
