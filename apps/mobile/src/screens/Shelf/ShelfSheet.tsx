import { useActiveGridId } from '../../hooks/selectorHooks';
import { useNavigationStore } from '../../hooks/storeHooks';
import { useStackIndex } from '../../navigation/useStackIndex';
import { GridShelfSheet } from './GridShelfSheet';

/** Lists the active grid's shelf over the Grid while `shelf` is requested. */
export function ShelfSheet() {
  const gridId = useActiveGridId();
  const isGridVisible = useStackIndex() === 0;
  const isRequested = useNavigationStore(
    ({ request }) => request?.target === 'shelf'
  );
  const clearRequest = useNavigationStore((state) => state.clearRequest);

  return (
    <GridShelfSheet
      // A selection or a confirmation must not carry over to another grid.
      key={gridId}
      gridId={gridId}
      isOpen={isRequested && isGridVisible}
      onClose={clearRequest}
    />
  );
}
