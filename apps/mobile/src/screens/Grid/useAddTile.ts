import type { TileSource } from '../../actions/tileDefaults';
import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import { useServices, useStores } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/**
 * Returns a function that creates a tile and opens its editor. A null `source`
 * asks for a directory.
 */
export function useAddTile(gridId: string) {
  const { pickers } = useServices();
  const { tiles } = useStores();
  const navigation = useAppNavigation();
  const [runAction] = useRunExclusiveAction();

  return async function addTile(source: TileSource | null) {
    if (!navigation.isFocused()) return;
    await runAction(async () => {
      const chosenSource = source ?? (await pickers.pickDirectory());
      if (!chosenSource) return;
      const tileId = await tiles.getState().createTile(gridId, chosenSource);
      navigation.navigate('TileEditor', { tileId, isNew: true });
    });
  };
}
