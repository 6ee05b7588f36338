import { listTileSources } from '../../actions/tileDefaults';
import type { InputItem } from '../../models/inputItem';

/** Returns whether Add to Grid can make a tile of any of `items`. */
export function hasTileSource(items: readonly InputItem[]): boolean {
  return listTileSources(items).length > 0;
}
