import type { TileSource } from '../../actions/tileDefaults';
import type { InputItem } from '../../models/inputItem';
import type { Tile, TileDraft } from '../../models/tile';

export type DragOrigin = 'inputBar' | 'shelfSheet' | 'floatingShelf';

export type DragPayload =
  | { kind: 'items'; origin: DragOrigin; items: readonly InputItem[] }
  /** Reorders a tile. */
  | { kind: 'tile'; tile: Tile }
  /** Adds a tile. `source` is null for a directory that is yet to be picked. */
  | { kind: 'newTile'; tile: TileDraft; source: TileSource | null };
