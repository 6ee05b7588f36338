import { useRef } from 'react';

import type { TileSource } from '../../actions/tileDefaults';
import { useRunAction } from '../../hooks/useRunAction';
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
  const runAction = useRunAction();
  const isAddingRef = useRef(false);

  return async function addTile(source: TileSource | null) {
    if (isAddingRef.current || !navigation.isFocused()) return;
    isAddingRef.current = true;
    await runAction(async () => {
      const chosenSource = source ?? (await pickers.pickDirectory());
      if (!chosenSource) return;
      const tileId = await tiles.getState().createTile(gridId, chosenSource);
      navigation.navigate('TileEditor', { tileId, isNew: true });
    });
    isAddingRef.current = false;
  };
}
